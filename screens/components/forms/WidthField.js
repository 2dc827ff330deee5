import React from 'react';
import {useTranslation} from 'react-i18next';

import {LENGTH_SCALES} from '../../../utils/units';
import SegmentedControl from './SegmentedControl';
import TextField from './TextField';

const UNIT_OPTIONS = Object.keys(LENGTH_SCALES).map(unit => ({
    value: unit,
    label: unit
}));

/** A TextField for a width, with its choice of feet or meters. */
const WidthField = ({unit, onUnitChange, ...textFieldProps}) => {
    const {t} = useTranslation();

    return (
        <TextField
            inputMode="decimal"
            accessory={
                <SegmentedControl
                    isAttached
                    label={t('Width unit')}
                    options={UNIT_OPTIONS}
                    value={unit}
                    onChange={onUnitChange}
                />
            }
            {...textFieldProps}
        />
    );
};

export default WidthField;
