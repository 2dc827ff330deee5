import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {FIELD_QUERY} from '../../../hooks/fieldQueries';
import useJobTotals from '../../../hooks/useJobTotals';
import useQuery from '../../../hooks/useQuery';
import useUnits from '../../../hooks/useUnits';
import {getAreaQuantity} from '../../../utils/format';
import {
    getFieldTotals,
    getSharePercent
} from '../../../utils/record/fieldTotals';
import {formatFsaNumbers} from '../../../utils/record/formatRecord';
import {
    AppText,
    Card,
    ListRow,
    Metric,
    palette,
    ProgressBar,
    spacing
} from '../../components';
import BoundaryChangeOffer from './BoundaryChangeOffer';

/** The job's own copy of its field, and how much of it the job covers. */
const JobFieldCard = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const totals = useJobTotals(job);
    const {value: field} = useQuery(FIELD_QUERY, job.fieldId);
    const {fieldM2, remainingM2, outsideM2, coveredShare} = getFieldTotals(
        job.field,
        totals
    );
    const {name} = job.field;
    const isMeasured = !totals.hasCoverageFailed && !job.enteredWork;
    const fsaNumbers = formatFsaNumbers(job.field);

    const renderArea = (label, areaM2) => (
        <Metric label={label} quantity={getAreaQuantity(areaM2, units)} />
    );

    return (
        <Card isFlush>
            {field ? (
                <ListRow
                    icon="vector-polygon"
                    title={name}
                    description={fsaNumbers}
                    label={t('Field: {{name}}', {name})}
                    onPress={() =>
                        navigation.navigate('Field', {fieldId: field.id})
                    }
                />
            ) : (
                <View style={styles.heading}>
                    <AppText variant="medium">{name}</AppText>
                    {fsaNumbers && (
                        <AppText variant="small" color={palette.secondaryText}>
                            {fsaNumbers}
                        </AppText>
                    )}
                </View>
            )}
            <View style={styles.content}>
                {isMeasured && (
                    <ProgressBar
                        label={t('Share of the field covered')}
                        percent={getSharePercent(coveredShare)}
                    />
                )}
                <View style={styles.metrics}>
                    {renderArea(t('Field area'), fieldM2)}
                    {isMeasured && (
                        <>
                            {renderArea(t('Left'), remainingM2)}
                            {renderArea(t('Outside'), outsideM2)}
                        </>
                    )}
                </View>
                {field && !job.enteredWork && (
                    <BoundaryChangeOffer job={job} field={field} />
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: {padding: spacing.lg},
    content: {padding: spacing.lg, paddingTop: 0, gap: spacing.md},
    metrics: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: spacing.sm
    }
});

export default JobFieldCard;
