import {t} from 'i18next';
import * as yup from 'yup';

import {FIELD_TEXT_LIMITS} from '../../utils/limits';
import {createTextRule, getLengthError} from '../components/forms/textRules';

const mapTexts = getValue =>
    Object.fromEntries(
        Object.keys(FIELD_TEXT_LIMITS).map(name => [name, getValue(name)])
    );

export const fieldSchema = yup.object(
    mapTexts(name =>
        createTextRule(text =>
            name === 'name' && text.trim() === ''
                ? t('Enter a name for the field')
                : getLengthError(text, FIELD_TEXT_LIMITS[name])
        )
    )
);

/** The form's values for a field, or for the texts that come with a new boundary. */
export const toFieldValues = field => mapTexts(name => field[name] ?? '');
