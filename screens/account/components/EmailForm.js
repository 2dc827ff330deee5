import {useFormik} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';

import useServices from '../../../hooks/useServices';
import {getCloudErrorMessage} from '../../backup/cloudErrorMessages';
import useInlineAction from '../../backup/hooks/useInlineAction';
import {Button, TextField} from '../../components';
import SignInIntro from './SignInIntro';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const EMAIL_SCHEMA = Yup.object({
    email: Yup.string()
        .trim()
        .required(INVALID_EMAIL_MESSAGE)
        .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
        // Yup's email() accepts a domain without a dot, which is always a typing error here.
        .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE)
});

const EmailForm = ({initialEmail}) => {
    const {t} = useTranslation();
    const {account} = useServices();
    const [isTyping, setIsTyping] = useState(false);

    const request = useInlineAction(account.requestSignIn, error =>
        error.code === 'rejected'
            ? t(INVALID_EMAIL_MESSAGE)
            : getCloudErrorMessage(error)
    );
    const form = useFormik({
        initialValues: {email: initialEmail ?? ''},
        validationSchema: EMAIL_SCHEMA,
        onSubmit: ({email}) => request.run(email)
    });

    const handleChange = email => {
        request.clearError();
        form.setFieldValue('email', email);
    };

    return (
        <>
            <SignInIntro
                isTyping={isTyping}
                icon="cloud-upload-outline"
                title={t('Free backup, no password')}
                hint={t(
                    'Sign in to back up finished jobs, share them by link, and restore jobs on a new device.'
                )}
            />
            <TextField
                label={t('Email')}
                value={form.values.email}
                error={
                    form.touched.email && form.errors.email
                        ? t(form.errors.email)
                        : request.errorMessage
                }
                hint={t('Nothing is uploaded until you choose to.')}
                placeholder="name@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onFocus={() => setIsTyping(true)}
                onChangeText={handleChange}
                onSubmitEditing={form.submitForm}
            />
            <Button
                icon="email-outline"
                label={t('Send sign-in link')}
                isPending={request.isPending}
                onPress={form.submitForm}
            />
        </>
    );
};

export default EmailForm;
