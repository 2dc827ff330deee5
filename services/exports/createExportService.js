import {t} from 'i18next';

import {EXPORT_FORMATS} from '../../exporters/exportFormats';
import {
    createExportSource,
    createFieldSource
} from '../../exporters/exportSource';
import {buildFileName} from '../../exporters/fileName';
import {ApplicationError} from '../../utils/ApplicationError';
import {
    getLocalDate,
    groupPassesByDay,
    listWorkDays
} from '../../utils/record/days';
import {createTimeSlicer, scaleProgress} from '../../utils/runSteps';
import {createExportWriter, joinChunks} from './createExportWriter';
import {createSeasonExporter} from './createSeasonExporter';

// The part of the progress bar that reading from the database takes.
const READ_PROGRESS = 0.4;

const toBlocks = (format, chunks) =>
    EXPORT_FORMATS[format].isArchive ? chunks : joinChunks(chunks);

/**
 * Writes export files and passes them to the share sheet. The commands take
 * `{onProgress, signal}`, resolve to the file's path, and reject with the code
 * 'nothingRecorded', 'coverageFailed', 'storageFull' or 'cancelled'.
 */
export function createExportService({
    jobs,
    coverage,
    fields,
    flags,
    guidanceLines,
    adapters
}) {
    const {clock, configuration, files, share} = adapters;
    const writer = createExportWriter(files);

    async function shareBlocks(blocks, {title, dateLabel, format, signal}) {
        const {mimeType, isArchive} = EXPORT_FORMATS[format];
        const fileName = buildFileName({
            title,
            dateLabel,
            extension: format,
            isArchive
        });
        const path = await writer.writeFile(fileName, blocks, signal);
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

    /** The flags and guidance lines of a field and a job. */
    async function readMarkers(parentIds) {
        return {
            flags: await flags.listFlags(parentIds),
            guidanceLines: await guidanceLines.listLines(parentIds)
        };
    }

    async function buildTrackBlocks(snapshot, format, onProgress) {
        const {id, fieldId} = snapshot.job;
        const source = createExportSource(snapshot, {
            ...(await readMarkers({fieldId, jobId: id})),
            appVersion: configuration.appVersion,
            onProgress
        });
        return toBlocks(format, EXPORT_FORMATS[format].streamJob(source));
    }

    /** `format` is a key of EXPORT_FORMATS. */
    async function exportJob(jobId, format, {onProgress, signal} = {}) {
        const {streamJob, hasOnlyPoints} = EXPORT_FORMATS[format];
        if (!hasOnlyPoints && (await jobs.getJob(jobId))?.hasCoverageFailed) {
            throw new ApplicationError(
                'coverageFailed',
                `The areas of job ${jobId} are unknown`
            );
        }
        const readSnapshot = streamJob
            ? jobs.readJobSnapshot
            : readSnapshotWithoutPoints;
        const snapshot = await readSnapshot(jobId, {
            onProgress: scaleProgress(onProgress, 0, READ_PROGRESS)
        });
        // An entered job has a record, but no track.
        const [firstDay] = streamJob
            ? groupPassesByDay(snapshot.passes)
            : listWorkDays(snapshot.job, snapshot.passes);
        if (!firstDay) {
            throw new ApplicationError(
                'nothingRecorded',
                `Job ${jobId} has no counted points`
            );
        }
        const onWriteProgress = scaleProgress(onProgress, READ_PROGRESS, 1);
        const blocks = streamJob
            ? await buildTrackBlocks(snapshot, format, onWriteProgress)
            : await buildPdfBlocks(snapshot, onWriteProgress);
        return shareBlocks(blocks, {
            title: snapshot.job.name,
            dateLabel: firstDay.date,
            format,
            signal
        });
    }

    async function readFields(fieldIds, onProgress) {
        const endStep = createTimeSlicer({onProgress});
        const foundFields = [];
        for (const [index, fieldId] of fieldIds.entries()) {
            const field = await fields.getField(fieldId);
            if (field) {
                foundFields.push({...field, ...(await readMarkers({fieldId}))});
            }
            await endStep(index / fieldIds.length);
        }
        return foundFields;
    }

    /** `format` is a key of EXPORT_FORMATS with `streamFields`. Rejects with 'noFields' when none of `fieldIds` exists. */
    async function exportFields(fieldIds, format, {onProgress, signal} = {}) {
        const foundFields = await readFields(
            fieldIds,
            scaleProgress(onProgress, 0, READ_PROGRESS)
        );
        if (foundFields.length === 0) {
            throw new ApplicationError(
                'noFields',
                `None of ${fieldIds.length} fieldIds names a field`
            );
        }
        const title =
            foundFields.length === 1 ? foundFields[0].name : t('Fields');
        const source = createFieldSource(foundFields, {
            title,
            appVersion: configuration.appVersion,
            onProgress: scaleProgress(onProgress, READ_PROGRESS, 1)
        });
        const timeMs = clock.getTime();
        return shareBlocks(
            toBlocks(format, EXPORT_FORMATS[format].streamFields(source)),
            {
                title,
                dateLabel: getLocalDate(
                    timeMs,
                    clock.getUtcOffsetMinutes(timeMs)
                ),
                format,
                signal
            }
        );
    }

    const exportSeasonReport = createSeasonExporter({
        jobs,
        coverage,
        fields,
        adapters,
        shareBlocks
    });

    return {exportJob, exportFields, exportSeasonReport};
}
