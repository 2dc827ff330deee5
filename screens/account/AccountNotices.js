import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectAccount} from '../../reducers/account_reducer';
import {navigationRef} from '../navigationRef';
import {getCloudErrorMessage} from '../../utils/cloudErrorMessages';
import {showToast} from '../components';
import LinkDialog from './components/LinkDialog';

const ROUTES_WITH_EXPIRY_BANNER = ['Settings', 'SignIn'];

/** Account events that can occur over any screen: an opened sign-in link and an expired session. */
const AccountNotices = () => {
    const {t} = useTranslation();
    const {account} = useServices();
    const {link, expiredEmail, isAccountDeleted} = useSelector(selectAccount);

    useEffect(() => {
        if (link?.status === 'signedIn') {
            showToast({title: t('Signed in'), message: link.email});
            navigationRef.navigate('Settings', undefined, {pop: true});
            account.dismissLink();
        }
    }, [account, link, t]);

    useEffect(() => {
        if (
            expiredEmail &&
            !ROUTES_WITH_EXPIRY_BANNER.includes(
                navigationRef.getCurrentRoute()?.name
            )
        ) {
            showToast({
                tone: 'error',
                message: getCloudErrorMessage({
                    code: isAccountDeleted ? 'accountDeleted' : 'sessionExpired'
                })
            });
        }
    }, [expiredEmail, isAccountDeleted]);

    return <LinkDialog />;
};

export default AccountNotices;
