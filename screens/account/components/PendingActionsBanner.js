import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {selectUserId} from '../../../reducers/account_reducer';
import {
    selectPendingActions,
    selectRejectedDeletions
} from '../../../reducers/backup_reducer';
import {Banner, Button} from '../../components';

const ACTION_LABELS = {
    deletion: 'Delete the cloud copy of “{{name}}”',
    revocation: 'Turn off the link to “{{name}}”'
};

/** Cloud deletions and link revocations that the server has not confirmed, or has rejected. */
const PendingActionsBanner = () => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const userId = useSelector(selectUserId);
    const actions = useSelector(selectPendingActions);
    const rejectedDeletions = useSelector(selectRejectedDeletions);
    const ownActions = actions.filter(action => action.userId === userId);
    const otherActions = actions.filter(action => action.userId !== userId);
    const retryAction = useCloudAction(backup.retryTransfers);
    const discardAction = useCloudAction(backup.discardPendingActions);
    const dismissAction = useCloudAction(backup.dismissRejectedDeletion);

    return (
        <>
            {rejectedDeletions.map(({id, name, baseRevision}) => (
                <Banner
                    key={id}
                    icon="cloud-check-outline"
                    title={t('“{{name}}” is still in your backup', {name})}
                    message={
                        baseRevision === null
                            ? t(
                                  'You deleted it before the app was updated, and another device may have changed it since. Restore jobs brings it here, to keep or delete again.'
                              )
                            : t(
                                  'Another device changed it before your deletion arrived. Restore jobs brings that version here.'
                              )
                    }
                    onDismiss={() => dismissAction.run(id)}
                />
            ))}
            {ownActions.length > 0 && (
                <Banner
                    tone="warning"
                    icon="clock-outline"
                    title={t('Waiting for a connection')}
                    message={ownActions
                        .map(({pendingAction, name}) =>
                            t(ACTION_LABELS[pendingAction], {name})
                        )
                        .join('\n')}>
                    <Button
                        variant="light"
                        label={t('Try now')}
                        isPending={retryAction.isPending}
                        onPress={retryAction.run}
                    />
                </Banner>
            )}
            {otherActions.length > 0 && (
                <Banner
                    tone="warning"
                    icon="clock-outline"
                    title={t('Waiting for sign-in')}
                    message={t(
                        '{{count}} cloud copies or links will be removed when their account signs in here again.',
                        {count: otherActions.length}
                    )}>
                    <Button
                        variant="light"
                        label={t('Cancel the removal')}
                        onPress={() => discardAction.run(otherActions)}
                    />
                </Banner>
            )}
        </>
    );
};

export default PendingActionsBanner;
