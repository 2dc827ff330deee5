/** Whether the server rejected an address, code or link itself, so that a retry would fail too. */
export const isInvalidInputError = ({code}) =>
    code === 'invalidCredentials' || code === 'rejected';
