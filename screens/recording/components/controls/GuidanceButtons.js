import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectSignal} from '../../../../reducers/location_reducer';
import {palette} from '../../../components';
import useIsCompact from '../../hooks/useIsCompact';
import ClearLineDialog from './ClearLineDialog';
import MapButton from './MapButton';
import MapButtonGroup from './MapButtonGroup';

function getMainButton({guidance, pointA, markA, markB, shiftLine}, t) {
    if (guidance) {
        return {
            icon: 'arrow-collapse-horizontal',
            caption: t('Shift'),
            label: t('Shift lines here'),
            onPress: shiftLine
        };
    }
    return pointA
        ? {
              letter: 'B',
              caption: t('Set'),
              label: t('Set point B'),
              onPress: markB
          }
        : {
              letter: 'A',
              caption: t('A-B line'),
              label: t('Set point A'),
              onPress: markA
          };
}

/** One button that is A, then B, then Shift, and a second that cancels or clears. */
const GuidanceButtons = ({controls}) => {
    const {t} = useTranslation();
    const isCompact = useIsCompact();
    const hasGoodSignal = useSelector(state => selectSignal(state) === 'good');
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const mainButton = getMainButton(controls, t);

    return (
        <MapButtonGroup>
            <MapButton
                {...mainButton}
                color={palette.guidance}
                isDisabled={!hasGoodSignal}
            />
            {controls.pointA && (
                <MapButton
                    icon="close"
                    caption={t('Cancel')}
                    label={t('Cancel point A')}
                    onPress={controls.cancelA}
                />
            )}
            {controls.guidance && !isCompact && (
                <MapButton
                    icon="close"
                    caption={t('Clear')}
                    label={t('Clear the A-B line')}
                    onPress={() => setIsDialogVisible(true)}
                />
            )}
            <ClearLineDialog
                isVisible={isDialogVisible}
                onConfirm={controls.clearLine}
                onClose={() => setIsDialogVisible(false)}
            />
        </MapButtonGroup>
    );
};

export default GuidanceButtons;
