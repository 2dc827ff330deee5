import {CREATOR} from '../utils/exportMarkup';
import {getAreaProperties} from './areaProperties';

/** A field's texts, under keys that fit a shapefile and that the importers read. Absent ones are null. */
export const getFieldTexts = field => ({
    name: field.name,
    customer: field.customer ?? null,
    fsa_farm: field.fsaFarmNumber,
    fsa_tract: field.fsaTractNumber,
    fsa_field: field.fsaFieldNumber,
    notes: field.notes ?? null,
    creator: CREATOR
});

export const buildFieldProperties = field => ({
    ...getFieldTexts(field),
    ...getAreaProperties(field.areaM2)
});
