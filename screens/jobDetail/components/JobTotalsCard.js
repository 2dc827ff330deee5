import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useJobTotals from '../../../hooks/useJobTotals';
import useUnits from '../../../hooks/useUnits';
import {
    getAreaQuantity,
    getDistanceQuantity,
    getDurationQuantity
} from '../../../utils/format';
import {Card, Metric, spacing, StatusBadge} from '../../components';

const JobTotalsCard = ({job}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const totals = useJobTotals(job);

    return (
        <Card>
            <View style={styles.row}>
                <Metric
                    variant="largeFigure"
                    quantity={{
                        ...getAreaQuantity(totals.areaM2, units),
                        unit: t(units)
                    }}
                />
                <View>
                    <StatusBadge status={job.status} />
                </View>
            </View>
            <View style={styles.row}>
                <View style={styles.pair}>
                    <Metric
                        label={t('Overlap')}
                        quantity={getAreaQuantity(totals.overlapM2, units)}
                        style={styles.metric}
                    />
                    <Metric
                        label={t('Missed')}
                        quantity={getAreaQuantity(totals.missedM2, units)}
                        style={styles.metric}
                    />
                </View>
                <View style={styles.pair}>
                    <Metric
                        label={t('Distance')}
                        quantity={getDistanceQuantity(totals.distanceM, units)}
                        style={styles.metric}
                    />
                    <Metric
                        label={t('Duration')}
                        quantity={getDurationQuantity(totals.durationS)}
                        style={styles.metric}
                    />
                </View>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm
    },
    // Large text wraps the four metrics two and two.
    pair: {flexGrow: 1, flexDirection: 'row', gap: spacing.sm},
    metric: {flexGrow: 1}
});

export default JobTotalsCard;
