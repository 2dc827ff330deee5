import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Icon, JOB_STATUSES, palette, spacing} from '../../../components';
import OverlayText from '../OverlayText';

const COLOR_BY_STATUS = {
    draft: palette.overlaySecondaryText,
    recording: palette.missed,
    paused: palette.warning,
    finished: palette.goodSignal
};

/** A job's status, over its `name` if one is given. */
const JobStatus = ({name, status}) => {
    const {t} = useTranslation();
    const {label, icon} = JOB_STATUSES[status];

    return (
        <View style={styles.container}>
            <View style={styles.status}>
                <Icon name={icon} size={16} color={COLOR_BY_STATUS[status]} />
                <OverlayText
                    variant="smallStrong"
                    aria-live="polite"
                    numberOfLines={1}
                    style={styles.label}>
                    {t(label)}
                </OverlayText>
            </View>
            {name ? (
                <OverlayText
                    role="heading"
                    color={palette.overlaySecondaryText}
                    numberOfLines={1}>
                    {name}
                </OverlayText>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {flex: 1},
    status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    label: {flexShrink: 1}
});

export default JobStatus;
