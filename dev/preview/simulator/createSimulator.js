import {createObservable} from '../../../utils/createObservable';
import {DEFAULT_SPEED_MPS, generateFarmDrive} from '../../sampleJobs/farmDrive';
import {createReceiver} from './createReceiver';
import {
    createPatternSource,
    createSteeringSource,
    createTrackSource,
    stationarySource
} from './fixSources';

const TICK_INTERVAL_MS = 50;
// A busy page plays slower instead of falling ever further behind.
const MAXIMUM_SCALED_TICK_MS = 250;
// Long enough for a screenshot, and under the 10 s after which the recorder
// takes a repeated position with a speed for a frozen receiver.
const INITIAL_SPEED_DURATION_MS = 6000;

/** Moves a simulated vehicle and reports its fixes to the fake geolocation adapter. */
export function createSimulator({geolocation, permissions, clock}) {
    const receiver = createReceiver({geolocation, permissions});
    const {getState, setState, subscribe} = createObservable({
        routeName: null,
        isMoving: false,
        progress: null,
        speedMps: DEFAULT_SPEED_MPS,
        timeScale: 1,
        gpsQuality: 'good'
    });
    let vehicle = {...generateFarmDrive()[0], speedMps: 0};
    let route = null;
    let pendingFix = null;
    let lastFixTime = clock.getTime();
    let lastTickTime = performance.now();
    let isSuspended = false;
    let parkingTime = 0;

    function stopVehicle() {
        vehicle = {...vehicle, speedMps: 0};
        pendingFix = null;
        setState({isMoving: false});
    }

    function endRoute() {
        route = null;
        setState({routeName: null, progress: null});
        stopVehicle();
    }

    function scheduleFix() {
        const {isMoving, speedMps} = getState();
        const step = (isMoving ? route : stationarySource).getNextStep(
            vehicle,
            speedMps
        );
        if (!step) {
            endRoute();
            return scheduleFix();
        }
        const t = Math.round(lastFixTime + step.delayMs);
        const isParked = !isMoving && t > parkingTime;
        return {...step.fix, t, ...(isParked && {speedMps: 0})};
    }

    function emitDueFixes() {
        pendingFix ??= scheduleFix();
        while (pendingFix.t <= clock.getTime()) {
            vehicle = pendingFix;
            lastFixTime = vehicle.t;
            receiver.deliverFix(vehicle, getState().gpsQuality);
            if (getState().isMoving) {
                route.advanceStep?.();
            }
            pendingFix = scheduleFix();
        }
    }

    function handleTick() {
        const elapsedMs = Math.min(
            performance.now() - lastTickTime,
            MAXIMUM_SCALED_TICK_MS
        );
        lastTickTime = performance.now();
        if (isSuspended) {
            return;
        }
        const {isMoving, timeScale} = getState();
        if (isMoving) {
            clock.setTime(
                clock.getTime() + Math.round(elapsedMs * (timeScale - 1))
            );
        }
        emitDueFixes();
        setState({progress: route?.getProgress?.() ?? null});
    }

    function restartSchedule() {
        pendingFix = null;
        lastFixTime = clock.getTime();
    }

    function resumeDrive() {
        restartSchedule();
        setState({isMoving: true});
    }

    function startRoute(routeName, source) {
        route = source;
        setState({routeName});
        resumeDrive();
    }

    setInterval(handleTick, TICK_INTERVAL_MS);

    return {
        getState,
        subscribe,
        stopVehicle,
        resumeDrive,
        getVehicle: () => vehicle,
        setSpeed: speedMps => setState({speedMps}),
        setTimeScale: timeScale => setState({timeScale}),
        setGpsQuality: gpsQuality => setState({gpsQuality}),
        playTrack: (name, fixes) => startRoute(name, createTrackSource(fixes)),
        playPattern: (name, fixes) =>
            startRoute(name, createPatternSource(fixes)),

        /** Takes over from any route and turns clockwise by `degrees`. */
        steerVehicle(degrees) {
            if (!route?.changeHeading || !getState().isMoving) {
                startRoute(
                    'Steering',
                    createSteeringSource(vehicle.headingDeg ?? 0)
                );
            }
            route.changeHeading(degrees);
        },

        /** Ends any route. The vehicle then stays at `fix`, whose speed it reports for a few seconds. */
        setVehiclePosition(fix) {
            endRoute();
            vehicle = {...vehicle, ...fix};
            parkingTime = clock.getTime() + INITIAL_SPEED_DURATION_MS;
            restartSchedule();
        },

        /** Emits no fixes while `task` runs, so that it can emit its own. */
        async runSuspended(task) {
            isSuspended = true;
            try {
                return await task();
            } finally {
                isSuspended = false;
                restartSchedule();
            }
        }
    };
}
