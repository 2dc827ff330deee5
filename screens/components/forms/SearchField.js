import React from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../../utils/limits';
import IconButton from '../IconButton';
import {palette} from '../theme';
import TextField from './TextField';

const SearchField = ({label, value, onChangeText, ...inputProps}) => {
    const {t} = useTranslation();
    const clearButton = (
        <IconButton
            icon="close"
            label={t('Clear')}
            color={palette.secondaryText}
            onPress={() => onChangeText('')}
        />
    );

    return (
        <TextField
            icon="magnify"
            aria-label={label}
            placeholder={label}
            returnKeyType="search"
            autoCorrect={false}
            maxLength={LIMITS.shortTextLength}
            value={value}
            onChangeText={onChangeText}
            accessory={value ? clearButton : null}
            {...inputProps}
        />
    );
};

export default SearchField;
