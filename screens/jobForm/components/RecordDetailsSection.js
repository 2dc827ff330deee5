import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {getCustomerName} from '../../../utils/getCustomerName';
import {joinTexts} from '../../../utils/record/formatRecord';
import {
    Card,
    FormTextField,
    Icon,
    ListRow,
    palette,
    SectionHeading,
    SuggestionList
} from '../../components';
import SaveMixButton from '../../implements/SaveMixButton';
import {isWeatherDatedByWork} from '../enteredWorkValues';
import {isSprayVolumeProminent, toValidMixContents} from '../jobValues';
import {OPERATOR_LINK, setDetails} from '../linkedDetails';
import ObservationTimeField from '../ObservationTimeField';
import WeatherFields from '../WeatherFields';
import OperatorField from './OperatorField';
import ProductCard from './ProductCard';
import ProductList from './ProductList';
import SprayVolumeField from './SprayVolumeField';

/** Everything that a job does not need in order to start. `job` is null for a new one. */
const RecordDetailsSection = ({
    job,
    days,
    suggestions,
    isExpanded,
    onToggle
}) => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();
    const contents = toValidMixContents(values);
    // The form fills these in by itself, so they stay visible while it is collapsed.
    const summary = joinTexts(
        [
            values.customer.trim() &&
                t('For {{customer}}', {customer: getCustomerName(values)}),
            values.operator.trim() &&
                t('By {{operator}}', {operator: values.operator.trim()})
        ],
        ' · '
    );

    const handleLicenseChange = licenseNumber =>
        setValues(current =>
            setDetails(current, OPERATOR_LINK, {licenseNumber})
        );

    return (
        <>
            <Card isFlush>
                <ListRow
                    icon="clipboard-text-outline"
                    title={t('Weather and record details')}
                    description={summary || t('Optional')}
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
                    <SectionHeading>{t('Weather at the start')}</SectionHeading>
                    {job && !isWeatherDatedByWork(values) && (
                        <ObservationTimeField days={days} />
                    )}
                    <WeatherFields />
                    <SectionHeading>{t('Record')}</SectionHeading>
                    <FormTextField name="crop" label={t('Crop')} />
                    <FormTextField name="targetPest" label={t('Target pest')} />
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
                    <OperatorField suggestions={suggestions.operators} />
                    <FormTextField
                        name="licenseNumber"
                        label={t('License number')}
                        autoCapitalize="characters"
                        onChangeText={handleLicenseChange}
                    />
                    <FormTextField multiline name="notes" label={t('Notes')} />
                    {!isSprayVolumeProminent(values) && <SprayVolumeField />}
                    {values.mix ? (
                        <ProductList suggestions={suggestions.products} />
                    ) : (
                        <ProductCard index={0} />
                    )}
                    {contents && <SaveMixButton details={contents} />}
                </>
            )}
        </>
    );
};

export default RecordDetailsSection;
