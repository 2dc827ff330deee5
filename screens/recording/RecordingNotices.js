import React, {useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectRecordingJobId} from '../../reducers/recording_reducer';
import {navigationRef} from '../../routes/navigationRef';
import {palette, radii, sizes, spacing} from '../components';
import Alert from './components/notices/Alert';
import useAlerts from './hooks/useAlerts';
import useLocationRemedy from './hooks/useLocationRemedy';
import {LOCATION_PROBLEMS} from './locationProblems';
import {selectLocationProblem} from './selectors';

const subscribeToNavigation = listener =>
    navigationRef.addListener('state', listener);

const isRecordingScreenInFront = () =>
    navigationRef.isReady() &&
    navigationRef.getCurrentRoute()?.name === 'Recording';

function useLocationAlert(isRecording) {
    const {t} = useTranslation();
    const problem = useSelector(selectLocationProblem);
    const applyRemedy = useLocationRemedy();

    if (!isRecording || !problem) {
        return null;
    }
    const {icon, title, actionLabel, remedy} = LOCATION_PROBLEMS[problem];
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
                onPress: () => applyRemedy.run(remedy)
            }
        ]
    };
}

/** Any alert can be put away here, since it covers another screen's content. */
const FloatingAlert = ({alert}) => {
    const insets = useSafeAreaInsets();
    const [isDismissed, setIsDismissed] = useState(false);

    return isDismissed ? null : (
        <View
            style={[
                styles.container,
                {top: insets.top + sizes.touchTarget + spacing.sm}
            ]}>
            <Alert onDismiss={() => setIsDismissed(true)} {...alert} />
        </View>
    );
};

/**
 * Mounted once, above the screens. Shows the recorder's alerts while the
 * Recording screen is not in front.
 */
const RecordingNotices = () => {
    const isRecording = useSelector(selectRecordingJobId) !== null;
    const isHidden = useSyncExternalStore(
        subscribeToNavigation,
        isRecordingScreenInFront
    );
    const alert = [useLocationAlert(isRecording), ...useAlerts()].find(Boolean);

    return alert && !isHidden ? (
        <FloatingAlert key={alert.id} alert={alert} />
    ) : null;
};

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        alignSelf: 'center',
        width: '92%',
        maxWidth: sizes.dialogWidth,
        borderRadius: radii.md,
        boxShadow: `0 4px 16px ${palette.scrim}`
    }
});

export default RecordingNotices;
