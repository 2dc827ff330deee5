import * as yup from 'yup';

import {FIELD_TEXT_LIMITS} from '../../utils/limits';
import {createLengthRule, createNameRule} from '../components/forms/textRules';

const mapTexts = getValue =>
    Object.fromEntries(
        Object.keys(FIELD_TEXT_LIMITS).map(name => [name, getValue(name)])
    );

export const fieldSchema = yup.object({
    ...mapTexts(name => createLengthRule(FIELD_TEXT_LIMITS[name])),
    name: createNameRule('Enter a name for the field')
});

/** The form's values for a field, or for the texts that come with a new boundary. */
export const toFieldValues = field => mapTexts(name => field[name] ?? '');
