import {readFileSync} from 'node:fs';
import path from 'node:path';

import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import RELEASED_DOCUMENT from '../fixtures/backups/1.0.0.json';
import {
    createSecondDevice,
    createSignedInDevice,
    relaunchApplication,
    waitForCloud
} from '../support/cloud';
import {launchTestServices} from '../support/recordingServices';
import {expectReleasedBackupToRestore} from '../support/releasedBackup';

const jobId = RELEASED_DOCUMENT.job.id;
const listLines = ({services}) => services.guidanceLines.listLines({jobId});

async function restoreReleasedBackup() {
    const device = await createSignedInDevice();
    await expectReleasedBackupToRestore(device);
    return device;
}

async function uploadJob(device) {
    await device.services.backup.uploadJob(jobId);
    await waitForCloud(device);
}

test('the A-B line in a database of release 1.0.0 is saved and selected, and its job keeps its revision', async () => {
    const bytes = readFileSync(
        path.join(__dirname, '../fixtures/databases/1.0.0.sqlite')
    );
    const sqlDriver = await createSqlDriver({bytes});
    const {
        rows: [row]
    } = await sqlDriver.execute(
        'SELECT id, revision, guidance_line FROM jobs WHERE guidance_line IS NOT NULL'
    );
    const {a, b, shiftM} = JSON.parse(row.guidance_line);

    const {guidanceLines, jobs} = await launchTestServices({sqlDriver});

    const line = {
        kind: 'straight',
        positions: [
            [a.lon, a.lat],
            [b.lon, b.lat]
        ]
    };
    expect(await guidanceLines.readJobGuidance(row.id)).toMatchObject({
        lines: [line],
        line,
        shiftM
    });
    expect((await jobs.getJob(row.id)).revision).toBe(row.revision);
});

test('the A-B line in a restored backup keeps its shift', async () => {
    const {services} = await restoreReleasedBackup();

    expect(await services.guidanceLines.readJobGuidance(jobId)).toMatchObject({
        lines: [{kind: 'straight'}],
        shiftM: RELEASED_DOCUMENT.job.guidanceLine.shiftM
    });
});

test('a new shift of a migrated line replaces the legacy member in a backup', async () => {
    const {services} = await restoreReleasedBackup();
    await services.guidanceLines.readJobGuidance(jobId);

    await services.guidanceLines.setShift(jobId, 3);

    expect((await services.jobs.readJobSnapshot(jobId)).job).toMatchObject({
        guidanceLine: null,
        guidance: {line: {kind: 'straight'}, shiftM: 3}
    });
});

test('a migrated line that is deleted stays deleted', async () => {
    const device = await restoreReleasedBackup();
    const [line] = await listLines(device);

    await device.services.guidanceLines.deleteLine(line.id);

    expect(await listLines(await relaunchApplication(device))).toEqual([]);
});

test('two devices that each migrate the line end with one, under the name that either gave it', async () => {
    const phone = await restoreReleasedBackup();
    const tablet = await createSecondDevice(phone);
    await tablet.services.backup.restoreJobs();
    const [line] = await listLines(tablet);
    await listLines(phone);
    await phone.services.guidanceLines.renameLine(line.id, 'Fence');
    await uploadJob(phone);

    await tablet.services.backup.restoreJobs();

    expect(await listLines(tablet)).toMatchObject([
        {id: line.id, name: 'Fence'}
    ]);
});
