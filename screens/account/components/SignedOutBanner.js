import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {selectAccount} from '../../../reducers/account_reducer';
import {Banner} from '../../components';

/** Explains a sign-out that the user did not ask for. */
const SignedOutBanner = () => {
    const {t} = useTranslation();
    const {account} = useServices();
    const {expiredEmail, isAccountDeleted, isKeychainUnreadable} =
        useSelector(selectAccount);
    const dismissAction = useCloudAction(account.signOut);

    if (isAccountDeleted) {
        return (
            <Banner
                tone="warning"
                title={t('Your account was deleted')}
                message={t(
                    'Its backups and links are gone. All your jobs are still on this device. Sign in again to start a new backup.'
                )}
                onDismiss={dismissAction.run}
            />
        );
    }

    if (expiredEmail) {
        return (
            <Banner
                tone="warning"
                title={t('Your sign-in has expired')}
                message={t(
                    'All your jobs are still on this device. Sign in again to keep backing up.'
                )}
                onDismiss={dismissAction.run}
            />
        );
    }

    return isKeychainUnreadable ? (
        <Banner
            tone="warning"
            title={t('Your sign-in could not be read')}
            message={t(
                'All your jobs are still on this device. Restart the app, or sign in again.'
            )}
        />
    ) : null;
};

export default SignedOutBanner;
