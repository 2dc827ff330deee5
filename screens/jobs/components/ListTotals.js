import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import useJobTotals from '../../../hooks/useJobTotals';
import useUnits from '../../../hooks/useUnits';
import {
    formatFixed,
    getAreaQuantity,
    UNKNOWN_QUANTITY
} from '../../../utils/format';
import {Card, Metric, palette} from '../../components';

/** The totals of `totals.year` or, when that is null, of the jobs that match the search. */
const ListTotals = ({totals}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {year, jobCount, recordingJob} = totals;
    const liveTotals = useJobTotals(recordingJob);
    const areaM2 = totals.areaM2 - recordingJob.areaM2 + liveTotals.areaM2;
    const overlapM2 =
        totals.overlapM2 - recordingJob.overlapM2 + liveTotals.overlapM2;
    // The overlap of an entered area is unknown, not 0.
    const measuredM2 = areaM2 - totals.enteredM2;
    const overlapPercent = measuredM2 > 0 ? (100 * overlapM2) / measuredM2 : 0;
    const overlap =
        measuredM2 <= 0 && totals.enteredM2 > 0
            ? UNKNOWN_QUANTITY
            : {value: formatFixed(overlapPercent, 1), unit: '%'};

    return (
        <Card style={styles.card}>
            <Metric
                quantity={getAreaQuantity(areaM2, units)}
                label={year ? t('Covered in {{year}}', {year}) : t('Covered')}
            />
            <Metric
                quantity={{value: formatFixed(jobCount, 0)}}
                label={t(year ? 'Jobs' : 'Matching jobs', {count: jobCount})}
            />
            <Metric quantity={overlap} label={t('Overlap')} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        backgroundColor: palette.primaryTint
    }
});

export default ListTotals;
