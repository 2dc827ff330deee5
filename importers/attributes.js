import {cleanText} from '../utils/cleanText';
import {CREATOR} from '../utils/exportMarkup';
import {FIELD_TEXT_LIMITS} from '../utils/limits';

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
    ],
    notes: ['notes', 'note', 'comments', 'comment', 'remarks']
};

const normalizeKey = key => key.toLowerCase().replace(/[^a-z0-9]/g, '');

function formatValue(value, member, keepsSpacing) {
    const text =
        typeof value === 'string' || Number.isFinite(value)
            ? String(value).trim()
            : '';
    const fullText =
        keepsSpacing || member === 'notes' ? text : text.replace(/\s+/g, ' ');
    // Cutting can split a surrogate pair, which cleanText then removes.
    return cleanText(fullText.slice(0, FIELD_TEXT_LIMITS[member])).trim();
}

export const isOwnExport = attributes => attributes.creator === CREATOR;

/** Picks a field's name, customer, FSA numbers and notes from a feature's attributes; null where absent. */
export function readFieldDetails(attributes) {
    const valueByKey = new Map(
        Object.entries(attributes)
            .filter(([, value]) => value !== null && value !== '')
            .map(([key, value]) => [normalizeKey(key), value])
    );
    return Object.fromEntries(
        Object.entries(ATTRIBUTE_NAMES_BY_MEMBER).map(([member, keys]) => {
            const texts = keys
                .filter(key => valueByKey.has(key))
                .map(key =>
                    formatValue(
                        valueByKey.get(key),
                        member,
                        isOwnExport(attributes)
                    )
                );
            return [member, texts.find(Boolean) ?? null];
        })
    );
}
