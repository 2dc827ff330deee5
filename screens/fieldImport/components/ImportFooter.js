import React from 'react';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {formatFixed} from '../../../utils/format';
import {CancellableProgress, Button} from '../../components';
import useAbortController from '../../../hooks/useAbortController';

/** The button that saves `items`, and then its progress. A failure or a cancel leaves the preview as it was. */
const ImportFooter = ({items, customer, onSaved}) => {
    const {t} = useTranslation();
    const {fieldImport} = useServices();
    const {createSignal, abortTask} = useAbortController();

    const saveAction = useAction(async () => {
        try {
            onSaved(
                await fieldImport.saveItems(items, {
                    customer,
                    signal: createSignal(),
                    onProgress: saveAction.onProgress
                })
            );
        } catch (error) {
            if (error.code !== 'cancelled') {
                throw error;
            }
        }
    });

    if (saveAction.isPending) {
        return (
            <CancellableProgress
                label={t('Saving the fields')}
                progress={saveAction.progress}
                onCancel={abortTask}
            />
        );
    }
    return (
        <Button
            label={
                items.length > 0
                    ? t('Import {{number}} fields', {
                          count: items.length,
                          number: formatFixed(items.length, 0)
                      })
                    : t('No fields selected')
            }
            isDisabled={items.length === 0}
            onPress={saveAction.run}
        />
    );
};

export default ImportFooter;
