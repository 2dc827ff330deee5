import {readFile} from 'node:fs/promises';
import {area} from '@turf/area';
import {
    assertNoPageError,
    callPreview,
    loadPanel,
    loadPreview,
    navigate,
    pressButton,
    recordJob,
    setPreferences,
    signIn,
    waitForLaunch
} from '../../dev/browser';
import {waitUntilRendered} from '../../dev/browser/waitUntilRendered';
import {generateStraightDrive} from '../../dev/drives';
import {getFieldOrigin} from '../../dev/sampleJobs/farmDrive';
import {setUpBrowser} from '../support/setUpBrowser';
import {createEmail, sharedServer} from '../support/sharedServer';

const DESKTOP = {viewport: {width: 1280, height: 900}, isMobile: false};
const SHORT_DRIVE = {completedRatio: 0.1};
// The home field is a square of 434.4 m; the turns leave its corners bare.
const HOME_FIELD_AREA_M2 = 434.4 ** 2;

const environment = setUpBrowser();
let page;

beforeEach(async () => {
    page = await environment.openPage(DESKTOP);
});

afterEach(() => assertNoPageError(page).finally(() => page.close()));

async function startNewJob({name, widthFt}) {
    const app = await loadPanel(page, environment.preview);
    await pressButton(app, 'I understand');
    await pressButton(app, 'New Job');
    await app.getByRole('textbox', {name: 'Job name'}).fill(name);
    await app.getByRole('textbox', {name: 'Width'}).fill(widthFt);
    await pressButton(app, 'Save');
    await pressButton(app, 'Start');
    await page.getByText('The app is recording.').waitFor();
    return app;
}

const getDeviceFrame = () => page.mainFrame().childFrames()[0];

/** Calls `raiseTimeScale` only once the route's progress shows, since the route could otherwise end unseen. */
async function playRouteToEnd(raiseTimeScale) {
    const progress = page.getByRole('progressbar', {name: 'Route progress'});
    await progress.waitFor();
    await raiseTimeScale();
    await progress.waitFor({state: 'hidden', timeout: 0});
}

async function reloadApp() {
    await page.reload();
    await waitForLaunch(page);
}

test('a job goes from New Job to an exported file of the whole field', async () => {
    const app = await startNewJob({name: 'Home field', widthFt: '90'});
    await pressButton(page, 'Drive field');
    await playRouteToEnd(() =>
        callPreview(getDeviceFrame(), 'simulator.setTimeScale', 1000)
    );
    await pressButton(app, 'Finish');
    await pressButton(app, 'Finish job');
    await pressButton(app, 'Export');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(app, 'GeoJSON')
    ]);

    const collection = JSON.parse(
        await readFile(await download.path(), 'utf8')
    );
    expect(download.suggestedFilename()).toMatch(/Home.field.*\.geojson$/);
    expect(collection.features.map(({geometry}) => geometry.type)).toEqual(
        expect.arrayContaining(['LineString', 'Polygon'])
    );
    const coverage = collection.features.find(
        ({geometry}) => geometry.type === 'Polygon'
    );
    expect(Math.abs(area(coverage) / HOME_FIELD_AREA_M2 - 1)).toBeLessThan(
        0.01
    );
});

test('a track CSV loaded in the panel paints its acre', async () => {
    const app = await startNewJob({name: 'One acre', widthFt: '30'});
    const rows = generateStraightDrive({
        lengthM: 442.57,
        origin: getFieldOrigin({east: 1})
    }).map(({t, lat, lon}) => `${t},${lat},${lon},,,`);

    await page.getByLabel('Track CSV').setInputFiles({
        name: 'acre.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(
            ['t_ms,lat,lon,accuracy_m,speed_mps,heading_deg', ...rows].join(
                '\n'
            )
        )
    });
    await playRouteToEnd(() => pressButton(page, '100×'));
    await pressButton(app, 'Pause');
    await app.getByRole('button', {name: 'Resume'}).waitFor();
    await callPreview(getDeviceFrame(), 'services.recorder.waitUntilIdle');
    await waitUntilRendered(getDeviceFrame());

    expect(
        await app
            .getByRole('status', {name: /acres$/})
            .getAttribute('aria-label')
    ).toBe('1.00 acres');
});

describe('after a reload', () => {
    beforeEach(() =>
        loadPreview(page, {preview: environment.preview, isPersistent: true})
    );

    test('a finished job is unchanged', async () => {
        const job = await recordJob(page, {drive: SHORT_DRIVE});

        await reloadApp();

        expect(await callPreview(page, 'services.jobs.getJob', job.id)).toEqual(
            job
        );
    });

    test('a job that was recording is paused, with its points', async () => {
        const fixes = generateStraightDrive({lengthM: 400});
        const {id} = await recordJob(page, {
            passes: [fixes],
            status: 'recording'
        });

        await reloadApp();

        const job = await callPreview(page, 'services.jobs.getJob', id);
        expect(job.status).toBe('paused');
        expect(job.areaM2).toBeCloseTo(400 * job.widthM, -2);
    });

    test('the preferences are kept', async () => {
        await setPreferences(page, {units: 'hectares'});
        await callPreview(page, 'application.persistor.flush');

        await reloadApp();

        const {preferences} = await callPreview(
            page,
            'application.store.getState'
        );
        expect(preferences.units).toBe('hectares');
    });

    test('the keychain is kept', async () => {
        // A reload empties the in-memory backend, which then refuses the token at launch.
        const email = createEmail();
        await loadPreview(page, {
            preview: environment.preview,
            serverUrl: sharedServer.url,
            isPersistent: true
        });
        await signIn(page, {email, server: sharedServer});

        await reloadApp();

        expect(
            await callPreview(page, 'services.account.getState')
        ).toMatchObject({email});
    });

    test('saved tiles are kept', async () => {
        const directory = await page.evaluate(
            () => `${window.swathline.adapters.files.tileDirectory}/16/15728`
        );
        await callPreview(page, 'adapters.files.createDirectory', directory);
        await callPreview(
            page,
            'adapters.files.writeFile',
            `${directory}/24327`,
            'tile'
        );

        await reloadApp();

        expect(
            await callPreview(page, 'adapters.files.listFiles', directory)
        ).toEqual([{name: '24327', bytes: 4}]);
    });
});

test('the preview contacts no outside host', async () => {
    const origins = new Set();
    page.context().on('request', request =>
        origins.add(new URL(request.url()).origin)
    );
    await loadPanel(page, environment.preview);
    await loadPreview(page, {preview: environment.preview});
    const {id: jobId} = await recordJob(page, {drive: SHORT_DRIVE});

    await navigate(page, 'Recording', {jobId});
    for (const mapStyle of ['hybrid', 'standard', 'aerial', 'satellite']) {
        await Promise.all([
            page.waitForRequest(
                `${environment.preview.tileServerUrl}/${mapStyle}/**`
            ),
            setPreferences(page, {mapStyle})
        ]);
    }
    await navigate(page, 'JobDetail', {jobId});
    await pressButton(page, 'Export');
    await Promise.all([
        page.waitForEvent('download'),
        pressButton(page, 'Record (PDF)')
    ]);

    expect(origins).toEqual(
        new Set([
            new URL(environment.preview.url).origin,
            environment.preview.tileServerUrl
        ])
    );
});
