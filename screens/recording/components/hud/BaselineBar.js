import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {MINIMUM_BASELINE_M} from '../../../../geometry/guidanceLine';
import {getDistanceM} from '../../../../geometry/measure';
import {selectFix} from '../../../../reducers/location_reducer';
import {palette, radii, spacing} from '../../../components';
import OverlayText from '../../../map/components/OverlayText';
import OverlayPanel from '../OverlayPanel';
import {LIGHTBAR_HEIGHT} from './Lightbar';

/** Takes the lightbar's position between the taps on A and B. */
const BaselineBar = ({pointA}) => {
    const {t} = useTranslation();
    const isFarEnough = useSelector(
        state =>
            getDistanceM(pointA, selectFix(state) ?? pointA) >=
            MINIMUM_BASELINE_M
    );

    return (
        <OverlayPanel style={styles.panel}>
            <OverlayText
                variant="strong"
                aria-live="polite"
                color={palette.guidance}
                style={styles.text}>
                {isFarEnough
                    ? t('Tap B at the end of the pass')
                    : t('A is set. Drive a straight pass.')}
            </OverlayText>
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {
        minHeight: LIGHTBAR_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.lg,
        pointerEvents: 'none'
    },
    text: {textAlign: 'center'}
});

export default BaselineBar;
