import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import useLayout from '../../../../hooks/useLayout';
import {selectOverlapWarning} from '../../../../reducers/recording_view_reducer';
import {palette, radii, spacing, typography} from '../../../components';
import useIsCompact from '../../../driving/useIsCompact';
import BackButton from '../controls/BackButton';
import OverlayPanel from '../../../driving/OverlayPanel';
import AccuracyReading from '../../../driving/AccuracyReading';
import AreaReading from './AreaReading';
import AreaTotal from './AreaTotal';
import FieldProgressBar from './FieldProgressBar';
import JobName from './JobName';
import RemainingTotal from './RemainingTotal';
import SpeedReading from './SpeedReading';

// What the figures need at their full size, and what the rest of the row takes.
const READINGS_WIDTH = 280;
const MARGINS_WIDTH = 80;
const COMPACT_SCALE = 0.9;
const TABLET_SCALE = 1.5;

const Totals = ({job}) => {
    const {isTablet} = useLayout();
    const isAppliedVisible = useSelector(
        state => selectOverlapWarning(state, job) !== null
    );

    return (
        <>
            {job.field ? (
                <FieldProgressBar job={job} style={styles.separator} />
            ) : (
                <View style={[styles.separator, styles.hairline]} />
            )}
            <View style={[styles.row, styles.totals]}>
                {job.field && (
                    <RemainingTotal
                        job={job}
                        isShort={!isTablet}
                        style={styles.leadingTotal}
                    />
                )}
                {isAppliedVisible && (
                    <View style={!job.field && styles.leadingTotal}>
                        <AreaTotal
                            jobId={job.id}
                            name="applied"
                            isShort={!isTablet}
                        />
                    </View>
                )}
                {!job.field && !isAppliedVisible && <JobName name={job.name} />}
                <View style={[styles.row, styles.layerTotals]}>
                    <AreaTotal
                        jobId={job.id}
                        name="overlap"
                        isShort={!isTablet}
                    />
                    <AreaTotal
                        jobId={job.id}
                        name="missed"
                        isShort={!isTablet}
                    />
                </View>
            </View>
        </>
    );
};

/** The heads-up display of the portrait layout. */
const TopHud = ({job, hasTotals}) => {
    const {width, isTablet} = useLayout();
    const isCompact = useIsCompact();
    const scale = isTablet
        ? TABLET_SCALE
        : Math.min(
              isCompact ? COMPACT_SCALE : 1,
              (width - MARGINS_WIDTH) / READINGS_WIDTH
          );
    const fontSize = typography.figure.fontSize * scale;

    return (
        <OverlayPanel style={styles.panel}>
            <View style={styles.row}>
                <BackButton style={styles.back} />
                <View style={styles.readings}>
                    <AreaReading
                        jobId={job.id}
                        fontSize={typography.largeFigure.fontSize * scale}
                    />
                    <SpeedReading fontSize={fontSize} />
                    <AccuracyReading fontSize={fontSize} />
                </View>
            </View>
            {hasTotals && <Totals job={job} />}
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {borderRadius: radii.lg},
    row: {flexDirection: 'row', alignItems: 'center'},
    back: {marginLeft: -spacing.sm, marginRight: -spacing.sm},
    readings: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        paddingBottom: spacing.xs,
        paddingRight: spacing.md,
        pointerEvents: 'none'
    },
    separator: {marginHorizontal: spacing.md},
    hairline: {height: 1, backgroundColor: palette.overlayHairline},
    leadingTotal: {flexGrow: 1},
    layerTotals: {gap: spacing.sm},
    totals: {
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        marginHorizontal: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xs + 2
    }
});

export default TopHud;
