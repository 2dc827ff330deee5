import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, spacing} from '../../components';
import SendRecordButton from '../../export/SendRecordButton';

/**
 * The job's main action, and beside it the second. Continue records at once.
 * "Open map" does not, so a paused job can be finished or found first.
 */
const JobFooter = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const renderOpenMap = buttonProps => (
        <Button
            icon="map-outline"
            label={t('Open map')}
            onPress={() =>
                navigation.navigate('Recording', {
                    jobId: job.id,
                    shouldStart: false
                })
            }
            style={styles.flexibleButton}
            {...buttonProps}
        />
    );
    const renderContinue = buttonProps => (
        <Button
            icon="play"
            label={t('Continue')}
            onPress={() =>
                navigation.navigate('Recording', {
                    jobId: job.id,
                    shouldStart: true
                })
            }
            style={styles.continueButton}
            {...buttonProps}
        />
    );

    if (job.enteredWork) {
        return <SendRecordButton job={job} />;
    }
    if (job.status === 'draft' || job.status === 'recording') {
        return renderOpenMap({style: null});
    }
    return job.status === 'finished' && job.pointCount > 0 ? (
        <View style={styles.row}>
            {renderContinue({variant: 'outline', style: styles.growingButton})}
            <SendRecordButton
                job={job}
                style={[styles.growingButton, styles.shrinkingButton]}
            />
        </View>
    ) : (
        <View style={styles.row}>
            {renderOpenMap({variant: 'outline'})}
            {renderContinue()}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    flexibleButton: {flex: 1},
    growingButton: {flexGrow: 1},
    shrinkingButton: {flexShrink: 1},
    // It grows past half of the row for large text, since its one word cannot wrap.
    continueButton: {minWidth: '49%'}
});

export default JobFooter;
