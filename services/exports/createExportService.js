import dayjs from 'dayjs';
import {t} from 'i18next';

import {EXPORT_FORMATS} from '../../exporters/exportFormats';
import {createExportSource} from '../../exporters/exportSource';
import {buildFileName} from '../../exporters/fileName';
import {listSeasonRows, streamSeasonReport} from '../../exporters/seasonReport';
import {ApplicationError} from '../../utils/ApplicationError';
import {groupPassesByDay} from '../../utils/record/days';
import {scaleProgress, yieldToEventLoop} from '../../utils/runSteps';
import {createExportWriter, joinChunks} from './createExportWriter';

// The part of the progress bar that reading from the database takes.
const READ_PROGRESS = 0.4;
const JOBS_PER_TIME_SLICE = 25;

/**
 * Writes export files and hands them to the share sheet. Both commands take
 * `{onProgress, signal}`, resolve to the file's path, and reject with the code
 * 'nothingRecorded', 'coverageFailed', 'storageFull' or 'cancelled'.
 */
export function createExportService({jobs, coverage, adapters}) {
    const {clock, files, share} = adapters;
    const writer = createExportWriter(files);

    async function shareBlocks(blocks, {title, dateLabel, format, signal}) {
        const fileName = buildFileName({title, dateLabel, extension: format});
        const path = await writer.writeFile(fileName, blocks, signal);
        const {mimeType} = EXPORT_FORMATS[format];
        await share.shareFile({path, mimeType, title});
        return path;
    }

    async function readSnapshotWithoutPoints(jobId, options) {
        const outline = await coverage.getOutline(jobId, options);
        return {
            job: await jobs.getJob(jobId),
            passes: await jobs.listPasses(jobId),
            outline
        };
    }

    async function buildPdfBlocks(snapshot, onProgress) {
        // The PDF libraries take longer to load than the rest of the services together.
        const {buildRecordPdf} = await import(
            '../../exporters/pdf/buildRecordPdf'
        );
        const readFontFile = name => files.readFontFile(name);
        return [
            await buildRecordPdf(snapshot, {clock, readFontFile, onProgress})
        ];
    }

    /** `format` is a key of EXPORT_FORMATS. */
    async function exportJob(jobId, format, {onProgress, signal} = {}) {
        const {streamText, hasOnlyPoints} = EXPORT_FORMATS[format];
        if (!hasOnlyPoints && (await jobs.getJob(jobId))?.hasCoverageFailed) {
            throw new ApplicationError(
                'coverageFailed',
                `The areas of job ${jobId} are unknown`
            );
        }
        const readSnapshot = streamText
            ? jobs.readJobSnapshot
            : readSnapshotWithoutPoints;
        const snapshot = await readSnapshot(jobId, {
            onProgress: scaleProgress(onProgress, 0, READ_PROGRESS)
        });
        const [firstDay] = groupPassesByDay(snapshot.passes);
        if (!firstDay) {
            throw new ApplicationError(
                'nothingRecorded',
                `Job ${jobId} has no counted points`
            );
        }
        const onWriteProgress = scaleProgress(onProgress, READ_PROGRESS, 1);
        const blocks = streamText
            ? joinChunks(
                  streamText(createExportSource(snapshot, onWriteProgress))
              )
            : await buildPdfBlocks(snapshot, onWriteProgress);
        return shareBlocks(blocks, {
            title: snapshot.job.name,
            dateLabel: firstDay.date,
            format,
            signal
        });
    }

    async function readSeasonRows(range, onProgress) {
        // The margin covers every UTC offset; listSeasonRows compares local dates.
        const candidateJobs = await jobs.listJobsInRange({
            from: dayjs(range.from).subtract(2, 'day').toISOString(),
            to: dayjs(range.to).add(3, 'day').toISOString()
        });
        const rows = [];
        for (const [index, job] of candidateJobs.entries()) {
            const jobPasses = await jobs.listPasses(job.id);
            rows.push(
                ...listSeasonRows({job, passes: jobPasses}, range, clock)
            );
            if (index % JOBS_PER_TIME_SLICE === 0) {
                onProgress?.(index / candidateJobs.length);
                await yieldToEventLoop();
            }
        }
        return rows;
    }

    /** `from` and `to` are local dates, 'YYYY-MM-DD', both inclusive. */
    async function exportSeasonReport(
        {from, to, units},
        {onProgress, signal} = {}
    ) {
        const rows = await readSeasonRows({from, to}, onProgress);
        if (rows.length === 0) {
            throw new ApplicationError(
                'nothingRecorded',
                `No job has counted points from ${from} to ${to}`
            );
        }
        return shareBlocks(joinChunks(streamSeasonReport(rows, units)), {
            title: t('Season report'),
            dateLabel: `${from}_${to}`,
            format: 'csv',
            signal
        });
    }

    return {exportJob, exportSeasonReport};
}
