import isEqual from 'fast-deep-equal';

import {
    findLastSelectedLineId,
    findLineSelection,
    saveLineSelection
} from '../../database/guidance';
import {requireJob, reviseJob} from '../../database/jobs';
import {ApplicationError} from '../../utils/ApplicationError';
import {createEmitter} from '../../utils/createEmitter';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {LIMITS} from '../../utils/limits';
import {LINE_KINDS} from '../../utils/lineKinds';
import {logError} from '../../utils/logError';
import {formatIsoTime} from '../../utils/time';
import {normalizeText} from '../fields/fieldDocument';
import {proposeName} from './lineNames';
import {migrateLegacyLines} from './migrateLegacyLines';

const isPosition = position =>
    position.length === 2 &&
    Math.abs(position[0]) <= 180 &&
    Math.abs(position[1]) <= 90;

function validateShape({kind, positions}) {
    const [minimumCount, maximumCount] = LINE_KINDS[kind].positionCounts;
    const isValid =
        positions.length >= minimumCount &&
        positions.length <= maximumCount &&
        positions.every(
            (position, index) =>
                isPosition(position) && !isEqual(position, positions[index - 1])
        );
    if (!isValid) {
        throw new ApplicationError(
            'invalidLine',
            `A ${kind} line needs ${minimumCount} to ${maximumCount} distinct [lon, lat] positions`
        );
    }
}

const hasShape = (line, {kind, positions, isEdge}) =>
    line.kind === kind &&
    line.isEdge === isEdge &&
    isEqual(line.positions, positions);

/**
 * Guidance lines belong to a field, or to their job when it has none. A job's
 * selection holds its own copy of the line, so no deletion interrupts a pass.
 * The selection and its shift are a change of the job, and are backed up with it.
 */
export function createGuidanceLineService({
    database,
    documents,
    fields,
    jobEvents,
    clock,
    createId
}) {
    const collection = documents.getCollection('guidanceLine');
    const emitter = createEmitter();
    // Each creation must see the line of the one before, to find its shape and its name.
    const creationQueue = createSerialQueue();
    collection.subscribe(() => emitter.emit());

    // Precedes each read, since a restored job can bring a line at any time.
    const migrateLines = () =>
        migrateLegacyLines(database, documents).catch(error =>
            logError('Stored A-B lines were not migrated', error)
        );

    async function writeSelection(connection, jobId, {line, shiftM = 0}) {
        const previous = await findLineSelection(connection, jobId);
        await saveLineSelection(connection, jobId, {line, shiftM});
        if (
            line?.id !== previous?.line?.id ||
            shiftM !== (previous?.shiftM ?? 0)
        ) {
            await reviseJob(connection, jobId, {
                guidanceLine: null,
                updatedAt: formatIsoTime(clock.getTime())
            });
        }
    }

    function emitSelection(jobId) {
        emitter.emit();
        jobEvents.emit({type: 'saved', jobId});
    }

    /** @param line a GuidanceLine, or null for none. The shift starts at 0. */
    async function selectLine(jobId, line) {
        await database.runTransaction(connection =>
            writeSelection(connection, jobId, {line})
        );
        emitSelection(jobId);
    }

    async function setShift(jobId, shiftM) {
        await database.runTransaction(async connection => {
            const selection = await findLineSelection(connection, jobId);
            if (selection?.line) {
                await writeSelection(connection, jobId, {...selection, shiftM});
            }
        });
        emitSelection(jobId);
    }

    /** Resolves to the lines of the field and those of the job, the oldest first. */
    async function listLines({fieldId, jobId}) {
        await migrateLines();
        return collection.listChildren([fieldId, jobId]);
    }

    /**
     * Saves a line under a proposed name, unless one has its shape, and selects it for the job.
     *
     * @param [options.inTransaction] `(connection) => Promise`, committed with the line
     */
    async function createLine(jobId, values, {inTransaction} = {}) {
        const {kind, positions = [], isEdge = false} = values;
        const shape = {kind, positions, isEdge};
        validateShape(shape);
        const {fieldId} = await requireJob(database, jobId);
        const lines = await listLines({fieldId, jobId});
        const line = lines.find(other => hasShape(other, shape)) ?? {
            id: createId(),
            ...(await fields.resolveParent({fieldId, jobId})),
            name: proposeName(shape, lines),
            ...shape,
            createdAt: formatIsoTime(clock.getTime())
        };
        await collection.saveDocument(line, {
            async inTransaction(connection) {
                await writeSelection(connection, jobId, {line});
                await inTransaction?.(connection);
            }
        });
        emitSelection(jobId);
        return line;
    }

    async function renameLine(id, text) {
        const name = normalizeText('name', text, LIMITS.shortTextLength);
        if (name === null) {
            throw new ApplicationError('invalidLine', 'name must not be blank');
        }
        return collection.updateDocument(id, line => {
            const {isMigrated, ...editedLine} = line;
            return name === line.name ? line : {...editedLine, name};
        });
    }

    async function findOfferedLine(lines) {
        const lineId = await findLastSelectedLineId(
            database,
            lines.map(line => line.id)
        );
        return lines.find(line => line.id === lineId) ?? lines.at(-1) ?? null;
    }

    /**
     * Resolves to `{lines, line, shiftM, offeredLine}`: the lines that the job can use, the one
     * that it uses or null, and, until it has chosen, the one that was used last in its field.
     */
    async function readJobGuidance(jobId) {
        const {fieldId, field} = await requireJob(database, jobId);
        const isUsable = line => line.kind !== 'boundary' || field !== null;
        const lines = (await listLines({fieldId, jobId})).filter(isUsable);
        const selection = await findLineSelection(database, jobId);
        const copy = selection?.line;
        const line = copy && (lines.find(({id}) => id === copy.id) ?? copy);
        return {
            lines,
            line: line && isUsable(line) ? line : null,
            shiftM: selection?.shiftM ?? 0,
            offeredLine: selection ? null : await findOfferedLine(lines)
        };
    }

    return {
        initializeService: migrateLines,
        listLines,
        createLine: (jobId, values, options) =>
            creationQueue.enqueue(() => createLine(jobId, values, options)),
        renameLine,
        deleteLine: id => collection.deleteDocuments([id]),
        readJobGuidance,
        selectLine,
        setShift,
        /** Calls `listener` after a change of a line or a selection. */
        subscribe: emitter.subscribe
    };
}
