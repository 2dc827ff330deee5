import {readFile, writeFile} from 'node:fs/promises';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {launchServices} from './launchServices';
import {parseTrack} from './parseTrack';
import {replayFixes} from './replayFixes';

async function readTrack(trackPath) {
    try {
        return parseTrack(await readFile(trackPath, 'utf8'));
    } catch (error) {
        throw new Error(`${trackPath}: ${error.message}`, {cause: error});
    }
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
    name,
    shouldRemoveRoad,
    exportRequest
}) {
    const fixes = await readTrack(trackPath);
    const services = await launchServices();
    try {
        const job = await replayFixes(
            services,
            fixes,
            {name, widthM},
            {shouldRemoveRoad}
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
            pointCount
        };
    } finally {
        services.dispose();
    }
}
