import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
    estimateRemainingBytes,
    getAreaProgress
} from '../../../geometry/offlineAreas';
import {selectIsDownloadRetrying} from '../../../reducers/offline_maps_reducer';
import {formatBytes, formatNumber} from '../../../utils/format';
import {
    AppText,
    Card,
    Divider,
    palette,
    ProgressBar,
    spacing
} from '../../components';
import {getAreaStatus} from '../describeArea';
import {FAILURE_MESSAGES} from '../messages';
import AreaSummary from './AreaSummary';

const STATUSES = {
    downloading: {
        label: 'Downloading',
        color: palette.primary,
        message: 'You can leave this screen, but keep the app open.'
    },
    retrying: {
        label: 'Waiting for the connection',
        color: palette.warning,
        message:
            'Tiles are not coming through. The download goes on by itself when they do.'
    },
    partial: {
        label: 'Partly saved',
        color: palette.warning,
        message:
            'The imagery service did not have {{missing}} of the tiles. That is normal over open water and outside the United States. Retry asks again.'
    },
    failed: {label: 'Download failed', color: palette.error},
    cancelled: {
        label: 'Cancelled',
        color: palette.warning,
        message: 'Saved tiles are kept. Retry picks up where it stopped.'
    }
};

/** An area that is not complete: its progress, what to do, and its action (`children`). */
const DownloadCard = ({area, position, onDelete, children}) => {
    const {t} = useTranslation();
    const isRetrying = useSelector(selectIsDownloadRetrying);
    const {label, color, message} =
        STATUSES[
            area.state === 'downloading' && isRetrying
                ? 'retrying'
                : getAreaStatus(area)
        ];

    return (
        <Card>
            <AreaSummary area={area} position={position} onDelete={onDelete} />
            <Divider />
            <View style={styles.progress}>
                <ProgressBar
                    label={t(label)}
                    color={color}
                    progress={getAreaProgress(area)}
                />
                <View style={styles.counts}>
                    <AppText variant="small" color={palette.secondaryText}>
                        {t('{{completed}} of {{total}} tiles', {
                            completed: formatNumber(area.completedTileCount),
                            total: formatNumber(area.tileCount)
                        })}
                    </AppText>
                    <AppText variant="small" color={palette.secondaryText}>
                        {t('{{size}} of about {{total}}', {
                            size: formatBytes(area.bytes),
                            total: formatBytes(
                                area.bytes + estimateRemainingBytes(area)
                            )
                        })}
                    </AppText>
                </View>
            </View>
            <AppText variant="small">
                {t(message ?? FAILURE_MESSAGES[area.errorCode], {
                    missing: formatNumber(
                        area.tileCount - area.completedTileCount
                    )
                })}
            </AppText>
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    progress: {gap: spacing.sm},
    counts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md
    }
});

export default DownloadCard;
