import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderRecordingScreen} from '../support/recordingScreen';
import {generateStrip} from '../support/recordingServices';
import {renderApp} from '../support/renderApp';
import {rotateWindow} from '../support/rotateWindow';
import {recordTankJob, SPRAYER_DETAILS} from '../support/tank';

const preferences = {units: 'hectares'};

async function openRefill() {
    const app = await renderRecordingScreen({
        job: SPRAYER_DETAILS,
        preferences
    });
    await app.tapButton('Refill: Tank, Log a load');
    return app;
}

const renderTankJobDetail = () =>
    renderApp({
        prepare: recordTankJob,
        route: job => ({name: 'JobDetail', params: {jobId: job.id}})
    });

test('the tile follows a load as the machine drives', async () => {
    const app = await openRefill();
    await app.tapButton('Loaded');

    await app.tapButton('Start');
    await app.deliverFixes(generateStrip());

    expect(
        await screen.findByLabelText(/^Refill: 80 L, .*0\.8 ha/)
    ).toBeOnTheScreen();
});

test('Refill lists the product for the part above a corrected level', async () => {
    const app = await openRefill();

    await app.tapButton('Correct level');
    await app.tapButton('10 L more');
    await app.tapAgain('10 L more');
    await app.tapButton('Save level');

    expect(await screen.findByText('1.6 L')).toBeOnTheScreen();
});

test('Refill stays open and says so when the disk is full', async () => {
    const app = await openRefill();
    app.adapters.sqlDriver.setDiskFull(true);

    await app.tapButton('Loaded');

    expect(
        await screen.findByText(/^Not saved: this phone is out of storage/)
    ).toBeOnTheScreen();
});

test('correcting a load on Job Detail corrects the amount used', async () => {
    const app = await renderTankJobDetail();

    await app.tapButton('Load 1: 90 L');
    await fireEvent.changeText(screen.getByLabelText('Amount added'), '88,5');
    await app.tapButton('Save');

    expect(await screen.findByText('42.5 L')).toBeOnTheScreen();
});

test('more left than was loaded is refused', async () => {
    const app = await renderTankJobDetail();

    await app.tapButton('Correct the amount used');
    await fireEvent.changeText(
        screen.getByLabelText('Left in the tank'),
        '120'
    );
    await app.tapButton('Save');

    expect(
        await screen.findByText('Enter less than the 100 L that was loaded')
    ).toBeOnTheScreen();
});

test('more left than the tank holds is refused', async () => {
    const app = await renderApp({
        async prepare(application) {
            const job = await recordTankJob(application);
            await application.services.tank.logLoad(job.id, {amount: 40});
            return job;
        },
        route: job => ({name: 'JobDetail', params: {jobId: job.id}})
    });

    await app.tapButton('Enter the amount used');
    await fireEvent.changeText(
        screen.getByLabelText('Left in the tank'),
        '120'
    );
    await app.tapButton('Save');

    expect(await screen.findByText('The tank holds 100 L')).toBeOnTheScreen();
});

test('Finish asks what is left when loads were logged', async () => {
    const app = await openRefill();
    await app.tapButton('Loaded');
    await app.tapButton('Start');
    await app.deliverFixes(generateStrip());

    await app.tapButton('Finish');
    await app.tapButton('Finish job');

    expect(await screen.findByLabelText('Left in the tank')).toBeOnTheScreen();
});

test("Refill lists the product for the part above the previous job's carryover", async () => {
    const implementId = '00000000-0000-4000-8000-000000000001';
    const app = await renderApp({
        async prepare(application) {
            const {jobs} = application.services;
            const {id, widthM} = await recordTankJob(application);
            await jobs.updateJob(id, {implementId});
            return jobs.createJob({
                ...SPRAYER_DETAILS,
                name: 'Next',
                widthM,
                implementId
            });
        },
        route: job => ({name: 'Recording', params: {jobId: job.id}})
    });

    await app.tapButton('Refill: Tank, Log a load');
    await app.tapButton('It is still in the tank');

    // 2% of the 44 L above the 56 L that were left.
    expect(await screen.findByText('880 mL')).toBeOnTheScreen();
});

test('after another job has loaded the implement, the tile asks for the level', async () => {
    const implementId = '00000000-0000-4000-8000-000000000001';
    const app = await renderApp({
        async prepare({services: {jobs, tank}, adapters: {clock}}) {
            const details = {...SPRAYER_DETAILS, widthM: 10, implementId};
            const job = await jobs.createJob({...details, name: 'First'});
            const otherJob = await jobs.createJob({...details, name: 'Creek'});
            await tank.logLoad(job.id, {amount: 100});
            clock.setTime(clock.getTime() + 60000);
            await tank.logLoad(otherJob.id, {amount: 40});
            clock.setTime(clock.getTime() + 60000);
            return job;
        },
        route: job => ({name: 'Recording', params: {jobId: job.id}})
    });

    await app.tapButton('Refill: Tank, Check level');
    await screen.findByText(/^About 40 L should be left/);
    await app.tapButton('Save level');

    expect(await screen.findByText('Adds 60 L')).toBeOnTheScreen();
});

test("the tile asks for the level when another job's load arrives", async () => {
    const implementId = '00000000-0000-4000-8000-000000000001';
    const details = {...SPRAYER_DETAILS, widthM: 10, implementId};
    const {services, adapters} = await renderApp({
        async prepare({services: {jobs, tank}}) {
            const job = await jobs.createJob({...details, name: 'First'});
            await tank.logLoad(job.id, {amount: 100});
            return job;
        },
        route: job => ({name: 'Recording', params: {jobId: job.id}})
    });
    await screen.findByLabelText(/^Refill: 100 L/);
    adapters.clock.setTime(adapters.clock.getTime() + 60000);

    await act(async () => {
        const {id} = await services.jobs.createJob({...details, name: 'Creek'});
        await services.tank.logLoad(id, {amount: 40});
    });

    expect(await screen.findByText('Check level')).toBeOnTheScreen();
});

test('Refill keeps the chosen load after a rotation', async () => {
    const app = await openRefill();
    await app.user.press(screen.getByRole('radio', {name: 'Part load'}));

    await rotateWindow();

    expect(screen.getByText('50 L')).toBeOnTheScreen();
});
