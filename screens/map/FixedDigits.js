import React from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, palette} from '../components';

// Poppins has no tabular figures, so each character gets a cell of fixed width.
const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.26;
const LINE_HEIGHT_EM = 1.22;
// Digits have no descenders, so they sit above the middle of their line.
const BASELINE_SHIFT_EM = 0.06;
// Cells overlap by this much, so that the widest glyph is never clipped.
const CELL_BLEED_EM = 0.1;

const getWidthEm = character =>
    '.,'.includes(character) ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM;

export const measureDigits = (text, fontSize) =>
    [...text].reduce((sum, character) => sum + getWidthEm(character), 0) *
    fontSize;

/** A number whose digits keep their positions as it changes. Its parent labels it. */
const FixedDigits = ({text, fontSize, color = palette.inverseText}) => (
    <View
        aria-hidden
        testID="fixed-digits"
        style={[styles.row, {top: BASELINE_SHIFT_EM * fontSize}]}>
        {[...text].map((character, index) => (
            <AppText
                key={index}
                variant="figure"
                color={color}
                maxFontSizeMultiplier={1}
                style={[
                    styles.cell,
                    {
                        fontSize,
                        lineHeight: fontSize * LINE_HEIGHT_EM,
                        width:
                            (getWidthEm(character) + 2 * CELL_BLEED_EM) *
                            fontSize,
                        marginHorizontal: -CELL_BLEED_EM * fontSize
                    }
                ]}>
                {character}
            </AppText>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    cell: {textAlign: 'center'}
});

export default FixedDigits;
