import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import useLayout from '../../../hooks/useLayout';
import {selectRecordingJobId} from '../../../reducers/recording_reducer';
import {spacing} from '../../components';
import useAlerts from '../hooks/useAlerts';
import useBackgroundAlert from '../hooks/useBackgroundAlert';
import useFollowCamera from '../hooks/useFollowCamera';
import useGuidance from '../hooks/useGuidance';
import useIsCompact from '../hooks/useIsCompact';
import useMapPadding from '../hooks/useMapPadding';
import useRecordingCommands from '../hooks/useRecordingCommands';
import useResumePoint from '../hooks/useResumePoint';
import {selectLocationProblem} from '../selectors';
import GuidanceButtons from './controls/GuidanceButtons';
import RecordButtons from './controls/RecordButtons';
import StyleButton from './controls/StyleButton';
import FinishDialog from './FinishDialog';
import BaselineBar from './hud/BaselineBar';
import Lightbar from './hud/Lightbar';
import LandscapeOverlay from './LandscapeOverlay';
import RecordingMap from './map/RecordingMap';
import Alert from './notices/Alert';

import PermissionCard from './notices/PermissionCard';
import ResumeChip from './notices/ResumeChip';
import SignalChip from './notices/SignalChip';
import PortraitOverlay from './PortraitOverlay';
import SwitchJobDialog from './SwitchJobDialog';

/** The recorder knows first: the stored status lags while a write is pending. */
function getStatus(job, isRecording) {
    if (isRecording) {
        return 'recording';
    }
    return job.status === 'recording' ? 'paused' : job.status;
}

/** The map and its controls for a loaded job. Nothing here reads the fix; the leaves do. */
const RecordingView = ({job, shouldStart}) => {
    const {isLandscape} = useLayout();
    const isCompact = useIsCompact();
    const isRecording = useSelector(selectRecordingJobId) === job.id;
    const problem = useSelector(selectLocationProblem);
    const camera = useFollowCamera(job);
    const commands = useRecordingCommands({jobId: job.id, shouldStart});
    const guidanceControls = useGuidance(job);
    const backgroundAlert = useBackgroundAlert();
    // One alert at a time leaves room for the map.
    const [alert = problem ? null : backgroundAlert] = useAlerts();
    const {padding, onMapLayout, onWindowLayout} = useMapPadding();
    const resumePoint = useResumePoint({
        job,
        isRecording,
        isContinuing: shouldStart || job.status === 'finished'
    });
    const {guidance, pointA} = guidanceControls;
    const status = getStatus(job, isRecording);
    const Overlay = isLandscape ? LandscapeOverlay : PortraitOverlay;

    const slots = {
        guidanceButtons: <GuidanceButtons controls={guidanceControls} />,
        styleButton: (
            <StyleButton camera={camera} guidanceControls={guidanceControls} />
        ),
        recordButtons: (
            <RecordButtons
                status={status}
                commands={commands}
                isColumn={isLandscape}
            />
        ),
        guidanceBar: !problem && (
            <>
                {guidance && <Lightbar guidance={guidance} />}
                {pointA && <BaselineBar pointA={pointA} />}
            </>
        ),
        notices: (
            <>
                {alert && <Alert key={alert.id} {...alert} />}
                {problem ? (
                    <PermissionCard
                        problem={problem}
                        isRecording={isRecording}
                    />
                ) : (
                    <View style={styles.chips}>
                        <SignalChip
                            guidance={guidance}
                            isRecording={isRecording}
                        />
                        {resumePoint && (
                            <ResumeChip
                                resumePoint={resumePoint}
                                isHeadingUp={camera.isHeadingUp}
                            />
                        )}
                    </View>
                )}
            </>
        )
    };

    return (
        <View style={styles.screen} onLayout={onMapLayout}>
            <RecordingMap
                job={job}
                camera={camera}
                guidance={guidance}
                pointA={pointA}
                resumePoint={resumePoint}
                padding={padding}
            />
            <Overlay
                job={job}
                status={status}
                camera={camera}
                slots={slots}
                // In a compact window, an alert with buttons would cover the map's.
                hasMapButtons={!problem && !(alert?.actions && isCompact)}
                onWindowLayout={onWindowLayout}
            />
            {commands.dialog === 'finish' && (
                <FinishDialog
                    job={job}
                    isRecording={isRecording}
                    finish={commands.finish}
                    onClose={commands.closeDialog}
                />
            )}
            {commands.dialog === 'switchJob' && (
                <SwitchJobDialog
                    job={job}
                    onConfirm={commands.switchJob.run}
                    onClose={commands.closeDialog}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: {flex: 1},
    chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.xs,
        pointerEvents: 'none'
    }
});

export default RecordingView;
