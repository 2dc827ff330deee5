import React from 'react';
import {StyleSheet, View} from 'react-native';

import useLayout from '../../../../hooks/useLayout';
import {palette, radii, spacing, typography} from '../../../components';
import useIsCompact from '../../hooks/useIsCompact';
import BackButton from '../controls/BackButton';
import OverlayPanel from '../OverlayPanel';
import AccuracyReading from './AccuracyReading';
import AreaReading from './AreaReading';
import JobName from './JobName';
import LayerTotal from './LayerTotal';
import SpeedReading from './SpeedReading';

// What the figures need at their full size, and what the rest of the row takes.
const READINGS_WIDTH = 280;
const MARGINS_WIDTH = 80;
const COMPACT_SCALE = 0.9;
const TABLET_SCALE = 1.5;

/** The heads-up display of the portrait layout. */
const TopHud = ({job}) => {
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
            <View style={[styles.row, styles.totals]}>
                <JobName name={job.name} />
                <LayerTotal
                    jobId={job.id}
                    layer="overlap"
                    isShort={!isTablet}
                />
                <LayerTotal jobId={job.id} layer="missed" isShort={!isTablet} />
            </View>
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
    totals: {
        gap: spacing.sm,
        marginHorizontal: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xs + 2,
        borderTopWidth: 1,
        borderTopColor: palette.overlayHairline
    }
});

export default TopHud;
