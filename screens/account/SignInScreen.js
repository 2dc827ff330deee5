import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectAccount} from '../../reducers/account_reducer';
import {Screen} from '../components';
import CodeForm from './components/CodeForm';
import EmailForm from './components/EmailForm';
import SignedInView from './components/SignedInView';
import SignedOutBanner from './components/SignedOutBanner';

const SignInScreen = ({navigation}) => {
    const {t} = useTranslation();
    const {account} = useServices();
    const {email, expiredEmail, requestedEmail} = useSelector(selectAccount);
    const [previousEmail, setPreviousEmail] = useState(null);

    const handleChangeEmail = () => {
        setPreviousEmail(requestedEmail);
        account.cancelSignIn();
    };

    const renderStep = () => {
        if (email) {
            return <SignedInView email={email} />;
        }
        return requestedEmail ? (
            <CodeForm
                email={requestedEmail}
                onChangeEmail={handleChangeEmail}
            />
        ) : (
            <>
                <SignedOutBanner />
                <EmailForm initialEmail={previousEmail ?? expiredEmail} />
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
