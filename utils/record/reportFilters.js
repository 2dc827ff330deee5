import {getCustomerName} from '../getCustomerName';
import {compareNames, getNameKey} from '../search';

/** Equal for customers of one name, whatever their addresses. */
export const getCustomerKey = job => getNameKey(getCustomerName(job));

/** A null `customerKey` or `fieldId` matches every job. */
export const matchesFilter = (job, {customerKey = null, fieldId = null}) =>
    (customerKey === null || getCustomerKey(job) === customerKey) &&
    (fieldId === null || job.fieldId === fieldId);

function listChoices(jobs, toChoice) {
    const choiceByValue = new Map();
    for (const choice of jobs.map(toChoice)) {
        if (choice.value && !choiceByValue.has(choice.value)) {
            choiceByValue.set(choice.value, choice);
        }
    }
    return [...choiceByValue.values()].sort((a, b) =>
        compareNames(a.label, b.label)
    );
}

/** `{value, label}` for each customer of `jobs`, named as in the first job that has it. */
export const listCustomerChoices = jobs =>
    listChoices(jobs, job => ({
        value: getCustomerKey(job),
        label: getCustomerName(job)
    }));

/** The same for fields, with the customer as `description`. */
export const listFieldChoices = jobs =>
    listChoices(jobs, job => ({
        value: job.fieldId,
        label: job.field?.name,
        description: getCustomerName(job)
    }));
