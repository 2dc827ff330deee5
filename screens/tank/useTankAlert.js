import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectTankWarning} from '../../reducers/tank_reducer';
import {getContainerNames} from '../../utils/record/formatTank';

// Translation keys.
const TEXTS_BY_KIND = {
    low: {
        title: '{{Tank}} low',
        message: 'It will not finish another pass.'
    },
    empty: {
        title: '{{Tank}} empty, by your rate',
        message: 'Tap the {{tank}} below to refill it or correct its level.'
    }
};

/** The warning that the job's tank is low or empty, as Alert props; or null. */
export default function useTankAlert(jobId) {
    const {tank} = useServices();
    const warning = useSelector(state => selectTankWarning(state, jobId));

    if (!warning || warning.isDismissed) {
        return null;
    }
    return {
        id: `tank-${warning.kind}`,
        icon: 'gauge-low',
        ...TEXTS_BY_KIND[warning.kind],
        values: getContainerNames(warning.unit),
        onDismiss: tank.dismissWarning
    };
}
