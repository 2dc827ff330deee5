import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Button, Icon, IconButton, palette, sizes, spacing} from '../components';
import OverlayText from '../map/OverlayText';
import OverlayPanel from './OverlayPanel';
import useIsCompact from './useIsCompact';

const INLINE_MAIN_ACTION_WIDTH = 92;

/** Whether `actions` go beside the text, where a second row would hide the map. */
function shouldInlineActions({actions, message, onDismiss, isCompact}) {
    if (!onDismiss) {
        return isCompact;
    }
    // Two actions and the dismiss button would leave no width for the text.
    return actions.length === 1 && (isCompact || !message);
}

/**
 * Something that needs the operator. `title` and `message` are translation
 * keys, filled with `values`; `actions` are Button props, the main one first.
 * `isTitleOnly` leaves out the message and the actions.
 */
const Alert = ({
    tone,
    icon,
    title,
    message,
    messageLineCount,
    values,
    actions,
    isTitleOnly = false,
    onDismiss
}) => {
    const {t} = useTranslation();
    const isError = tone === 'error';
    const hasActions = Boolean(actions) && !isTitleOnly;
    const isCompact = useIsCompact();
    const isInline =
        hasActions &&
        shouldInlineActions({actions, message, onDismiss, isCompact});

    const renderAction = (action, index) => (
        <Button
            key={action.label}
            isSmall={isInline}
            style={
                isInline
                    ? [
                          styles.inlineAction,
                          index === 0 && styles.inlineMainAction
                      ]
                    : [styles.action, index === 0 && styles.mainAction]
            }
            {...action}
        />
    );

    return (
        <OverlayPanel
            testID="driving-alert"
            style={[
                styles.panel,
                !hasActions && styles.textPanel,
                !hasActions && isCompact && styles.compactPanel,
                isInline && styles.inlinePanel,
                isError && styles.error
            ]}>
            <View style={[styles.row, isInline && styles.inlineRow]}>
                {!isInline && (
                    <Icon
                        name={icon}
                        color={isError ? palette.inverseText : palette.warning}
                    />
                )}
                <View accessible role="alert" style={styles.text}>
                    <OverlayText
                        variant={isInline ? 'smallStrong' : 'strong'}
                        numberOfLines={isInline ? 3 : 2}>
                        {t(title, values)}
                    </OverlayText>
                    {message && !isTitleOnly ? (
                        <OverlayText numberOfLines={messageLineCount}>
                            {t(message, values)}
                        </OverlayText>
                    ) : null}
                </View>
                {isInline && actions.map(renderAction)}
                {onDismiss ? (
                    <IconButton
                        icon="close"
                        label={t('Dismiss')}
                        color={palette.inverseText}
                        onPress={onDismiss}
                        style={!isInline && styles.dismiss}
                    />
                ) : null}
            </View>
            {hasActions && !isInline && (
                <View style={styles.actions}>{actions.map(renderAction)}</View>
            )}
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {
        padding: spacing.sm,
        gap: spacing.sm,
        backgroundColor: palette.text
    },
    textPanel: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingVertical: spacing.xs
    },
    // A title and two lines then fit in the height of the dismiss button.
    compactPanel: {paddingVertical: 0},
    error: {backgroundColor: palette.error},
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.xs
    },
    text: {flex: 1},
    dismiss: {margin: -spacing.sm},
    actions: {flexDirection: 'row', gap: spacing.sm},
    action: {flexGrow: 1},
    mainAction: {flexGrow: 2, flexShrink: 1},
    inlinePanel: {padding: 0},
    inlineRow: {gap: spacing.xs, paddingLeft: spacing.md},
    inlineAction: {alignSelf: 'stretch', width: sizes.touchTarget},
    inlineMainAction: {width: INLINE_MAIN_ACTION_WIDTH}
});

export default Alert;
