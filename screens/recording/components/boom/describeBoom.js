import {t} from 'i18next';

import {formatNumber} from '../../../../utils/format';
import {getActiveWidthM} from '../../../../utils/sections';
import {LENGTH_SCALES} from '../../../../utils/units';
import {formatWidth} from '../../../../utils/width';

/** The width of the sections that are on in `states`, in the job's unit. */
export function formatActiveWidth(job, states) {
    if (!states.includes('0')) {
        return formatWidth(job.widthM, job.widthUnit);
    }
    const {fromBase} = LENGTH_SCALES[job.widthUnit];
    const width = fromBase(getActiveWidthM(job, states));
    return `${formatNumber(width, 1)} ${job.widthUnit}`;
}

export const describeSectionCount = states =>
    t('{{onCount}} of {{sectionCount}} sections on', {
        onCount: [...states].filter(state => state === '1').length,
        sectionCount: states.length
    });
