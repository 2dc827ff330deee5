import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {navigationRef} from '../../screens/navigationRef';
import {getFarmPosition} from '../support/fields';
import {recordFieldJob, renderFieldRoute} from '../support/fieldScreens';

const getRoute = () => navigationRef.getCurrentRoute();

const createRock = ({services}, field) =>
    services.flags.createFlag({
        fieldId: field.id,
        type: 'rock',
        ...getFarmPosition(50, 50)
    });

async function confirmDeletion({tapButton, user}) {
    await tapButton('Delete');
    await screen.findByRole('button', {name: 'Cancel'});
    await user.press(screen.getAllByRole('button', {name: 'Delete'}).at(-1));
}

test('a job shows its products and its share of the field', async () => {
    await renderFieldRoute('Field', (application, field) =>
        recordFieldJob(application, field, {
            products: [{name: 'Glyphosate 41%'}, {name: 'AMS'}]
        })
    );

    expect(await screen.findByText('Glyphosate 41% + 1')).toBeOnTheScreen();
    expect(screen.getByText(/10% of the field/)).toBeOnTheScreen();
});

test('New job here opens the form with the field', async () => {
    const {tapButton, field} = await renderFieldRoute('Field');

    await tapButton('New job here');

    expect(getRoute()).toMatchObject({
        name: 'JobForm',
        params: {fieldId: field.id}
    });
});

test('deleting a job that was opened from its field returns to the field', async () => {
    const app = await renderFieldRoute('Field', recordFieldJob);
    await app.tapButton('Burndown');
    await screen.findByText('Overlap');

    await confirmDeletion(app);

    expect(
        await screen.findByText('No jobs in this field yet.')
    ).toBeOnTheScreen();
});

describe('earlier jobs', () => {
    async function openOffer() {
        const app = await renderFieldRoute('Field', async application => {
            await recordFieldJob(application, null, {name: 'Burndown'});
            await recordFieldJob(application, null, {name: 'Post spray'});
        });
        await app.tapButton('2 earlier jobs lie inside');
        return app;
    }

    test('only the chosen ones are attached', async () => {
        const {services, field, tapButton, user} = await openOffer();
        await user.press(
            await screen.findByRole('checkbox', {name: 'Burndown'})
        );

        await tapButton('Attach 1 job');

        await screen.findByText(/of the field/);
        expect(await services.jobs.listJobsOfField(field.id)).toMatchObject([
            {name: 'Post spray'}
        ]);
    });

    test('a full disk attaches none and says why', async () => {
        const {adapters, services, field, tapButton} = await openOffer();
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        adapters.sqlDriver.setDiskFull(true);

        await tapButton('Attach 2 jobs');

        await screen.findByText(/out of storage/);
        expect(await services.jobs.listJobsOfField(field.id)).toEqual([]);
    });
});

describe('deletion', () => {
    test('removes the flags and leaves the job as it was', async () => {
        let job;
        const app = await renderFieldRoute(
            'Field',
            async (application, field) => {
                await createRock(application, field);
                job = await recordFieldJob(application, field);
            }
        );
        const {fields, flags, jobs} = app.services;

        await confirmDeletion(app);

        await waitFor(() => expect(getRoute().name).toBe('Jobs'));
        expect(await fields.listFields()).toEqual([]);
        expect(await flags.listFlags({fieldId: app.field.id})).toEqual([]);
        expect(await jobs.getJob(job.id)).toEqual(job);
    });

    test('that fails says so in the prompt', async () => {
        const app = await renderFieldRoute('Field');
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        app.adapters.sqlDriver.setDiskFull(true);

        await confirmDeletion(app);

        expect(await screen.findByText(/was not deleted/)).toBeOnTheScreen();
    });

    test('on another device replaces the screen', async () => {
        const {services, field, tapButton} = await renderFieldRoute('Field');

        await act(() => services.fields.deleteField(field.id));
        await tapButton('Back to your fields');

        expect(getRoute().name).toBe('Fields');
    });
});

describe('a flag', () => {
    async function openRock() {
        const app = await renderFieldRoute('FieldFlags', createRock);
        await app.tapButton('1. Rock');
        return app;
    }

    test('gets a note and another type later', async () => {
        const {tapButton, user} = await openRock();
        await user.press(await screen.findByRole('radio', {name: 'Wet spot'}));
        await fireEvent.changeText(
            screen.getByLabelText('Note'),
            'Tile blowout'
        );

        await tapButton('Save');

        expect(await screen.findByText('1. Wet spot')).toBeOnTheScreen();
        expect(screen.getByText(/· Tile blowout/)).toBeOnTheScreen();
    });

    test('keeps a type that arrives while its note is typed', async () => {
        const {field, services, tapButton} = await openRock();
        const [flag] = await services.flags.listFlags({fieldId: field.id});
        await fireEvent.changeText(
            await screen.findByLabelText('Note'),
            'Deep'
        );
        await act(() => services.flags.updateFlag(flag.id, {type: 'wetSpot'}));

        await tapButton('Save');

        await screen.findByText(/· Deep/);
        expect(screen.getByText('1. Wet spot')).toBeOnTheScreen();
    });

    test('keeps its typed note when the disk is full', async () => {
        const {adapters, tapButton} = await openRock();
        await fireEvent.changeText(
            await screen.findByLabelText('Note'),
            'Large'
        );
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        adapters.sqlDriver.setDiskFull(true);

        await tapButton('Save');

        await screen.findByText(/out of storage/);
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Large');
    });

    test('is deleted after a prompt', async () => {
        const {tapButton} = await openRock();

        await tapButton('Delete');
        await tapButton('Delete flag');

        expect(await screen.findByText('No flags yet')).toBeOnTheScreen();
    });
});
