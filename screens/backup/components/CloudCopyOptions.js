import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
    selectBackup,
    selectBackupState
} from '../../../reducers/backup_reducer';
import OptionGroup from './OptionGroup';

/** The choice between keeping and deleting the cloud copy of a job: 'keep' or 'delete'. */
const CloudCopyOptions = ({job, value, onChange}) => {
    const {t} = useTranslation();
    const backup = useSelector(state => selectBackup(state, job.id));
    const backupState = useSelector(state => selectBackupState(state, job));

    const describeCloudCopy = () => {
        if (backupState === 'synced') {
            return t('You can restore the job later');
        }
        if (backupState === 'conflict') {
            return t('It is another device’s version');
        }
        return backup?.serverRevision
            ? t('It may lack your latest changes')
            : t('The upload did not finish, so there may be none to restore');
    };

    const options = [
        {
            value: 'keep',
            title: t('Keep the cloud copy'),
            description: describeCloudCopy()
        },
        {
            value: 'delete',
            title: t('Delete it too'),
            description: t('The job cannot be restored')
        }
    ];

    return (
        <OptionGroup
            label={t('Cloud copy')}
            options={options}
            value={value}
            onChange={onChange}
        />
    );
};

export default CloudCopyOptions;
