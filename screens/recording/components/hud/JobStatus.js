import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Icon, palette, spacing} from '../../../components';
import OverlayText from '../OverlayText';

const STATUSES = {
    draft: {label: 'Ready', icon: 'circle-outline', color: palette.goodSignal},
    recording: {
        label: 'Recording',
        icon: 'record-circle',
        color: palette.missed
    },
    paused: {label: 'Paused', icon: 'pause', color: palette.warning},
    finished: {label: 'Finished', icon: 'check-bold', color: palette.goodSignal}
};

const JobStatus = ({name, status}) => {
    const {t} = useTranslation();
    const {label, icon, color} = STATUSES[status];

    return (
        <View style={styles.container}>
            <View style={styles.status}>
                <Icon name={icon} size={16} color={color} />
                <OverlayText
                    variant="smallStrong"
                    aria-live="polite"
                    numberOfLines={1}>
                    {t(label)}
                </OverlayText>
            </View>
            <OverlayText
                role="heading"
                color={palette.overlaySecondaryText}
                numberOfLines={1}>
                {name}
            </OverlayText>
        </View>
    );
};

const styles = StyleSheet.create({
    container: {flex: 1},
    status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs}
});

export default JobStatus;
