import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Button, Icon, IconButton, palette, spacing} from '../components';
import OverlayText from '../map/OverlayText';
import OverlayPanel from './OverlayPanel';

/**
 * Something that needs the operator. `title` and `message` are translation
 * keys, filled with `values`; `actions` are Button props, the main one first.
 * `isBrief` leaves out the message and the actions.
 */
const Alert = ({
    tone,
    icon,
    title,
    titleLineCount = 2,
    message,
    values,
    actions,
    isBrief = false,
    onDismiss
}) => {
    const {t} = useTranslation();
    const isError = tone === 'error';

    return (
        <OverlayPanel style={[styles.panel, isError && styles.error]}>
            <View style={styles.row}>
                <Icon
                    name={icon}
                    color={isError ? palette.inverseText : palette.warning}
                />
                <View accessible role="alert" style={styles.text}>
                    <OverlayText
                        variant="strong"
                        numberOfLines={titleLineCount}>
                        {t(title, values)}
                    </OverlayText>
                    {message && !isBrief ? (
                        <OverlayText>{t(message, values)}</OverlayText>
                    ) : null}
                </View>
                {onDismiss ? (
                    <IconButton
                        icon="close"
                        label={t('Dismiss')}
                        color={palette.inverseText}
                        onPress={onDismiss}
                        style={styles.dismiss}
                    />
                ) : null}
            </View>
            {actions && !isBrief ? (
                <View style={styles.actions}>
                    {actions.map((action, index) => (
                        <Button
                            key={action.label}
                            style={index === 0 && styles.mainAction}
                            {...action}
                        />
                    ))}
                </View>
            ) : null}
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {
        padding: spacing.sm,
        gap: spacing.sm,
        backgroundColor: palette.text
    },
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
    mainAction: {flex: 1}
});

export default Alert;
