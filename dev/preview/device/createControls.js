import {preferencesChanged} from '../../../reducers/preferences_reducer';
import {navigationRef} from '../../../screens/navigationRef';
import {
    generateBoundaryDrive,
    generateOffsetDrive,
    generateStraightDrive
} from '../../drives';
import {DEFAULT_WIDTH_M, generateFarmDrive} from '../../sampleJobs/farmDrive';
import {emitFixesFromNow, recordJob} from '../../sampleJobs/recordJob';
import {loadSampleFields} from '../../sampleJobs/sampleFields';
import {loadSampleImplements} from '../../sampleJobs/sampleImplements';
import {loadSampleJobs} from '../../sampleJobs/sampleJobs';
import {createSimulator} from '../simulator/createSimulator';
import {createDownloadSource} from './createBrowserAdapters';
import {observeDeviceEvents} from './deviceEvents';
import {setKeyboardVisible} from './systemBars';

const ROAD_DRIVE = {lengthM: 1500, speedMps: 14};

/** What the panel and browser tests can do to the simulated phone: `window.swathline`. */
export function createControls({application, settings, persistence}) {
    const {adapters, services, store} = application;
    const simulator = createSimulator(adapters);

    async function generateOpenJobDrive() {
        const jobId =
            services.recorder.getState().recordingJobId ??
            navigationRef.getCurrentRoute()?.params?.jobId;
        const job = jobId && (await services.jobs.getJob(jobId));
        const widthM = job?.widthM ?? DEFAULT_WIDTH_M;
        const boundary = job && (await services.jobs.getJobBoundary(jobId));
        return generateOffsetDrive({
            implementFixes: boundary
                ? generateBoundaryDrive({boundary, widthM, noiseM: 0.1})
                : generateFarmDrive({widthM}),
            implement: job?.implement
        });
    }

    /** Runs a task that emits fixes itself, and leaves the vehicle at the last of them. */
    async function runDrive(fixes, task) {
        const result = await simulator.runSuspended(task);
        simulator.setVehiclePosition(fixes.at(-1));
        return result;
    }

    function setPermission(changes) {
        adapters.permissions.setPermission(changes);
        const {access, isLocationEnabled} =
            adapters.permissions.getPermission();
        if (access === 'denied') {
            adapters.geolocation.emitError('permissionDenied');
        } else if (!isLocationEnabled) {
            adapters.geolocation.emitError('locationDisabled');
        }
        // A permission changes in the system settings, from which the user returns.
        adapters.appState.setActive(false);
        adapters.appState.setActive(true);
    }

    return {
        application,
        adapters,
        services,
        settings,
        simulator,
        navigationRef,
        setPermission,
        setKeyboardVisible,
        subscribeToDeviceEvents: observeDeviceEvents(adapters),
        navigate: (name, params) => navigationRef.navigate(name, params),
        setPreferences: patch => store.dispatch(preferencesChanged(patch)),
        setTileFault: fault =>
            adapters.files.setDownloadSource(createDownloadSource(fault)),

        async playField() {
            simulator.playPattern(
                'Field pattern',
                await generateOpenJobDrive()
            );
        },

        playRoad() {
            const origin = simulator.getVehicle();
            simulator.playTrack(
                'Road',
                generateStraightDrive({
                    ...ROAD_DRIVE,
                    origin,
                    headingDeg: origin.headingDeg ?? 0
                })
            );
        },

        driveFixes: fixes =>
            runDrive(fixes, () => emitFixesFromNow(application, fixes)),

        recordJob: options =>
            runDrive(options.passes.flat(), () =>
                recordJob(application, options)
            ),

        loadSampleFields: () => loadSampleFields(application),

        loadSampleImplements: () => loadSampleImplements(application),

        loadSampleJobs: () =>
            simulator.runSuspended(() => loadSampleJobs(application)),

        async resetDevice() {
            await persistence.clearStorage();
            window.location.reload();
        }
    };
}
