import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {getBounds} from '../../../geometry/measure';
import useLayout from '../../../hooks/useLayout';
import {selectLocationProblem} from '../../../reducers/location_reducer';
import {selectRecordingJobId} from '../../../reducers/recording_reducer';
import {useToastMargins} from '../../components';
import MapButton from '../../map/MapButton';
import TankSheet from '../../tank/TankSheet';
import TankTile from '../../tank/TankTile';
import useFieldLayers from '../hooks/useFieldLayers';
import useFlagDrop from '../hooks/useFlagDrop';
import useFollowCamera from '../../driving/useFollowCamera';
import useGuidance from '../hooks/useGuidance';
import useMapPadding from '../hooks/useMapPadding';
import useRecordingCommands from '../hooks/useRecordingCommands';
import useResumePoint from '../hooks/useResumePoint';
import BoomSheet from './boom/BoomSheet';
import ContextButton from './controls/ContextButton';
import FlagButton from './controls/FlagButton';
import RecordButtons from '../../driving/RecordButtons';
import FinishPrompts from './finish/FinishPrompts';
import BaselineBar from './hud/BaselineBar';
import ImplementRow from './hud/ImplementRow';
import Lightbar from './hud/Lightbar';
import LandscapeOverlay from './LandscapeOverlay';
import RecordingMap from './map/RecordingMap';
import Notices from './notices/Notices';
import PortraitOverlay from './PortraitOverlay';
import SwitchJobDialog from './SwitchJobDialog';
import Tools from './tools/Tools';

/** The recorder's state takes precedence: the stored status lags while a write is pending. */
function getStatus(job, isRecording) {
    if (isRecording) {
        return 'recording';
    }
    return job.status === 'recording' ? 'paused' : job.status;
}

/** The map and its controls for a loaded job. Nothing here reads the fix; the leaves do. */
const RecordingView = ({job, shouldStart}) => {
    const {t} = useTranslation();
    const {isLandscape} = useLayout();
    const [areToolsVisible, setAreToolsVisible] = useState(false);
    const [isBoomSheetVisible, setIsBoomSheetVisible] = useState(false);
    const [isTankSheetVisible, setIsTankSheetVisible] = useState(false);
    const [confirmedOutsideM2, setConfirmedOutsideM2] = useState(0);
    const [noticeSize, setNoticeSize] = useState(null);
    const isRecording = useSelector(selectRecordingJobId) === job.id;
    const problem = useSelector(selectLocationProblem);
    const camera = useFollowCamera(job);
    const commands = useRecordingCommands({jobId: job.id, shouldStart});
    const fieldLayers = useFieldLayers(job);
    const guidanceControls = useGuidance(job, fieldLayers.boundary);
    const flagDrop = useFlagDrop(job);
    const {margins, padding, mapWindow, onMapLayout, onWindowChange} =
        useMapPadding(camera.isHeadingUp);
    const resumePoint = useResumePoint({
        job,
        isRecording,
        isContinuing: shouldStart || job.status === 'finished'
    });
    const {guidance, draft} = guidanceControls;
    const status = getStatus(job, isRecording);
    const Overlay = isLandscape ? LandscapeOverlay : PortraitOverlay;

    const handleShowRemaining = () => {
        commands.closeDialog();
        fieldLayers.setIsRemainingVisible(true);
        if (fieldLayers.boundary && mapWindow) {
            camera.fitBounds(getBounds(fieldLayers.boundary), mapWindow);
        }
    };

    const slots = {
        implementRow: (
            <ImplementRow
                job={job}
                status={status}
                onOpenSections={() => setIsBoomSheetVisible(true)}>
                <TankTile
                    job={job}
                    onPress={() => setIsTankSheetVisible(true)}
                />
            </ImplementRow>
        ),
        toolsButton: !problem && (
            <MapButton
                icon="dots-horizontal"
                caption={t('Tools')}
                onPress={() => setAreToolsVisible(true)}
            />
        ),
        actionButtons: !problem && (
            <>
                <FlagButton onPress={flagDrop.dropFlag} />
                <ContextButton
                    camera={camera}
                    guidanceControls={guidanceControls}
                />
            </>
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
                {guidance && <Lightbar guidance={guidance} status={status} />}
                {draft && <BaselineBar draft={draft} />}
            </>
        ),
        notices: (
            <Notices
                job={job}
                isRecording={isRecording}
                guidanceControls={guidanceControls}
                resumePoint={resumePoint}
                isHeadingUp={camera.isHeadingUp}
                boundary={fieldLayers.boundary}
                flagDrop={flagDrop}
                onPanelChange={setNoticeSize}
            />
        )
    };

    useToastMargins(margins);

    return (
        <View
            testID="recording-view"
            style={styles.screen}
            onLayout={onMapLayout}>
            <RecordingMap
                job={job}
                camera={camera}
                guidance={guidance}
                fieldLayers={fieldLayers}
                pointA={draft?.pointA}
                resumePoint={resumePoint}
                padding={padding}
            />
            <Overlay
                job={job}
                slots={slots}
                noticeSize={noticeSize}
                onWindowChange={onWindowChange}
            />
            <Tools
                isVisible={areToolsVisible}
                onClose={() => setAreToolsVisible(false)}
                camera={camera}
                guidanceControls={guidanceControls}
                fieldLayers={fieldLayers}
            />
            {isBoomSheetVisible && (
                <BoomSheet
                    job={job}
                    onClose={() => setIsBoomSheetVisible(false)}
                />
            )}
            {isTankSheetVisible && (
                <TankSheet
                    job={job}
                    onClose={() => setIsTankSheetVisible(false)}
                />
            )}
            {commands.dialog === 'finish' && (
                <FinishPrompts
                    job={job}
                    isRecording={isRecording}
                    finishAction={commands.finishAction}
                    confirmedOutsideM2={confirmedOutsideM2}
                    onConfirmOutside={setConfirmedOutsideM2}
                    onShowRemaining={handleShowRemaining}
                    onClose={commands.closeDialog}
                />
            )}
            {commands.dialog === 'switchJob' && (
                <SwitchJobDialog
                    job={job}
                    onConfirm={commands.switchJobAction.run}
                    onClose={commands.closeDialog}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default RecordingView;
