import React from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useLayout from '../../hooks/useLayout';
import ScreenHeader from './ScreenHeader';
import {palette, sizes, spacing} from './theme';

/**
 * A header, a body and a footer, clear of the safe areas and the keyboard.
 * The body is a padded, centered, scrolling column, unless `isScrollable` is
 * false. `footer` holds the screen's main action.
 */
const Screen = ({
    title,
    onBack,
    action,
    footer,
    isScrollable = true,
    scrollRef,
    children
}) => {
    const insets = useSafeAreaInsets();
    const {isShort} = useLayout();
    const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
    const footerPadding = isShort ? spacing.sm : spacing.md;
    const bodyBottomInset = footer ? 0 : insets.bottom;

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <ScreenHeader title={title} onBack={onBack} action={action} />
            <View style={[styles.body, sideInsets]}>
                {isScrollable ? (
                    <ScrollView
                        ref={scrollRef}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.column,
                            styles.content,
                            {paddingBottom: spacing.xl + bodyBottomInset}
                        ]}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </View>
            {footer ? (
                <View
                    style={[
                        styles.footer,
                        sideInsets,
                        {
                            paddingTop: footerPadding,
                            paddingBottom: Math.max(
                                insets.bottom,
                                footerPadding
                            )
                        }
                    ]}>
                    <View style={styles.column}>{footer}</View>
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: palette.page},
    body: {flex: 1},
    column: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        gap: spacing.md
    },
    content: {flexGrow: 1, paddingTop: spacing.lg},
    footer: {
        backgroundColor: palette.card,
        borderTopWidth: 1,
        borderTopColor: palette.hairline
    }
});

export default Screen;
