import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectLocationProblem} from '../../../../reducers/location_reducer';
import {spacing} from '../../../components';
import useAlerts from '../../../driving/useAlerts';
import useBackgroundAlert from '../../../driving/useBackgroundAlert';
import useLineOfferAlert from '../../hooks/useLineOfferAlert';
import useOtherJobAlert from '../../hooks/useOtherJobAlert';
import useOverlapAlert from '../../hooks/useOverlapAlert';
import Alert from '../../../driving/Alert';
import DroppedFlagPanel from './DroppedFlagPanel';
import OfflineChip from '../../../driving/OfflineChip';
import OutsideChip from './OutsideChip';
import PermissionCard from '../../../driving/PermissionCard';
import ResumeChip from './ResumeChip';
import SignalChip from '../../../driving/SignalChip';

/** Returns 'tall' for an alert with a message and actions, else 'short'; null without a panel. */
function getPanelSize(alert, droppedFlag) {
    if (alert?.message && alert.actions) {
        return 'tall';
    }
    return alert || droppedFlag ? 'short' : null;
}

/**
 * The most urgent alert, since one leaves room for the map, and the chips below
 * it. `onPanelChange` reports the size of what is above the chips.
 */
const Notices = ({
    job,
    isRecording,
    guidanceControls,
    resumePoint,
    isHeadingUp,
    boundary,
    flagDrop,
    onPanelChange
}) => {
    const problem = useSelector(selectLocationProblem);
    const recorderAlerts = useAlerts(job.id);
    const otherJobAlert = useOtherJobAlert(job.id);
    const backgroundAlert = useBackgroundAlert();
    const overlapAlert = useOverlapAlert(job, isRecording);
    const lineOfferAlert = useLineOfferAlert(job, guidanceControls);
    const jobAlerts = problem
        ? []
        : [otherJobAlert, backgroundAlert, overlapAlert, lineOfferAlert];
    const {droppedFlag} = flagDrop;
    // The dropped flag's panel is brief, so only an error's title shares the room with it.
    const alert = [...recorderAlerts, ...jobAlerts].find(
        candidate => candidate && (!droppedFlag || candidate.tone === 'error')
    );
    const panelSize = getPanelSize(alert, droppedFlag);
    // The road offer's message already says what lies outside the field.
    const isOutsideChipVisible = boundary && alert?.id !== 'roadOffer';

    useEffect(() => onPanelChange(panelSize), [panelSize, onPanelChange]);

    return (
        <>
            {droppedFlag && <DroppedFlagPanel flagDrop={flagDrop} />}
            {alert && (
                <Alert
                    key={alert.id}
                    {...alert}
                    isTitleOnly={Boolean(droppedFlag)}
                />
            )}
            {problem ? (
                <PermissionCard problem={problem} isRecording={isRecording} />
            ) : (
                <View style={styles.chips}>
                    <SignalChip
                        guidance={guidanceControls.guidance}
                        isRecording={isRecording}
                    />
                    {isOutsideChipVisible && (
                        <OutsideChip boundary={boundary} />
                    )}
                    {resumePoint && (
                        <ResumeChip
                            resumePoint={resumePoint}
                            implement={job.implement}
                            isHeadingUp={isHeadingUp}
                        />
                    )}
                    <OfflineChip />
                </View>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.xs,
        pointerEvents: 'none'
    }
});

export default Notices;
