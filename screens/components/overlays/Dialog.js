import React from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useLayout from '../../../hooks/useLayout';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import {palette, radii, sizes, spacing} from '../theme';
import ModalQueue from './ModalQueue';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const OpenDialog = ({
    title,
    message,
    errorMessage,
    actions,
    onClose,
    children
}) => {
    const insets = useSafeAreaInsets();
    const {isShort} = useLayout();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={ORIENTATIONS}
            onRequestClose={onClose}>
            <View
                style={[
                    styles.scrim,
                    {
                        paddingTop: insets.top + spacing.sm,
                        paddingBottom: insets.bottom + spacing.sm
                    }
                ]}>
                <View
                    role="alertdialog"
                    aria-label={title}
                    style={[styles.dialog, isShort && styles.wideDialog]}>
                    <ScrollView
                        style={styles.scroll}
                        contentContainerStyle={styles.content}>
                        <AppText role="heading" variant="heading">
                            {title}
                        </AppText>
                        {message ? (
                            <AppText color={palette.secondaryText}>
                                {message}
                            </AppText>
                        ) : null}
                        {children}
                    </ScrollView>
                    {errorMessage ? (
                        <Banner tone="error" message={errorMessage} />
                    ) : null}
                    <View style={[styles.actions, isShort && styles.actionRow]}>
                        {actions.map(action => (
                            <Button
                                key={action.label}
                                style={isShort && styles.rowAction}
                                {...action}
                            />
                        ))}
                    </View>
                </View>
            </View>
        </Modal>
    );
};

/**
 * A question that needs an answer. `actions` are Button props, the main one
 * first. Android's back button calls `onClose`. A tap outside does nothing,
 * since a moving cab causes accidental taps. `errorMessage` stays in view above
 * the actions.
 */
const Dialog = ({isVisible, ...dialogProps}) =>
    isVisible ? (
        <ModalQueue>
            <OpenDialog {...dialogProps} />
        </ModalQueue>
    ) : null;

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        backgroundColor: palette.scrim
    },
    dialog: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        maxHeight: '100%',
        padding: spacing.xl,
        gap: spacing.lg,
        borderRadius: radii.lg,
        backgroundColor: palette.card
    },
    wideDialog: {maxWidth: sizes.sheetWidth},
    scroll: {flexGrow: 0},
    content: {gap: spacing.md},
    actions: {gap: spacing.sm},
    actionRow: {flexDirection: 'row-reverse'},
    rowAction: {flex: 1}
});

export default Dialog;
