import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {getWidthText} from '../../../utils/width';
import {
    FormField,
    FormTextField,
    SegmentedControl,
    WidthField
} from '../../components';

const ImplementFields = ({job}) => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();
    const {storedWidthM} = values;
    const options = Object.entries(IMPLEMENT_TYPES).map(
        ([value, {label, icon}]) => ({
            value,
            label: t(label),
            icon
        })
    );

    const handleWidthChange = width =>
        setValues(current => ({...current, width, storedWidthM: null}));

    // A typed number stays as typed; a stored width is converted.
    const handleUnitChange = widthUnit =>
        setValues(current => ({
            ...current,
            widthUnit,
            width:
                storedWidthM === null
                    ? current.width
                    : getWidthText(storedWidthM, widthUnit)
        }));

    return (
        <>
            <FormField label={t('Implement')}>
                <SegmentedControl
                    label={t('Implement')}
                    options={options}
                    value={values.implementType}
                    onChange={value => setFieldValue('implementType', value)}
                />
            </FormField>
            <FormTextField
                selectTextOnFocus
                component={WidthField}
                name="width"
                label={t('Width')}
                hint={
                    job?.pointCount > 0
                        ? t('A new width recalculates the whole job.')
                        : undefined
                }
                unit={values.widthUnit}
                onChangeText={handleWidthChange}
                onUnitChange={handleUnitChange}
            />
        </>
    );
};

export default ImplementFields;
