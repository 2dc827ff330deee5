import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../reducers/account_reducer';
import {Screen} from '../components';
import CodeForm from './components/CodeForm';
import EmailForm from './components/EmailForm';
import SignedInView from './components/SignedInView';
import SignedOutBanner from './components/SignedOutBanner';

const SignInScreen = ({navigation}) => {
    const {t} = useTranslation();
    const {email, expiredEmail, requestedEmail} = useSelector(selectAccount);

    const renderStep = () => {
        if (email) {
            return <SignedInView email={email} />;
        }
        return requestedEmail ? (
            <CodeForm email={requestedEmail} />
        ) : (
            <>
                <SignedOutBanner />
                <EmailForm initialEmail={expiredEmail} />
            </>
        );
    };

    return (
        <Screen
            title={email ? t('Account') : t('Sign in')}
            onBack={navigation.goBack}>
            {renderStep()}
        </Screen>
    );
};

export default SignInScreen;
