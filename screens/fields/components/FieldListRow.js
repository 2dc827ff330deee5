import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getBoundsCenter} from '../../../geometry/boundary/boundaryPlane';
import {getDistanceM} from '../../../geometry/measure';
import {buildThumbnailPath} from '../../../geometry/thumbnail';
import useAdapters from '../../../hooks/useAdapters';
import useUnits from '../../../hooks/useUnits';
import {
    formatLongDistance,
    getAreaQuantity,
    joinQuantity
} from '../../../utils/format';
import {joinTexts} from '../../../utils/record/formatRecord';
import {formatRecentDate} from '../../../utils/time';
import {getCustomerName} from '../../../utils/getCustomerName';
import {
    AppText,
    Badge,
    listStyles,
    Metric,
    palette,
    ShapeThumbnail,
    spacing,
    Touchable
} from '../../components';

const THUMBNAIL_SIZE = 56;
// Translation keys, by implement type.
const WORK_LABELS = {
    spray: 'Sprayed {{date}}',
    spread: 'Spread {{date}}',
    tillage: 'Tilled {{date}}',
    plant: 'Planted {{date}}'
};

const FieldListRow = ({field, isCurrent, position, lastWork, restriction}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {clock} = useAdapters();
    const units = useUnits();
    const {outline} = field;
    const thumbnailPath = useMemo(() => buildThumbnailPath(outline), [outline]);
    const area = getAreaQuantity(field.areaM2, units);

    const distance =
        position &&
        formatLongDistance(
            getDistanceM(position, getBoundsCenter(outline)),
            units
        );
    const work = lastWork
        ? t(WORK_LABELS[lastWork.implementType], {
              date: formatRecentDate(
                  lastWork.endedAt,
                  lastWork.utcOffsetMinutes,
                  clock.getTime()
              )
          })
        : t('No jobs yet');
    const description = joinTexts(
        [isCurrent ? getCustomerName(field) : distance, work],
        ' · '
    );
    const warning =
        restriction?.hasMissingInterval &&
        t('Not every product has an interval: check the labels.');

    return (
        <Touchable
            label={joinTexts(
                [field.name, joinQuantity(area), restriction?.title, warning],
                ', '
            )}
            accessibilityHint={description}
            onPress={() => navigation.navigate('Field', {fieldId: field.id})}
            style={listStyles.card}>
            <ShapeThumbnail path={thumbnailPath} size={THUMBNAIL_SIZE} />
            <View style={styles.text}>
                <View style={styles.line}>
                    <AppText
                        variant="strong"
                        numberOfLines={2}
                        style={styles.name}>
                        {field.name}
                    </AppText>
                    <Metric quantity={area} />
                </View>
                <AppText variant="small" color={palette.secondaryText}>
                    {description}
                </AppText>
                {restriction ? (
                    <View style={styles.badge}>
                        <Badge
                            tone="warning"
                            icon="hand-back-right"
                            label={restriction.title}
                        />
                    </View>
                ) : null}
                {warning ? (
                    <AppText variant="small" color={palette.warningText}>
                        {warning}
                    </AppText>
                ) : null}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    text: {flex: 1},
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    name: {flex: 1},
    badge: {marginTop: spacing.xs}
});

export default FieldListRow;
