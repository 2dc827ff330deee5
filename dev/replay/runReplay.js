import {readFile, writeFile} from 'node:fs/promises';
import {foldText} from '../../utils/search';
import {getSectionWidthsM} from '../../utils/sections';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {getFieldTotals} from '../../utils/record/fieldTotals';
import {readFieldsFromPath} from '../inspectBoundaries/readFieldsFromPath';
import {launchServices} from './launchServices';
import {parseTrack} from './parseTrack';
import {replayFixes} from './replayFixes';
import {readLineShape, watchLightbar} from './replayGuidance';

async function readTrack(trackPath, sectionCount) {
    try {
        return parseTrack(await readFile(trackPath, 'utf8'), {sectionCount});
    } catch (error) {
        throw new Error(`${trackPath}: ${error.message}`, {cause: error});
    }
}

/** Imports the field named `fieldName` or, without a name, the file's only field. */
async function importField(services, {filePath, fieldName}) {
    const fields = await readFieldsFromPath(filePath);
    const matches = fields.filter(
        ({name}) =>
            fieldName === null || foldText(name) === foldText(fieldName.trim())
    );
    if (matches.length !== 1) {
        const names = JSON.stringify(fields.map(({name}) => name));
        throw new Error(
            `${filePath}: --field must name exactly one of ${names}`
        );
    }
    return services.fields.createField(matches[0]);
}

function pickFieldTotals(job) {
    const {coveredShare, ...totals} = getFieldTotals(job.field, job) ?? {};
    return totals;
}

async function writeExport(services, job, {format, outputPath}) {
    if (job.pointCount === 0) {
        throw new Error('Nothing recorded: the filter kept no fix to export');
    }
    const exportedPath = await services.exports.exportJob(job.id, format);
    await writeFile(outputPath, services.adapters.files.readFile(exportedPath));
}

/** Replays a track file with parseArguments' options and returns its totals. */
export async function runReplay({
    trackPath,
    widthM,
    implement,
    hasAutoShutoff,
    name,
    shouldRemoveRoad,
    guidanceLinePath,
    boundaryRequest,
    exportRequest
}) {
    const fixes = await readTrack(
        trackPath,
        getSectionWidthsM({widthM, implement}).length
    );
    const lineShape =
        guidanceLinePath !== undefined &&
        (await readLineShape(guidanceLinePath));
    const services = await launchServices();
    let getCrossTrackM = null;
    async function onJobCreated(job) {
        getCrossTrackM =
            lineShape && (await watchLightbar(services, job, lineShape));
    }
    try {
        const field =
            boundaryRequest && (await importField(services, boundaryRequest));
        const job = await replayFixes(
            services,
            fixes,
            {name, widthM, implement, hasAutoShutoff},
            {field, shouldRemoveRoad, onJobCreated}
        );
        if (job.hasCoverageFailed) {
            throw new Error(`${trackPath}: the coverage geometry failed`);
        }
        if (exportRequest) {
            await writeExport(services, job, exportRequest);
        }
        const {areaM2, overlapM2, missedM2, distanceM, durationS, pointCount} =
            job;
        return {
            areaM2,
            overlapM2,
            appliedM2: getAppliedAreaM2(job),
            missedM2,
            distanceM,
            durationS,
            pointCount,
            ...pickFieldTotals(job),
            ...(getCrossTrackM && {crossTrackM: getCrossTrackM()})
        };
    } finally {
        services.dispose();
    }
}
