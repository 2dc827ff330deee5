import {ApplicationError} from '../../utils/ApplicationError';
import {logError} from '../../utils/logError';
import {createTimeSlicer, runSteps, scaleProgress} from '../../utils/runSteps';
import {formatIsoTime} from '../../utils/time';
import {normalizeFieldTexts} from '../fields/fieldDocument';
import {planImport} from './planImport';

const CHUNK_LENGTH = 131072;
const READING_END = 0.1;
const PARSING_END = 0.75;
const BUILDING_END = 0.2;

/** Wraps `onProgress`, so that a task stops at its next report once `signal` is aborted. */
const createCancellableProgress =
    ({onProgress, signal}) =>
    progress => {
        if (signal?.aborted) {
            throw new ApplicationError('cancelled', 'The import was cancelled');
        }
        onProgress?.(progress);
    };

async function readAllBytes(file, byteCount, onProgress) {
    const bytes = new Uint8Array(byteCount);
    const endStep = createTimeSlicer({onProgress});
    for (let position = 0; position < byteCount; ) {
        const chunk = await file.readBytes(
            position,
            Math.min(CHUNK_LENGTH, byteCount - position)
        );
        if (chunk.length === 0) {
            throw new ApplicationError(
                'unreadableFile',
                `${file.name} ended at byte ${position} of ${byteCount}`
            );
        }
        bytes.set(chunk, position);
        position += chunk.length;
        await endStep(position / byteCount);
    }
    return bytes;
}

async function readFileFields(file, onProgress) {
    try {
        // The readers and their projections would slow down every launch.
        const {checkBoundaryFile, readBoundaryFile} = await import(
            '../../importers/readBoundaryFile'
        );
        checkBoundaryFile(file);
        const byteCount = await file.open();
        checkBoundaryFile({name: file.name, byteCount});
        const bytes = await readAllBytes(
            file,
            byteCount,
            scaleProgress(onProgress, 0, READING_END)
        );
        return await readBoundaryFile(
            {name: file.name, bytes},
            {onProgress: scaleProgress(onProgress, READING_END, PARSING_END)}
        );
    } finally {
        await file
            .close()
            .catch(error =>
                logError(`Deleting the copy of ${file.name} failed`, error)
            );
    }
}

const getImportedMembers = ({
    name,
    boundaryId,
    areaM2,
    bounds,
    outline,
    boundary
}) => ({
    source: {name, boundaryId},
    areaM2,
    bounds,
    outline,
    boundary
});

/**
 * An imported field takes its id from its boundary and has no times. So a repeated save changes
 * nothing, and two devices that import one file hold equal documents, which a backup merges.
 */
const buildNewField = (item, customer) => ({
    id: item.boundaryId,
    ...normalizeFieldTexts({...item, customer: item.customer ?? customer}),
    createdAt: null,
    updatedAt: null,
    ...getImportedMembers(item)
});

/** Imports fields from a file that the user picks: `pickFile`, then `previewFile`, then `saveItems`. */
export function createFieldImportService({documents, fields, adapters}) {
    const {clock, filePicker} = adapters;

    /** Reads and closes a picked file, and resolves to its ImportItems. Saves nothing. */
    async function previewFile(file, options = {}) {
        const onProgress = createCancellableProgress(options);
        const fileFields = await readFileFields(file, onProgress);
        return runSteps(planImport(fileFields, await fields.listFields()), {
            onProgress: scaleProgress(onProgress, PARSING_END, 1)
        });
    }

    /**
     * Saves all of `items` or none: the 'new' ones as fields, with `customer` where they have none,
     * and the 'changed' ones as the boundaries of their fields.
     *
     * @returns {Promise<{addedCount: number, updatedCount: number}>}
     */
    async function saveItems(items, {customer, ...options} = {}) {
        const onProgress = createCancellableProgress(options);
        const endStep = createTimeSlicer({
            onProgress: scaleProgress(onProgress, 0, BUILDING_END)
        });
        // Read again, since a restore or another tap may have saved fields after the preview.
        const savedIds = new Set(
            (await fields.listFields()).map(field => field.id)
        );
        const addedFields = [];
        const updatedFields = [];
        for (const [index, item] of items.entries()) {
            const field =
                item.status === 'changed' &&
                (await fields.getField(item.match.id));
            if (field) {
                updatedFields.push({
                    ...field,
                    ...getImportedMembers(item),
                    updatedAt: formatIsoTime(clock.getTime())
                });
            } else if (!savedIds.has(item.boundaryId)) {
                addedFields.push(buildNewField(item, customer));
            }
            await endStep(index / items.length);
        }
        await documents
            .getCollection('field')
            .saveDocuments([...addedFields, ...updatedFields], {
                onProgress: scaleProgress(onProgress, BUILDING_END, 1)
            });
        return {
            addedCount: addedFields.length,
            updatedCount: updatedFields.length
        };
    }

    return {pickFile: () => filePicker.pickFile(), previewFile, saveItems};
}
