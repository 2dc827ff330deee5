import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import useLayout from '../../hooks/useLayout';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {
    AppText,
    Button,
    Card,
    EmptyState,
    Screen,
    spacing
} from '../components';
import WarningList from './WarningList';

// On a shorter screen, or with larger text, the illustration would push a warning out of view.
const MINIMUM_HEIGHT_FOR_ILLUSTRATION = 800;

const WelcomeScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {height, isShort} = useLayout();
    const {fontScale} = useWindowDimensions();
    const hasIllustration =
        height / fontScale >= MINIMUM_HEIGHT_FOR_ILLUSTRATION;

    const handleAccept = () =>
        dispatch(preferencesChanged({hasSeenWarnings: true}));

    return (
        <Screen
            title="Swathline"
            footer={
                <Button label={t('I understand')} onPress={handleAccept} />
            }>
            <View style={styles.content}>
                {hasIllustration && (
                    <View>
                        <EmptyState
                            title={t('See every acre you cover')}
                            hint={t('Three things to know first.')}
                        />
                    </View>
                )}
                {!hasIllustration && !isShort && (
                    <AppText role="heading" variant="heading">
                        {t('Three things to know first')}
                    </AppText>
                )}
                <Card>
                    <WarningList />
                </Card>
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm}
});

export default WelcomeScreen;
