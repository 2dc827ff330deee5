import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {SPRAY_VOLUME_UNITS} from '../../../utils/record/rateUnits';
import {FormTextField, SegmentedControl} from '../../components';

const UNIT_OPTIONS = Object.values(SPRAY_VOLUME_UNITS).map(unit => ({
    value: unit,
    label: unit
}));

const SprayVolumeField = () => {
    const {t} = useTranslation();
    const {values, setFieldValue} = useFormikContext();

    return (
        <FormTextField
            name="sprayVolume"
            label={t('Spray volume')}
            hint={t('Water and products together.')}
            inputMode="decimal"
            accessory={
                <SegmentedControl
                    isAttached
                    label={t('Spray volume unit')}
                    options={UNIT_OPTIONS}
                    value={values.sprayVolumeUnit}
                    onChange={unit => setFieldValue('sprayVolumeUnit', unit)}
                />
            }
        />
    );
};

export default SprayVolumeField;
