import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {joinTexts} from '../../utils/record/formatRecord';
import {CancellableProgress, Button, EmptyState, Screen} from '../components';
import ImportPreview from './components/ImportPreview';
import useBoundaryFile from './hooks/useBoundaryFile';

const ImportFieldsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const {state, chooseFileAction, cancelImport} = useBoundaryFile();
    const [result, setResult] = useState(null);
    const screenProps = {title: t('Import Fields'), onBack: navigation.goBack};

    const renderChooseButton = label => (
        <Button
            icon="folder-open-outline"
            label={label}
            isPending={chooseFileAction.isPending}
            onPress={chooseFileAction.run}
        />
    );

    if (result) {
        const {addedCount, updatedCount} = result;
        const title = joinTexts(
            [
                addedCount > 0 &&
                    t('{{count}} fields added', {count: addedCount}),
                updatedCount > 0 &&
                    t('{{count}} boundaries replaced', {count: updatedCount})
            ],
            '\n'
        );
        return (
            <Screen
                {...screenProps}
                footer={
                    <Button
                        label={t('View fields')}
                        onPress={() =>
                            navigation.popTo('Home', {screen: 'Fields'})
                        }
                    />
                }>
                <EmptyState
                    icon="check"
                    title={title || t('You already have these fields')}
                    hint={
                        updatedCount > 0
                            ? t(
                                  'Recorded jobs keep the boundary and the totals that they had.'
                              )
                            : t(
                                  'Start a job in a field, and you see what is left to cover as you drive.'
                              )
                    }
                />
            </Screen>
        );
    }
    if (state.step === 'read') {
        return (
            <ImportPreview
                {...screenProps}
                items={state.items}
                onSaved={setResult}
                onChooseAgain={cancelImport}
            />
        );
    }
    if (state.step === 'reading') {
        return (
            <Screen
                {...screenProps}
                footer={
                    <CancellableProgress
                        label={t('Reading the file')}
                        progress={state.progress}
                        onCancel={cancelImport}
                    />
                }>
                <EmptyState
                    icon="file-search-outline"
                    title={t('Finding the fields')}
                    hint={state.fileName}
                />
            </Screen>
        );
    }
    if (state.step === 'refused') {
        return (
            <Screen
                {...screenProps}
                footer={renderChooseButton(t('Choose another file'))}>
                <EmptyState
                    icon="alert"
                    title={t('Nothing was imported')}
                    hint={joinTexts([state.fileName, state.message], '\n\n')}
                />
            </Screen>
        );
    }
    return (
        <Screen
            {...screenProps}
            footer={renderChooseButton(t('Choose a file'))}>
            <EmptyState
                icon="file-import-outline"
                title={t('Bring in your boundaries')}
                hint={t(
                    'Choose a zipped shapefile, or a KML, KMZ, GeoJSON, GPX or ISOXML file, from your farm software or the FSA office. You pick which fields to keep.'
                )}
            />
        </Screen>
    );
};

export default ImportFieldsScreen;
