import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {selectBackup} from '../../../reducers/backup_reducer';
import {Button, StatusLine} from '../../components';

/** The state of a job's link, which is on or waiting to be turned off. */
const ShareStatus = ({jobId}) => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const isRevocationPending = useSelector(state =>
        Boolean(selectBackup(state, jobId)?.pendingAction)
    );
    const revokeAction = useCloudAction(() => backup.revokeShareLink(jobId));
    const retryAction = useCloudAction(backup.retryTransfers);

    return isRevocationPending ? (
        <>
            <StatusLine
                icon="clock-outline"
                tone="warning"
                title={t('Waiting to turn off the link')}
                description={t(
                    'The link keeps working until this device reaches the backup service.'
                )}
            />
            <Button
                variant="outline"
                label={t('Try now')}
                isPending={retryAction.isPending}
                onPress={retryAction.run}
            />
        </>
    ) : (
        <>
            <StatusLine
                icon="link-variant"
                tone="success"
                title={t('Shared by link')}
                description={t(
                    'Anyone with the link can view this job, except its customer and license number.'
                )}
            />
            <Button
                variant="outline"
                icon="link-variant-off"
                label={t('Turn off link')}
                isPending={revokeAction.isPending}
                onPress={revokeAction.run}
            />
        </>
    );
};

export default ShareStatus;
