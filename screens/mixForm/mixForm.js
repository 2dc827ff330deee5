import {t} from 'i18next';
import * as yup from 'yup';

import {MIX_QUERY} from '../../hooks/implementQueries';
import {cleanText} from '../../utils/cleanText';
import {createNameRule, createTextRule} from '../components/forms/textRules';
import {
    listProductFieldNames,
    mixContentRules,
    productSchema
} from '../jobForm/jobSchema';
import {toMixContents, toMixContentValues} from '../jobForm/jobValues';

const productNameRule = createTextRule(text =>
    cleanText(text).trim() === '' ? t('Enter the product’s name') : undefined
);

/** @type {import('../implements/DocumentEditor').FormDefinition} */
export const MIX_FORM = {
    query: MIX_QUERY,
    schema: yup.object({
        ...mixContentRules,
        name: createNameRule('Enter a name for this mix'),
        products: yup.array(
            productSchema.shape({
                name: productSchema.fields.name.concat(productNameRule)
            })
        )
    }),
    toValues: (mix, {units}) => ({
        name: mix.name ?? '',
        units,
        // Selects the rate unit that a new product starts with.
        implementType: 'spray',
        ...toMixContentValues(mix, {units})
    }),
    toMembers: values => ({name: values.name, ...toMixContents(values)}),
    listFieldNames: values => [
        'name',
        'sprayVolume',
        ...listProductFieldNames(values)
    ],
    getCommands: ({mixes}) => ({
        createDocument: mixes.createMix,
        updateDocument: mixes.updateMix,
        deleteDocument: mixes.deleteMix
    }),
    newTitle: 'New Mix',
    deletionMessage: 'Jobs that used it keep their products and rates.'
};
