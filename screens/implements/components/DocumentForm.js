import React, {useEffect, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {getIn, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectPreferences} from '../../../reducers/preferences_reducer';
import {pickChangedMembers} from '../../../utils/pickChangedMembers';
import {DeleteDocumentDialog, FormScreen} from '../../components';

/** The frame of an editor, whose fields are `children`. `document` has no id when it is new. */
const DocumentForm = ({definition, document, sidePane, topPane, children}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const preferences = useSelector(selectPreferences);
    const commands = definition.getCommands(useServices());
    const [initialValues] = useState(() =>
        definition.toValues(document, preferences)
    );
    const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
    const [isClosing, setIsClosing] = useState(false);

    /** Writes only what the user changed, since another device's version can arrive meanwhile. */
    async function updateDocument(members) {
        try {
            await commands.updateDocument(
                document.id,
                pickChangedMembers(members, definition.toMembers(initialValues))
            );
        } catch (error) {
            if (error.code !== 'documentNotFound') {
                throw error;
            }
            // An edit takes precedence over another device's deletion.
            await commands.createDocument(members);
        }
    }

    const submission = useAction(async values => {
        if (!isClosing) {
            const members = definition.toMembers(values);
            await (document.id
                ? updateDocument(members)
                : commands.createDocument(members));
            setIsClosing(true);
        }
    });
    const formik = useFormik({
        initialValues,
        validationSchema: definition.schema,
        onSubmit: values => submission.run(values)
    });

    // In an effect, so that the unsaved-changes guard has been lifted by then.
    useEffect(() => {
        if (isClosing) {
            navigation.goBack();
        }
    }, [isClosing, navigation]);

    const getErrorTarget = errors =>
        definition
            .listFieldNames(formik.values)
            .find(name => getIn(errors, name));

    const handleDelete = async () => {
        await commands.deleteDocument(document.id);
        setIsDeleteDialogVisible(false);
        setIsClosing(true);
    };

    const deleteAction = document.id && {
        icon: 'trash-can-outline',
        label: t('Delete'),
        onPress: () => setIsDeleteDialogVisible(true)
    };

    return (
        <>
            <FormScreen
                title={document.name ?? t(definition.newTitle)}
                formik={formik}
                hasChanges={formik.dirty && !isClosing}
                isSaving={submission.isPending}
                getErrorTarget={getErrorTarget}
                sidePane={sidePane}
                topPane={topPane}
                secondaryAction={deleteAction}>
                {children}
            </FormScreen>
            <DeleteDocumentDialog
                name={document.name}
                message={t(definition.deletionMessage)}
                failureMessage={t('It was not deleted. Try again.')}
                isVisible={isDeleteDialogVisible}
                onDelete={handleDelete}
                onClose={() => setIsDeleteDialogVisible(false)}
            />
        </>
    );
};

export default DocumentForm;
