import {
    deleteBoundaryDrive,
    findBoundaryDrive,
    replaceBoundaryDrive
} from '../../database/boundaryDrive';
import {buildLapBoundary} from '../../geometry/boundary/lap/buildLapBoundary';
import {combineShapes, convertToShapes} from '../../geometry/boundary/shapes';
import {ApplicationError} from '../../utils/ApplicationError';
import {createObservable} from '../../utils/createObservable';
import {runSteps} from '../../utils/runSteps';
import {createRecordingSession} from '../recorder/createRecordingSession';
import {createLapStore} from './createLapStore';

// In fix time, since timers can stop while the screen is locked.
const PREVIEW_INTERVAL_MS = 1000;

/**
 * @typedef {object} Drive
 * @property {string|null} fieldId null for a new field
 * @property {string|null} fieldName
 * @property {'whole'|'part'|'hole'} purpose what the lap becomes of the field's boundary
 */

/**
 * Records one lap around a boundary, and keeps it until it is discarded. The recorder runs the
 * background service for it, and shares `commandQueue`, so that only one of the two records.
 */
export function createBoundaryDrive({
    database,
    location,
    fields,
    commandQueue,
    isJobRecording
}) {
    const {getState, setState, subscribe} = createObservable({
        drive: null,
        preview: null,
        isRecording: false,
        storageError: null,
        dropReason: null
    });
    const lapStore = createLapStore({
        database,
        onStorageError: storageError => setState({storageError})
    });
    let session = null;

    const findField = fieldId => (fieldId ? fields.getField(fieldId) : null);

    async function publishDrive({fieldId, purpose}) {
        const field = await findField(fieldId);
        setState({drive: {fieldId, fieldName: field?.name ?? null, purpose}});
    }

    async function publishPreview() {
        const lap = await lapStore.loadLap();
        setState({preview: lap.getPreview()});
        return lap;
    }

    function startSession(lap) {
        let previewTimeMs = 0;

        function addPoints(points, fixTimeMs) {
            lapStore.addPoints(points);
            // The absolute value keeps updates coming after the clock is set back.
            const isDue =
                Math.abs(fixTimeMs - previewTimeMs) >= PREVIEW_INTERVAL_MS;
            if (isDue && points.length > 0) {
                previewTimeMs = fixTimeMs;
                setState({preview: lap.getPreview()});
            }
        }

        session = createRecordingSession({
            location,
            passWriter: {addPoints},
            pointCapacity: Infinity,
            onFix: ({dropReason}) => setState({dropReason})
        });
        setState({isRecording: true});
    }

    async function stopSession() {
        if (session) {
            session.flushPoints();
            session.stopSession();
            session = null;
            await lapStore.waitUntilIdle();
            await publishPreview();
            setState({isRecording: false, dropReason: null});
        }
    }

    /**
     * Resumes the unfinished drive, or else begins one for `fieldId` and `purpose`.
     *
     * @throws {ApplicationError} 'jobRecording', 'locationPermissionDenied' or 'storageFull'
     */
    const startDrive = ({fieldId = null, purpose = 'whole'} = {}) =>
        commandQueue.enqueue(async () => {
            if (session) {
                return;
            }
            if (isJobRecording()) {
                throw new ApplicationError(
                    'jobRecording',
                    'A job is recording'
                );
            }
            await location.requireAccess();
            if (!getState().drive) {
                await database.runTransaction(connection =>
                    replaceBoundaryDrive(connection, {fieldId, purpose})
                );
                await publishDrive({fieldId, purpose});
            }
            startSession(await publishPreview());
        });

    /**
     * Resolves to `{field, boundary}`: the drive's field, and its boundary with the lap applied. If
     * there is no such field, that is null and the boundary is the lap's. It is `[]` without an area.
     *
     * @param {{side: 'left'|'right', offsetM: number}} edge
     */
    async function buildBoundary(edge) {
        const {fieldId, purpose} = getState().drive;
        const field = await findField(fieldId);
        const lap = await commandQueue.enqueue(lapStore.loadLap);
        const boundary = await runSteps(
            buildLapBoundary(lap.getPositions(), edge)
        );
        if (!field || purpose === 'whole' || boundary.length === 0) {
            return {field, boundary};
        }
        return {
            field,
            boundary: combineShapes([
                ...convertToShapes(field.boundary),
                ...convertToShapes(boundary, {isCutOut: purpose === 'hole'})
            ])
        };
    }

    const discardDrive = () =>
        commandQueue.enqueue(async () => {
            await stopSession();
            await lapStore.deleteLap();
            setState({drive: null, preview: null});
        });

    return {
        getState,
        subscribe,
        startDrive,
        pauseDrive: () => commandQueue.enqueue(stopSession),
        buildBoundary,

        /** A drive that the last process left unfinished becomes paused. */
        async initializeService() {
            const drive = await findBoundaryDrive(database);
            if (drive) {
                await publishDrive(drive);
            }
        },

        /** Publishes the `preview` of a stored lap, which launch does not wait for. */
        loadPreview: () =>
            commandQueue.enqueue(async () => {
                if (getState().drive) {
                    await publishPreview();
                }
            }),

        discardDrive,

        /** Saves a new field and deletes the drive in one transaction, so that it cannot be saved twice. */
        async createField(values) {
            const field = await fields.createField(values, {
                inTransaction: deleteBoundaryDrive
            });
            await discardDrive();
            return field;
        },

        waitUntilIdle: lapStore.waitUntilIdle,

        dispose() {
            session?.stopSession();
            lapStore.dispose();
        }
    };
}
