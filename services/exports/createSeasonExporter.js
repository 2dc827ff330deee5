import dayjs from 'dayjs';
import {t} from 'i18next';

import {buildFileTitle} from '../../exporters/fileName';
import {selectSeasonJob} from '../../exporters/seasonJob';
import {streamSeasonReport} from '../../exporters/seasonReport';
import {encodeCoverageFeature} from '../../exporters/shapefile/layers';
import {streamShapefileZip} from '../../exporters/shapefile/writeShapefile';
import {locateCoverage} from '../../geometry/outlineBounds';
import {ApplicationError} from '../../utils/ApplicationError';
import {getCustomerName} from '../../utils/getCustomerName';
import {joinTexts} from '../../utils/record/formatRecord';
import {matchesFilter} from '../../utils/record/reportFilters';
import {unifyNames} from '../../utils/record/unifyNames';
import {createTimeSlicer, scaleProgress} from '../../utils/runSteps';
import {joinChunks} from './createExportWriter';

// Where the progress bar stands after listing the jobs, and after reading each of them.
const LIST_PROGRESS = 0.05;
const READ_PROGRESS = 0.95;

/** Calls `processItem` for each item in turn, in time slices, until `signal` aborts. */
async function mapInSlices(items, processItem, {onProgress, signal}) {
    const endStep = createTimeSlicer({onProgress});
    const results = [];
    for (const [index, item] of items.entries()) {
        if (signal?.aborted) {
            throw new ApplicationError(
                'cancelled',
                `The report was cancelled at job ${index} of ${items.length}`
            );
        }
        results.push(await processItem(item));
        await endStep((index + 1) / items.length);
    }
    return results;
}

const compareStartTimes = (a, b) =>
    Date.parse(a.period.startedAt) - Date.parse(b.period.startedAt);

/** An entered job and one without areas have no shape. */
function encodeSeasonFeature(
    {job, period, days, productTotals, isWholeJob},
    covered
) {
    const measuredSource = job.hasCoverageFailed ? 'failed' : 'measured';
    const hasOverlap = !job.enteredWork && !job.hasCoverageFailed;
    return encodeCoverageFeature(
        {
            job: {
                ...job,
                areaM2: job.hasCoverageFailed ? null : period.areaM2,
                overlapM2: hasOverlap ? period.overlapM2 : null
            },
            outline: {covered}
        },
        {days, productTotals},
        {
            source: job.enteredWork ? 'entered' : measuredSource,
            whole_job: isWholeJob ? 'yes' : 'no',
            fsa_farm: job.field?.fsaFarmNumber,
            fsa_tract: job.field?.fsaTractNumber,
            fsa_field: job.field?.fsaFieldNumber
        }
    );
}

/** Builds the three forms of the season report. It holds one job's outline at a time. */
export function createSeasonExporter({
    jobs,
    coverage,
    fields,
    adapters,
    shareBlocks
}) {
    const {clock, files} = adapters;

    async function listSeasonJobs(request, options) {
        // The margin covers every UTC offset; selectSeasonJob compares local dates.
        const candidateJobs = await jobs.listJobsInRange({
            from: dayjs(request.from).subtract(2, 'day').toISOString(),
            to: dayjs(request.to).add(3, 'day').toISOString()
        });
        const seasonJobs = await mapInSlices(
            unifyNames(candidateJobs, await fields.listFields()).filter(job =>
                matchesFilter(job, request)
            ),
            async job =>
                selectSeasonJob(
                    {job, passes: await jobs.listPasses(job.id)},
                    request
                ),
            options
        );
        return seasonJobs.filter(Boolean).sort(compareStartTimes);
    }

    const readOutline = job =>
        job.hasCoverageFailed || job.enteredWork
            ? {covered: []}
            : coverage.getOutline(job.id);

    /** A boundary is much smaller than an outline, so a job in a field needs none. */
    async function addCenter(seasonJob) {
        const {job} = seasonJob;
        const outline = job.field
            ? {covered: [], boundary: (await jobs.getJobBoundary(job.id)) ?? []}
            : await readOutline(job);
        return {...seasonJob, center: locateCoverage(outline)?.center ?? null};
    }

    async function buildCsv(seasonJobs, {units}, options) {
        const locatedJobs = await mapInSlices(seasonJobs, addCenter, options);
        return joinChunks(streamSeasonReport(locatedJobs, {units, clock}));
    }

    async function buildShapefile(seasonJobs, {title}, options) {
        const features = await mapInSlices(
            seasonJobs,
            async seasonJob =>
                encodeSeasonFeature(
                    seasonJob,
                    (
                        await readOutline(seasonJob.job)
                    ).covered
                ),
            options
        );
        const name = `${buildFileTitle(title)}_coverage`;
        return streamShapefileZip(
            [{name, type: 'MultiPolygon', features}],
            () => {}
        );
    }

    async function buildPdf(seasonJobs, request, options) {
        // The PDF libraries take longer to load than the rest of the services together.
        const {createCustomerReport} = await import(
            '../../exporters/pdf/createCustomerReport'
        );
        const report = await createCustomerReport(request, {
            clock,
            readFontFile: name => files.readFontFile(name)
        });
        await mapInSlices(
            seasonJobs,
            async seasonJob => {
                const {job} = seasonJob;
                await report.addJob(
                    await addCenter(seasonJob),
                    job.hasCoverageFailed
                        ? null
                        : {
                              // A record is the same alone and in a report.
                              job: await jobs.getJob(job.id),
                              passes: await jobs.listPasses(job.id),
                              outline: await coverage.getOutline(job.id)
                          }
                );
            },
            options
        );
        return [await report.buildBytes()];
    }

    const builders = {csv: buildCsv, shapefile: buildShapefile, pdf: buildPdf};

    /**
     * `from` and `to` are local dates, 'YYYY-MM-DD', both inclusive. `customerKey` and
     * `fieldId` limit the report unless they are null. `format` is 'csv', 'shapefile' or 'pdf'.
     */
    return async function exportSeasonReport(
        {format = 'csv', ...request},
        {onProgress, signal} = {}
    ) {
        const {from, to, customerKey, fieldId} = request;
        const seasonJobs = await listSeasonJobs(request, {
            onProgress: scaleProgress(onProgress, 0, LIST_PROGRESS),
            signal
        });
        if (seasonJobs.length === 0) {
            throw new ApplicationError(
                'nothingRecorded',
                `No matching job has work from ${from} to ${to}`
            );
        }
        const {job: lastJob} = seasonJobs.at(-1);
        const title = joinTexts(
            [
                format === 'pdf' ? t('Customer report') : t('Season report'),
                customerKey && getCustomerName(lastJob),
                fieldId && lastJob.field.name
            ],
            ', '
        );
        const blocks = await builders[format](
            seasonJobs,
            {...request, title},
            {
                onProgress: scaleProgress(
                    onProgress,
                    LIST_PROGRESS,
                    READ_PROGRESS
                ),
                signal
            }
        );
        return shareBlocks(blocks, {
            title,
            dateLabel: `${from}_${to}`,
            format,
            signal
        });
    };
}
