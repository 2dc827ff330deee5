import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, spacing} from '../../components';
import RepeatJobButton from './RepeatJobButton';

/** Continue records at once. "Open map" does not, so a paused job can be finished or found first. */
const ContinueActions = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const canContinue = job.status === 'paused' || job.status === 'finished';
    const openRecording = shouldStart =>
        navigation.navigate('Recording', {jobId: job.id, shouldStart});

    return (
        <View style={styles.row}>
            {job.status === 'finished' ? (
                <RepeatJobButton
                    job={job}
                    variant="outline"
                    style={styles.button}
                />
            ) : (
                <Button
                    variant={canContinue ? 'outline' : 'primary'}
                    icon="map-outline"
                    label={t('Open map')}
                    onPress={() => openRecording(false)}
                    style={styles.button}
                />
            )}
            {canContinue && (
                <Button
                    icon="play"
                    label={t('Continue')}
                    onPress={() => openRecording(true)}
                    style={styles.continueButton}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    button: {flex: 1},
    // It grows past half of the row for large text, since its one word cannot wrap.
    continueButton: {minWidth: '49%'}
});

export default ContinueActions;
