import React from 'react';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';

import useServices from '../../../hooks/useServices';
import SignInStep from './SignInStep';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const EMAIL_SCHEMA = Yup.object({
    value: Yup.string()
        .trim()
        .required(INVALID_EMAIL_MESSAGE)
        .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
        // Yup's email() accepts a domain without a dot, which is always a typing error here.
        .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE)
});

const EmailForm = ({initialEmail}) => {
    const {t} = useTranslation();
    const {account} = useServices();

    return (
        <SignInStep
            icon="cloud-upload-outline"
            title={t('Free backup, no password')}
            hint={t(
                'Sign in to back up fields and finished jobs, share jobs by link, and restore them on a new device.'
            )}
            schema={EMAIL_SCHEMA}
            initialValue={initialEmail}
            field={{
                label: t('Email'),
                hint: t('Nothing is uploaded until you choose to.'),
                placeholder: 'name@example.com',
                inputMode: 'email',
                autoComplete: 'email',
                autoCapitalize: 'none',
                autoCorrect: false,
                enterKeyHint: 'send'
            }}
            submitLabel={t('Send sign-in link')}
            invalidValueMessage={t(INVALID_EMAIL_MESSAGE)}
            onSubmit={account.requestSignIn}
        />
    );
};

export default EmailForm;
