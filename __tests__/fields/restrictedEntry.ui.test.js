import {act, screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {createSecondDevice, signIn} from '../support/cloud';
import {createTestField, getFarmPosition} from '../support/fields';
import {
    recordFieldJob,
    renderFieldRoute,
    renderFieldsTab
} from '../support/fieldScreens';

const DAY_MS = 86400000;
const HERBICIDE = {name: 'Glyphosate', reentryHours: 4};
const ADJUVANT = {name: 'AMS', reentryHours: null};

test('a row warns of a product without an interval', async () => {
    await renderFieldsTab({
        prepare: async application =>
            recordFieldJob(
                application,
                await createTestField(application.services),
                {products: [HERBICIDE, ADJUVANT]}
            )
    });

    expect(screen.getByText(/check the labels/)).toBeOnTheScreen();
});

test.each([
    [1, 1],
    [60, 0]
])(
    'another job without an interval, %i days earlier, gives %i warnings',
    async (dayCount, expectedCount) => {
        await renderFieldRoute('Field', async (application, field) => {
            await recordFieldJob(application, field, {
                products: [ADJUVANT],
                ageMs: dayCount * DAY_MS
            });
            await recordFieldJob(application, field, {products: [HERBICIDE]});
        });

        await screen.findByText(/^No entry until/);
        expect(screen.queryAllByText(/check the labels/)).toHaveLength(
            expectedCount
        );
    }
);

test('a device in another time zone shows the time at the field, with its offset', async () => {
    await renderFieldRoute('Field', async (application, field) => {
        const {clock} = application.adapters;
        await recordFieldJob(application, field, {products: [HERBICIDE]});
        jest.spyOn(clock, 'getUtcOffsetMinutes').mockReturnValue(120);
    });

    expect(
        await screen.findByText(/^No entry until .* \(UTC-05:00\)$/)
    ).toBeOnTheScreen();
});

test('a recording marks its field on an open screen by the next minute', async () => {
    const {adapters, services, deliverFixes} = await renderFieldRoute(
        'Field',
        async ({services: {jobs, recorder}}, field) => {
            const job = await jobs.createJob(
                {name: 'Burndown', widthM: 20, products: [HERBICIDE]},
                {field}
            );
            await recorder.startRecording(job.id);
        }
    );
    await deliverFixes(
        generateStraightDrive({
            origin: getFarmPosition(0, 100),
            headingDeg: 90,
            lengthM: 100,
            startTime: adapters.clock.getTime()
        })
    );
    await act(() => services.recorder.waitUntilIdle());

    await act(async () => {
        adapters.appState.setActive(false);
        adapters.clock.setTime(adapters.clock.getTime() + 60000);
        adapters.appState.setActive(true);
    });

    expect(await screen.findByText(/It moves later/)).toBeOnTheScreen();
});

test('a restore marks the field on a second device', async () => {
    await renderFieldsTab({
        async prepare(application) {
            const otherDevice = await createSecondDevice(application);
            const field = await createTestField(otherDevice.services);
            await recordFieldJob(otherDevice, field, {products: [HERBICIDE]});
            await otherDevice.services.backup.backUpAll();
            await signIn(application);
            await application.services.backup.restoreJobs();
        }
    });

    expect(screen.getByText(/^No entry until/)).toBeOnTheScreen();
});
