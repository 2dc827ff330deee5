import {ApplicationError} from '../../utils/ApplicationError';
import {
    JOB_DETAIL_MEMBERS,
    pickMembers,
    PRODUCT_MEMBERS
} from '../../utils/entities';
import {fitImplementToWidth} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {foldText} from '../../utils/search';

/** Returns exactly the members of JobDetails, with defaults for absent ones. */
export function normalizeDetails(values) {
    const details = pickMembers(values, JOB_DETAIL_MEMBERS);
    return {
        ...details,
        implement:
            details.implement &&
            fitImplementToWidth(details.implement, details.widthM),
        products: details.products.map(product =>
            pickMembers(product, PRODUCT_MEMBERS)
        )
    };
}

function validateEnteredWork({startedAt, endedAt, areaM2}) {
    if (!(Date.parse(startedAt) < Date.parse(endedAt) && areaM2 > 0)) {
        throw new ApplicationError(
            'invalidJobDetails',
            `enteredWork needs startedAt before endedAt and areaM2 above 0, not ${startedAt}, ${endedAt} and ${areaM2}`
        );
    }
}

/** Checks the members without which a job cannot be listed or recorded. */
export function validateDetails({name, widthM, enteredWork}) {
    if (enteredWork) {
        validateEnteredWork(enteredWork);
    }
    if (!name?.trim()) {
        throw new ApplicationError(
            'invalidJobDetails',
            'name must not be blank'
        );
    }
    const {minimumWidthM, maximumWidthM} = LIMITS;
    if (!(widthM >= minimumWidthM && widthM <= maximumWidthM)) {
        throw new ApplicationError(
            'invalidJobDetails',
            `widthM must be from ${minimumWidthM} to ${maximumWidthM}, not ${widthM}`
        );
    }
}

/** Adds the text that search looks through to the details to be stored. */
export function addSearchText(details) {
    const {name, crop, customer, operator, products, field} = details;
    const texts = [name, crop, customer, operator, field?.name];
    return {
        ...details,
        searchText: foldText(
            [...texts, ...products.map(product => product.name)].join('\n')
        )
    };
}
