import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';
import {palette, sizes, spacing} from './theme';
import useScreenInsets from './useScreenInsets';

/** The green bar. Its actions are `{icon, label, onPress}`; without an icon, `action` shows its label. */
const ScreenHeader = ({title, onBack, action, secondaryAction}) => {
    const {t} = useTranslation();
    const insets = useScreenInsets();

    return (
        <View
            style={[
                styles.header,
                {
                    paddingTop: insets.top,
                    paddingLeft: insets.left,
                    paddingRight: insets.right
                }
            ]}>
            {onBack ? (
                <IconButton
                    icon="chevron-left"
                    label={t('Back')}
                    color={palette.inverseText}
                    onPress={onBack}
                />
            ) : null}
            <View style={[styles.title, !onBack && styles.rootTitle]}>
                <AppText
                    role="heading"
                    variant={onBack ? 'heading' : 'largeHeading'}
                    color={palette.inverseText}
                    numberOfLines={1}>
                    {title}
                </AppText>
            </View>
            {secondaryAction ? (
                <IconButton color={palette.inverseText} {...secondaryAction} />
            ) : null}
            {action?.icon ? (
                <IconButton color={palette.inverseText} {...action} />
            ) : null}
            {action && !action.icon ? (
                <Button style={styles.textAction} {...action} />
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: palette.primary
    },
    title: {
        flex: 1,
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingRight: spacing.sm
    },
    rootTitle: {paddingLeft: spacing.lg},
    textAction: {paddingHorizontal: spacing.xl}
});

export default ScreenHeader;
