import {t} from 'i18next';

import {formatRate, joinTexts} from '../../utils/record/formatRecord';
import {formatRecentDate} from '../../utils/time';

/** "Urea, 150 lb/ac" or "Glyphosate 41% + 2"; the job's name when it has no product. */
export function describeProducts({name, products}) {
    const namedProducts = products.filter(product => product.name);
    if (namedProducts.length === 0) {
        return name;
    }
    const [first, ...others] = namedProducts;
    return others.length > 0
        ? `${first.name} + ${others.length}`
        : joinTexts([first.name, formatRate(first.rate, first.rateUnit)], ', ');
}

/** "May 14" or "May 14 to May 16", with the year when it is not that of `nowMs`. */
export function describeDates({firstDate, lastDate}, nowMs) {
    const [from, to] = [firstDate, lastDate].map(date =>
        formatRecentDate(date, 0, nowMs)
    );
    return from === to ? from : t('{{from}} to {{to}}', {from, to});
}
