import React, {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../hooks/useLayout';
import useTapGuard from '../../../hooks/useTapGuard';
import AppText from '../AppText';
import IconButton from '../IconButton';
import {palette, radii, sizes, spacing} from '../theme';
import useIsShortWithKeyboard from '../useIsShortWithKeyboard';
import ModalQueue from './ModalQueue';

const OpenSheet = ({
    title,
    onClose,
    isFlush = false,
    hasChanges = false,
    footer,
    children
}) => {
    const {t} = useTranslation();
    const insets = useSafeAreaInsets();
    const isShortWithKeyboard = useIsShortWithKeyboard();
    const sheetRef = useRef(null);
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const isOverflowing = Math.round(contentHeight - viewportHeight) > 1;
    const handleBackdropPress = useTapGuard(() => {
        if (!hasChanges) {
            sheetRef.current.hide();
        }
    });

    useEffect(() => {
        sheetRef.current.show();
    }, []);

    return (
        <ActionSheet
            ref={sheetRef}
            onClose={() => onClose()}
            drawUnderStatusBar={false}
            useBottomSafeAreaPadding={false}
            overlayColor={palette.scrim}
            defaultOverlayOpacity={1}
            backdropProps={{
                role: 'button',
                'aria-label': t('Close the sheet'),
                onPress: handleBackdropPress
            }}
            containerStyle={styles.sheet}>
            <View style={[styles.header, isShortWithKeyboard && styles.hidden]}>
                <AppText role="heading" variant="heading" style={styles.title}>
                    {title}
                </AppText>
                <IconButton
                    icon="close"
                    label={t('Close')}
                    color={palette.secondaryText}
                    onPress={onClose}
                />
            </View>
            <ScrollView
                style={styles.scroll}
                keyboardShouldPersistTaps="handled"
                onLayout={event =>
                    setViewportHeight(event.nativeEvent.layout.height)
                }
                onContentSizeChange={(_, height) => setContentHeight(height)}
                contentContainerStyle={!isFlush && styles.padded}>
                {children}
            </ScrollView>
            {footer && !isShortWithKeyboard ? (
                <View
                    style={[
                        styles.padded,
                        styles.footer,
                        isOverflowing && styles.dividedFooter
                    ]}>
                    {footer}
                </View>
            ) : null}
            <View style={{height: Math.max(insets.bottom, spacing.lg)}} />
        </ActionSheet>
    );
};

/**
 * A titled, scrolling sheet. `isFlush` removes the padding, for ListRows, and
 * `footer` stays in view. With `hasChanges`, an accidental tap outside does not
 * close it. The content is mounted only while it is visible.
 */
const BottomSheet = ({isVisible, ...sheetProps}) => {
    const {isLandscape} = useLayout();

    return isVisible ? (
        <ModalQueue>
            {/* ActionSheet keeps its position when a rotation leaves its size unchanged. */}
            <OpenSheet key={isLandscape} {...sheetProps} />
        </ModalQueue>
    ) : null;
};

const styles = StyleSheet.create({
    sheet: {
        maxWidth: sizes.sheetWidth,
        borderTopLeftRadius: radii.lg,
        borderTopRightRadius: radii.lg,
        backgroundColor: palette.card
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingTop: spacing.xs
    },
    hidden: {display: 'none'},
    title: {flex: 1},
    scroll: {flexGrow: 0, flexShrink: 1},
    padded: {paddingHorizontal: spacing.lg, gap: spacing.md},
    footer: {
        paddingTop: spacing.md - 1,
        borderTopWidth: 1,
        borderTopColor: palette.transparent
    },
    // The line shows that content continues below the footer's edge.
    dividedFooter: {borderTopColor: palette.hairline}
});

export default BottomSheet;
