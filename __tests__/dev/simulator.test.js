import {generateStraightDrive} from '../../dev/drives';
import {createFakeGeolocation} from '../../dev/fakes/geolocation';
import {createFakePermissions} from '../../dev/fakes/permissions';
import {createSimulator} from '../../dev/preview/simulator/createSimulator';
import {getBearingDeg, getDistanceM} from '../../geometry/measure';

const TRACK = generateStraightDrive({lengthM: 400, speedMps: 4});

function startSimulator() {
    let offsetMs = 0;
    const clock = {
        getTime: () => Date.now() + offsetMs,
        setTime: time => (offsetMs = time - Date.now())
    };
    const geolocation = createFakeGeolocation();
    const permissions = createFakePermissions();
    const fixes = [];
    geolocation.watchPosition(fix => fixes.push(fix));
    return {
        simulator: createSimulator({geolocation, permissions, clock}),
        permissions,
        fixes
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a higher time scale delivers more fixes with unchanged intervals', () => {
    const {simulator, fixes} = startSimulator();
    simulator.setTimeScale(20);
    simulator.playTrack('Track', TRACK);

    jest.advanceTimersByTime(2000);

    expect(fixes).toHaveLength(40);
    expect(fixes.at(-1).t - fixes[0].t).toBe(39000);
});

test('a pattern is driven at the selected speed', () => {
    const {simulator, fixes} = startSimulator();
    simulator.setSpeed(8);
    simulator.playPattern('Pattern', TRACK);

    jest.advanceTimersByTime(5000);

    const durationS = (fixes.at(-1).t - fixes[0].t) / 1000;
    expect(getDistanceM(fixes[0], fixes.at(-1)) / durationS).toBeCloseTo(8);
});

test('stopping and resuming skips no fix of a track', () => {
    const {simulator, fixes} = startSimulator();
    simulator.playTrack('Track', TRACK);
    jest.advanceTimersByTime(10500);

    simulator.stopVehicle();
    simulator.resumeDrive();
    jest.advanceTimersByTime(100000);

    expect(fixes.filter(fix => fix.speedMps > 0).map(fix => fix.lat)).toEqual(
        TRACK.map(fix => fix.lat)
    );
});

test('the vehicle parks at the end of a track', () => {
    const {simulator, fixes} = startSimulator();
    simulator.playTrack('Track', TRACK);

    jest.advanceTimersByTime(110000);

    expect(fixes.at(-1)).toMatchObject({lat: TRACK.at(-1).lat, speedMps: 0});
});

test('steering turns the vehicle clockwise', () => {
    const {simulator, fixes} = startSimulator();
    simulator.steerVehicle(90);

    jest.advanceTimersByTime(2000);

    expect(getBearingDeg(fixes[0], fixes.at(-1))).toBeCloseTo(90, 1);
});

test('no fix arrives while the permission is denied', () => {
    const {permissions, fixes} = startSimulator();
    permissions.setPermission({access: 'denied'});

    jest.advanceTimersByTime(5000);

    expect(fixes).toEqual([]);
});

test('a placed vehicle parks before its repeated fix counts as frozen', () => {
    const {simulator, fixes} = startSimulator();
    simulator.setVehiclePosition(TRACK.at(-1));

    jest.advanceTimersByTime(9000);

    expect(fixes[0].speedMps).toBe(4);
    expect(fixes.at(-1)).toMatchObject({lat: TRACK.at(-1).lat, speedMps: 0});
});
