import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {getCustomerName} from '../../../utils/getCustomerName';
import {
    Card,
    FormTextField,
    Icon,
    ListRow,
    palette,
    SuggestionList
} from '../../components';
import SaveMixButton from '../../implements/SaveMixButton';
import {toValidMixContents} from '../jobValues';
import {OPERATOR_LINK, setDetails} from '../linkedDetails';
import ProductFields from '../ProductFields';

const RecordDetailsSection = ({suggestions, isExpanded, onToggle}) => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();
    const contents = toValidMixContents(values);

    const handleLicenseChange = licenseNumber =>
        setValues(current =>
            setDetails(current, OPERATOR_LINK, {licenseNumber})
        );

    return (
        <>
            <Card isFlush>
                <ListRow
                    icon="clipboard-text-outline"
                    title={t('Record details')}
                    description={
                        values.customer.trim()
                            ? t('For {{customer}}', {
                                  customer: getCustomerName(values)
                              })
                            : t('Customer, license, more products')
                    }
                    aria-expanded={isExpanded}
                    trailing={
                        <Icon
                            name={isExpanded ? 'chevron-up' : 'chevron-down'}
                            color={palette.secondaryText}
                        />
                    }
                    onPress={onToggle}
                />
            </Card>
            {isExpanded && (
                <>
                    <FormTextField
                        multiline
                        name="customer"
                        label={t('Customer')}
                        placeholder={t('Name and address')}
                        autoCapitalize="words"
                    />
                    <SuggestionList
                        items={suggestions.customers}
                        text={values.customer}
                        describeItem={customer => ({title: customer})}
                        onSelect={customer =>
                            setFieldValue('customer', customer)
                        }
                    />
                    <FormTextField
                        name="licenseNumber"
                        label={t('License number')}
                        autoCapitalize="characters"
                        onChangeText={handleLicenseChange}
                    />
                    <FormTextField name="targetPest" label={t('Target pest')} />
                    <ProductFields
                        suggestions={suggestions.products}
                        includesFirstRate={values.mix !== null}
                    />
                    {contents && <SaveMixButton details={contents} />}
                </>
            )}
        </>
    );
};

export default RecordDetailsSection;
