import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IMPLEMENT_QUERY} from '../../../hooks/implementQueries';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import {
    copyImplement,
    getJobImplement,
    hasOtherMeasurements
} from '../../../utils/implement';
import {listImplementDetails} from '../../../utils/record/formatImplement';
import {AppText, Card, DetailList, spacing} from '../../components';
import ImplementRow from '../../implements/ImplementRow';
import RecalculationOffer from './RecalculationOffer';

/** A line for each detail of `implement` that differs from `copy`. */
function describeChanges(copy, implement) {
    const previousRows = listImplementDetails({
        ...copy,
        widthUnit: implement.widthUnit
    });
    return listImplementDetails(implement)
        .filter(({value}, index) => value !== previousRows[index].value)
        .map(({label, value}) => `${label}: ${value ?? '–'}`)
        .join('\n');
}

/** The job's own copy of its implement, and the offer of a version that has changed since. */
const JobImplementCard = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {jobs} = useServices();
    const implement = useQuery(IMPLEMENT_QUERY, job.implementId).value;
    const copy = getJobImplement(job);
    const isChanged =
        implement && !job.enteredWork && hasOtherMeasurements(implement, copy);

    // Automatic shut-off describes how this job was driven, so the job keeps its own.
    const applyImplement = options =>
        jobs.updateJob(
            job.id,
            {...copyImplement(implement), hasAutoShutoff: job.hasAutoShutoff},
            options
        );

    return (
        <Card isFlush>
            {implement ? (
                <ImplementRow
                    implement={copy}
                    description={null}
                    label={t('Implement: {{name}}', {name: copy.name})}
                    onPress={() =>
                        navigation.navigate('ImplementForm', {id: implement.id})
                    }
                />
            ) : (
                <AppText variant="medium" style={styles.heading}>
                    {copy.name ?? t('Implement')}
                </AppText>
            )}
            <View style={styles.content}>
                <DetailList rows={listImplementDetails(copy)} />
                {isChanged && (
                    <RecalculationOffer
                        title={t('The implement has changed')}
                        message={t(
                            '{{summary}}\nThis job keeps the measurements it was recorded with.',
                            {summary: describeChanges(copy, implement)}
                        )}
                        label={t('Use the new measurements')}
                        warning={t(
                            "This job's areas and product totals are calculated again. The old measurements are not kept."
                        )}
                        onApply={applyImplement}
                    />
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: {padding: spacing.lg},
    content: {padding: spacing.lg, paddingTop: 0, gap: spacing.md}
});

export default JobImplementCard;
