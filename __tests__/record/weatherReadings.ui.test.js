import {screen, waitFor} from '@testing-library/react-native';

import {chooseOption, fillFields, getButton} from '../support/jobForm';
import {
    FULL_DETAILS,
    createReading,
    generateTwoDays,
    HOUR_MS
} from '../support/jobRecord';
import {renderJobDetail} from '../support/renderJobDetail';

const readReadings = async ({services, job}) =>
    (await services.jobs.getJob(job.id)).weatherReadings;

async function pressAndWaitForClose({user}, name) {
    await user.press(getButton(name));
    await waitFor(() =>
        expect(screen.queryByRole('button', {name: 'Save weather'})).toBeNull()
    );
}

describe('Job Detail', () => {
    test('a corrected reading keeps its time', async () => {
        const app = await renderJobDetail(FULL_DETAILS);

        await app.user.press(
            await screen.findByRole('button', {name: /Start: 6 mph/})
        );
        await fillFields({'Wind speed': '8'});
        await pressAndWaitForClose(app, 'Save weather');

        expect(await readReadings(app)).toEqual([createReading({windMph: 8})]);
    });

    test('offers no new reading once corrections could exceed the backup limit', async () => {
        await renderJobDetail({
            weatherReadings: Array.from({length: 99}, (_, index) =>
                createReading({
                    observedAt: new Date(index * HOUR_MS).toISOString()
                })
            )
        });

        await screen.findByText('Weather');

        expect(screen.queryByText('Add a weather reading')).toBeNull();
    });

    test('a reading can be removed', async () => {
        const app = await renderJobDetail(FULL_DETAILS);

        await app.user.press(
            await screen.findByRole('button', {name: /Start: 6 mph/})
        );
        await app.tapButton('Remove this reading');
        await app.tapButton('Remove');

        await waitFor(async () => expect(await readReadings(app)).toEqual([]));
    });

    test('a stray tap does not remove a reading', async () => {
        const app = await renderJobDetail(FULL_DETAILS);

        await app.tapButton(/Start: 6 mph/);
        await app.tapButton('Remove this reading');
        await app.tapButton('Keep');

        expect(await readReadings(app)).toEqual([createReading()]);
    });
});

describe("a stored reading's time", () => {
    async function openReading(weatherReadings) {
        const app = await renderJobDetail({weatherReadings});
        await app.tapButton(/Start: 6 mph/);
        return app;
    }

    async function chooseDay(app, day) {
        await chooseOption(app.user, 'Time of the reading', 'Another time');
        await chooseOption(app.user, 'Date: day', day);
    }

    test('can be moved to another date', async () => {
        const app = await openReading([createReading()]);

        await chooseDay(app, '4');
        await pressAndWaitForClose(app, 'Save weather');

        expect(await readReadings(app)).toEqual([
            createReading({observedAt: '2026-05-04T14:55:00.000Z'})
        ]);
    });

    test('brings the offer of a forecast only when it is Now', async () => {
        const app = await openReading([createReading()]);
        expect(screen.queryByText('Fill weather')).toBeNull();

        await chooseOption(app.user, 'Time of the reading', 'Now');

        expect(screen.getByText('Fill weather')).toBeOnTheScreen();
    });

    test.each([
        ['the future', '20', [createReading()], /not in the future/],
        [
            'a day that its forecast is not for',
            '4',
            [createReading({source: 'forecast'})],
            /The forecast is for May 5/
        ],
        [
            "another reading's",
            '4',
            [
                createReading(),
                createReading({
                    windMph: 9,
                    observedAt: '2026-05-04T14:55:00.000Z'
                })
            ],
            /already has a reading/
        ]
    ])('cannot be moved to %s', async (_, day, readings, message) => {
        const app = await openReading(readings);

        await chooseDay(app, day);
        await app.user.press(getButton('Save weather'));

        expect(await screen.findByText(message)).toBeOnTheScreen();
        expect(await readReadings(app)).toEqual(readings);
    });
});

describe('a reading typed days after the work', () => {
    const NOW = '2026-05-12T14:00:00.000Z';

    async function openNewReading(jobOptions) {
        const app = await renderJobDetail({
            drives: generateTwoDays(),
            ...jobOptions
        });
        await app.user.press(
            await screen.findByRole('button', {name: 'Add a weather reading'})
        );
        await fillFields({'Wind speed': '11'});
        return app;
    }

    async function saveReading(app) {
        await pressAndWaitForClose(app, 'Save weather');
        return (await readReadings(app)).at(-1);
    }

    test('gets the time at which the work ended', async () => {
        const app = await openNewReading();

        expect(await saveReading(app)).toMatchObject({
            phase: 'end',
            observedAt: '2026-05-06T15:01:40.000Z'
        });
    });

    test('gets the start of the first day that has no start reading', async () => {
        const app = await openNewReading({weatherReadings: [createReading()]});

        await app.user.press(screen.getByRole('radio', {name: 'Start'}));

        expect(await saveReading(app)).toMatchObject({
            phase: 'start',
            observedAt: '2026-05-06T15:00:00.000Z'
        });
    });

    test.each([
        ['May 5, 2026, 10:01 AM', '2026-05-05T15:01:40.000Z'],
        ['Now', NOW]
    ])('can be given the time "%s"', async (label, observedAt) => {
        const app = await openNewReading();

        await chooseOption(app.user, 'Time of the reading', label);

        expect(await saveReading(app)).toMatchObject({observedAt});
    });

    test("does not get an earlier day's end when the last day has its reading", async () => {
        const app = await openNewReading({
            weatherReadings: [
                createReading({
                    phase: 'end',
                    observedAt: '2026-05-06T15:00:30.000Z'
                })
            ]
        });

        expect(await saveReading(app)).toMatchObject({observedAt: NOW});
    });

    test('gets the present time on a paused job, which is about to resume', async () => {
        const app = await openNewReading({status: 'paused'});

        expect(await saveReading(app)).toMatchObject({
            phase: 'start',
            observedAt: NOW
        });
    });
});

describe('after Finish', () => {
    const renderFinishedJob = () =>
        renderJobDetail(FULL_DETAILS, {
            route: job => ({
                name: 'JobDetail',
                params: {jobId: job.id, hasJustFinished: true}
            })
        });

    test('an end reading is saved without the network', async () => {
        const app = await renderFinishedJob();

        await app.user.press(getButton('Add end weather'));
        await fillFields({'Wind speed': '11'});
        await pressAndWaitForClose(app, 'Save weather');

        expect(await readReadings(app)).toMatchObject([
            createReading(),
            {phase: 'end', source: 'typed', windMph: 11}
        ]);
        expect(app.adapters.backend.requests).toEqual([]);
    });

    test('one tap skips the end reading', async () => {
        const {user} = await renderFinishedJob();

        await user.press(getButton('Dismiss'));

        expect(
            screen.queryByRole('button', {name: 'Add end weather'})
        ).toBeNull();
    });
});
