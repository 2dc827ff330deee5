import React from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';

import useLayout from '../../hooks/useLayout';
import Button from './Button';
import ScreenHeader from './ScreenHeader';
import {palette, radii, sizes, spacing} from './theme';
import useIsShortWithKeyboard from './useIsShortWithKeyboard';
import useScreenInsets from './useScreenInsets';

/**
 * A header, a body and a footer, clear of the safe areas and the keyboard.
 * The body is a padded, centered, scrolling column, unless `isScrollable` is
 * false. `footer` holds the screen's main action; above a tab bar that is
 * `floatingAction`, as Button props. `sidePane` takes the left side at full
 * height, for landscape; `topPane` stays above the body as it scrolls.
 */
const Screen = ({
    title,
    onBack,
    action,
    secondaryAction,
    floatingAction,
    footer,
    sidePane,
    topPane,
    isScrollable = true,
    scrollRef,
    children
}) => {
    const insets = useScreenInsets();
    const {isShort} = useLayout();
    const isShortWithKeyboard = useIsShortWithKeyboard();
    const sideInsets = {
        paddingLeft: sidePane ? 0 : insets.left,
        paddingRight: insets.right
    };
    const footerPadding = isShort ? spacing.sm : spacing.md;
    const footerInsets = {
        paddingTop: footerPadding,
        paddingBottom: Math.max(insets.bottom, footerPadding)
    };
    const contentInsets = {
        paddingBottom:
            (floatingAction ? sizes.floatingActionClearance : spacing.xl) +
            (footer ? 0 : insets.bottom)
    };
    const floatingInsets = {
        right: insets.right + spacing.lg,
        bottom: Math.max(insets.bottom, spacing.lg)
    };

    const body = isScrollable ? (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
                styles.column,
                styles.content,
                contentInsets
            ]}>
            {children}
        </ScrollView>
    ) : (
        children
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <ScreenHeader
                title={title}
                onBack={onBack}
                action={action}
                secondaryAction={secondaryAction}
            />
            <View style={styles.panes}>
                {sidePane ? (
                    <View style={[styles.sidePane, {marginLeft: insets.left}]}>
                        {sidePane}
                    </View>
                ) : null}
                <View style={styles.fill}>
                    <View style={[styles.fill, sideInsets]}>
                        {topPane ? (
                            <View style={styles.topPane}>{topPane}</View>
                        ) : null}
                        {body}
                    </View>
                    {floatingAction && !isShortWithKeyboard ? (
                        <Button
                            {...floatingAction}
                            style={[styles.floatingAction, floatingInsets]}
                        />
                    ) : null}
                    {footer && !isShortWithKeyboard ? (
                        <View
                            style={[
                                !sidePane && styles.footer,
                                sideInsets,
                                footerInsets
                            ]}>
                            <View style={styles.column}>{footer}</View>
                        </View>
                    ) : null}
                </View>
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: palette.page},
    panes: {flex: 1, flexDirection: 'row'},
    sidePane: {flex: 0.85},
    // It yields to the keyboard.
    topPane: {
        maxHeight: '40%',
        backgroundColor: palette.card,
        borderBottomWidth: 1,
        borderBottomColor: palette.hairline
    },
    fill: {flex: 1},
    column: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        gap: spacing.md
    },
    content: {flexGrow: 1, paddingTop: spacing.lg},
    floatingAction: {
        position: 'absolute',
        paddingHorizontal: spacing.xl,
        borderRadius: radii.pill,
        boxShadow: `0 2px 8px ${palette.scrim}`
    },
    footer: {
        backgroundColor: palette.card,
        borderTopWidth: 1,
        borderTopColor: palette.hairline
    }
});

export default Screen;
