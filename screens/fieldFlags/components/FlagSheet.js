import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {FLAG_TYPES} from '../../../utils/flagTypes';
import {LIMITS} from '../../../utils/limits';
import {
    Banner,
    BottomSheet,
    Button,
    Dialog,
    FormTextField,
    SegmentedControl,
    spacing
} from '../../components';
import {createLengthRule} from '../../components/forms/textRules';

const flagSchema = yup.object({note: createLengthRule(LIMITS.notesLength)});

// Translation keys.
const ERROR_MESSAGES = {
    storageFull:
        'This phone is out of storage. Free some space, then try again.',
    documentNotFound: 'This flag was deleted on another device.'
};

/** Changes the type and note of `flag`, or deletes it. It is open while it is mounted. */
const FlagSheet = ({flag, onClose}) => {
    const {t} = useTranslation();
    const {flags} = useServices();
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
        initialValues: {type: flag.type, note: flag.note ?? ''},
        validationSchema: flagSchema,
        onSubmit: values =>
            writeAction.run(() => flags.updateFlag(flag.id, values))
    });

    const typeOptions = Object.entries(FLAG_TYPES).map(
        ([value, {label, icon}]) => ({value, icon, label: t(label)})
    );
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
            title={t('Flag')}
            hasChanges={formik.dirty}
            footer={footer}
            onClose={onClose}>
            <FormikProvider value={formik}>
                <SegmentedControl
                    label={t('Type of flag')}
                    options={typeOptions}
                    value={formik.values.type}
                    onChange={type => formik.setFieldValue('type', type)}
                />
                <FormTextField name="note" label={t('Note')} />
            </FormikProvider>
            <Dialog
                isVisible={isConfirmingDeletion}
                title={t('Delete this flag?')}
                message={t('It will no longer warn you as you drive.')}
                actions={[
                    {
                        label: t('Delete flag'),
                        variant: 'danger',
                        onPress: () =>
                            writeAction.run(() => flags.deleteFlag(flag.id))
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

export default FlagSheet;
