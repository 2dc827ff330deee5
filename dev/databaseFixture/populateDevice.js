// The tests find these jobs by name in the fixtures of every release, so keep the names.
import {generateDrive} from '../drives';
import {emitFixesFromNow, recordJob} from '../sampleJobs/recordJob';
import {SPRAY_DETAILS, SPREAD_DETAILS} from '../sampleJobs/sampleDetails';
import {addFarmData, addUnfinishedGeometry} from './farmData';

const DAY_MS = 86400000;
const SHARED_JOB_NAMES = ['Shared', 'Unshared offline', 'Deleted offline'];

/** Out and back with a turn and noise, so that another coverage engine gives other totals. */
const generateRound = x =>
    generateDrive(
        [
            {x, y: 0},
            {x, y: 60},
            {x: x + 22, y: 60},
            {x: x + 22, y: 0}
        ],
        {noiseM: 0.6}
    );

async function recordRounds(application, details, options = {}) {
    const {roundCount = 1, status} = options;
    const {id} = await recordJob(application, {
        details: {...SPRAY_DETAILS, ...details},
        passes: [0, 40].slice(0, roundCount).map(generateRound),
        status,
        ageMs: DAY_MS
    });
    return id;
}

async function addEditedJobs(application) {
    const {jobs, guidanceLines} = application.services;
    const trimmedId = await recordRounds(
        application,
        {name: 'Trimmed'},
        {roundCount: 2}
    );
    const [, trimmedPass] = await jobs.listPasses(trimmedId);
    await jobs.removeRanges(trimmedId, [
        {passId: trimmedPass.id, range: {startIndex: 8, endIndex: 20}}
    ]);

    const excludedId = await recordRounds(
        application,
        {...SPREAD_DETAILS, name: 'Excluded'},
        {roundCount: 2}
    );
    const [excludedPass] = await jobs.listPasses(excludedId);
    await jobs.excludePass(excludedId, excludedPass.id, true);

    const guidedId = await recordRounds(application, {name: 'Guided'});
    await guidanceLines.createLine(guidedId, {
        kind: 'straight',
        positions: [
            [-93.62, 42.03],
            [-93.62, 42.031]
        ]
    });
    await guidanceLines.setShift(guidedId, 0.5);
}

async function makeOfflineChanges(application, idByName) {
    const {backup, jobs, recorder} = application.services;
    application.adapters.network.setOnline(false);
    await recordRounds(application, {name: 'Finished offline'});
    await backup.revokeShareLink(idByName['Unshared offline']);
    await backup.deleteJob(idByName['Deleted offline'], {
        shouldDeleteCloudCopy: true
    });
    await jobs.updateJob(idByName['Edited offline'], {notes: 'Edited offline'});
    await backup.waitUntilIdle();
    await addUnfinishedGeometry(application, idByName.Guided);
    // The pass stays open, as after process death.
    await recorder.startRecording(idByName.Continued);
    await emitFixesFromNow(application, generateRound(40));
}

/** Stores one of every entity and state on a signed-in device. Resolves to the paths of the share links, by job name. */
export async function populateDevice(application) {
    const {backup, jobs, offlineMaps, recorder} = application.services;
    await offlineMaps.downloadArea({
        center: {lat: 42, lon: -93.5},
        radiusMi: 10,
        zoomMax: 16
    });
    await offlineMaps.waitUntilIdle();
    await addEditedJobs(application);
    await addFarmData(application, generateRound);
    for (const name of [...SHARED_JOB_NAMES, 'Edited offline', 'Continued']) {
        await recordRounds(application, {name});
    }
    const pausedId = await recordRounds(
        application,
        {name: 'Paused'},
        {roundCount: 2, status: 'paused'}
    );
    await recorder.setSections(pausedId, '0');
    await recordRounds(application, {name: 'Draft'}, {roundCount: 0});
    await backup.setAutoBackup(true);
    await backup.waitUntilIdle();

    const idByName = Object.fromEntries(
        (await jobs.listJobs()).map(({name, id}) => [name, id])
    );
    const sharePaths = {};
    for (const name of SHARED_JOB_NAMES) {
        sharePaths[name] = new URL(
            await backup.shareJob(idByName[name])
        ).pathname;
    }
    await makeOfflineChanges(application, idByName);
    return sharePaths;
}
