import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectHasUsableSignal} from '../../../../reducers/location_reducer';
import {hasDraftFailed} from '../../../../utils/lineKinds';
import {palette} from '../../../components';
import MapButton from '../../../map/MapButton';

/** Center while the map is moved away, otherwise A, B or Shift while there is a use for it. */
const ContextButton = ({camera, guidanceControls}) => {
    const {t} = useTranslation();
    const hasUsableSignal = useSelector(selectHasUsableSignal);
    const {guidance, draft, markA, markB, shiftLine} = guidanceControls;

    if (!camera.isFollowing) {
        return (
            <MapButton
                icon="crosshairs-gps"
                label={t('Center the map')}
                caption={t('Center')}
                color={palette.text}
                backgroundColor={palette.card}
                onPress={camera.recenterCamera}
            />
        );
    }
    if (draft && hasDraftFailed(draft)) {
        return (
            <MapButton
                icon="alpha-a-circle"
                caption={t('Set A')}
                color={palette.guidance}
                isDisabled={!hasUsableSignal}
                onPress={() => markA(draft.kind)}
            />
        );
    }
    if (draft) {
        return (
            <MapButton
                icon="alpha-b-circle"
                caption={t('Set B')}
                color={palette.guidance}
                isDisabled={!hasUsableSignal}
                onPress={markB}
            />
        );
    }
    return (
        guidance && (
            <MapButton
                icon="arrow-collapse-horizontal"
                label={t('Shift lines here')}
                caption={t('Shift')}
                color={palette.guidance}
                isDisabled={!hasUsableSignal}
                onPress={shiftLine}
            />
        )
    );
};

export default ContextButton;
