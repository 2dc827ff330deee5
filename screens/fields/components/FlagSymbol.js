import React from 'react';
import {StyleSheet, View} from 'react-native';

import {FLAG_TYPES} from '../../../utils/flagTypes';
import {AppText, Icon, palette, radii} from '../../components';

export const FLAG_SYMBOL_SIZE = 28;
const ICON_SIZE = 16;

/** A disc with a flag's `number`, or with the icon of its `type`. */
const FlagSymbol = ({type, number, style}) => (
    <View aria-hidden style={[styles.disc, style]}>
        {number ? (
            <AppText
                variant="smallStrong"
                color={palette.inverseText}
                maxFontSizeMultiplier={1}>
                {number}
            </AppText>
        ) : (
            <Icon
                name={FLAG_TYPES[type].icon}
                size={ICON_SIZE}
                color={palette.inverseText}
            />
        )}
    </View>
);

const styles = StyleSheet.create({
    disc: {
        width: FLAG_SYMBOL_SIZE,
        height: FLAG_SYMBOL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: palette.inverseText,
        backgroundColor: palette.error
    }
});

export default FlagSymbol;
