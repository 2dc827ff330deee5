import dayjs from 'dayjs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAdapters from '../../../hooks/useAdapters';
import {
    selectBackup,
    selectOtherAccountBackup
} from '../../../reducers/backup_reducer';
import {Banner} from '../../components';

const RECORD_RETENTION_YEARS = 2;

const isRecentSprayJob = (job, time) =>
    job.implementType === 'spray' &&
    dayjs(job.finishedAt ?? job.updatedAt)
        .add(RECORD_RETENTION_YEARS, 'year')
        .isAfter(time);

/** What to know before deleting a job: a deleted cloud copy, record keeping, a copy in a signed-out account. */
const DeletionNotes = ({job}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const otherBackup = useSelector(state =>
        selectOtherAccountBackup(state, job.id)
    );

    const isCloudDeleted = useSelector(
        state => selectBackup(state, job.id)?.isCloudDeleted
    );

    return (
        <>
            {isCloudDeleted && (
                <Banner
                    tone="warning"
                    icon="cloud-off-outline"
                    message={t(
                        'Another device deleted its cloud copy, so the job cannot be restored.'
                    )}
                />
            )}
            {isRecentSprayJob(job, clock.getTime()) && (
                <Banner
                    tone="warning"
                    message={t(
                        'Spray records may have to be kept for two years or more. Export the record first if you need it.'
                    )}
                />
            )}
            {otherBackup ? (
                <Banner
                    icon="cloud-outline"
                    message={
                        otherBackup.shareUrl
                            ? t(
                                  'Its cloud copy stays in an account that is signed out. Its link works until that account signs in here.'
                              )
                            : t(
                                  'Its cloud copy stays in an account that is signed out.'
                              )
                    }
                />
            ) : null}
        </>
    );
};

export default DeletionNotes;
