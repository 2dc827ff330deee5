import React, {useMemo, useState} from 'react';
import isEqual from 'fast-deep-equal';
import {useTranslation} from 'react-i18next';

import {BOUNDARY_QUERY} from '../../../hooks/jobQueries';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {Banner, Button, Dialog, ProgressBar} from '../../components';

/** Offers the boundary of `field` when the job's own copy differs from it. */
const BoundaryChangeOffer = ({job, field}) => {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const units = useUnits();
    const {value: boundary, status} = useQuery(BOUNDARY_QUERY, job.id);
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const isChanged = useMemo(
        () => status === 'ready' && !isEqual(boundary, field.boundary),
        [status, boundary, field]
    );
    const {run, isPending, progress, onProgress} = useAction(() =>
        jobs.setJobField(job.id, field, {onProgress})
    );

    if (!isChanged) {
        return null;
    }

    const handleClose = () => setIsDialogVisible(false);
    const handleConfirm = () => {
        handleClose();
        run();
    };

    return (
        <Banner
            title={t("The field's boundary has changed")}
            message={t(
                'It now has {{area}}. This job keeps the boundary it was recorded with.',
                {area: formatArea(field.areaM2, units)}
            )}>
            {isPending ? (
                <ProgressBar
                    label={t('Recalculating the coverage…')}
                    progress={progress}
                />
            ) : (
                <Button
                    variant="outline"
                    label={t('Use the new boundary')}
                    onPress={() => setIsDialogVisible(true)}
                />
            )}
            <Dialog
                isVisible={isDialogVisible}
                title={t('Use the new boundary?')}
                message={t(
                    "This job's areas and product totals are calculated again. The old boundary is not kept."
                )}
                actions={[
                    {label: t('Recalculate'), onPress: handleConfirm},
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        onPress: handleClose
                    }
                ]}
                onClose={handleClose}
            />
        </Banner>
    );
};

export default BoundaryChangeOffer;
