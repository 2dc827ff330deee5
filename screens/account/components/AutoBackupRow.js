import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../../hooks/useServices';
import {
    selectAccount,
    selectIsAutoBackupOn
} from '../../../reducers/account_reducer';
import useCloudAction from '../../backup/hooks/useCloudAction';
import {Dialog, SwitchRow} from '../../components';

/** The Auto backup switch. It asks first when turning it on would upload existing jobs. */
const AutoBackupRow = ({onSignInNeeded}) => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const {email} = useSelector(selectAccount);
    const isOn = useSelector(selectIsAutoBackupOn);
    const [dueJobCount, setDueJobCount] = useState(0);
    const closeDialog = () => setDueJobCount(0);

    const change = useCloudAction(async isEnabled => {
        const jobCount = isEnabled ? await backup.countDueJobs() : 0;
        setDueJobCount(jobCount);
        if (jobCount === 0) {
            await backup.setAutoBackup(isEnabled);
        }
    });
    const confirm = useCloudAction(async () => {
        closeDialog();
        await backup.setAutoBackup(true);
    });

    return (
        <>
            <SwitchRow
                icon="cloud-sync-outline"
                title={t('Auto backup')}
                description={
                    isOn
                        ? t('Uploads each finished job')
                        : t('Only when you tap Upload')
                }
                value={isOn}
                onChange={email ? () => change.run(!isOn) : onSignInNeeded}
            />
            <Dialog
                isVisible={dueJobCount > 0}
                title={t('Turn on auto backup?')}
                message={t(
                    '{{count}} finished jobs will be uploaded to {{email}} now, and new ones as you finish them.',
                    {count: dueJobCount, email}
                )}
                actions={[
                    {label: t('Turn on'), onPress: confirm.run},
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        onPress: closeDialog
                    }
                ]}
                onClose={closeDialog}
            />
        </>
    );
};

export default AutoBackupRow;
