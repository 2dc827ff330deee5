import React from 'react';
import {useTranslation} from 'react-i18next';

import useQuery from '../../hooks/useQuery';
import {FormTextField} from '../components';
import ProductFields from '../jobForm/ProductFields';
import DocumentEditor from '../implements/DocumentEditor';
import {MIX_FORM} from './mixForm';

const PRODUCT_SUGGESTIONS_QUERY = {
    read: async ({jobs}) => (await jobs.getSuggestions()).products
};

/** Edits the mix `id`, or creates one, from a job's `contents` if given. */
const MixFormScreen = ({route: {params}}) => {
    const {t} = useTranslation();
    const suggestions = useQuery(PRODUCT_SUGGESTIONS_QUERY).value ?? [];

    return (
        <DocumentEditor
            definition={MIX_FORM}
            id={params?.id}
            template={params?.contents ?? {}}>
            <FormTextField name="name" label={t('Mix name')} />
            <ProductFields suggestions={suggestions} />
        </DocumentEditor>
    );
};

export default MixFormScreen;
