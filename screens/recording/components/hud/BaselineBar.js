import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {palette, radii, spacing} from '../../../components';
import OverlayText from '../../../map/OverlayText';
import OverlayPanel from '../../../driving/OverlayPanel';
import {LIGHTBAR_HEIGHT} from './Lightbar';

// Translation keys, by the draft's status or else its kind.
const MESSAGES = {
    ready: 'Tap B at the end of the pass',
    curveHasGap: 'GPS missed part of the curve. Set A again.',
    curveTooLong: 'This curve is too long. Set A again.',
    straight: 'A is set. Drive a straight pass.',
    curve: 'A is set. Drive the curve.',
    circle: 'Drive about half the circle, then tap B'
};

/** Takes the lightbar's position between the taps on A and B. */
const BaselineBar = ({draft: {kind, status}}) => {
    const {t} = useTranslation();
    // Whether an arc is long enough shows only when a circle is fitted to it.
    const message = (kind !== 'circle' && MESSAGES[status]) || MESSAGES[kind];

    return (
        <OverlayPanel style={styles.panel}>
            <OverlayText
                variant="strong"
                aria-live="polite"
                color={palette.guidance}
                style={styles.text}>
                {t(message)}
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
