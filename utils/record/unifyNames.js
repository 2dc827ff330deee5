import {getCustomerName} from '../getCustomerName';
import {getNameKey} from '../search';

/** Returns a function that gives the most frequent spelling of a name among `names`; of equally frequent ones, the last. */
function createSpellingLookup(names) {
    const countByName = new Map();
    for (const name of names.filter(Boolean)) {
        countByName.set(name, (countByName.get(name) ?? 0) + 1);
    }
    const nameByKey = new Map(
        [...countByName]
            .sort((a, b) => a[1] - b[1])
            .map(([name]) => [getNameKey(name), name])
    );
    return name => name && nameByKey.get(getNameKey(name));
}

/**
 * `jobs`, which are latest first, with one name for each customer, product and field, so that a
 * spreadsheet groups them as the report does. A field has its name in `fieldSummaries` or, once
 * deleted, in its latest job; `field.recordedName` is the name in the job's record.
 */
export function unifyNames(jobs, fieldSummaries) {
    const getCustomerSpelling = createSpellingLookup(jobs.map(getCustomerName));
    const getProductSpelling = createSpellingLookup(
        jobs.flatMap(job => job.products.map(product => product.name))
    );
    const fieldNameById = new Map([
        ...jobs.map(job => [job.fieldId, job.field?.name]).reverse(),
        ...fieldSummaries.map(({id, name}) => [id, name])
    ]);
    return jobs.map(job => ({
        ...job,
        customer:
            job.customer &&
            job.customer.replace(getCustomerName(job), getCustomerSpelling),
        products: job.products.map(product => ({
            ...product,
            name: getProductSpelling(product.name)
        })),
        field: job.field && {
            ...job.field,
            name: fieldNameById.get(job.fieldId),
            recordedName: job.field.name
        }
    }));
}
