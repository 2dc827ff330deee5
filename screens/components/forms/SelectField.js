import React, {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import BottomSheet from '../overlays/BottomSheet';
import {palette, radii, sizes, spacing} from '../theme';
import FormField from './FormField';

/** One choice of many `options`, each `{value, label, description?}`, made in a sheet. */
const SelectField = ({
    label,
    options,
    value,
    onChange,
    placeholder,
    isLabelHidden = false,
    error,
    isInvalid = Boolean(error),
    style
}) => {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const selectedOption = options.find(option => option.value === value);

    const handleOpen = () => {
        Keyboard.dismiss();
        setIsSheetVisible(true);
    };

    const handleSelect = option => {
        setIsSheetVisible(false);
        onChange(option.value);
    };

    return (
        <FormField
            label={isLabelHidden ? null : label}
            error={error}
            style={style}>
            <Touchable
                label={label}
                aria-valuetext={selectedOption?.label}
                onPress={handleOpen}
                style={[styles.box, isInvalid && styles.invalid]}>
                <AppText
                    color={
                        selectedOption ? palette.text : palette.secondaryText
                    }
                    style={styles.value}>
                    {selectedOption?.label ?? placeholder}
                </AppText>
                <Icon name="menu-down" />
            </Touchable>
            <BottomSheet
                isFlush
                title={label}
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}>
                {isSheetVisible &&
                    options.map((option, index) => (
                        <ListRow
                            key={index}
                            title={option.label}
                            description={option.description}
                            isSelected={option === selectedOption}
                            onPress={() => handleSelect(option)}
                        />
                    ))}
            </BottomSheet>
        </FormField>
    );
};

const styles = StyleSheet.create({
    box: {
        // As tall as a TextField, whose border lies outside its input.
        minHeight: sizes.touchTarget + 2,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
        borderWidth: 1,
        borderColor: palette.inputBorder,
        borderRadius: radii.md,
        backgroundColor: palette.card
    },
    invalid: {
        borderColor: palette.error,
        boxShadow: `0 0 0 1px ${palette.error}`
    },
    value: {flex: 1}
});

export default SelectField;
