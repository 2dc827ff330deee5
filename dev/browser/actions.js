import {DOUBLE_TAP_INTERVAL_MS} from '../../utils/doubleTap';
import {generateFarmDrive} from '../sampleJobs/farmDrive';
import {SPRAY_DETAILS} from '../sampleJobs/sampleDetails';
import {generateFields} from '../sampleJobs/sampleFields';

const SAMPLE_EMAIL = 'operator@example.com';

/** Calls a method of `window.swathline` by its dotted path, such as 'services.recorder.pauseRecording'. */
export function callPreview(page, methodPath, ...parameters) {
    return page.evaluate(
        ([names, values]) => {
            const owner = names
                .slice(0, -1)
                .reduce((object, name) => object[name], window.swathline);
            return owner[names.at(-1)](...values);
        },
        [methodPath.split('.'), parameters]
    );
}

export const navigate = (page, name, params) =>
    callPreview(page, 'navigate', name, params);

export const setPreferences = (page, patch) =>
    callPreview(page, 'setPreferences', patch);

export const setPermission = (page, changes) =>
    callPreview(page, 'setPermission', changes);

/** Downloads the first tiles of a 10 mi area, and cancels. */
export async function saveNearestTiles(page, {lat, lon}) {
    await callPreview(page, 'services.offlineMaps.downloadArea', {
        center: {lat, lon},
        radiusMi: 10,
        zoomMax: 16
    });
    await page.waitForFunction(
        () =>
            window.swathline.services.offlineMaps.getState().areas[0]
                .completedTileCount >= 80
    );
    await callPreview(page, 'services.offlineMaps.cancelDownload');
}

export const setOnline = (page, isOnline) =>
    callPreview(page, 'adapters.network.setOnline', isOnline);

export const setGpsQuality = (page, quality) =>
    callPreview(page, 'simulator.setGpsQuality', quality);

export const setTileFault = (page, fault) =>
    callPreview(page, 'setTileFault', fault);

export const showKeyboard = page =>
    callPreview(page, 'setKeyboardVisible', true);

/** Resolves to the sample fields by name. */
export const loadSampleFields = page => callPreview(page, 'loadSampleFields');

/** Resolves to the sample implements by type. It also saves the sample mixes. */
export const loadSampleImplements = page =>
    callPreview(page, 'loadSampleImplements');

export const loadSampleJobs = page => callPreview(page, 'loadSampleJobs');

/** Delivers `fixes` at once. The vehicle then stays at the last one. */
export const driveFixes = (page, fixes) =>
    callPreview(page, 'driveFixes', fixes);

/** Clicks the control of `locator`, late enough by the device's clock that the tap guard accepts it. */
export async function pressControl(locator) {
    await locator.evaluate(
        (_, durationMs) =>
            window.swathline?.adapters.clock.advanceMonotonicTime(durationMs),
        DOUBLE_TAP_INTERVAL_MS
    );
    await locator.click();
}

export const pressButton = (page, name) =>
    pressControl(page.getByRole('button', {name, exact: true}).last());

/**
 * Records a job through the app's services and resolves to it. `details` are
 * merged over a complete spray record. The drive is `passes` (arrays of fixes),
 * or the home field with the `drive` options of `generateFarmDrive`.
 */
export function recordJob(page, {details, drive, passes, ...options} = {}) {
    const jobDetails = {...SPRAY_DETAILS, ...details};
    return callPreview(page, 'recordJob', {
        ...options,
        details: jobDetails,
        passes: passes ?? [
            generateFarmDrive({widthM: jobDetails.widthM, ...drive})
        ]
    });
}

/** Creates a draft job and resolves to it. */
export const createJob = (page, details) =>
    recordJob(page, {details, passes: []});

/** Signs in with the mailed code, from the outbox of `server` or of the in-memory backend. */
export async function signIn(page, {email = SAMPLE_EMAIL, server} = {}) {
    await callPreview(page, 'services.account.requestSignIn', email);
    const outbox = await (server
        ? server.readOutbox()
        : page.evaluate(() => window.swathline.adapters.backend.outbox));
    const {code} = outbox.find(({to}) => to === email);
    await callPreview(page, 'services.account.signInWithCode', code);
}

/** Chooses an option of the SelectField with `label`. */
export async function chooseOption(page, label, optionLabel) {
    await pressButton(page, label);
    await pressControl(
        page.getByRole('radio', {name: optionLabel, exact: true})
    );
}

/** Creates a sample field with a job that was entered without a drive, and resolves to the job. */
export async function enterJob(page, details) {
    const field = await callPreview(
        page,
        'services.fields.createField',
        generateFields({count: 1})[0]
    );
    const enteredWork = {
        startedAt: '2026-05-07T03:00:00.000Z',
        endedAt: '2026-05-07T06:30:00.000Z',
        utcOffsetMinutes: -300,
        areaM2: field.areaM2
    };
    return callPreview(
        page,
        'services.jobs.createJob',
        {...SPRAY_DETAILS, weatherReadings: [], enteredWork, ...details},
        {field}
    );
}
