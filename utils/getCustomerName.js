/** The first line of a job's or field's `customer`, which holds a name and an address. */
export const getCustomerName = ({customer}) => customer?.split('\n')[0].trim();
