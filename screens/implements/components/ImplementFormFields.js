import React from 'react';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';

import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {
    Card,
    FormField,
    FormRow,
    FormTextField,
    SegmentedControl,
    SelectField,
    WidthField
} from '../../components';
import ImplementTypeControl from '../ImplementTypeControl';
import {
    getCapacityUnit,
    setSectionCount,
    setWidthUnit
} from '../implementValues';
import ShutoffSwitch from '../ShutoffSwitch';
import SectionWidthFields from './SectionWidthFields';

// The values are translation keys.
const CAPACITY_UNIT_LABELS = {
    gal: 'US gallons',
    lb: 'Pounds',
    ton: 'US tons',
    bu: 'Bushels',
    seeds: 'Number of seeds',
    L: 'Liters',
    kg: 'Kilograms',
    t: 'Metric tons'
};

const ImplementFormFields = ({diagram}) => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();
    const lengthProps = {
        inputMode: 'decimal',
        placeholder: '0',
        suffix: values.widthUnit
    };

    const bindValue = name => ({
        value: values[name],
        onChange: value => setFieldValue(name, value)
    });

    // The decimal keypad of iOS has no minus key.
    const renderSignControl = (name, label, options) => (
        <SegmentedControl
            isAttached
            label={label}
            options={options}
            {...bindValue(name)}
        />
    );

    return (
        <>
            <FormTextField
                name="name"
                label={t('Implement name')}
                placeholder={t('Make, model or nickname')}
            />
            <FormField label={t('Kind of work')}>
                <ImplementTypeControl
                    label={t('Kind of work')}
                    {...bindValue('type')}
                />
            </FormField>
            {diagram}
            <FormTextField
                selectTextOnFocus
                component={WidthField}
                name="width"
                label={t('Width')}
                hint={
                    values.type === 'spread'
                        ? t(
                              'For a spreader, width means the distance between passes, not how far it throws.'
                          )
                        : undefined
                }
                unit={values.widthUnit}
                onUnitChange={unit => setValues(setWidthUnit(values, unit))}
            />
            <FormRow>
                <FormTextField
                    name="sectionCount"
                    label={t('Sections')}
                    inputMode="numeric"
                    placeholder="1"
                    onChangeText={text =>
                        setValues(setSectionCount(values, text))
                    }
                />
                <FormTextField
                    name="plannedOverlap"
                    label={t('Planned overlap')}
                    {...lengthProps}
                />
            </FormRow>
            <SectionWidthFields />
            <FormTextField
                name="rearOffset"
                label={t('Distance from the phone')}
                accessory={renderSignControl('rearSign', t('Behind or ahead'), [
                    {value: 1, label: t('Behind')},
                    {value: -1, label: t('Ahead')}
                ])}
                {...lengthProps}
            />
            <FormTextField
                name="sideOffset"
                label={t('To the side')}
                hint={t(
                    'Measure both from the phone or GPS antenna to the middle of the implement.'
                )}
                accessory={renderSignControl('sideSign', t('Left or right'), [
                    {value: -1, label: t('Left')},
                    {value: 1, label: t('Right')}
                ])}
                {...lengthProps}
            />
            <FormField label={t('Mounted or towed')}>
                <SegmentedControl
                    label={t('Mounted or towed')}
                    options={[
                        {value: false, label: t('Mounted')},
                        {value: true, label: t('Towed')}
                    ]}
                    {...bindValue('isTowed')}
                />
            </FormField>
            <FormRow>
                <FormTextField
                    name="capacity"
                    label={t(IMPLEMENT_TYPES[values.type].capacityLabel)}
                    inputMode="decimal"
                    placeholder={t('Optional')}
                />
                <SelectField
                    label={t('Size unit')}
                    options={Object.entries(CAPACITY_UNIT_LABELS).map(
                        ([unit, label]) => ({
                            value: unit,
                            label: unit,
                            description: t(label)
                        })
                    )}
                    {...bindValue('capacityUnit')}
                    value={getCapacityUnit(values)}
                />
            </FormRow>
            <Card isFlush>
                <ShutoffSwitch
                    type={values.type}
                    {...bindValue('hasAutoShutoff')}
                />
            </Card>
        </>
    );
};

export default ImplementFormFields;
