import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {FIELD_JOBS_QUERY} from '../../../hooks/fieldQueries';
import useQuery from '../../../hooks/useQuery';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {joinTexts} from '../../../utils/record/formatRecord';
import {Card, JOB_STATUSES, ListRow} from '../../components';

/** Opens the latest job of the field if it is paused, since a new job would show none of its paint. */
const UnfinishedJobRow = ({fieldId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const job = useQuery(FIELD_JOBS_QUERY, fieldId).value?.find(
        ({status}) => status !== 'draft'
    );

    if (job?.status !== 'paused') {
        return null;
    }

    return (
        <Card isFlush>
            <ListRow
                icon={JOB_STATUSES.paused.icon}
                title={t('Open the paused job here')}
                description={joinTexts(
                    [job.name, formatArea(job.areaM2, units)],
                    ' · '
                )}
                onPress={() => navigation.replace('Recording', {jobId: job.id})}
            />
        </Card>
    );
};

export default UnfinishedJobRow;
