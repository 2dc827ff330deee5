import React from 'react';
import {useTranslation} from 'react-i18next';

import {createJobQuery} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';
import useUnits from '../../../hooks/useUnits';
import {isOverlapUnreliable} from '../../../utils/accuracy';
import {formatArea} from '../../../utils/format';
import {getAppliedAreaM2} from '../../../utils/record/amounts';
import {Banner} from '../../components';

const ACCURACY_QUERY = createJobQuery(({jobs}, jobId) =>
    jobs.getMeanAccuracyM(jobId)
);

/** Gives the applied area, which GPS drift does not change, when drift blurs the other totals. */
const AccuracyNote = ({job, totals}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const accuracyM = useQuery(ACCURACY_QUERY, job.id).value;
    const appliedM2 = getAppliedAreaM2(totals);

    if (
        appliedM2 === 0 ||
        !isOverlapUnreliable({accuracyM, widthM: job.widthM})
    ) {
        return null;
    }
    return (
        <Banner
            icon="crosshairs-question"
            title={t('{{area}} applied', {area: formatArea(appliedM2, units)})}
            message={t(
                'Overlap is unreliable at this width with this GPS. Go by the applied area, which is covered plus overlap.'
            )}
        />
    );
};

export default AccuracyNote;
