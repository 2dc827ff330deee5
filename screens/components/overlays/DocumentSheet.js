import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

import useInlineAction from '../../../hooks/useInlineAction';
import Banner from '../Banner';
import Button from '../Button';
import {spacing} from '../theme';
import BottomSheet from './BottomSheet';
import Dialog from './Dialog';

/**
 * Edits or deletes a flag or a guidance line. It is open while it is mounted. `renderFields(formik)`
 * returns the form's fields, and `deletionPrompt` is the `{title, message, label}` of the confirmation.
 */
const DocumentSheet = ({
    title,
    initialValues,
    schema,
    renderFields,
    deletionPrompt,
    notFoundMessage,
    onSave,
    onDelete,
    onClose
}) => {
    const {t} = useTranslation();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const writeAction = useInlineAction(
        async command => {
            setIsConfirmingDeletion(false);
            await command();
            onClose();
        },
        ({code}) => (code === 'documentNotFound' ? notFoundMessage : undefined)
    );
    const formik = useFormik({
        initialValues,
        validationSchema: schema,
        onSubmit: values => writeAction.run(() => onSave(values))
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
            title={title}
            hasChanges={formik.dirty}
            footer={footer}
            onClose={onClose}>
            <FormikProvider value={formik}>
                {renderFields(formik)}
            </FormikProvider>
            <Dialog
                isVisible={isConfirmingDeletion}
                title={deletionPrompt.title}
                message={deletionPrompt.message}
                actions={[
                    {
                        label: deletionPrompt.label,
                        variant: 'danger',
                        onPress: () => writeAction.run(onDelete)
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

export default DocumentSheet;
