import {generateStraightDrive} from '../../dev/drives';
import {SHUTOFF_OFFER_QUERY} from '../../screens/jobDetail/shutoffOffer';
import {
    createSecondDevice,
    createSignedInDevice,
    relaunchApplication,
    turnOnAutoBackup
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {REPEATED_DRIVES} from '../support/implements';
import {recordJob} from '../support/recordJob';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

describe('the offer of automatic shut-off', () => {
    const readOffer = ({services}, job) =>
        SHUTOFF_OFFER_QUERY.read(services, job.id);

    test('is the area that was driven twice', async () => {
        const application = await createTestApplication();
        const job = await recordJob(application, {drives: REPEATED_DRIVES});

        expect(await readOffer(application, job)).toBeCloseTo(2000, -2);
    });

    test('is not made for less than 3% of the applied area', async () => {
        const application = await createTestApplication();
        const job = await recordJob(application, {
            drives: [1000, 26].map(lengthM => generateStraightDrive({lengthM}))
        });

        expect(await readOffer(application, job)).toBeNull();
    });

    test('once declined, returns neither after a restart nor on another device', async () => {
        const phone = await createSignedInDevice();
        const tablet = await createSecondDevice(phone);
        const job = await recordJob(phone, {drives: REPEATED_DRIVES});

        await phone.services.jobs.updateJob(job.id, {isShutoffAnswered: true});
        await turnOnAutoBackup(phone);
        await phone.services.backup.uploadJob(job.id);
        await tablet.services.backup.restoreJobs();

        expect(
            (await tablet.services.jobs.getJob(job.id)).overlapM2
        ).toBeGreaterThan(0);
        expect(await readOffer(tablet, job)).toBeNull();
        expect(
            await readOffer(await relaunchApplication(phone), job)
        ).toBeNull();
    });

    test('process death leaves the answer, the setting and the totals in agreement', () =>
        verifyAfterEachWrite({
            async arrange() {
                const application = await createTestApplication();
                const job = await recordJob(application, {
                    drives: REPEATED_DRIVES
                });
                return {application, job};
            },
            act: ({application, job}) =>
                application.services.jobs.updateJob(job.id, {
                    hasAutoShutoff: true,
                    isShutoffAnswered: true
                }),
            async verify({application, job}) {
                const {hasAutoShutoff, isShutoffAnswered, overlapM2} =
                    await application.services.jobs.getJob(job.id);
                expect([isShutoffAnswered, overlapM2 < 1000]).toEqual([
                    hasAutoShutoff,
                    hasAutoShutoff
                ]);
            }
        }));
});
