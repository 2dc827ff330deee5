import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {Button, showToast} from '../../components';
import SignInStep from './SignInStep';

const INCOMPLETE_CODE_MESSAGE = 'Enter the 6 digits from the email.';

const CODE_SCHEMA = Yup.object({
    value: Yup.string()
        .transform(code => code.replace(/[\s-]/g, ''))
        .required(INCOMPLETE_CODE_MESSAGE)
        .matches(/^\d{6}$/, INCOMPLETE_CODE_MESSAGE)
});

const CodeForm = ({email, onChangeEmail}) => {
    const {t} = useTranslation();
    const {account} = useServices();
    const [resendCount, setResendCount] = useState(0);

    const resendAction = useCloudAction(async () => {
        await account.requestSignIn(email);
        setResendCount(count => count + 1);
        showToast({message: t('A new link is on its way.')});
    });

    return (
        <>
            <SignInStep
                key={resendCount}
                icon="email-check-outline"
                title={t('Check your email')}
                hint={t(
                    'Open the link we sent to {{email}} on this device, or enter its code here.',
                    {email}
                )}
                schema={CODE_SCHEMA}
                field={{
                    label: t('6-digit code'),
                    inputMode: 'numeric',
                    autoComplete: 'one-time-code',
                    enterKeyHint: 'done'
                }}
                submitLabel={t('Sign in')}
                invalidValueMessage={t(
                    'That code is wrong or has expired. Check the newest email, or send a new link.'
                )}
                onSubmit={account.signInWithCode}
            />
            <Button
                variant="outline"
                label={t('Send a new link')}
                isPending={resendAction.isPending}
                onPress={resendAction.run}
            />
            <Button
                variant="plain"
                label={t('Use a different email')}
                onPress={onChangeEmail}
            />
        </>
    );
};

export default CodeForm;
