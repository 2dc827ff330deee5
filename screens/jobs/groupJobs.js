import dayjs from 'dayjs';
import {t} from 'i18next';

/**
 * The rows of the list: each job under a heading of "Today" or the month of its
 * last day of work. `today` is the device's local time.
 */
export function groupJobs(jobs, today) {
    const rows = [];
    let previousHeading = null;

    for (const job of jobs) {
        const heading =
            job.lastDate === today.format('YYYY-MM-DD')
                ? t('Today')
                : dayjs(job.lastDate).format('MMMM YYYY');
        if (heading !== previousHeading) {
            rows.push({type: 'heading', key: `heading-${job.id}`, heading});
            previousHeading = heading;
        }
        rows.push({type: 'job', key: job.id, job});
    }
    return rows;
}
