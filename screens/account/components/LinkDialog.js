import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../../hooks/useServices';
import {selectAccount} from '../../../reducers/account_reducer';
import {navigationRef} from '../../navigationRef';
import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {Banner, Dialog} from '../../components';

/** The progress and outcome of an opened sign-in link. */
const LinkDialog = () => {
    const {t} = useTranslation();
    const {account} = useServices();
    const {link, email} = useSelector(selectAccount);
    const closeAction = {
        label: t('Close'),
        variant: 'neutral',
        onPress: account.dismissLink
    };

    const handleNewLink = () => {
        account.dismissLink();
        navigationRef.navigate('SignIn', undefined, {pop: true});
    };

    const contentGettersByStatus = {
        checking: () => ({
            title: t('Checking your link'),
            actions: [{label: t('Signing in'), isPending: true}, closeAction]
        }),
        unconfirmed: () => ({
            title: t('Sign in with this link?'),
            message: t(
                'It was not requested on this device. Continue only if {{email}} is your address, because jobs you upload will go to that account.',
                {email: link.email}
            ),
            children:
                email && email !== link.email ? (
                    <Banner
                        tone="warning"
                        message={t('This signs you out of {{email}}.', {email})}
                    />
                ) : null,
            actions: [
                {label: t('Yes, sign in'), onPress: account.confirmLink},
                {...closeAction, label: t('Cancel')}
            ]
        }),
        expired: () => ({
            title: t('This link has expired'),
            message: email
                ? t('You are still signed in as {{email}}.', {email})
                : t(
                      'Each link works once, for a short time. Ask for a new one.'
                  ),
            actions: email
                ? [closeAction]
                : [
                      {label: t('Get a new link'), onPress: handleNewLink},
                      closeAction
                  ]
        }),
        failed: () => ({
            title: t('Could not sign in'),
            message: getCloudErrorMessage({code: link.errorCode}),
            actions: [
                {label: t('Try again'), onPress: account.retryLink},
                closeAction
            ]
        })
    };
    const getContent = contentGettersByStatus[link?.status];

    return getContent ? (
        <Dialog isVisible onClose={account.dismissLink} {...getContent()} />
    ) : null;
};

export default LinkDialog;
