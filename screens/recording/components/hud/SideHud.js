import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import useLayout from '../../../../hooks/useLayout';
import {selectOverlapWarning} from '../../../../reducers/recording_view_reducer';
import {palette, spacing, typography} from '../../../components';
import BackButton from '../controls/BackButton';
import AccuracyReading from '../../../driving/AccuracyReading';
import AreaReading from './AreaReading';
import AreaTotal from './AreaTotal';
import FieldProgressBar from './FieldProgressBar';
import JobName from './JobName';
import RemainingTotal from './RemainingTotal';
import SpeedReading from './SpeedReading';

const CONTENT_WIDTH = 160;
const TABLET_SCALE = 1.4;

/** The heads-up display of the landscape layout. */
const SideHud = ({job}) => {
    const insets = useSafeAreaInsets();
    const {isTablet} = useLayout();
    const isAppliedVisible = useSelector(
        state => selectOverlapWarning(state, job) !== null
    );
    const scale = isTablet ? TABLET_SCALE : 1;
    const fontSize = typography.figure.fontSize * scale;

    return (
        <View
            style={[
                styles.column,
                {
                    paddingTop: insets.top,
                    paddingBottom: Math.max(insets.bottom, spacing.lg),
                    paddingLeft: Math.max(
                        insets.left,
                        isTablet ? spacing.xl : spacing.md
                    )
                }
            ]}>
            <View style={[styles.content, {width: CONTENT_WIDTH * scale}]}>
                <View style={styles.header}>
                    <BackButton style={styles.back} />
                    <JobName name={job.name} lineCount={2} />
                </View>
                <AreaReading
                    jobId={job.id}
                    fontSize={typography.largeFigure.fontSize * scale}
                />
                <View style={styles.row}>
                    <SpeedReading fontSize={fontSize} />
                    <AccuracyReading fontSize={fontSize} />
                </View>
                <View style={[styles.totals, !job.field && styles.separated]}>
                    {job.field && (
                        <>
                            <FieldProgressBar job={job} />
                            <RemainingTotal job={job} />
                        </>
                    )}
                    {isAppliedVisible && (
                        <AreaTotal jobId={job.id} name="applied" />
                    )}
                    <AreaTotal jobId={job.id} name="overlap" />
                    <AreaTotal jobId={job.id} name="missed" />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    column: {paddingRight: spacing.md, backgroundColor: palette.overlayPanel},
    content: {flex: 1, maxHeight: 480, justifyContent: 'space-between'},
    header: {flexDirection: 'row', alignItems: 'center'},
    back: {marginLeft: -spacing.xl + spacing.xs, marginRight: -spacing.sm},
    row: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between'
    },
    totals: {gap: spacing.xs},
    separated: {
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: palette.overlayHairline
    }
});

export default SideHud;
