import React from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../components';
import useIsCompact from '../../hooks/useIsCompact';
import OverlayPanel from '../OverlayPanel';
import JobStatus from './JobStatus';
import LayerTotal from './LayerTotal';

/** The job's status, overlap and missed area in the portrait layout; one line when compact. */
const StatusStrip = ({job, status}) => {
    const isCompact = useIsCompact();

    return (
        <OverlayPanel style={styles.strip}>
            <JobStatus name={isCompact ? null : job.name} status={status} />
            <View style={isCompact && styles.row}>
                <LayerTotal
                    jobId={job.id}
                    layer="overlap"
                    isShort={isCompact}
                />
                <LayerTotal jobId={job.id} layer="missed" isShort={isCompact} />
            </View>
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs
    },
    row: {flexDirection: 'row', gap: spacing.sm}
});

export default StatusStrip;
