import {act, screen, waitFor} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {createStripField} from '../support/fieldJobs';
import {
    createMix,
    createSprayer,
    recordImplementJob,
    REPEATED_DRIVES
} from '../support/implements';
import {
    chooseOption,
    fillFields,
    getButton,
    getField,
    renderJobForm
} from '../support/jobForm';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';
import {rotateWindow} from '../support/rotateWindow';

const renderEditor = () =>
    renderApp({
        prepare: ({services}) => createSprayer(services),
        route: ({id}) => ({name: 'ImplementForm', params: {id}})
    });

const renderImplementJob = jobOptions =>
    renderApp({
        prepare: application => recordImplementJob(application, jobOptions),
        route: ({job}) => ({name: 'JobDetail', params: {jobId: job.id}})
    });

const waitUntilClosed = label =>
    waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());

describe('the editor', () => {
    test('a second tap during a slow Save creates one implement', async () => {
        const app = await renderApp({route: {name: 'ImplementForm'}});
        await fillFields({
            'Implement name': 'Boom',
            Width: '90',
            Sections: '5'
        });
        let releaseDatabase;
        app.services.documents.runTransaction(
            () => new Promise(resolve => (releaseDatabase = resolve))
        );

        await app.user.press(getButton('Save'));
        await app.user.press(getButton('Save'));
        await act(async () => releaseDatabase());
        await waitUntilClosed('Implement name');

        expect(await app.services.implements.listImplements()).toHaveLength(1);
    });

    test('the diagram follows the values', async () => {
        await renderEditor();
        await screen.findByLabelText('Implement name');

        await fillFields({Width: '60', 'To the side': '2,5'});

        expect(
            screen.getByLabelText(
                'Diagram: 60 ft · 2.5 ft to the right · 22 ft behind'
            )
        ).toBeOnTheScreen();
    });

    test('a full disk keeps what was typed', async () => {
        const app = await renderEditor();
        await screen.findByLabelText('Implement name');
        await fillFields({Width: '60'});
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        app.adapters.sqlDriver.setDiskFull(true);

        await app.tapButton('Save');

        await screen.findByText(/out of storage/);
        expect(getField('Width')).toHaveDisplayValue('60');
    });

    test('an edit outlasts a deletion on another device', async () => {
        const app = await renderEditor();
        await screen.findByLabelText('Implement name');
        await fillFields({'Tank size': '1,200'});
        await act(() =>
            app.services.implements.deleteImplement(app.prepared.id)
        );

        await app.tapButton('Save');
        await waitUntilClosed('Implement name');

        expect(await app.services.implements.listImplements()).toMatchObject([
            {capacity: 1200}
        ]);
    });

    test('Delete asks first, and then closes the editor', async () => {
        const app = await renderEditor();

        await app.tapButton('Delete');
        await app.user.press(getButton('Delete'));
        await waitUntilClosed('Implement name');

        expect(await app.services.implements.listImplements()).toEqual([]);
    });
});

describe('New Job', () => {
    const createDocuments = async ({services}) => ({
        field: await createStripField(services),
        implement: await createSprayer(services, {capacity: 10}),
        mix: await createMix(services)
    });

    test('shows a first-time user no implement or mix', async () => {
        await renderJobForm();

        expect(screen.queryByText(/mix|No implement/i)).toBeNull();
    });

    test('takes a returning user in a known field to recording in three taps', async () => {
        const app = await renderApp({prepare: createDocuments});

        await app.tapButton('New Job');
        await screen.findByLabelText('Job name');
        await app.deliverFixes(generateStraightDrive({lengthM: 40}).slice(-1));
        await screen.findByText(/You are in this field/);
        await app.tapButton('Save');
        await app.tapButton('Start');

        expect(await app.services.jobs.listJobs()).toMatchObject([
            {status: 'recording', implementId: app.prepared.implement.id}
        ]);
    });

    test('a mix gives the products, and what the field takes', async () => {
        const form = await renderJobForm({
            prepare: createDocuments,
            getParams: ({field}) => ({fieldId: field.id})
        });
        const {id, products} = form.prepared.mix;

        await chooseOption(form.user, 'Choose a mix', 'Burndown mix');

        await screen.findByText(/^This field takes .* full load/);
        expect(await form.saveJob()).toMatchObject({mixId: id, products});
    });
});

describe('Job Detail', () => {
    const readJob = app => app.services.jobs.getJob(app.prepared.job.id);

    test('the products can be saved as a mix', async () => {
        const products = [{name: 'Urea', rate: 180, rateUnit: 'lb/ac'}];
        const app = await renderApp({
            prepare: application =>
                recordJob(application, {products, status: 'draft'}),
            route: job => ({name: 'JobDetail', params: {jobId: job.id}})
        });

        await app.tapButton('Save as a mix');
        await fillFields({'Mix name': 'Topdress'});
        await app.tapButton('Save');

        await screen.findByText('Saved as the mix “Topdress”');
        expect(await app.services.mixes.listMixes()).toMatchObject([
            {products}
        ]);
    });

    test('Yes applies automatic shut-off, and it can be remembered', async () => {
        const app = await renderImplementJob({drives: REPEATED_DRIVES});
        await app.tapButton(
            /ac were turns over covered ground. Was the boom off there\?/
        );

        await app.tapButton('Yes');
        await app.tapButton('Remember for Pull-type sprayer');

        await screen.findByText('Used: counted as off over covered ground');
        expect(await app.services.implements.listImplements()).toMatchObject([
            {hasAutoShutoff: true}
        ]);
    });

    test('Undo restores the totals, and the offer does not return', async () => {
        const app = await renderImplementJob({drives: REPEATED_DRIVES});
        await app.tapButton(/were turns/);
        await app.tapButton('Yes');

        await app.tapButton('Undo');

        await waitFor(async () =>
            expect((await readJob(app)).overlapM2).toBe(
                app.prepared.job.overlapM2
            )
        );
        expect(screen.queryByText(/were turns/)).toBeNull();
    });

    test('Undo is still offered after a rotation', async () => {
        const app = await renderImplementJob({drives: REPEATED_DRIVES});
        await app.tapButton(/were turns/);
        await app.tapButton('Yes');
        await screen.findByRole('button', {name: 'Undo'});

        await rotateWindow();

        expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
    });

    test('a changed implement is applied on request', async () => {
        const app = await renderImplementJob();
        const {implement, job} = app.prepared;
        await act(() =>
            app.services.implements.updateImplement(implement.id, {
                widthM: implement.widthM / 2
            })
        );

        await app.tapButton('Use the new measurements');
        await app.tapButton('Recalculate');

        await waitFor(async () =>
            expect((await readJob(app)).areaM2).toBeCloseTo(job.areaM2 / 2, -1)
        );
    });
});
