import React, {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {scaleProgress} from '../../../utils/runSteps';
import {
    AppText,
    Banner,
    BottomSheet,
    Button,
    CheckboxRow,
    palette,
    ProgressBar,
    spacing
} from '../../components';
import {describeDates} from '../describeJob';

/** Attaches the chosen `jobs` one at a time. After a failure, `jobs` holds those that are left. */
const AttachJobsSheet = ({field, jobs, onClose}) => {
    const {t} = useTranslation();
    const services = useServices();
    const {clock} = useAdapters();
    const units = useUnits();
    const [selectedIds, setSelectedIds] = useState(jobs.map(job => job.id));
    const selectedJobs = jobs.filter(job => selectedIds.includes(job.id));

    const attachJobs = async () => {
        const jobCount = selectedJobs.length;
        for (const [index, job] of selectedJobs.entries()) {
            const onProgress = scaleProgress(
                attachment.onProgress,
                index / jobCount,
                (index + 1) / jobCount
            );
            onProgress(0);
            await services.jobs.setJobField(job.id, field, {onProgress});
        }
        onClose();
    };
    const attachment = useInlineAction(attachJobs, ({code}) =>
        code === 'storageFull'
            ? undefined
            : t('Not every job was attached. Try again.')
    );

    const renderJob = job => (
        <CheckboxRow
            key={job.id}
            title={job.name}
            description={`${describeDates(job, clock.getTime())} · ${formatArea(
                job.areaM2,
                units
            )}`}
            isDisabled={attachment.isPending}
            value={selectedIds.includes(job.id)}
            onChange={isSelected =>
                setSelectedIds(
                    isSelected
                        ? [...selectedIds, job.id]
                        : selectedIds.filter(id => id !== job.id)
                )
            }
        />
    );

    const footer = attachment.isPending ? (
        <ProgressBar
            label={t('Recalculating the coverage…')}
            progress={attachment.progress}
        />
    ) : (
        <>
            {attachment.errorMessage ? (
                <Banner tone="error" message={attachment.errorMessage} />
            ) : null}
            <Button
                label={t('Attach {{count}} jobs', {count: selectedJobs.length})}
                isDisabled={selectedJobs.length === 0}
                onPress={attachment.run}
            />
        </>
    );

    return (
        <BottomSheet
            isVisible
            isFlush
            title={t('Attach earlier jobs')}
            hasChanges={attachment.isPending}
            footer={footer}
            onClose={onClose}>
            <AppText color={palette.secondaryText} style={styles.hint}>
                {t(
                    'An attached job counts only the ground inside the boundary, so its totals can go down.'
                )}
            </AppText>
            {jobs.map(renderJob)}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    hint: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm}
});

export default AttachJobsSheet;
