import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../../hooks/useServices';
import {selectUserId} from '../../../reducers/account_reducer';
import {selectPendingActions} from '../../../reducers/backup_reducer';
import useCloudAction from '../../backup/hooks/useCloudAction';
import {Banner, Button} from '../../components';

const ACTION_LABELS = {
    deletion: 'Delete the cloud copy of “{{name}}”',
    revocation: 'Turn off the link to “{{name}}”'
};

/** Cloud deletions and link revocations that the server has not confirmed yet. */
const PendingActionsBanner = () => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const userId = useSelector(selectUserId);
    const actions = useSelector(selectPendingActions);
    const retry = useCloudAction(backup.retryPendingActions);
    const ownActions = actions.filter(action => action.userId === userId);
    const otherCount = actions.length - ownActions.length;

    return (
        <>
            {ownActions.length > 0 && (
                <Banner
                    tone="warning"
                    icon="clock-outline"
                    title={t('Waiting for a connection')}
                    message={ownActions
                        .map(({type, jobName}) =>
                            t(ACTION_LABELS[type], {name: jobName})
                        )
                        .join('\n')}>
                    <Button
                        variant="light"
                        label={t('Try now')}
                        isPending={retry.isPending}
                        onPress={retry.run}
                    />
                </Banner>
            )}
            {otherCount > 0 && (
                <Banner
                    tone="warning"
                    icon="clock-outline"
                    title={t('Waiting for sign-in')}
                    message={t(
                        '{{count}} cloud copies or links will be removed when their account signs in here again.',
                        {count: otherCount}
                    )}
                />
            )}
        </>
    );
};

export default PendingActionsBanner;
