import React, {useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useLocationAccessAction from '../../hooks/useLocationAccessAction';
import {
    selectLocationProblem,
    selectSignal
} from '../../reducers/location_reducer';
import {selectRecordingJobId} from '../../reducers/recording_reducer';
import {isRouteInFront, navigationRef} from '../navigationRef';
import {LOCATION_PROBLEMS} from '../../utils/locationProblems';
import useDriveAlert from '../boundaryDrive/useDriveAlert';
import {palette, radii, sizes, spacing} from '../components';
import Alert from '../driving/Alert';
import useAlerts from '../driving/useAlerts';

const SIGNAL_LOST_ALERT = {
    id: 'signalLost',
    tone: 'error',
    icon: 'crosshairs-off',
    title: 'Painting stopped until GPS returns'
};

const subscribeToNavigation = listener =>
    navigationRef.addListener('state', listener);

function useLocationAlert(isRecording) {
    const {t} = useTranslation();
    const problem = useSelector(selectLocationProblem);
    const isSignalLost = useSelector(state => selectSignal(state) === 'lost');
    const accessAction = useLocationAccessAction();

    if (!isRecording) {
        return null;
    }
    if (!problem) {
        return isSignalLost ? SIGNAL_LOST_ALERT : null;
    }
    const {icon, title, actionLabel, command} = LOCATION_PROBLEMS[problem];
    return {
        id: problem,
        tone: 'error',
        icon,
        title,
        message: 'Nothing is being painted.',
        actions: [
            {
                label: t(actionLabel),
                variant: 'light',
                onPress: () => accessAction.run(command)
            }
        ]
    };
}

/**
 * The first of `alerts` that was not dismissed. Any alert can be dismissed
 * here, since it covers another screen's content.
 */
const FloatingAlert = ({alerts}) => {
    const insets = useSafeAreaInsets();
    const [dismissedIds, setDismissedIds] = useState([]);
    const alert = alerts.find(({id}) => !dismissedIds.includes(id));
    const activeDismissedIds = dismissedIds.filter(dismissedId =>
        alerts.some(({id}) => id === dismissedId)
    );

    // A condition that ends and returns raises its alert again.
    if (activeDismissedIds.length < dismissedIds.length) {
        setDismissedIds(activeDismissedIds);
    }

    return alert ? (
        <View
            style={[
                styles.container,
                {top: insets.top + sizes.touchTarget + spacing.sm}
            ]}>
            <Alert
                key={alert.id}
                onDismiss={() => setDismissedIds([...dismissedIds, alert.id])}
                {...alert}
            />
        </View>
    ) : null;
};

/**
 * Mounted once, above the screens. Shows the recorder's alerts while no
 * screen that records is in front.
 */
const RecordingNotices = () => {
    const isRecording = useSelector(selectRecordingJobId) !== null;
    const isHidden = useSyncExternalStore(subscribeToNavigation, () =>
        ['Recording', 'DriveBoundary'].some(isRouteInFront)
    );
    const locationAlert = useLocationAlert(isRecording);
    const driveAlert = useDriveAlert();
    const recorderAlerts = useAlerts();
    const alerts = [locationAlert, driveAlert, ...recorderAlerts].filter(
        Boolean
    );

    return isHidden ? null : <FloatingAlert alerts={alerts} />;
};

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        alignSelf: 'center',
        width: '96%',
        maxWidth: sizes.dialogWidth,
        borderRadius: radii.md,
        boxShadow: `0 4px 16px ${palette.scrim}`
    }
});

export default RecordingNotices;
