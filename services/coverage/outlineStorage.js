import {readOutline, writeOutline} from '../../database/coverage';
import {updateJobRow} from '../../database/jobs';
import {buildThumbnailPath} from '../../geometry/thumbnail';
import {logError} from '../../utils/logError';
import {runSteps} from '../../utils/runSteps';

// A long job's outline is megabytes of JSON, so each layer is a separate step.
const LAYER_NAMES = ['covered', 'overlap', 'missed'];

const isPosition = ([lon, lat]) => Number.isFinite(lon) && Number.isFinite(lat);

function* parseLayers(layerTexts) {
    const outline = {};
    for (const name of LAYER_NAMES) {
        yield;
        outline[name] = JSON.parse(layerTexts[name]);
        if (!outline[name].flat().every(ring => ring.every(isPosition))) {
            throw new Error(`Layer ${name} has a position that is not finite`);
        }
    }
    return outline;
}

function* serializeLayers(outline) {
    const thumbnailPath = buildThumbnailPath(outline.covered);
    const layerTexts = {};
    for (const name of LAYER_NAMES) {
        yield;
        layerTexts[name] = JSON.stringify(outline[name]);
    }
    yield;
    return {thumbnailPath, layerTexts};
}

/** Returns the cached outline, or null if it is absent or corrupt. */
export async function findStoredOutline(database, jobId) {
    try {
        const layerTexts = await readOutline(database, jobId);
        return layerTexts && (await runSteps(parseLayers(layerTexts)));
    } catch (error) {
        logError(`The cached outline of job ${jobId} is corrupt`, error);
        return null;
    }
}

/** Does the slow part of storing an outline, before the transaction begins. */
export const serializeOutline = outline => runSteps(serializeLayers(outline));

/** Writes the result of `serializeOutline`: the outline and its thumbnail. */
export async function storeOutline(
    connection,
    jobId,
    {thumbnailPath, layerTexts}
) {
    await writeOutline(connection, jobId, layerTexts);
    await updateJobRow(connection, jobId, {thumbnailPath});
}
