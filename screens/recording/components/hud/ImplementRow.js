import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../../hooks/useLayout';
import {formatWidth} from '../../../../utils/width';
import {Icon, JOB_STATUSES, palette, spacing} from '../../../components';
import OverlayText from '../../../map/components/OverlayText';
import OverlayPanel from '../OverlayPanel';

const COLOR_BY_STATUS = {
    draft: palette.overlaySecondaryText,
    recording: palette.missed,
    paused: palette.warning,
    finished: palette.goodSignal
};

/** The row below the map: whether the implement is painting, and how wide. `children` follow it. */
const ImplementRow = ({job, status, children}) => {
    const {t} = useTranslation();
    const {isTablet} = useLayout();
    const {label, icon} = JOB_STATUSES[status];
    const variant = isTablet ? 'heading' : 'medium';

    return (
        <View style={styles.row}>
            <OverlayPanel style={styles.status}>
                <Icon name={icon} size={16} color={COLOR_BY_STATUS[status]} />
                <OverlayText variant={variant} aria-live="polite">
                    {t(label)}
                </OverlayText>
                <OverlayText aria-hidden color={palette.overlaySecondaryText}>
                    ·
                </OverlayText>
                <OverlayText variant={variant}>
                    {formatWidth(job.widthM, job.widthUnit)}
                </OverlayText>
            </OverlayPanel>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none'},
    status: {
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.xs + 2,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs + 2
    }
});

export default ImplementRow;
