import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJob from '../../../hooks/useJob';
import useServices from '../../../hooks/useServices';
import {selectRecoveredJobId} from '../../../reducers/recording_reducer';
import {Banner, Button} from '../../components';

/** Tells the user about a job that was recording when the app's process was killed. */
const RecoveryBanner = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {recorder} = useServices();
    const {job} = useJob(useSelector(selectRecoveredJobId));

    if (job?.status !== 'paused') {
        return null;
    }

    const handleOpen = () => {
        recorder.dismissRecovery();
        navigation.navigate('Recording', {jobId: job.id});
    };

    return (
        <Banner
            tone="warning"
            icon="restore"
            title={t('{{name}} is paused', {name: job.name})}
            message={t(
                'Swathline closed while it was recording. Everything up to then is saved.'
            )}
            onDismiss={() => recorder.dismissRecovery()}>
            <Button
                variant="warning"
                icon="map-outline"
                label={t('Open map')}
                onPress={handleOpen}
            />
        </Banner>
    );
};

export default RecoveryBanner;
