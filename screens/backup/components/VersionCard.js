import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useUnits from '../../../hooks/useUnits';
import {getAreaQuantity, joinQuantity} from '../../../utils/format';
import {AppText, Icon, Metric, palette, radii, spacing} from '../../components';
import useDateTimeFormatter from '../hooks/useDateTimeFormatter';

const MINIMUM_WIDTH = 220;

/** One side of a conflict. `version` has `name`, `areaM2` and `updatedAt`. */
const VersionCard = ({icon, title, version}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const formatLocalDateTime = useDateTimeFormatter();
    const area = getAreaQuantity(version.areaM2, units);
    const changeText = t('Changed {{time}}', {
        time: formatLocalDateTime(version.updatedAt)
    });

    return (
        <View
            accessible
            aria-label={[
                title,
                version.name,
                joinQuantity(area),
                changeText
            ].join(', ')}
            style={styles.card}>
            <View style={styles.heading}>
                <Icon name={icon} color={palette.secondaryText} />
                <AppText variant="strong" style={styles.title}>
                    {title}
                </AppText>
                <Metric quantity={area} />
            </View>
            <AppText variant="smallStrong" numberOfLines={1}>
                {version.name}
            </AppText>
            <AppText variant="small" color={palette.secondaryText}>
                {changeText}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        flexBasis: MINIMUM_WIDTH,
        padding: spacing.md,
        borderRadius: radii.md,
        backgroundColor: palette.page
    },
    heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    title: {flex: 1}
});

export default VersionCard;
