import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {
    selectRecordingJobId,
    selectRoadOffer,
    selectRoadRemoval
} from '../../../reducers/recording_reducer';
import {formatArea, isZeroArea} from '../../../utils/format';

// Afterward, the Pass screen restores the road.
const UNDO_TIMEOUT_MS = 60000;

function getOfferMessage({areaM2, outsideM2}, units) {
    if (isZeroArea(outsideM2, units)) {
        return 'About {{area}} painted at road speed.';
    }
    return isZeroArea(areaM2, units)
        ? 'It is outside the field, so it is not counted.'
        : 'About {{area}} of it is in the field.';
}

/**
 * The offer to remove road travel, or the Undo of its removal, as Alert props.
 * The offer is that of the job that is recording, or else of `shownJobId`.
 */
export default function useRoadAlert(shownJobId) {
    const {t} = useTranslation();
    const units = useUnits();
    const {recorder} = useServices();
    const recordingJobId = useSelector(selectRecordingJobId);
    const jobId = recordingJobId ?? shownJobId;
    const offer = useSelector(state => selectRoadOffer(state, jobId));
    const removal = useSelector(selectRoadRemoval);

    const removeAction = useAction(() => recorder.removeRoad(jobId));
    const dismissAction = useAction(() => recorder.dismissRoadOffer(jobId));
    const undoAction = useAction(() => recorder.undoRoadRemoval());

    useEffect(() => {
        const timer =
            removal && setTimeout(recorder.dismissRoadRemoval, UNDO_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [removal, recorder]);

    if (offer && !offer.isDismissed) {
        return {
            id: 'roadOffer',
            icon: 'road-variant',
            title: offer.isOngoing
                ? 'Driving on the road?'
                : 'Was part of this a road?',
            message: getOfferMessage(offer, units),
            values: {area: formatArea(offer.areaM2, units)},
            actions: [
                {
                    label: offer.isOngoing
                        ? t('Pause and remove')
                        : t('Remove road'),
                    variant: 'warning',
                    isPending: removeAction.isPending,
                    onPress: removeAction.run
                },
                {
                    label: t('Keep it'),
                    variant: 'light',
                    isDisabled: removeAction.isPending,
                    onPress: dismissAction.run
                }
            ]
        };
    }
    if (removal && (jobId ?? removal.jobId) === removal.jobId) {
        return {
            id: 'roadRemoval',
            icon: 'road-variant',
            title: isZeroArea(removal.areaM2, units)
                ? 'Removed the road'
                : 'Removed {{area}} of road',
            values: {area: formatArea(removal.areaM2, units)},
            actions: [
                {
                    label: t('Undo'),
                    icon: 'undo',
                    variant: 'light',
                    isPending: undoAction.isPending,
                    onPress: undoAction.run
                }
            ],
            onDismiss: recorder.dismissRoadRemoval
        };
    }
    return null;
}
