import {useFormik} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';

import useServices from '../../../hooks/useServices';
import {getCloudErrorMessage} from '../../backup/cloudErrorMessages';
import useCloudAction from '../../backup/hooks/useCloudAction';
import useInlineAction from '../../backup/hooks/useInlineAction';
import {Button, showToast, TextField} from '../../components';
import SignInIntro from './SignInIntro';

const INCOMPLETE_CODE_MESSAGE = 'Enter the 6 digits from the email.';

const CODE_SCHEMA = Yup.object({
    code: Yup.string()
        .transform(code => code.replace(/[\s-]/g, ''))
        .required(INCOMPLETE_CODE_MESSAGE)
        .matches(/^\d{6}$/, INCOMPLETE_CODE_MESSAGE)
});

const CodeForm = ({email, onChangeEmail}) => {
    const {t} = useTranslation();
    const {account} = useServices();
    const [isTyping, setIsTyping] = useState(false);

    const verification = useInlineAction(account.signInWithCode, error =>
        error.code === 'invalidCredentials'
            ? t(
                  'That code is wrong or has expired. Check the newest email, or send a new link.'
              )
            : getCloudErrorMessage(error)
    );
    const form = useFormik({
        initialValues: {code: ''},
        validationSchema: CODE_SCHEMA,
        onSubmit: values => verification.run(CODE_SCHEMA.cast(values).code)
    });
    const resend = useCloudAction(async () => {
        await account.requestSignIn(email);
        verification.clearError();
        form.resetForm();
        showToast({message: t('A new link is on its way.')});
    });

    const handleChange = code => {
        verification.clearError();
        form.setFieldValue('code', code);
    };

    return (
        <>
            <SignInIntro
                isTyping={isTyping}
                icon="email-check-outline"
                title={t('Check your email')}
                hint={t(
                    'Open the link we sent to {{email}} on this device, or enter its code here.',
                    {email}
                )}
            />
            <TextField
                label={t('6-digit code')}
                value={form.values.code}
                error={
                    form.touched.code && form.errors.code
                        ? t(form.errors.code)
                        : verification.errorMessage
                }
                inputMode="numeric"
                autoComplete="one-time-code"
                enterKeyHint="done"
                onFocus={() => setIsTyping(true)}
                onChangeText={handleChange}
                onSubmitEditing={form.submitForm}
            />
            <Button
                label={t('Sign in')}
                isPending={verification.isPending}
                onPress={form.submitForm}
            />
            <Button
                variant="outline"
                label={t('Send a new link')}
                isPending={resend.isPending}
                onPress={resend.run}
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
