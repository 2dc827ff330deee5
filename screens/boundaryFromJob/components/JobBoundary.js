import React, {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {buildCoverageBoundary} from '../../../geometry/boundary/buildCoverageBoundary';
import {getBoundaryAreaM2} from '../../../geometry/boundary/measureBoundary';
import useJob from '../../../hooks/useJob';
import useQuery from '../../../hooks/useQuery';
import useUnits from '../../../hooks/useUnits';
import {getAreaQuantity, joinQuantity} from '../../../utils/format';
import {joinTexts} from '../../../utils/record/formatRecord';
import {runSteps, scaleProgress} from '../../../utils/runSteps';
import {
    AppText,
    Button,
    Card,
    EmptyState,
    FailureState,
    LoadingState,
    MapScreen,
    Metric,
    palette,
    ProgressBar,
    Screen,
    SegmentedControl,
    spacing
} from '../../components';
import CoverageSvg from '../../map/CoverageSvg';
import {buildRingsPath} from '../../map/svgPaths';
import {getSmallLengthQuantity} from '../../../utils/getSmallLengthQuantity';

const OUTLINE_PROGRESS = 0.3;
const MINIMUM_GAP_M = 2;
// The widest gap to close, in implement widths. Labels are translation keys.
const GAP_OPTIONS = [
    {value: 0.5, label: 'Narrow gaps'},
    {value: 1.5, label: 'Skipped passes'}
];

const getGapM = (job, gapRatio) =>
    Math.max(MINIMUM_GAP_M, job.widthM * gapRatio);

const JOB_BOUNDARY_QUERY = {
    async read({jobs, coverage}, {jobId, gapRatio}, {onProgress}) {
        const job = await jobs.getJob(jobId);
        const outline = await coverage.getOutline(jobId, {
            onProgress: scaleProgress(onProgress, 0, OUTLINE_PROGRESS)
        });
        const covered = [...outline.covered, ...(outline.outside ?? [])];
        const boundary = await runSteps(
            buildCoverageBoundary(covered, getGapM(job, gapRatio)),
            {
                onProgress: scaleProgress(onProgress, OUTLINE_PROGRESS, 1)
            }
        );
        return {
            gapRatio,
            boundary,
            areaM2: getBoundaryAreaM2(boundary),
            outline: {covered, overlap: [], missed: []}
        };
    },
    keepsPreviousValue: true
};

/** The boundary of a job's coverage, to check before it is named. */
const JobBoundary = ({jobId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const {job} = useJob(jobId);
    const [gapRatio, setGapRatio] = useState(GAP_OPTIONS[0].value);
    const request = useMemo(() => ({jobId, gapRatio}), [jobId, gapRatio]);
    const {value, status, progress, retry} = useQuery(
        JOB_BOUNDARY_QUERY,
        request
    );
    const screenProps = {title: job?.name ?? '', onBack: navigation.goBack};
    const progressBar = (
        <ProgressBar label={t('Closing the gaps')} progress={progress} />
    );

    if (!job || !value?.areaM2) {
        return (
            <Screen {...screenProps}>
                {status === 'failed' && (
                    <FailureState
                        title={t('This job did not open')}
                        onRetry={retry}
                    />
                )}
                {value?.areaM2 === 0 && (
                    <EmptyState
                        title={t('This job covers no ground')}
                        hint={t('Go back and choose another job.')}
                    />
                )}
                {status === 'loading' && (
                    <>
                        <LoadingState label={t('Finding the edge')} />
                        {progressBar}
                    </>
                )}
            </Screen>
        );
    }

    const {boundary, areaM2, outline} = value;
    const isCurrent = value.gapRatio === gapRatio;
    const holeCount = boundary.flat().length - boundary.length;
    const description = joinTexts(
        [
            t('Inside the boundary'),
            boundary.length > 1 &&
                t('{{count}} parts', {count: boundary.length}),
            holeCount > 0 && t('{{count}} cut-outs', {count: holeCount})
        ],
        ' · '
    );
    const openRoute = name =>
        navigation.navigate(name, {
            boundary,
            name: job.name,
            customer: job.customer
        });
    const renderBoundary = projectPosition => (
        <Path
            d={buildRingsPath(boundary.flat(), projectPosition)}
            fill="none"
            stroke={palette.guidance}
            strokeWidth={3}
        />
    );

    return (
        <MapScreen
            {...screenProps}
            map={
                <CoverageSvg
                    outline={outline}
                    renderOverlay={renderBoundary}
                    style={styles.fill}
                />
            }
            footer={
                <View style={styles.row}>
                    <Button
                        variant="outline"
                        label={t('Edit points')}
                        isDisabled={!isCurrent}
                        onPress={() => openRoute('DrawBoundary')}
                        style={styles.fill}
                    />
                    <Button
                        label={t('Name the field')}
                        isDisabled={!isCurrent}
                        onPress={() => openRoute('FieldForm')}
                        style={styles.fill}
                    />
                </View>
            }>
            <Card>
                {isCurrent ? (
                    <Metric
                        variant="figure"
                        quantity={getAreaQuantity(areaM2, units)}
                        label={description}
                    />
                ) : (
                    progressBar
                )}
            </Card>
            <AppText variant="medium">
                {t('Count as part of the field')}
            </AppText>
            <SegmentedControl
                label={t('Count as part of the field')}
                options={GAP_OPTIONS.map(option => ({
                    value: option.value,
                    label: t(option.label),
                    description: t('Up to {{distance}} wide', {
                        distance: joinQuantity(
                            getSmallLengthQuantity(
                                getGapM(job, option.value),
                                units
                            )
                        )
                    })
                }))}
                value={gapRatio}
                onChange={setGapRatio}
            />
        </MapScreen>
    );
};

const styles = StyleSheet.create({
    fill: {flex: 1},
    row: {flexDirection: 'row', gap: spacing.sm}
});

export default JobBoundary;
