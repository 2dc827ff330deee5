// server/tests/test_shared_vectors.py checks the server against the same vectors.
import {formatArea, formatDistance, formatDuration} from '../../utils/format';
import {getFieldTotals, getSharePercent} from '../../utils/record/fieldTotals';
import {
    formatLargerTotal,
    formatRate,
    formatTemperature,
    formatTotal,
    formatWindSpeed
} from '../../utils/record/formatRecord';
import {formatAmount} from '../../utils/record/formatTank';
import {foldText, getNameKey} from '../../utils/search';
import {formatDateTime, formatUtcOffset} from '../../utils/time';
import VECTORS from '../fixtures/formatting.json';

const FORMATTERS = {
    area: formatArea,
    distance: formatDistance,
    duration: formatDuration,
    wind: formatWindSpeed,
    temperature: formatTemperature,
    rate: formatRate,
    amount: (amount, unit) => formatTotal({amount, unit}),
    largerAmount: (amount, unit) => formatLargerTotal({amount, unit}),
    tankAmount: (amount, unit) => formatAmount({amount, unit}),
    coveredPercent: (areaM2, fieldM2) =>
        getSharePercent(
            getFieldTotals({areaM2: fieldM2}, {areaM2}).coveredShare
        ),
    dateTime: formatDateTime,
    utcOffset: formatUtcOffset,
    foldedText: foldText,
    nameKey: getNameKey
};

// A vector holds the arguments, and then the expected result.
test.each(Object.entries(VECTORS))(
    '%s matches its vectors',
    (name, vectors) => {
        const results = vectors.map(vector =>
            FORMATTERS[name](...vector.slice(0, -1))
        );

        expect(results).toEqual(vectors.map(vector => vector.at(-1)));
    }
);
