import {cleanText} from '../utils/cleanText';
import {LIMITS} from '../utils/limits';

// The usual attribute names, without case, spaces and punctuation, the most specific first.
// A shapefile cuts them to ten characters.
const ATTRIBUTE_NAMES_BY_MEMBER = {
    name: [
        'fieldname',
        'fieldnam',
        'fieldna',
        'fldname',
        'fldnm',
        'field',
        'name',
        'paddock',
        'paddockname',
        'paddockna',
        'bndname',
        'label',
        'title',
        'schlagname',
        'naam',
        'nom',
        'nombre',
        'nome'
    ],
    customer: [
        'customer',
        'customername',
        'customern',
        'clientname',
        'clientnam',
        'client',
        'growername',
        'growernam',
        'growern',
        'grower',
        'owner'
    ],
    fsaFarmNumber: [
        'fsafarmnumber',
        'fsafarm',
        'farmnbr',
        'farmnumber',
        'farmnumbe',
        'farmnum',
        'farmno'
    ],
    fsaTractNumber: [
        'fsatractnumber',
        'fsatract',
        'tractnbr',
        'tractnumber',
        'tractnumb',
        'tractnum',
        'tractno',
        'tract'
    ],
    fsaFieldNumber: [
        'fsafieldnumber',
        'fsafield',
        'clunbr',
        'clunumber',
        'cluno',
        'clunum',
        'fieldnbr',
        'fieldnumber',
        'fieldnumb',
        'fieldnum',
        'fieldno'
    ]
};

const normalizeKey = key => key.toLowerCase().replace(/[^a-z0-9]/g, '');

function formatValue(value, maximumLength) {
    const text =
        typeof value === 'string' || Number.isFinite(value)
            ? String(value)
            : '';
    // Cutting can split a surrogate pair, which cleanText then removes.
    return cleanText(
        text.replace(/\s+/g, ' ').trim().slice(0, maximumLength)
    ).trim();
}

/** Picks a field's name, customer and FSA numbers from a feature's attributes; null where absent. */
export function readFieldDetails(attributes) {
    const valueByKey = new Map(
        Object.entries(attributes)
            .filter(([, value]) => value !== null && value !== '')
            .map(([key, value]) => [normalizeKey(key), value])
    );
    return Object.fromEntries(
        Object.entries(ATTRIBUTE_NAMES_BY_MEMBER).map(([member, keys]) => {
            const maximumLength =
                member === 'customer'
                    ? LIMITS.customerLength
                    : LIMITS.shortTextLength;
            const texts = keys
                .filter(key => valueByKey.has(key))
                .map(key => formatValue(valueByKey.get(key), maximumLength));
            return [member, texts.find(Boolean) ?? null];
        })
    );
}
