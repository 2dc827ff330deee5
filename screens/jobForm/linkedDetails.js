// Details that belong to a name: a product's label data, an operator's license.
// The form value `ownerNames` holds, for each detail, the name that it was entered for.
import {t} from 'i18next';

/** `detailLabels` has a translation key for each detail. */
export const PRODUCT_LINK = {
    nameMember: 'name',
    detailLabels: {
        registrationNumber: 'Reg. no. {{value}}',
        activeIngredient: 'Active ingredient: {{value}}',
        reentryHours: 'Restricted entry {{value}} h'
    }
};

export const OPERATOR_LINK = {
    nameMember: 'operator',
    detailLabels: {licenseNumber: 'License {{value}}'}
};

const normalizeName = (name = '') =>
    name.trim().replace(/\s+/g, ' ').toLowerCase();

const isBlank = (text = '') => text.trim() === '';

const mapMembers = (members, getValue) =>
    Object.fromEntries(members.map(member => [member, getValue(member)]));

/** The details that were entered for another name than the present one. */
export const listStaleMembers = (values, link) =>
    Object.keys(link.detailLabels).filter(member => {
        const ownerName = normalizeName(values.ownerNames[member]);
        return (
            !isBlank(values[member]) &&
            ownerName !== '' &&
            ownerName !== normalizeName(values[link.nameMember])
        );
    });

/** `values` with `details`, which then belong to its present name. */
export const setDetails = (values, link, details) => ({
    ...values,
    ...details,
    ownerNames: {
        ...values.ownerNames,
        ...mapMembers(Object.keys(details), () => values[link.nameMember])
    }
});

export const confirmDetails = (values, link) =>
    setDetails(
        values,
        link,
        mapMembers(Object.keys(link.detailLabels), member => values[member])
    );

export const clearStaleDetails = (values, link) =>
    setDetails(
        values,
        link,
        mapMembers(listStaleMembers(values, link), () => '')
    );

/** Takes the name of `suggestion`, and its details in place of blank or stale ones. */
export function applySuggestion(values, link, suggestion) {
    const renamed = {...values, [link.nameMember]: suggestion[link.nameMember]};
    const staleMembers = listStaleMembers(renamed, link);
    const members = Object.keys(link.detailLabels).filter(
        member =>
            suggestion[member] !== null &&
            (isBlank(values[member]) || staleMembers.includes(member))
    );
    return setDetails(
        renamed,
        link,
        mapMembers(members, member => String(suggestion[member]))
    );
}

export const getStaleDetailsError = (values, link) =>
    listStaleMembers(values, link).length > 0
        ? t('Choose Keep or Clear below')
        : undefined;
