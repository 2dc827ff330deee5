import {FieldArray, useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../../utils/limits';
import {SPRAY_VOLUME_UNITS} from '../../../utils/record/rateUnits';
import {
    Button,
    Card,
    FormTextField,
    Icon,
    ListRow,
    palette,
    SegmentedControl,
    SuggestionList
} from '../../components';
import {getCustomerName} from '../../fields/fieldRows';
import {toProductValues} from '../jobValues';
import {OPERATOR_LINK, setDetails} from '../linkedDetails';
import ProductCard from './ProductCard';

const SPRAY_VOLUME_OPTIONS = Object.values(SPRAY_VOLUME_UNITS).map(unit => ({
    value: unit,
    label: unit
}));

const RecordDetailsSection = ({suggestions, isExpanded, onToggle}) => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();

    const handleLicenseChange = licenseNumber =>
        setValues(current =>
            setDetails(current, OPERATOR_LINK, {licenseNumber})
        );

    const renderProducts = ({push, remove}) => (
        <>
            {values.products.map((_, index) => (
                <ProductCard
                    key={index}
                    index={index}
                    suggestions={suggestions.products}
                    onRemove={() => remove(index)}
                />
            ))}
            {values.products.length < LIMITS.productCount && (
                <Button
                    variant="outline"
                    icon="plus"
                    label={t('Add a product')}
                    onPress={() => push(toProductValues())}
                />
            )}
        </>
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
                    <FormTextField
                        name="sprayVolume"
                        label={t('Spray volume')}
                        inputMode="decimal"
                        accessory={
                            <SegmentedControl
                                isAttached
                                label={t('Spray volume unit')}
                                options={SPRAY_VOLUME_OPTIONS}
                                value={values.sprayVolumeUnit}
                                onChange={unit =>
                                    setFieldValue('sprayVolumeUnit', unit)
                                }
                            />
                        }
                    />
                    <FieldArray name="products">{renderProducts}</FieldArray>
                </>
            )}
        </>
    );
};

export default RecordDetailsSection;
