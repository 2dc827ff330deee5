import {act, screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {emitFixes} from '../../dev/fakes/emitFixes';
import {
    createStripBoundary,
    createStripField,
    INSIDE_AREA_M2
} from '../support/fieldJobs';
import {
    chooseOption,
    fillFields,
    getButton,
    getField,
    renderJobForm
} from '../support/jobForm';
import {recordJob} from '../support/recordJob';

const FIX_IN_FIELD = generateStraightDrive({lengthM: 40}).at(-1);

async function createFields({services}) {
    return {
        home: await createStripField(services),
        creek: await createStripField(services, {
            name: 'Creek',
            customer: 'Oak Farms',
            rectangle: {x: 500}
        })
    };
}

async function parkInField(form) {
    await act(() => emitFixes(form, [FIX_IN_FIELD]));
}

test('a user without fields is not asked about one', async () => {
    await renderJobForm();

    expect(screen.queryByText('Field')).toBeNull();
});

test('New Job proposes the field that the user is in, and Save is enough', async () => {
    const form = await renderJobForm({prepare: createFields});

    await parkInField(form);
    await screen.findByText(/You are in this field\sPine Farms/);

    expect(await form.saveJob()).toMatchObject({
        name: 'Home 80',
        customer: 'Pine Farms',
        fieldId: form.prepared.home.id
    });
});

test('New Job leads to the paused job of the proposed field', async () => {
    const form = await renderJobForm({
        prepare: async application => {
            const {home} = await createFields(application);
            await recordJob(application, {field: home, status: 'paused'});
        }
    });
    await parkInField(form);

    await form.user.press(await screen.findByText('Open the paused job here'));

    expect(
        await screen.findByRole('button', {name: 'Resume'})
    ).toBeOnTheScreen();
});

test('New Job says that it waits for GPS until the first fix', async () => {
    const form = await renderJobForm({prepare: createFields});
    await screen.findByText(/^Waiting for GPS/);

    await act(() => emitFixes(form, [{...FIX_IN_FIELD, lat: 10}]));

    expect(screen.queryByText(/^Waiting for GPS/)).toBeNull();
});

test('a first job can ask for the location that finds its field', async () => {
    const form = await renderJobForm({
        prepare(application) {
            const {permissions} = application.adapters;
            permissions.setPermission({access: 'undetermined'});
            return createFields(application);
        }
    });

    await form.user.press(
        await screen.findByText('Allow location to see which field you are in.')
    );
    await parkInField(form);

    expect(await screen.findByText(/You are in this field/)).toBeOnTheScreen();
});

test('a proposal alone does not ask before leaving', async () => {
    const form = await renderJobForm({prepare: createFields});
    await parkInField(form);
    await screen.findByText(/You are in this field/);

    await form.user.press(getButton('Back'));

    expect(screen.queryByLabelText('Job name')).toBeNull();
});

test("the user's choice outlasts a proposal", async () => {
    const form = await renderJobForm({prepare: createFields});
    await parkInField(form);
    await screen.findByText(/You are in this field/);

    await chooseOption(form.user, 'Field: Home 80', 'No field');
    await fillFields({'Job name': 'Road ditch'});

    expect(await form.saveJob()).toMatchObject({field: null, customer: null});
});

test('a job that is started from a field stays in it', async () => {
    const form = await renderJobForm({
        prepare: createFields,
        getParams: ({creek}) => ({fieldId: creek.id})
    });

    await parkInField(form);

    expect(getField('Job name').props.value).toBe('Creek');
    expect((await form.saveJob()).fieldId).toBe(form.prepared.creek.id);
});

test('choosing a field in Edit recalculates the job', async () => {
    const form = await renderJobForm({
        async prepare(application) {
            await createFields(application);
            return recordJob(application);
        },
        getParams: job => ({jobId: job.id})
    });

    await chooseOption(form.user, 'Field: No field', 'Home 80');

    expect((await form.saveJob()).areaM2).toBeCloseTo(INSIDE_AREA_M2, -1);
});

describe('after the boundary has changed', () => {
    async function recordJobAndEditField(application) {
        const {home} = await createFields(application);
        const job = await recordJob(application, {field: home});
        const field = await application.services.fields.updateField(home.id, {
            boundary: createStripBoundary({heightM: 100})
        });
        return {job, field};
    }

    test("an edit of another detail keeps the job's own copy", async () => {
        const form = await renderJobForm({
            prepare: recordJobAndEditField,
            getParams: ({job}) => ({jobId: job.id})
        });

        await fillFields({Crop: 'Corn'});

        expect((await form.saveJob()).field).toEqual(form.prepared.job.field);
    });

    test('Repeat takes the new one', async () => {
        const form = await renderJobForm({
            prepare: recordJobAndEditField,
            getParams: ({job}) => ({templateJobId: job.id})
        });

        await form.saveJob();

        const jobs = await form.services.jobs.listJobs();
        expect(jobs.find(job => job.status === 'draft').field.areaM2).toBe(
            form.prepared.field.areaM2
        );
    });
});
