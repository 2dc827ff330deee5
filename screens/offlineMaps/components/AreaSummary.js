import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatBytes} from '../../../utils/format';
import {
    AppText,
    Icon,
    IconButton,
    palette,
    radii,
    spacing,
    tones
} from '../../components';
import {
    formatAreaLocation,
    formatAreaName,
    formatResolution,
    getAreaStatus
} from '../describeArea';

const APPEARANCES = {
    downloading: {tone: 'success', icon: 'download'},
    ready: {tone: 'success', icon: 'map-check-outline'},
    partial: {tone: 'warning', icon: 'map-minus'},
    failed: {tone: 'error', icon: 'alert-circle-outline'},
    cancelled: {tone: 'warning', icon: 'pause'}
};

/** An area's name, size and location, with a delete button when `onDelete` is given. */
const AreaSummary = ({area, position, onDelete}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {tone, icon} = APPEARANCES[getAreaStatus(area)];
    const name = formatAreaName(area, units);
    const detail =
        area.errorCode === 'noImagery'
            ? t('No imagery')
            : formatResolution(area.zoomMax, units);

    return (
        <View style={styles.row}>
            <View
                style={[
                    styles.badge,
                    {backgroundColor: tones[tone].background}
                ]}>
                <Icon name={icon} color={tones[tone].foreground} />
            </View>
            <View accessible style={styles.text}>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="small" color={palette.secondaryText}>
                    {area.state === 'ready'
                        ? `${formatBytes(area.bytes)} · ${detail}`
                        : detail}
                </AppText>
                <AppText variant="small" color={palette.secondaryText}>
                    {formatAreaLocation(area, position, units)}
                </AppText>
            </View>
            {onDelete && (
                <IconButton
                    icon="trash-can-outline"
                    label={t('Delete {{name}}', {name})}
                    color={palette.secondaryText}
                    onPress={onDelete}
                    style={styles.deleteButton}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    badge: {padding: spacing.md, borderRadius: radii.md},
    text: {flex: 1},
    deleteButton: {marginHorizontal: -spacing.md}
});

export default AreaSummary;
