import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {
    selectAccount,
    selectIsAutoBackupOn
} from '../../../reducers/account_reducer';
import {CheckboxRow, Dialog, SwitchRow} from '../../components';
import {describeItems} from '../describeItems';

/** The Auto backup switch. It asks first when the device holds something that it could upload. */
const AutoBackupRow = ({onSignInNeeded}) => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const {email} = useSelector(selectAccount);
    const isOn = useSelector(selectIsAutoBackupOn);
    // `{dueItems, otherAccountItems}` while the dialog is open.
    const [prompt, setPrompt] = useState(null);
    const [isOtherIncluded, setIsOtherIncluded] = useState(false);

    const closeDialog = () => {
        setPrompt(null);
        setIsOtherIncluded(false);
    };

    const enableAction = useCloudAction(async () => {
        const summary = await backup.getSummary();
        const dueItems = [...summary.dueJobs, ...summary.dueDocuments];
        const otherAccountItems = [
            ...summary.otherAccountJobs,
            ...summary.otherAccountDocuments
        ];
        if (dueItems.length + otherAccountItems.length > 0) {
            setPrompt({dueItems, otherAccountItems});
        } else {
            await backup.setAutoBackup(true);
        }
    });
    const disableAction = useCloudAction(() => backup.setAutoBackup(false));
    const confirmAction = useCloudAction(async () => {
        closeDialog();
        await backup.setAutoBackup(true, {
            shouldIncludeOtherAccounts: isOtherIncluded
        });
    });

    const describeUploads = () => {
        const items = isOtherIncluded
            ? [...prompt.dueItems, ...prompt.otherAccountItems]
            : prompt.dueItems;
        return items.length > 0
            ? t(
                  '{{items}} will be uploaded to {{email}} now, and new jobs as you finish them.',
                  {items: describeItems(items), email}
              )
            : t('New jobs will be uploaded to {{email}} as you finish them.', {
                  email
              });
    };

    const toggleAction = isOn ? disableAction : enableAction;

    return (
        <>
            <SwitchRow
                icon="cloud-sync-outline"
                title={t('Auto backup')}
                description={
                    isOn
                        ? t(
                              'Uploads finished jobs, fields, implements and mixes'
                          )
                        : t('Off: tap Upload on each job')
                }
                value={isOn}
                onChange={email ? () => toggleAction.run() : onSignInNeeded}
            />
            {prompt ? (
                <Dialog
                    isVisible
                    title={t('Turn on auto backup?')}
                    message={describeUploads()}
                    actions={[
                        {label: t('Turn on'), onPress: confirmAction.run},
                        {
                            label: t('Cancel'),
                            variant: 'neutral',
                            onPress: closeDialog
                        }
                    ]}
                    onClose={closeDialog}>
                    {prompt.otherAccountItems.length > 0 && (
                        <CheckboxRow
                            isInDialog
                            title={t('Include another account’s work')}
                            description={t(
                                '{{items}}, with any customer names and license numbers',
                                {items: describeItems(prompt.otherAccountItems)}
                            )}
                            value={isOtherIncluded}
                            onChange={setIsOtherIncluded}
                        />
                    )}
                </Dialog>
            ) : null}
        </>
    );
};

export default AutoBackupRow;
