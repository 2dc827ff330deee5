import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJob from '../../hooks/useJob';
import {selectRecordingJobId} from '../../reducers/recording_reducer';
import {Card, ListRow, palette} from '../components';

/** The way back to the map while a job records, unless that is `exceptJobId`. */
const RecordingBanner = ({exceptJobId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {job} = useJob(useSelector(selectRecordingJobId));

    if (!job || job.id === exceptJobId) {
        return null;
    }

    return (
        <Card isFlush>
            <ListRow
                icon="record-circle"
                color={palette.error}
                title={t('Recording {{name}}', {name: job.name})}
                description={t('Back to the map')}
                onPress={() =>
                    navigation.navigate('Recording', {jobId: job.id})
                }
            />
        </Card>
    );
};

export default RecordingBanner;
