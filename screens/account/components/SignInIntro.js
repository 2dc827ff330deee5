import React from 'react';
import {StyleSheet, View} from 'react-native';

import useLayout from '../../../hooks/useLayout';
import {AppText, FieldIllustration, palette, spacing} from '../../components';

/** While the user types (`isTyping`), the illustration gives its room to the form. */
const SignInIntro = ({icon, title, hint, isTyping}) => {
    const hasIllustration = !useLayout().isShort && !isTyping;

    return (
        <View style={[styles.intro, hasIllustration && styles.spacious]}>
            {hasIllustration && <FieldIllustration icon={icon} />}
            <View style={styles.text}>
                <AppText
                    role="heading"
                    variant="heading"
                    style={styles.centered}>
                    {title}
                </AppText>
                <AppText color={palette.secondaryText} style={styles.centered}>
                    {hint}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    intro: {alignItems: 'center', gap: spacing.lg},
    spacious: {paddingVertical: spacing.sm},
    text: {alignSelf: 'stretch', gap: spacing.xs},
    centered: {textAlign: 'center'}
});

export default SignInIntro;
