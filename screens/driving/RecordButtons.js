import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Button, palette, radii, spacing} from '../components';

const START_LABELS = {draft: 'Start', paused: 'Resume', finished: 'Continue'};

const getAvailability = (isEnabled, variant) =>
    isEnabled ? {variant} : {variant: 'overlay', isDisabled: true};

/** Start, Pause or Resume, and Finish, side by side or (`isColumn`) stacked. */
const RecordButtons = ({status, commands, isColumn = false}) => {
    const {t} = useTranslation();
    const {startAction, pauseAction, switchJobAction, canStart} = commands;
    const mainButton =
        status === 'recording'
            ? {
                  label: t('Pause'),
                  icon: 'pause',
                  variant: 'warning',
                  onPress: pauseAction.run
              }
            : {
                  label: t(START_LABELS[status]),
                  icon: 'play',
                  ...getAvailability(canStart, 'primary'),
                  isPending: startAction.isPending || switchJobAction.isPending,
                  onPress: startAction.run
              };

    return (
        <View style={isColumn ? styles.column : styles.row}>
            <View style={[styles.backing, !isColumn && styles.wide]}>
                <Button
                    isLarge
                    style={isColumn && styles.stacked}
                    {...mainButton}
                />
            </View>
            <View style={[styles.backing, !isColumn && styles.narrow]}>
                <Button
                    label={t('Finish')}
                    icon="flag-checkered"
                    {...getAvailability(
                        ['recording', 'paused'].includes(status),
                        'light'
                    )}
                    onPress={commands.confirmFinish}
                    style={styles.fill}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    column: {flexDirection: 'column-reverse', gap: spacing.sm},
    // A disabled or pressed button is translucent; the map must not show through.
    backing: {borderRadius: radii.md, backgroundColor: palette.overlayInactive},
    wide: {flex: 3},
    narrow: {flex: 2},
    fill: {flexGrow: 1},
    stacked: {
        flexDirection: 'column',
        gap: 0,
        minHeight: 84,
        paddingHorizontal: 0
    }
});

export default RecordButtons;
