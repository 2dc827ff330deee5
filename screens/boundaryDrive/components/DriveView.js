import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {buildLapBoundary} from '../../../geometry/boundary/lap/buildLapBoundary';
import {getBoundaryAreaM2} from '../../../geometry/boundary/measureBoundary';
import {FIELD_QUERY} from '../../../hooks/fieldQueries';
import useQuery from '../../../hooks/useQuery';
import useUnits from '../../../hooks/useUnits';
import {
    selectIsDriveRecording,
    selectLapPreview
} from '../../../reducers/boundary_drive_reducer';
import {formatNumber} from '../../../utils/format';
import {runStepsSync} from '../../../utils/runSteps';
import {UNIT_SYSTEMS} from '../../../utils/units';
import AreaSummary from '../../boundary/AreaSummary';
import BoundaryLayout from '../../boundary/BoundaryLayout';
import ZoomButtons from '../../boundary/ZoomButtons';
import {Button, palette} from '../../components';
import MapButton from '../../map/MapButton';
import RecordButtons from '../../driving/RecordButtons';
import AccuracyReading from '../../driving/AccuracyReading';
import useFollowCamera from '../../driving/useFollowCamera';
import useDriveCommands from '../hooks/useDriveCommands';
import useEdge from '../hooks/useEdge';
import DriveMap from './DriveMap';
import DriveNotices from './DriveNotices';
import EdgeSheet from './EdgeSheet';
import FinishLapDialog from './FinishLapDialog';
import LeaveDriveDialog from './LeaveDriveDialog';
import PauseJobDialog from './PauseJobDialog';

// The camera opens at the zoom of a job of this width.
const CAMERA_SUBJECT = {id: null, widthM: 30};
const NO_POSITIONS = [];
const EDGE_BUTTON_STYLE = {backgroundColor: palette.overlayInactive};
// Translation keys.
const HINTS = {
    draft: 'Line up along the edge, then tap Start.',
    recording: 'Follow the edge. Pause to cut across.',
    paused: 'Paused. Resume joins up in a straight line.',
    closed: 'Back at the start. Tap Finish.'
};
const EDGE_LABELS = {
    left: 'Edge {{distance}} {{unit}} to my left',
    right: 'Edge {{distance}} {{unit}} to my right'
};

/** `target` is the drive's `{fieldId, purpose}`, whether or not it has begun. */
const DriveView = ({target}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {fromBase, symbol} = UNIT_SYSTEMS[units].length;
    const field = useQuery(FIELD_QUERY, target.fieldId).value;
    const preview = useSelector(selectLapPreview);
    const isRecording = useSelector(selectIsDriveRecording);
    const [edge, setEdge] = useEdge();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const camera = useFollowCamera(CAMERA_SUBJECT);
    const commands = useDriveCommands(target);
    const positions = preview?.positions ?? NO_POSITIONS;
    const boundary = useMemo(
        () => runStepsSync(buildLapBoundary(positions, edge)),
        [positions, edge]
    );
    const idleStatus = preview ? 'paused' : 'draft';
    const status = isRecording ? 'recording' : idleStatus;
    const titles = {
        whole: field?.name ?? t('Drive a Field'),
        part: t('Drive a Part'),
        hole: t('Drive a Cut-out')
    };

    return (
        <>
            <BoundaryLayout
                title={titles[target.purpose]}
                summary={
                    <AreaSummary
                        areaM2={getBoundaryAreaM2(boundary)}
                        hint={t(HINTS[preview?.isClosed ? 'closed' : status])}>
                        <AccuracyReading fontSize={22} />
                    </AreaSummary>
                }
                map={
                    <DriveMap
                        camera={camera}
                        field={field}
                        positions={positions}
                        boundary={boundary}
                        edge={edge}
                    />
                }
                notices={<DriveNotices />}
                leftButtons={
                    !camera.isFollowing && (
                        <MapButton
                            icon="crosshairs-gps"
                            caption={t('Center')}
                            onPress={camera.recenterCamera}
                        />
                    )
                }
                rightButtons={
                    commands.canStart && (
                        <ZoomButtons onZoom={camera.changeZoom} />
                    )
                }>
                <Button
                    variant="overlay"
                    icon={`arrow-expand-${edge.side}`}
                    label={t(EDGE_LABELS[edge.side], {
                        distance: formatNumber(fromBase(edge.offsetM)),
                        unit: symbol
                    })}
                    onPress={() => setIsSheetVisible(true)}
                    style={EDGE_BUTTON_STYLE}
                />
                <RecordButtons status={status} commands={commands} />
            </BoundaryLayout>
            {isSheetVisible && (
                <EdgeSheet
                    edge={edge}
                    onChange={setEdge}
                    onClose={() => setIsSheetVisible(false)}
                />
            )}
            {commands.isJobRecording && (
                <PauseJobDialog
                    onConfirm={commands.switchJobAction.run}
                    onClose={commands.closeDialog}
                />
            )}
            {commands.result && (
                <FinishLapDialog
                    result={commands.result}
                    preview={preview}
                    onSave={commands.saveResult}
                    onClose={commands.closeDialog}
                />
            )}
            <LeaveDriveDialog />
        </>
    );
};

export default DriveView;
