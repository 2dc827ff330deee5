import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
    preferencesChanged,
    selectPreferences
} from '../../../reducers/preferences_reducer';
import {getWidthError, getWidthText, parseWidthM} from '../../../utils/width';
import {WidthField} from '../../components';

/** Saves as the user types. Invalid text puts back the width that the screen opened with. */
const DefaultWidthField = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {defaultWidthM, defaultWidthUnit} = useSelector(selectPreferences);
    const [initialPreferences] = useState({defaultWidthM, defaultWidthUnit});
    const [typedInput, setTypedInput] = useState(null);
    const input = typedInput ?? {
        text: getWidthText(defaultWidthM, defaultWidthUnit),
        unit: defaultWidthUnit
    };

    const handleChange = (text, unit) => {
        setTypedInput({text, unit});
        dispatch(
            preferencesChanged(
                getWidthError(text, unit)
                    ? initialPreferences
                    : {
                          defaultWidthM: parseWidthM(text, unit),
                          defaultWidthUnit: unit
                      }
            )
        );
    };

    // As in the job form, a typed number stays as typed; a stored width is converted.
    const handleUnitChange = unit =>
        typedInput
            ? handleChange(typedInput.text, unit)
            : dispatch(preferencesChanged({defaultWidthUnit: unit}));

    return (
        <WidthField
            label={t('Default width')}
            hint={t('New jobs start with this width.')}
            error={typedInput && getWidthError(input.text, input.unit)}
            value={input.text}
            unit={input.unit}
            onChangeText={text => handleChange(text, input.unit)}
            onUnitChange={handleUnitChange}
        />
    );
};

export default DefaultWidthField;
