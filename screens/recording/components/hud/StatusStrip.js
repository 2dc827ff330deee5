import React from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../components';
import OverlayPanel from '../OverlayPanel';
import JobStatus from './JobStatus';
import LayerTotal from './LayerTotal';

/** The job's status, overlap and missed area in the portrait layout. */
const StatusStrip = ({job, status}) => (
    <OverlayPanel style={styles.strip}>
        <JobStatus name={job.name} status={status} />
        <View>
            <LayerTotal jobId={job.id} layer="overlap" />
            <LayerTotal jobId={job.id} layer="missed" />
        </View>
    </OverlayPanel>
);

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs
    }
});

export default StatusStrip;
