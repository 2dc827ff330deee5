import {t} from 'i18next';

import {getLocalTime} from '../../utils/time';

/**
 * The rows of the list: each job, newest first, under a heading of "Today" or
 * its month. `today` is the device's local time.
 */
export function groupJobs(jobs, today) {
    const rows = [];
    let previousHeading = null;

    for (const job of jobs) {
        const createdAt = getLocalTime(job.createdAt, job.utcOffsetMinutes);
        const heading = createdAt.isSame(today, 'day')
            ? t('Today')
            : createdAt.format('MMMM YYYY');
        if (heading !== previousHeading) {
            rows.push({type: 'heading', key: `heading-${job.id}`, heading});
            previousHeading = heading;
        }
        rows.push({type: 'job', key: job.id, job});
    }
    return rows;
}
