import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormikProvider, useFormik} from 'formik';
import {t as translate} from 'i18next';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {cleanText} from '../../../utils/cleanText';
import {LIMITS} from '../../../utils/limits';
import {
    Banner,
    BottomSheet,
    Button,
    Dialog,
    FormTextField,
    spacing
} from '../../components';
import {createTextRule, getLengthError} from '../../components/forms/textRules';

const lineSchema = yup.object({
    name: createTextRule(text =>
        cleanText(text).trim() === ''
            ? translate('Enter a name')
            : getLengthError(text, LIMITS.shortTextLength)
    )
});

// Translation keys.
const ERROR_MESSAGES = {
    storageFull:
        'This phone is out of storage. Free some space, then try again.',
    documentNotFound: 'This line was deleted on another device.'
};

/** Renames or deletes `line`. It is open while it is mounted. */
const LineSheet = ({line, onClose}) => {
    const {t} = useTranslation();
    const {guidanceLines} = useServices();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const writeAction = useInlineAction(
        async command => {
            setIsConfirmingDeletion(false);
            await command();
            onClose();
        },
        ({code}) => t(ERROR_MESSAGES[code] ?? 'That did not work. Try again.')
    );
    const formik = useFormik({
        initialValues: {name: line.name},
        validationSchema: lineSchema,
        onSubmit: ({name}) =>
            writeAction.run(() => guidanceLines.renameLine(line.id, name))
    });

    const footer = (
        <>
            {writeAction.errorMessage ? (
                <Banner tone="error" message={writeAction.errorMessage} />
            ) : null}
            <View style={styles.buttons}>
                <Button
                    variant="neutral"
                    icon="trash-can-outline"
                    label={t('Delete')}
                    onPress={() => setIsConfirmingDeletion(true)}
                    style={styles.button}
                />
                <Button
                    label={t('Save')}
                    isPending={writeAction.isPending}
                    onPress={formik.submitForm}
                    style={styles.button}
                />
            </View>
        </>
    );

    return (
        <BottomSheet
            isVisible
            title={t('Guidance line')}
            hasChanges={formik.dirty}
            footer={footer}
            onClose={onClose}>
            <FormikProvider value={formik}>
                <FormTextField
                    name="name"
                    label={t('Name')}
                    returnKeyType="done"
                    onSubmitEditing={formik.submitForm}
                />
            </FormikProvider>
            <Dialog
                isVisible={isConfirmingDeletion}
                title={t('Delete “{{name}}”?', {name: line.name})}
                message={t(
                    'It is no longer offered. A job that is steering by it keeps it.'
                )}
                actions={[
                    {
                        label: t('Delete line'),
                        variant: 'danger',
                        onPress: () =>
                            writeAction.run(() =>
                                guidanceLines.deleteLine(line.id)
                            )
                    },
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        onPress: () => setIsConfirmingDeletion(false)
                    }
                ]}
                onClose={() => setIsConfirmingDeletion(false)}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.sm},
    button: {flex: 1}
});

export default LineSheet;
