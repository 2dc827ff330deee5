import React, {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useLayout from '../../../hooks/useLayout';
import useServices from '../../../hooks/useServices';
import {AppText, MapScreen, palette, ProgressBar} from '../../components';
import JobMap from '../../jobs/JobMap';
import {
    buildLines,
    convertToRange,
    isSelectable,
    selectWholePass
} from '../selection';
import PassActions from './PassActions';
import PassOverlay from './PassOverlay';
import PassSummary from './PassSummary';
import RangeControls from './RangeControls';
import RemovedRangeList from './RemovedRangeList';

const PassEditor = ({jobId, title, pass, points}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {jobs} = useServices();
    const {isLandscape} = useLayout();
    const wholePass = selectWholePass(points.length);
    const [draftSelection, setDraftSelection] = useState(null);
    const selection = draftSelection ?? wholePass;
    const isPartSelected =
        selection.firstIndex > 0 || selection.lastIndex < wholePass.lastIndex;
    const isEditable = !pass.isRecording && !pass.isExcluded;
    const hasHandles = isEditable && isSelectable(points.length);
    const passLines = useMemo(
        () => buildLines(points, selectWholePass(points.length)),
        [points]
    );

    // The handles stay after an edit, so the same button undoes it.
    const editAction = useAction(applyEdit =>
        applyEdit({onProgress: editAction.onProgress})
    );
    const handleExclude = isExcluded =>
        editAction.run(options =>
            jobs.excludePass(jobId, pass.id, isExcluded, options)
        );
    const createRangeHandler = command => range =>
        editAction.run(options =>
            command(jobId, [{passId: pass.id, range}], options)
        );
    const handleRemove = createRangeHandler(jobs.removeRanges);
    const handleRestore = createRangeHandler(jobs.restoreRanges);

    const map = (
        <JobMap
            jobId={jobId}
            trackLines={passLines}
            renderOverlay={projectPosition => (
                <PassOverlay
                    points={points}
                    removedRanges={pass.removedRanges}
                    selection={selection}
                    hasHandles={hasHandles}
                    projectPosition={projectPosition}
                />
            )}
        />
    );
    const footer = editAction.isPending ? (
        <ProgressBar
            label={t('Updating the totals')}
            progress={editAction.progress}
        />
    ) : (
        <PassActions
            pass={pass}
            range={
                isPartSelected ? convertToRange(selection, points.length) : null
            }
            onExclude={handleExclude}
            onRemove={handleRemove}
            onRestore={handleRestore}
        />
    );

    return (
        <MapScreen
            title={title}
            isMapPinned
            map={map}
            onBack={navigation.goBack}
            footer={footer}>
            {/* In landscape, both handles fit only at the top. */}
            {!isLandscape && <PassSummary pass={pass} />}
            {hasHandles && (
                <>
                    <RangeControls
                        pass={pass}
                        points={points}
                        selection={selection}
                        onChange={setDraftSelection}
                    />
                    <AppText variant="small" color={palette.secondaryText}>
                        {t(
                            'Drag 1 and 2 around a part to remove or restore it. The buttons move the green handle.'
                        )}
                    </AppText>
                </>
            )}
            {isLandscape && <PassSummary pass={pass} />}
            {isEditable && pass.removedRanges.length > 0 && (
                <RemovedRangeList
                    pass={pass}
                    points={points}
                    onRestore={handleRestore}
                />
            )}
        </MapScreen>
    );
};

export default PassEditor;
