import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useJobTotals from '../../../hooks/useJobTotals';
import useUnits from '../../../hooks/useUnits';
import {
    getAreaQuantity,
    getDistanceQuantity,
    getDurationQuantity,
    UNKNOWN_QUANTITY
} from '../../../utils/format';
import {Card, Metric, spacing, StatusBadge} from '../../components';
import AccuracyNote from './AccuracyNote';
import CoverageFailureBanner from './CoverageFailureBanner';

const JobTotalsCard = ({job}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const totals = useJobTotals(job);
    const getArea = areaM2 =>
        totals.hasCoverageFailed
            ? UNKNOWN_QUANTITY
            : getAreaQuantity(areaM2, units);

    return (
        <Card>
            <View style={styles.row}>
                <Metric
                    variant="largeFigure"
                    quantity={{
                        ...getArea(totals.areaM2),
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
                        quantity={getArea(totals.overlapM2)}
                        style={styles.metric}
                    />
                    <Metric
                        label={t('Missed')}
                        quantity={getArea(totals.missedM2)}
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
            {totals.hasCoverageFailed ? (
                <CoverageFailureBanner jobId={job.id} />
            ) : (
                <AccuracyNote job={job} totals={totals} />
            )}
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
