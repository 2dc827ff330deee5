import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {canRetry, findEqualArea} from '../../geometry/offlineAreas';
import {
    selectDownloadingAreaId,
    selectOfflineAreas
} from '../../reducers/offline_maps_reducer';
import {Button, MapScreen} from '../components';
import AreaChooser from './components/AreaChooser';
import AreaMap from './components/AreaMap';
import DeleteAreaDialog from './components/DeleteAreaDialog';
import DownloadButton from './components/DownloadButton';
import DownloadCard from './components/DownloadCard';
import SavedAreaList from './components/SavedAreaList';
import useAreaSelection from './hooks/useAreaSelection';
import useDownloadCommands from './hooks/useDownloadCommands';
import useDownloadPlan from './hooks/useDownloadPlan';
import usePosition from './hooks/usePosition';

const OfflineMapsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const {lastPosition, position} = usePosition();
    const areas = useSelector(selectOfflineAreas);
    const downloadingAreaId = useSelector(selectDownloadingAreaId);
    const selection = useAreaSelection(lastPosition);
    const plan = useDownloadPlan(downloadingAreaId ? null : selection.area);
    const {downloadAction, retryAction, cancelAction, deleteAction} =
        useDownloadCommands();
    const [areaToDelete, setAreaToDelete] = useState(null);

    // The download that runs, or the selected one if it has stopped, is first on
    // the screen and has its action in the footer.
    const currentArea = downloadingAreaId
        ? areas.find(({id}) => id === downloadingAreaId)
        : selection.area &&
          findEqualArea(areas.filter(canRetry), selection.area);
    const otherAreas = areas.filter(area => area !== currentArea);

    const handleRetry = area => retryAction.run(area.id);
    const handleDelete = () => {
        setAreaToDelete(null);
        deleteAction.run(areaToDelete.id);
    };

    const renderFooter = () => {
        if (downloadingAreaId) {
            return (
                <Button
                    variant="outline"
                    label={t('Cancel')}
                    isPending={cancelAction.isPending}
                    onPress={cancelAction.run}
                />
            );
        }
        if (currentArea) {
            return (
                <Button
                    icon="refresh"
                    label={t('Retry')}
                    isPending={retryAction.isPending}
                    onPress={() => handleRetry(currentArea)}
                />
            );
        }
        const {radiusMi, zoomMax} = selection;
        return (
            <DownloadButton
                plan={plan}
                isPending={downloadAction.isPending}
                onDownload={() =>
                    downloadAction.run({
                        center: lastPosition,
                        radiusMi,
                        zoomMax
                    })
                }
            />
        );
    };

    return (
        <MapScreen
            title={t('Offline Maps')}
            onBack={navigation.goBack}
            footer={renderFooter()}
            map={
                <AreaMap
                    areas={areas}
                    outlinedArea={currentArea ?? selection.area}
                    position={position}
                />
            }>
            {currentArea && (
                <DownloadCard
                    area={currentArea}
                    position={position}
                    onDelete={
                        downloadingAreaId
                            ? null
                            : () => setAreaToDelete(currentArea)
                    }
                />
            )}
            {!downloadingAreaId && (
                <AreaChooser
                    selection={selection}
                    plan={plan}
                    hasPosition={position !== null}
                />
            )}
            {(otherAreas.length > 0 || !currentArea) && (
                <SavedAreaList
                    areas={otherAreas}
                    position={position}
                    onRetry={downloadingAreaId ? null : handleRetry}
                    onDelete={setAreaToDelete}
                />
            )}
            {areaToDelete && (
                <DeleteAreaDialog
                    area={areaToDelete}
                    onConfirm={handleDelete}
                    onClose={() => setAreaToDelete(null)}
                />
            )}
        </MapScreen>
    );
};

export default OfflineMapsScreen;
