import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import useLayout from '../../hooks/useLayout';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {Button, Card, EmptyState, Screen, spacing} from '../components';
import WarningList from './WarningList';

const WelcomeScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {isShort} = useLayout();

    const handleAccept = () =>
        dispatch(preferencesChanged({hasSeenWarnings: true}));

    return (
        <Screen
            title="Swathline"
            footer={
                <Button label={t('I understand')} onPress={handleAccept} />
            }>
            <View style={styles.content}>
                {!isShort && (
                    <View>
                        <EmptyState
                            title={t('See every acre you cover')}
                            hint={t(
                                'Three things to know before your first pass.'
                            )}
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
