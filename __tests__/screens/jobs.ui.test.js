import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {emitFixes} from '../../dev/fakes/emitFixes';
import * as jobGrouping from '../../screens/jobs/groupJobs';
import {createTestApplication} from '../support/createTestApplication';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';

const getListedNames = () =>
    screen
        .queryAllByRole('button', {name: /, Spray · /})
        .map(row => row.props.accessibilityLabel.split(',')[0]);

async function recordJobAt(application, isoTime, options) {
    const startTime = Date.parse(isoTime);
    application.adapters.clock.setTime(startTime);
    return recordJob(application, {
        drives: [generateStraightDrive({lengthM: 400, startTime})],
        ...options
    });
}

async function recordThreeJobs(application) {
    await recordJobAt(application, '2025-10-01T15:00:00Z', {name: 'Home 80'});
    await recordJobAt(application, '2026-04-20T15:00:00Z', {
        name: 'Creek bottom',
        crop: 'Soybeans'
    });
    await recordJobAt(application, '2026-05-12T15:00:00Z', {
        name: 'North quarter'
    });
}

test('jobs are listed newest first', async () => {
    await renderApp({prepare: recordThreeJobs});

    expect(getListedNames()).toEqual([
        'North quarter',
        'Creek bottom',
        'Home 80'
    ]);
});

test('jobs are grouped under Today and their month', async () => {
    await renderApp({prepare: recordThreeJobs});

    const headings = screen
        .getAllByRole('heading')
        .map(heading => heading.children[0]);
    expect(headings).toEqual([
        'Swathline',
        'Today',
        'April 2026',
        'October 2025'
    ]);
});

test('a job leaves Today when the app returns on the next day', async () => {
    const {adapters} = await renderApp({prepare: recordThreeJobs});
    adapters.clock.setTime(adapters.clock.getTime() + 24 * 60 * 60 * 1000);

    await act(() => adapters.appState.setActive(true));

    expect(screen.queryByText('Today')).toBeNull();
});

test('a row names the date, acres and status of its job', async () => {
    await renderApp({
        prepare: application => recordJob(application, {status: 'paused'})
    });

    expect(
        screen.getByRole('button', {
            name: 'North quarter, Spray · May 5, 0.99 ac, Paused'
        })
    ).toBeOnTheScreen();
});

test('the totals count the calendar year only', async () => {
    await renderApp({prepare: recordThreeJobs});

    expect(screen.getByText('Covered in 2026').parent).toHaveTextContent(
        '1.98 acCovered in 2026'
    );
});

test('the totals follow a job that is recording', async () => {
    const {deliverFixes} = await renderApp({
        prepare: application =>
            recordJob(application, {status: 'recording', drives: [[]]})
    });

    await deliverFixes(generateStraightDrive({lengthM: 400}));

    expect(screen.getByText('Covered in 2026').parent).toHaveTextContent(
        '0.99 acCovered in 2026'
    );
});

describe('a job created in December', () => {
    async function recordPassAt(application, jobId, isoTime, lon) {
        const {recorder} = application.services;
        const startTime = Date.parse(isoTime);
        application.adapters.clock.setTime(startTime);
        await recorder.startRecording(jobId);
        await emitFixes(
            application,
            generateStraightDrive({
                lengthM: 400,
                startTime,
                origin: {lat: 42, lon}
            })
        );
        await recorder.finishJob(jobId);
    }

    const renderWorkedOn = isoTimes =>
        renderApp({
            async prepare(application) {
                const {id} = await recordJobAt(
                    application,
                    '2025-12-29T15:00:00Z',
                    {status: 'draft'}
                );
                await recordJobAt(application, '2025-12-31T15:00:00Z', {
                    name: 'Home 80'
                });
                for (const [index, isoTime] of isoTimes.entries()) {
                    await recordPassAt(
                        application,
                        id,
                        isoTime,
                        -93 + index / 100
                    );
                }
                application.adapters.clock.setTime(
                    Date.parse('2026-02-01T15:00:00Z')
                );
            }
        });

    test('is listed by its day of work in January', async () => {
        await renderWorkedOn(['2026-01-05T15:00:00Z']);

        expect(getListedNames()).toEqual(['North quarter', 'Home 80']);
        expect(screen.getByText('January 2026')).toBeOnTheScreen();
        expect(screen.getByText('Spray · Jan 5')).toBeOnTheScreen();
    });

    test('gives each year the acres of its own days', async () => {
        // The first is the evening of December 31 at UTC-5.
        await renderWorkedOn(['2026-01-01T02:00:00Z', '2026-01-05T15:00:00Z']);

        expect(screen.getByText('Spray · Dec 31 to Jan 5')).toBeOnTheScreen();
        expect(screen.getByText('Covered in 2026').parent).toHaveTextContent(
            '0.99 acCovered in 2026'
        );
    });
});

test('search narrows the list', async () => {
    const {user} = await renderApp({prepare: recordThreeJobs});

    await user.type(screen.getByLabelText('Search jobs'), ' SOY');

    await waitFor(() => expect(getListedNames()).toEqual(['Creek bottom']));
});

test('a search without a match offers all jobs again', async () => {
    const {user} = await renderApp({prepare: recordThreeJobs});
    await user.type(screen.getByLabelText('Search jobs'), 'rye');

    await user.press(
        await screen.findByRole('button', {name: 'Show all jobs'})
    );

    await waitFor(() => expect(getListedNames()).toHaveLength(3));
});

test('the list shows a change to a job', async () => {
    const {services, prepared: job} = await renderApp({prepare: recordJob});

    await act(() => services.jobs.updateJob(job.id, {name: 'West pivot'}));

    await waitFor(() => expect(getListedNames()).toEqual(['West pivot']));
});

test('the end of the list loads the next page', async () => {
    // The list renders only its visible rows, but groups all that are loaded.
    const groupJobs = jest.spyOn(jobGrouping, 'groupJobs');
    await renderApp({
        async prepare(preparedApplication) {
            for (let index = 0; index < 45; index++) {
                await recordJob(preparedApplication, {status: 'draft'});
            }
        }
    });
    const getLoadedCount = () => groupJobs.mock.lastCall[0].length;
    expect(getLoadedCount()).toBe(30);

    await fireEvent(screen.getByLabelText('Search jobs'), 'endReached');

    await waitFor(() => expect(getLoadedCount()).toBe(45));
});

test('a recording job leads back to the map', async () => {
    const {user} = await renderApp({
        prepare: application => recordJob(application, {status: 'recording'})
    });

    await user.press(
        await screen.findByRole('button', {name: 'Recording North quarter'})
    );

    expect(
        await screen.findByRole('button', {name: 'Pause'})
    ).toBeOnTheScreen();
});

test('a job interrupted by process death is announced as paused', async () => {
    const firstApplication = await createTestApplication();
    await recordJob(firstApplication, {status: 'recording'});
    firstApplication.dispose();

    await renderApp({
        adapters: {sqlDriver: firstApplication.adapters.sqlDriver}
    });

    expect(
        await screen.findByText('North quarter is paused')
    ).toBeOnTheScreen();
});
