import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectSignal} from '../../reducers/location_reducer';
import {palette} from '../components';
import useIsCompact from './useIsCompact';
import {selectSteering} from './selectors';
import Chip from './Chip';

const SIGNAL_CHIPS = {
    waiting: {icon: 'crosshairs-question', title: 'Waiting for GPS…'},
    tooWeakToSteer: {icon: 'steering-off', title: 'GPS too weak to steer by'},
    weak: {
        icon: 'alert',
        title: 'Weak GPS. Coverage may be off.',
        compactTitle: 'Weak GPS',
        color: palette.text,
        backgroundColor: palette.warning
    },
    lost: {
        icon: 'crosshairs-off',
        title: 'No signal. Move to open sky.',
        recordingTitle: 'Painting stopped until GPS returns',
        backgroundColor: palette.error
    }
};

function selectChipName(state, guidance) {
    const signal = selectSignal(state);
    const isTooWeakToSteer =
        signal === 'good' &&
        guidance &&
        selectSteering(state, guidance)?.isAccurate === false;
    return isTooWeakToSteer ? 'tooWeakToSteer' : signal;
}

const SignalChip = ({guidance, isRecording}) => {
    const {t} = useTranslation();
    const isCompact = useIsCompact();
    const chip =
        SIGNAL_CHIPS[useSelector(state => selectChipName(state, guidance))];

    if (!chip) {
        return null;
    }
    const {title, recordingTitle, compactTitle, ...chipProps} = chip;
    const text =
        (isCompact && compactTitle) || (isRecording && recordingTitle) || title;
    return <Chip title={t(text)} {...chipProps} />;
};

export default SignalChip;
