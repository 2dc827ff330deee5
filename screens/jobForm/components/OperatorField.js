import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {FormTextField, SuggestionList} from '../../components';
import {
    OPERATOR_LINK,
    applySuggestion,
    listStaleMembers
} from '../linkedDetails';
import StaleDetailsPrompt from './StaleDetailsPrompt';

const OperatorField = ({suggestions}) => {
    const {t} = useTranslation();
    const {values, setValues} = useFormikContext();
    const describeLicense = number =>
        number ? t('License {{number}}', {number}) : undefined;
    const isLicenseStale = listStaleMembers(values, OPERATOR_LINK).length > 0;

    return (
        <>
            <FormTextField
                name="operator"
                label={t('Operator')}
                autoCapitalize="words"
            />
            <SuggestionList
                items={suggestions}
                text={values.operator}
                isIncomplete={item =>
                    item.licenseNumber &&
                    (!values.licenseNumber || isLicenseStale)
                }
                describeItem={item => ({
                    title: item.operator,
                    description: describeLicense(item.licenseNumber)
                })}
                onSelect={item =>
                    setValues(applySuggestion(values, OPERATOR_LINK, item))
                }
            />
            <StaleDetailsPrompt
                values={values}
                link={OPERATOR_LINK}
                onChange={setValues}
            />
        </>
    );
};

export default OperatorField;
