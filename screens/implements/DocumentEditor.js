import React, {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useQuery from '../../hooks/useQuery';
import {EmptyState, FailureState, LoadingState, Screen} from '../components';
import DocumentForm from './components/DocumentForm';

/**
 * @typedef {object} FormDefinition what differs between the editors of implements and mixes
 * @property {object} query reads a document by its id
 * @property {object} schema
 * @property {Function} toValues `(document, preferences)`
 * @property {Function} toMembers the inverse of `toValues`
 * @property {Function} listFieldNames `(values)`, in the order in which the form shows them
 * @property {Function} getCommands `(services) => ({createDocument, updateDocument, deleteDocument})`
 * @property {string} newTitle a translation key, as is `deletionMessage`
 * @property {string} deletionMessage
 */

/** Edits the document `id` or, without one, a new document that starts as `template`. */
const DocumentEditor = ({id, template, ...formProps}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {value, status, retry} = useQuery(formProps.definition.query, id);
    // The form stays open, with what was typed, when another device changes or deletes the document.
    const [document, setDocument] = useState(id ? null : template);
    if (!document && value) {
        setDocument(value);
    }

    if (document) {
        return <DocumentForm document={document} {...formProps} />;
    }
    return (
        <Screen title={t('Implements')} onBack={navigation.goBack}>
            {status === 'loading' && (
                <LoadingState label={t('Opening the form…')} />
            )}
            {status === 'failed' && (
                <FailureState
                    title={t('The form did not open')}
                    onRetry={retry}
                />
            )}
            {status === 'ready' && (
                <EmptyState
                    icon="trash-can-outline"
                    title={t('This was deleted')}
                    hint={t('It may have been deleted on another device.')}
                />
            )}
        </Screen>
    );
};

export default DocumentEditor;
