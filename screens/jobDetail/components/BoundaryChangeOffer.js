import React, {useMemo} from 'react';
import isEqual from 'fast-deep-equal';
import {useTranslation} from 'react-i18next';

import {BOUNDARY_QUERY} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import RecalculationOffer from './RecalculationOffer';

/** Offers the boundary of `field` when the job's own copy differs from it. */
const BoundaryChangeOffer = ({job, field}) => {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const units = useUnits();
    const {value: boundary, status} = useQuery(BOUNDARY_QUERY, job.id);
    const isChanged = useMemo(
        () => status === 'ready' && !isEqual(boundary, field.boundary),
        [status, boundary, field]
    );

    return (
        isChanged && (
            <RecalculationOffer
                title={t("The field's boundary has changed")}
                message={t(
                    'It now has {{area}}. This job keeps the boundary it was recorded with.',
                    {area: formatArea(field.areaM2, units)}
                )}
                label={t('Use the new boundary')}
                warning={t(
                    "This job's areas and product totals are calculated again. The old boundary is not kept."
                )}
                onApply={options => jobs.setJobField(job.id, field, options)}
            />
        )
    );
};

export default BoundaryChangeOffer;
