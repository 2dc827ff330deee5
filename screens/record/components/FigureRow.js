import React from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, palette, spacing} from '../../components';

/** A title over its `details` lines, with `figure`, `secondFigure` and their `caption` at the end. */
const FigureRow = ({title, details, figure, secondFigure, caption}) => (
    <View accessible style={styles.row}>
        <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            {details.filter(Boolean).map((detail, index) => (
                <AppText
                    key={index}
                    variant="small"
                    color={palette.secondaryText}>
                    {detail}
                </AppText>
            ))}
        </View>
        {figure ? (
            <View style={styles.figure}>
                <AppText
                    variant="strong"
                    color={palette.primary}
                    style={styles.figureText}>
                    {figure}
                </AppText>
                {secondFigure ? (
                    <AppText
                        variant="medium"
                        color={palette.primary}
                        style={styles.figureText}>
                        {secondFigure}
                    </AppText>
                ) : null}
                <AppText
                    variant="small"
                    color={palette.secondaryText}
                    style={styles.figureText}>
                    {caption}
                </AppText>
            </View>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    text: {flex: 1},
    figure: {maxWidth: '45%'},
    figureText: {textAlign: 'right'}
});

export default FigureRow;
