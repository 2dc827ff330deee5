import React, {useRef, useState} from 'react';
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
    const initialPreferences = useRef({
        defaultWidthM,
        defaultWidthUnit
    }).current;
    const [input, setInput] = useState({
        text: getWidthText(defaultWidthM, defaultWidthUnit),
        unit: defaultWidthUnit
    });

    const handleChange = (text, unit) => {
        setInput({text, unit});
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

    return (
        <WidthField
            label={t('Default width')}
            hint={t('New jobs start with this width.')}
            error={getWidthError(input.text, input.unit)}
            value={input.text}
            unit={input.unit}
            onChangeText={text => handleChange(text, input.unit)}
            onUnitChange={unit => handleChange(input.text, unit)}
        />
    );
};

export default DefaultWidthField;
