import {useFormik} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useInlineAction from '../../../hooks/useInlineAction';
import useLayout from '../../../hooks/useLayout';
import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {isInvalidInputError} from '../../../utils/isInvalidInputError';
import {
    AppText,
    Button,
    FieldIllustration,
    palette,
    spacing,
    TextField
} from '../../components';

/**
 * An explanation, one field and its button. `schema` validates `{value}`, and `onSubmit` receives
 * the cast value. `invalidValueMessage` is shown when the server refuses it. `field` holds TextField props.
 */
const SignInStep = ({
    icon,
    title,
    hint,
    schema,
    initialValue,
    field,
    submitLabel,
    invalidValueMessage,
    onSubmit
}) => {
    const {t} = useTranslation();
    const {isShort} = useLayout();
    const [hasFocusedField, setHasFocusedField] = useState(false);

    const submission = useInlineAction(onSubmit, error =>
        isInvalidInputError(error)
            ? invalidValueMessage
            : getCloudErrorMessage(error)
    );
    const form = useFormik({
        initialValues: {value: initialValue ?? ''},
        validationSchema: schema,
        onSubmit: values => submission.run(schema.cast(values).value)
    });
    const validationError = form.touched.value && form.errors.value;

    const handleChange = value => {
        submission.clearError();
        form.setFieldValue('value', value);
    };

    // Without the illustration, the field and its button fit above the keyboard.
    const hasIllustration = !isShort && !hasFocusedField;

    return (
        <>
            {hasIllustration && (
                <View style={styles.illustration}>
                    <FieldIllustration icon={icon} />
                </View>
            )}
            <View style={styles.text}>
                <AppText
                    role="heading"
                    variant="heading"
                    style={styles.centered}>
                    {title}
                </AppText>
                <AppText color={palette.secondaryText} style={styles.centered}>
                    {hint}
                </AppText>
            </View>
            <TextField
                value={form.values.value}
                error={
                    validationError
                        ? t(validationError)
                        : submission.errorMessage
                }
                onFocus={() => setHasFocusedField(true)}
                onChangeText={handleChange}
                onSubmitEditing={form.submitForm}
                {...field}
            />
            <Button
                label={submitLabel}
                isPending={submission.isPending}
                onPress={form.submitForm}
            />
        </>
    );
};

const styles = StyleSheet.create({
    illustration: {alignItems: 'center', paddingVertical: spacing.sm},
    text: {gap: spacing.xs},
    centered: {textAlign: 'center'}
});

export default SignInStep;
