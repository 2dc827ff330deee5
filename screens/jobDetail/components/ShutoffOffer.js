import React from 'react';
import {StyleSheet} from 'react-native';

import {AppText, Icon, palette, spacing, Touchable} from '../../components';

/**
 * The question of `useShutoffOffer`. It takes its height from the map, because its
 * estimate arrives late and must not move a control.
 */
const ShutoffOffer = ({offer: {question, openSheet}}) =>
    question && (
        <Touchable label={question} onPress={openSheet} style={styles.offer}>
            <Icon name="help-circle-outline" color={palette.warningText} />
            <AppText variant="smallStrong" style={styles.question}>
                {question}
            </AppText>
            <Icon name="chevron-right" color={palette.warningText} />
        </Touchable>
    );

const styles = StyleSheet.create({
    offer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        backgroundColor: palette.warningTint
    },
    question: {flex: 1}
});

export default ShutoffOffer;
