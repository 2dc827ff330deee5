import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import useLayout from '../../hooks/useLayout';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {Button, Card, EmptyState, Screen, spacing} from '../components';
import WarningList from './WarningList';

// On a shorter screen the illustration would push a warning out of view.
const MINIMUM_HEIGHT_FOR_ILLUSTRATION = 800;

const WelcomeScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {height} = useLayout();

    const handleAccept = () =>
        dispatch(preferencesChanged({hasSeenWarnings: true}));

    return (
        <Screen
            title="Swathline"
            footer={
                <Button label={t('I understand')} onPress={handleAccept} />
            }>
            <View style={styles.content}>
                {height >= MINIMUM_HEIGHT_FOR_ILLUSTRATION && (
                    <View>
                        <EmptyState
                            title={t('See every acre you cover')}
                            hint={t('Three things to know first.')}
                        />
                    </View>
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
