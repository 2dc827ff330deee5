import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectBackup} from '../../../reducers/backup_reducer';
import {
    hasCloudCopy,
    hasLocalChanges,
    hasNewerCloudVersion
} from '../../../utils/backupRules';
import OptionGroup from './OptionGroup';

/**
 * The choice between keeping and deleting the cloud copy of a job: 'keep' or 'delete'.
 * `cloudCheck` is the result of useCloudCheck.
 */
const CloudCopyOptions = ({job, cloudCheck, value, onChange}) => {
    const {t} = useTranslation();
    const backup = useSelector(state => selectBackup(state, job.id));

    const describeCloudCopy = () => {
        if (cloudCheck.status === 'checking') {
            return t('Checking your backup…');
        }
        if (!hasCloudCopy(backup)) {
            return t(
                'The upload did not finish, so there may be none to restore'
            );
        }
        if (cloudCheck.status === 'failed') {
            return t(
                'It cannot be checked now, and may be gone. {{lastCheck}}',
                {
                    lastCheck: cloudCheck.lastCheckText
                }
            );
        }
        if (hasNewerCloudVersion(backup)) {
            return t('It is another device’s version');
        }
        return hasLocalChanges(backup, job)
            ? t('It lacks your latest changes')
            : t('You can restore the job later');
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
            description: hasNewerCloudVersion(backup)
                ? t(
                      'It has changes from another device, which are deleted with it'
                  )
                : t('The job cannot be restored')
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
