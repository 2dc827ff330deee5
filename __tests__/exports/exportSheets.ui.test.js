import {act, screen, waitFor} from '@testing-library/react-native';

import {parseCsv, readSharedText} from '../support/exportFiles';
import {chooseOption, getButton} from '../support/jobForm';
import {enterJob} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';
import {renderJobDetail} from '../support/renderJobDetail';

const waitForShare = ({share}) =>
    waitFor(() => expect(share.sharedFiles).toHaveLength(1), {timeout: 50000});

describe('export sheet', () => {
    async function openSheet(jobOptions) {
        const app = await renderJobDetail(jobOptions);
        await app.user.press(getButton('Export'));
        await screen.findByRole('button', {name: 'Close'});
        return app;
    }

    /** Holds back writes until the returned function is called. */
    function blockWrites({files}) {
        let resumeWrites;
        const resumed = new Promise(resolve => (resumeWrites = resolve));
        const {appendFile} = files;
        files.appendFile = (...parameters) =>
            resumed.then(() => appendFile(...parameters));
        return resumeWrites;
    }

    test('Record (PDF) is shared offline, and the sheet closes', async () => {
        const {user, adapters} = await openSheet();
        await act(async () => adapters.network.setOnline(false));

        await user.press(getButton('Record (PDF)'));
        await waitForShare(adapters);

        expect(adapters.share.sharedFiles[0].mimeType).toBe('application/pdf');
        await waitFor(() =>
            expect(screen.queryByRole('button', {name: 'Close'})).toBeNull()
        );
    });

    test('a job without points shows "Nothing recorded" and no format', async () => {
        await openSheet({status: 'draft'});

        expect(
            screen.getByRole('alert', {name: /Nothing recorded/})
        ).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'KML'})).toBeNull();
    });

    test('progress is shown while the file is written', async () => {
        const {user, adapters} = await openSheet();
        blockWrites(adapters);

        await user.press(getButton('KML'));

        expect(
            screen.getByRole('progressbar', {name: 'Preparing KML…'})
        ).toBeOnTheScreen();
    });

    test('closing the sheet cancels the export', async () => {
        const {user, adapters, services, job} = await openSheet();
        const resumeWrites = blockWrites(adapters);

        await user.press(getButton('KML'));
        await user.press(getButton('Close'));
        resumeWrites();
        // Exports are written in order, so the cancelled one has ended after this one.
        await services.exports.exportJob(job.id, 'csv');

        expect(adapters.share.sharedFiles).toMatchObject([
            {mimeType: 'text/csv'}
        ]);
    });

    test('full storage is explained in the sheet', async () => {
        const {user, adapters} = await openSheet();
        adapters.files.setFreeBytes(0);

        await user.press(getButton('CSV'));

        expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    });
});

test('Send record says when storage is full, and Continue is beside it', async () => {
    const {user, adapters} = await renderJobDetail();
    adapters.files.setFreeBytes(0);

    await user.press(getButton('Send record'));

    expect(
        await screen.findByText(/out of storage/, {}, {timeout: 50000})
    ).toBeOnTheScreen();
    expect(getButton('Continue')).toBeEnabled();
});

describe('season report sheet', () => {
    async function openSheet() {
        const app = await renderApp({
            async prepare(application) {
                await recordJob(application);
                await enterJob(application.services, {customer: 'Pine Farms'});
            }
        });
        await app.user.press(getButton('Menu'));
        await app.user.press(
            await screen.findByRole('button', {name: 'Season report'})
        );
        await screen.findByRole('button', {name: 'Export report'});
        return app;
    }

    test('exports this year by default', async () => {
        const {user, adapters} = await openSheet();

        await user.press(getButton('Export report'));
        await waitForShare(adapters);

        expect(parseCsv(readSharedText(adapters))).toMatchObject([
            {Job: 'North quarter'},
            {Job: 'By hand'}
        ]);
    });

    test("a customer report is limited to the chosen customer's jobs", async () => {
        const {user, adapters} = await openSheet();

        await user.press(screen.getByRole('radio', {name: 'Customer PDF'}));
        await chooseOption(user, 'Customer', 'Pine Farms');
        await user.press(getButton('Export report'));
        await waitForShare(adapters);

        expect(adapters.share.sharedFiles[0].path).toMatch(
            /Customer-report-Pine-Farms_2026-01-01_2026-12-31\.pdf$/
        );
    });

    test('says when a range has no jobs', async () => {
        const {user} = await openSheet();

        await chooseOption(user, 'Dates', 'Last year');
        await user.press(getButton('Export report'));

        expect(
            await screen.findByText('No jobs on these dates')
        ).toBeOnTheScreen();
    });

    test('a day that the chosen month lacks cannot be exported', async () => {
        const {user} = await openSheet();

        await chooseOption(user, 'Dates', 'Choose dates');
        await chooseOption(user, 'To: month', 'Jun');

        expect(screen.getByText(/June 2026 has 30 days/)).toBeOnTheScreen();
        expect(getButton('Export report')).toBeDisabled();
    });

    test('a shorter month on the way leaves the chosen day as it is', async () => {
        const {user, adapters} = await openSheet();

        await chooseOption(user, 'Dates', 'Choose dates');
        await chooseOption(user, 'To: month', 'Feb');
        await chooseOption(user, 'To: month', 'Jul');
        await user.press(getButton('Export report'));
        await waitForShare(adapters);

        expect(adapters.share.sharedFiles[0].path).toMatch(
            /Season-report_2026-01-01_2026-07-31\.csv$/
        );
    });

    test('an end before the start cannot be exported', async () => {
        const {user} = await openSheet();

        await chooseOption(user, 'Dates', 'Choose dates');
        await chooseOption(user, 'To: year', '2025');

        expect(
            screen.getByText('Choose a date on or after Jan 1, 2026')
        ).toBeOnTheScreen();
        expect(getButton('Export report')).toBeDisabled();
    });
});
