import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectSignal} from '../../../../reducers/location_reducer';
import {Dialog, palette} from '../../../components';
import useTapGuard from '../../hooks/useTapGuard';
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
              caption: t('A-B'),
              label: t('Set point A'),
              onPress: markA
          };
}

/** One button that is A, then B, then Shift, and a second that cancels or clears. */
const GuidanceButtons = ({controls}) => {
    const {t} = useTranslation();
    const guardTap = useTapGuard();
    const hasGoodSignal = useSelector(state => selectSignal(state) === 'good');
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const mainButton = getMainButton(controls, t);
    const closeDialog = () => setIsDialogVisible(false);

    const handleClear = () => {
        closeDialog();
        controls.clearLine();
    };

    return (
        <MapButtonGroup>
            <MapButton
                {...mainButton}
                color={palette.guidance}
                isDisabled={!hasGoodSignal}
                onPress={guardTap(mainButton.onPress)}
            />
            {controls.pointA && (
                <MapButton
                    icon="close"
                    caption={t('Cancel')}
                    label={t('Cancel point A')}
                    onPress={controls.cancelA}
                />
            )}
            {controls.guidance && (
                <MapButton
                    icon="close"
                    caption={t('Clear')}
                    label={t('Clear the A-B line')}
                    onPress={() => setIsDialogVisible(true)}
                />
            )}
            <Dialog
                isVisible={isDialogVisible}
                title={t('Clear the A-B line?')}
                message={t(
                    'The lines and the lightbar go away. Your coverage stays.'
                )}
                actions={[
                    {
                        label: t('Clear line'),
                        variant: 'danger',
                        onPress: handleClear
                    },
                    {
                        label: t('Keep line'),
                        variant: 'neutral',
                        onPress: closeDialog
                    }
                ]}
                onClose={closeDialog}
            />
        </MapButtonGroup>
    );
};

export default GuidanceButtons;
