import {createCoverage as createDefaultCoverage} from '../geometry/coverage/createCoverage';
import {createEmitter} from '../utils/createEmitter';
import {createKeyedQueue} from '../utils/createKeyedQueue';
import {createAccumulatorStorage} from './coverage/createAccumulatorStorage';
import {createCoverageUpdater} from './coverage/createCoverageUpdater';
import {createOpenJobs} from './coverage/createOpenJobs';
import {createOutlineCache} from './coverage/createOutlineCache';
import {createJobImporter} from './jobs/createJobImporter';
import {createJobRecordReader} from './jobs/createJobRecordReader';
import {createJobService} from './jobs/createJobService';
import {createLocationService} from './location/createLocationService';
import {createPassService} from './passes/createPassService';
import {createBackgroundRecording} from './recorder/createBackgroundRecording';
import {createPassWriter} from './recorder/createPassWriter';
import {createRecorder} from './recorder/createRecorder';
import {createRecorderState} from './recorder/createRecorderState';
import {createStatusWriter} from './recorder/createStatusWriter';

/**
 * Wires the services that need no network.
 *
 * Three queues order their work, and a task may wait only for a later one:
 * `jobQueue` (long work, one job at a time for each id), the pass writer's
 * (points and status changes), and the database's (statements).
 */
export function createRecordingServices({
    database,
    adapters,
    createCoverage = createDefaultCoverage
}) {
    // Each factory takes what it needs from the parts above it.
    const parts = {
        ...adapters,
        database,
        createCoverage,
        jobQueue: createKeyedQueue(),
        jobEvents: createEmitter(),
        openJobs: createOpenJobs(),
        location: createLocationService(adapters)
    };
    parts.accumulatorStorage = createAccumulatorStorage(parts);
    parts.outlineCache = createOutlineCache(parts);
    parts.statusWriter = createStatusWriter(parts);
    parts.passWriter = createPassWriter(parts);
    parts.coverageUpdater = createCoverageUpdater(parts);
    parts.passes = createPassService(parts);
    parts.recorderState = createRecorderState(parts);
    parts.backgroundRecording = createBackgroundRecording(parts);

    return {
        jobs: {
            ...createJobService(parts),
            ...createJobRecordReader(parts),
            ...createJobImporter(parts)
        },
        passes: parts.passes,
        coverage: {getOutline: parts.outlineCache.getOutline},
        location: parts.location,
        recorder: createRecorder(parts)
    };
}
