import {FormikProvider} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../hooks/useLayout';
import Banner from '../Banner';
import Button from '../Button';
import FormRow from '../forms/FormRow';
import BottomSheet from './BottomSheet';

/**
 * A sheet that submits the form `formik`. `action` is the `{isPending, errorMessage}` of saving
 * or removing. With `onRemove`, it offers `removeLabel`, and then asks `removeConfirmation`.
 */
const FormSheet = ({
    title,
    formik,
    action,
    saveLabel,
    removeLabel,
    removeConfirmation,
    onRemove,
    onClose,
    children
}) => {
    const {t} = useTranslation();
    const {isShort} = useLayout();
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

    const footer = (
        <>
            {action.errorMessage && (
                <Banner tone="error" message={action.errorMessage} />
            )}
            {isConfirmingRemoval ? (
                <Banner
                    tone="warning"
                    icon="trash-can-outline"
                    title={removeConfirmation}>
                    <FormRow>
                        <Button
                            variant="outline"
                            label={t('Keep')}
                            onPress={() => setIsConfirmingRemoval(false)}
                        />
                        <Button
                            variant="danger"
                            label={t('Remove')}
                            isPending={action.isPending}
                            onPress={onRemove}
                        />
                    </FormRow>
                </Banner>
            ) : (
                <Button
                    label={saveLabel ?? t('Save')}
                    isPending={action.isPending}
                    onPress={formik.submitForm}
                />
            )}
        </>
    );

    return (
        <BottomSheet
            isVisible
            title={title}
            hasChanges={formik.dirty}
            footer={!isShort && footer}
            onClose={onClose}>
            <FormikProvider value={formik}>
                {children}
                {/* A fixed footer and the keyboard would leave no room for a field. */}
                {isShort && footer}
                {onRemove && !isConfirmingRemoval && (
                    <Button
                        variant="plain"
                        icon="trash-can-outline"
                        label={removeLabel}
                        onPress={() => setIsConfirmingRemoval(true)}
                    />
                )}
            </FormikProvider>
        </BottomSheet>
    );
};

export default FormSheet;
