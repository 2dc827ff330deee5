import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../reducers/account_reducer';
import {getCloudErrorMessage} from '../../utils/cloudErrorMessages';
import {Banner, Card, Divider, ListRow} from '../components';
import AutoBackupRow from './components/AutoBackupRow';
import PendingActionsBanner from './components/PendingActionsBanner';
import SignedInRows from './components/SignedInRows';
import SignedOutBanner from './components/SignedOutBanner';

/** The backup part of Settings. */
const AccountSection = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {isAvailable, email} = useSelector(selectAccount);
    const openSignIn = () => navigation.navigate('SignIn');

    if (!isAvailable) {
        return (
            <Banner
                icon="cloud-off-outline"
                title={getCloudErrorMessage({code: 'notConfigured'})}
                message={t('Export your jobs to keep copies of them.')}
            />
        );
    }

    return (
        <>
            <SignedOutBanner />
            <PendingActionsBanner />
            <Card isFlush>
                <ListRow
                    icon={email ? 'account-check-outline' : 'login'}
                    title={email ? t('Account and restore') : t('Sign in')}
                    description={
                        email
                            ? t('Signed in as {{email}}', {email})
                            : t('Back up and restore jobs and fields')
                    }
                    onPress={openSignIn}
                />
                <Divider />
                <AutoBackupRow onSignInNeeded={openSignIn} />
                {email ? <SignedInRows /> : null}
            </Card>
        </>
    );
};

export default AccountSection;
