import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import {radii, spacing, tones} from './theme';

const ICON_BY_TONE = {
    success: 'check-circle-outline',
    neutral: 'information-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline'
};

/** An inline notice. `tone` is a key of `tones`; `children` go below the text. */
const Banner = ({
    tone = 'neutral',
    icon,
    title,
    message,
    onDismiss,
    style,
    children
}) => {
    const {t} = useTranslation();
    const {background, foreground} = tones[tone];

    return (
        <View style={[styles.banner, {backgroundColor: background}, style]}>
            <View style={styles.row}>
                <Icon name={icon ?? ICON_BY_TONE[tone]} color={foreground} />
                <View accessible role="alert" style={styles.text}>
                    {title ? <AppText variant="strong">{title}</AppText> : null}
                    {message ? (
                        <AppText variant={title ? 'small' : 'regular'}>
                            {message}
                        </AppText>
                    ) : null}
                </View>
                {onDismiss ? (
                    <IconButton
                        icon="close"
                        label={t('Dismiss')}
                        color={foreground}
                        onPress={onDismiss}
                        style={styles.dismiss}
                    />
                ) : null}
            </View>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {padding: spacing.lg, gap: spacing.md, borderRadius: radii.md},
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
    text: {flex: 1},
    dismiss: {margin: -spacing.lg, marginLeft: -spacing.md}
});

export default Banner;
