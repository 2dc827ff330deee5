import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {getBearingDeg, getDistanceM} from '../../../../geometry/measure';
import useUnits from '../../../../hooks/useUnits';
import {formatDistance} from '../../../../utils/format';
import {Icon, palette, sizes, spacing} from '../../../components';
import {ARRIVAL_RADIUS_M} from '../../hooks/useResumePoint';
import {selectLiveFix} from '../../selectors';
import OverlayPanel from '../OverlayPanel';
import OverlayText from '../OverlayText';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** The direction and distance to the resume point. The arrow turns with the map. */
const ResumeChip = ({resumePoint, isHeadingUp}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const fix = useSelector(selectLiveFix);

    if (!fix) {
        return null;
    }
    const distanceM = getDistanceM(fix, resumePoint);
    const bearingDeg = getBearingDeg(fix, resumePoint);
    const hasArrived = distanceM <= ARRIVAL_RADIUS_M;
    const arrowDeg = bearingDeg - (isHeadingUp ? fix.headingDeg ?? 0 : 0);
    const compassPoint = COMPASS_POINTS[Math.round(bearingDeg / 45) % 8];

    return (
        <OverlayPanel
            accessible
            role="status"
            aria-live="off"
            style={styles.chip}>
            <View
                testID="resume-arrow"
                style={{
                    transform: [
                        {rotate: `${hasArrived ? 0 : Math.round(arrowDeg)}deg`}
                    ]
                }}>
                <Icon
                    name={hasArrived ? 'rhombus' : 'arrow-up-bold'}
                    size={sizes.largeIcon}
                    color={palette.goodSignal}
                />
            </View>
            <View style={styles.text}>
                <OverlayText color={palette.overlaySecondaryText}>
                    {t('Resume point')}
                </OverlayText>
                <OverlayText variant="strong" style={styles.distance}>
                    {hasArrived
                        ? t('You are here')
                        : `${formatDistance(distanceM, units)} ${t(
                              compassPoint
                          )}`}
                </OverlayText>
            </View>
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    chip: {
        minWidth: 156,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        pointerEvents: 'none'
    },
    text: {flexShrink: 1},
    distance: {marginTop: -spacing.xs}
});

export default ResumeChip;
