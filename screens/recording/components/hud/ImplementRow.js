import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../../hooks/useLayout';
import {getSectionWidthsM} from '../../../../utils/sections';
import {formatWidth} from '../../../../utils/width';
import {JOB_STATUSES, palette, spacing} from '../../../components';
import OverlayText from '../../../map/OverlayText';
import useBoom from '../../hooks/useBoom';
import BoomControl from '../boom/BoomControl';
import OverlayPanel from '../../../driving/OverlayPanel';
import StatusIcon from './StatusIcon';

const StatusPanel = ({job, status}) => {
    const {t} = useTranslation();
    const variant = useLayout().isTablet ? 'heading' : 'medium';
    const isShutOff = !useBoom(job).appliedStates.includes('1');

    return (
        <OverlayPanel style={styles.status}>
            <StatusIcon status={status} size={16} />
            <OverlayText variant={variant} aria-live="polite">
                {t(JOB_STATUSES[status].label)}
            </OverlayText>
            <OverlayText aria-hidden color={palette.overlaySecondaryText}>
                ·
            </OverlayText>
            {isShutOff ? (
                <OverlayText variant={variant} color={palette.warning}>
                    {t('Auto off')}
                </OverlayText>
            ) : (
                <OverlayText variant={variant}>
                    {formatWidth(job.widthM, job.widthUnit)}
                </OverlayText>
            )}
        </OverlayPanel>
    );
};

/** The row below the map: whether the implement is painting, and how wide. `children` follow it. */
const ImplementRow = ({job, status, onOpenSections, children}) => (
    <View style={styles.row}>
        {getSectionWidthsM(job).length > 1 ? (
            <BoomControl
                job={job}
                status={status}
                onOpenSheet={onOpenSections}
            />
        ) : (
            <StatusPanel job={job} status={status} />
        )}
        {children}
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none'},
    status: {
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: spacing.xs + 2,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs + 2
    }
});

export default ImplementRow;
