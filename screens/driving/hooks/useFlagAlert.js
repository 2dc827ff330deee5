import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {selectFlagWarning} from '../../../reducers/recording_reducer';
import {FLAG_TYPES} from '../../../utils/flagTypes';
import {formatDistance} from '../../../utils/format';

// Translation keys.
const LABEL_BY_SIDE = {
    left: 'On your left',
    center: 'Straight ahead',
    right: 'On your right'
};

/** The warning of the flag that the boom is heading for, as Alert props; or null. */
export default function useFlagAlert() {
    const {t} = useTranslation();
    const units = useUnits();
    const {recorder} = useServices();
    const warning = useSelector(selectFlagWarning);

    if (!warning) {
        return null;
    }
    const {flag, distanceM, side} = warning;
    const {icon, label} = FLAG_TYPES[flag.type];
    return {
        id: `flag-${flag.id}`,
        tone: 'error',
        icon,
        title: '{{name}} ahead: {{distance}}',
        message: flag.note ? '{{side}} · {{note}}' : LABEL_BY_SIDE[side],
        // A long note must not hide the ground that the flag is on.
        messageLineCount: 1,
        values: {
            name: t(flag.type === 'other' ? 'Flag' : label),
            side: t(LABEL_BY_SIDE[side]),
            note: flag.note,
            distance: formatDistance(distanceM, units)
        },
        onDismiss: () => recorder.dismissFlagWarning(flag.id)
    };
}
