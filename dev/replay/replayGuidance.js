import {readFile} from 'node:fs/promises';
import isEqual from 'fast-deep-equal';

import {buildCourse} from '../../geometry/guidance/buildCourse';
import {createGuidance} from '../../geometry/guidance/createGuidance';
import {runStepsSync} from '../../utils/runSteps';

/** The shape of the LineString in a GeoJSON file: bare, as a Feature, or as the first of a collection. */
export async function readLineShape(filePath) {
    try {
        const root = JSON.parse(await readFile(filePath, 'utf8'));
        const feature = root.features?.[0] ?? root;
        const {type, coordinates} = feature.geometry ?? feature;
        if (type !== 'LineString' || !(coordinates?.length >= 2)) {
            throw new Error('expected a LineString with at least 2 positions');
        }
        const positions = coordinates
            .map(([lon, lat]) => [lon, lat])
            .filter(
                (position, index, all) => !isEqual(position, all[index - 1])
            );
        return {kind: positions.length > 2 ? 'curve' : 'straight', positions};
    } catch (error) {
        throw new Error(`--guidance-line ${filePath}: ${error.message}`, {
            cause: error
        });
    }
}

/**
 * Selects a line for the job and reads the lightbar at each fix. Resolves to a
 * function that gives the median distance, or null if the lightbar was always blank.
 */
export async function watchLightbar(
    {guidanceLines, jobs, location},
    job,
    shape
) {
    const line = await guidanceLines.createLine(job.id, shape).catch(error => {
        throw new Error(`--guidance-line: ${error.message}`, {cause: error});
    });
    const boundary = await jobs.getJobBoundary(job.id);
    const course = runStepsSync(buildCourse(line, boundary));
    const guidance = createGuidance({course, job});
    const distancesM = [];
    location.subscribe(({fix}) => {
        const steering = fix && guidance.getSteering(fix);
        if (steering?.blankReason === null) {
            distancesM.push(steering.distanceM);
        }
    });
    return () =>
        distancesM.sort((a, b) => a - b)[Math.floor(distancesM.length / 2)] ??
        null;
}
