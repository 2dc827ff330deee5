import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {getBearingDeg, getDistanceM} from '../../../../geometry/measure';
import useUnits from '../../../../hooks/useUnits';
import {selectLiveFix} from '../../../../reducers/location_reducer';
import {formatDistance} from '../../../../utils/format';
import {Icon, palette, spacing} from '../../../components';
import OverlayText from '../../../map/OverlayText';
import {ARRIVAL_RADIUS_M} from '../../hooks/useResumePoint';
import {
    locateImplementAtPose,
    selectPose
} from '../../../driving/poseSelectors';
import OverlayPanel from '../../../driving/OverlayPanel';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** The direction and distance from the implement to the resume point. The arrow turns with the map. */
const ResumeChip = ({resumePoint, implement, isHeadingUp}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const pose = useSelector(
        state => selectLiveFix(state) && selectPose(state),
        shallowEqual
    );

    if (!pose) {
        return null;
    }
    const position = locateImplementAtPose(pose, implement);
    const distanceM = getDistanceM(position, resumePoint);
    const bearingDeg = getBearingDeg(position, resumePoint);
    const hasArrived = distanceM <= ARRIVAL_RADIUS_M;
    const arrowDeg = bearingDeg - (isHeadingUp ? pose.headingDeg ?? 0 : 0);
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
                    color={palette.goodSignal}
                />
            </View>

            <OverlayText color={palette.overlaySecondaryText}>
                {t('Resume point')}
            </OverlayText>
            <OverlayText variant="strong">
                {hasArrived
                    ? t('You are here')
                    : `${formatDistance(distanceM, units)} ${t(compassPoint)}`}
            </OverlayText>
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs + 2,
        paddingHorizontal: spacing.sm + 2,
        paddingVertical: spacing.xs
    }
});

export default ResumeChip;
