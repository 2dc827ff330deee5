// Writes the database that later releases must still open. Run it once for each
// release that changes the schema: npx tsx dev/databaseFixture/main.js
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {version} from '../../app.json';
import {createApplication} from '../../createApplication';
import {DEFAULT_START_TIME, generateDrive} from '../drives';
import {createFakeAdapters} from '../fakes/createFakeAdapters';
import {emitFixes} from '../fakes/emitFixes';

const OUTPUT_PATH = path.join(
    __dirname,
    `../../__tests__/fixtures/databases/${version}.sqlite`
);
const PASS_INTERVAL_MS = 600000;

const FINISHED_JOB = {
    name: 'Peña east',
    widthM: 10,
    crop: 'Corn',
    customer: 'Hill Farm',
    products: [{name: 'Urea', rate: 120, rateUnit: 'lb/ac'}],
    weatherReadings: [
        {
            phase: 'start',
            observedAt: '2026-05-05T15:00:00.000Z',
            utcOffsetMinutes: -300,
            source: 'typed',
            windMph: 6,
            windDir: 'NW',
            tempF: 68
        }
    ]
};
const GUIDANCE_LINE = {
    kind: 'straight',
    positions: [
        [-93.62, 42.03],
        [-93.62, 42.031]
    ]
};

/** Starts a pass and drives 100 m in 26 fixes, 50 m east of the pass before. */
async function drivePass({services, adapters}, jobId, index) {
    const waypoints = [0, 100].map(y => ({x: index * 50, y}));
    const startTime = DEFAULT_START_TIME + index * PASS_INTERVAL_MS;
    await services.recorder.startRecording(jobId);
    await emitFixes(
        {adapters, services},
        generateDrive(waypoints, {startTime})
    );
}

async function addFinishedJob(application) {
    const {jobs, recorder, account, backup} = application.services;
    const {id} = await jobs.createJob(FINISHED_JOB);
    for (const index of [0, 1, 2]) {
        await drivePass(application, id, index);
        await recorder.pauseRecording();
    }
    await recorder.finishJob(id);
    const [, secondPass, thirdPass] = await jobs.listPasses(id);
    await jobs.excludePass(id, secondPass.id, true);
    await jobs.removeRanges(id, [
        {
            passId: thirdPass.id,
            range: {startIndex: 11, endIndex: thirdPass.pointCount}
        }
    ]);
    await application.services.guidanceLines.createLine(id, GUIDANCE_LINE);

    await account.requestSignIn('operator@example.com');
    await account.signInWithCode(application.adapters.backend.outbox[0].code);
    await backup.uploadJob(id);
}

async function writeFixture() {
    const application = createApplication(await createFakeAdapters());
    await application.launchServices();
    const {jobs, offlineMaps} = application.services;
    await offlineMaps.downloadArea({
        center: {lat: 42, lon: -93.5},
        radiusMi: 10,
        zoomMax: 16
    });
    await offlineMaps.waitUntilIdle();
    await addFinishedJob(application);
    await jobs.createJob({name: 'Draft', widthM: 10});
    const {id} = await jobs.createJob({name: 'Interrupted', widthM: 10});
    await drivePass(application, id, 3);
    application.dispose();
    await writeFile(OUTPUT_PATH, application.adapters.sqlDriver.exportBytes());
    console.log(`Wrote ${OUTPUT_PATH}`);
}

writeFixture();
