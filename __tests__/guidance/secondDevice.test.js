import {DEFAULT_ORIGIN} from '../../dev/drives';
import {
    bringToForeground,
    createSecondDevice,
    createSignedInDevice,
    turnOnAutoBackup
} from '../support/cloud';
import {createTestField} from '../support/fields';
import {NORTH_LINE} from '../support/guidance';
import {recordJob} from '../support/recordJob';

test('a line that a second device deletes is no longer offered, and the job that steers by it keeps it', async () => {
    const phone = await createSignedInDevice();
    const {guidanceLines} = phone.services;
    const field = await createTestField(phone.services, {
        rectangle: {origin: DEFAULT_ORIGIN}
    });
    const job = await recordJob(phone, {field, status: 'paused'});
    const line = await guidanceLines.createLine(job.id, NORTH_LINE);
    await turnOnAutoBackup(phone);
    const tablet = await createSecondDevice(phone);
    await tablet.services.backup.restoreJobs();
    await turnOnAutoBackup(tablet);

    await tablet.services.guidanceLines.deleteLine(line.id);
    await bringToForeground(tablet);
    await bringToForeground(phone);

    expect(await guidanceLines.readJobGuidance(job.id)).toMatchObject({
        lines: [],
        line
    });
});
