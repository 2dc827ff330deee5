import {createApiClient} from '../api/createApiClient';
import {createCoverage as createDefaultCoverage} from '../geometry/coverage/createCoverage';
import {createEmitter} from '../utils/createEmitter';
import {createKeyedQueue} from '../utils/createKeyedQueue';
import {createSerialQueue} from '../utils/createSerialQueue';
import {createAccountService} from './account/createAccountService';
import {createBackupService} from './backup/createBackupService';
import {createBoundaryDrive} from './boundaryDrive/createBoundaryDrive';
import {createConnectivityService} from './connectivity';
import {createCoverageService} from './coverage/createCoverageService';
import {createExportService} from './exports/createExportService';
import {createFieldImportService} from './fieldImport/createFieldImportService';
import {createFieldService} from './fields/createFieldService';
import {createFlagService} from './fields/createFlagService';
import {createImplementService} from './implements/createImplementService';
import {createGuidanceLineService} from './guidance/createGuidanceLineService';
import {createLineDraftService} from './guidance/createLineDraftService';
import {createJobService} from './jobs/createJobService';
import {createLocationService} from './location/createLocationService';
import {createMixService} from './mixes/createMixService';
import {createOfflineMapService} from './offlineMaps/createOfflineMapService';
import {createPassWriter} from './recorder/createPassWriter';
import {createRecorder} from './recorder/createRecorder';
import {createStatusWriter} from './recorder/createStatusWriter';
import {createApproachMonitor} from './sound/createApproachMonitor';
import {createSoundService} from './sound/createSoundService';
import {createDocumentStore} from './sync/createDocumentStore';
import {createTankService} from './tank/createTankService';
import {createWeatherService} from './weather/createWeatherService';

/**
 * Wires the services that need no network, in the order of their initialization.
 *
 * Three queues order their work, and a task may wait only for a later one:
 * `jobQueue` (long work, one task at a time for each job), the pass writer's
 * (points and status changes), and the database's (statements).
 */
export function createLocalServices({
    database,
    adapters,
    isSoundOn = () => true,
    createCoverage = createDefaultCoverage
}) {
    const {appState, backgroundService, clock, createId, vibration} = adapters;
    const jobQueue = createKeyedQueue();
    const jobEvents = createEmitter();
    const location = createLocationService(adapters);
    const documents = createDocumentStore({database});
    const fields = createFieldService({database, documents, clock, createId});
    const flags = createFlagService({documents, fields, clock, createId});
    const guidanceLines = createGuidanceLineService({
        database,
        documents,
        fields,
        jobEvents,
        clock,
        createId
    });
    const lineDraft = createLineDraftService({
        database,
        location,
        guidanceLines,
        jobEvents
    });
    const coverage = createCoverageService({
        database,
        clock,
        createCoverage,
        jobQueue,
        jobEvents,
        runAfterFlush: (jobId, task) => passWriter.runAfterFlush(jobId, task)
    });
    const statusWriter = createStatusWriter({
        database,
        clock,
        createId,
        coverage,
        jobEvents
    });
    const passWriter = createPassWriter({database, coverage, statusWriter});
    const jobs = createJobService({
        database,
        clock,
        createId,
        jobQueue,
        jobEvents,
        passWriter,
        coverage,
        documents
    });
    // Keeps the commands of both in the order of the taps. Nothing long runs on
    // it while either is recording, so Pause takes effect at once.
    const commandQueue = createSerialQueue();
    const boundaryDrive = createBoundaryDrive({
        database,
        location,
        fields,
        commandQueue,
        isJobRecording: () => recorder.getState().recordingJobId !== null
    });
    const recorder = createRecorder({
        boundaryDrive,
        commandQueue,
        database,
        location,
        jobs,
        flags,
        coverage,
        jobQueue,
        jobEvents,
        passWriter,
        statusWriter,
        appState,
        backgroundService,
        vibration
    });
    const tank = createTankService({
        database,
        clock,
        createId,
        coverage,
        jobQueue,
        jobEvents,
        passWriter,
        location,
        recorder,
        vibration
    });
    const approachMonitor = createApproachMonitor({
        database,
        recorder,
        location,
        coverage,
        jobEvents
    });
    const sound = createSoundService({
        sources: {recorder, boundaryDrive, location, tank, approachMonitor},
        audio: adapters.audio,
        clock,
        isEnabled: isSoundOn
    });

    return {
        jobs,
        location,
        recorder,
        boundaryDrive,
        coverage,
        documents,
        fields,
        flags,
        implements: createImplementService({
            database,
            documents,
            clock,
            createId
        }),
        mixes: createMixService({documents, clock, createId}),
        tank,
        guidanceLines,
        lineDraft,
        sound,
        fieldImport: createFieldImportService({documents, fields, adapters}),
        exports: createExportService({
            jobs,
            coverage,
            fields,
            flags,
            guidanceLines,
            adapters
        })
    };
}

/**
 * Wires every service, in the order of their initialization.
 *
 * @param autoBackupSetting `{getUserId, setUserId}`: the account for which auto backup is on, or null
 * @param getUnits returns the `units` preference
 */
export function createServices({
    database,
    adapters,
    autoBackupSetting,
    getUnits,
    isSoundOn
}) {
    const {appState, clock, configuration, createId, httpAdapter} = adapters;
    const localServices = createLocalServices({database, adapters, isSoundOn});
    const connectivity = createConnectivityService(adapters);
    const offlineMaps = createOfflineMapService({
        database,
        connectivity,
        adapters
    });
    const api = createApiClient({
        serverUrl: configuration.serverUrl,
        httpAdapter,
        connectivity,
        getUnits
    });
    const account = createAccountService({
        api,
        adapters,
        connectivity,
        onAccountDeleted: userId => backup.deleteAccountState(userId)
    });
    const backup = createBackupService({
        account,
        api,
        appState,
        autoBackupSetting,
        clock,
        connectivity,
        createId,
        database,
        documents: localServices.documents,
        jobs: localServices.jobs
    });
    const weather = createWeatherService({api});

    return {
        connectivity,
        ...localServices,
        offlineMaps,
        account,
        backup,
        weather
    };
}
