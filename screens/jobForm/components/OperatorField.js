import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {toText} from '../jobValues';
import FormTextField from './FormTextField';
import SuggestionList from './SuggestionList';

const OperatorField = ({suggestions}) => {
    const {t} = useTranslation();
    const {values, setValues} = useFormikContext();
    const describeLicense = number =>
        number ? t('License {{number}}', {number}) : undefined;

    // A copied license number belongs to the operator that it came with.
    const handleChange = operator =>
        setValues(current => ({
            ...current,
            operator,
            licenseNumber: current.isLicenseCopied ? '' : current.licenseNumber
        }));

    const handleSelect = ({operator, licenseNumber}) =>
        setValues(current => ({
            ...current,
            operator,
            licenseNumber: toText(licenseNumber),
            isLicenseCopied: true
        }));

    return (
        <>
            <FormTextField
                name="operator"
                label={t('Operator')}
                hint={describeLicense(values.licenseNumber)}
                autoCapitalize="words"
                onChangeText={handleChange}
            />
            <SuggestionList
                items={suggestions}
                text={values.operator}
                isIncomplete={item =>
                    item.licenseNumber && !values.licenseNumber
                }
                describeItem={item => ({
                    title: item.operator,
                    description: describeLicense(item.licenseNumber)
                })}
                onSelect={handleSelect}
            />
        </>
    );
};

export default OperatorField;
