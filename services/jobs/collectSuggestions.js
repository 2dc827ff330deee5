import {foldText} from './jobDetails';

/**
 * Merges entries of the same name. The first one wins, and later ones supply
 * the `fillableMembers` that it lacks.
 */
function mergeByName(entries, nameMember, fillableMembers = []) {
    const entryByName = new Map();
    for (const entry of entries) {
        const name = foldText(entry[nameMember] ?? '').trim();
        const mergedEntry = entryByName.get(name) ?? {...entry};
        for (const member of fillableMembers) {
            mergedEntry[member] ??= entry[member];
        }
        entryByName.set(name, mergedEntry);
    }
    entryByName.delete('');
    return [...entryByName.values()];
}

/** Lists the distinct products, customers and operators of `jobs`, in order. */
export function collectSuggestions(jobs) {
    return {
        products: mergeByName(
            jobs.flatMap(job => job.products),
            'name',
            ['registrationNumber', 'activeIngredient', 'reentryHours']
        ),
        customers: mergeByName(
            jobs.map(({customer}) => ({customer})),
            'customer'
        ).map(({customer}) => customer),
        operators: mergeByName(
            jobs.map(({operator, licenseNumber}) => ({
                operator,
                licenseNumber
            })),
            'operator',
            ['licenseNumber']
        )
    };
}
