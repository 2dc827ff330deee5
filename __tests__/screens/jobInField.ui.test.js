import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createStripBoundary, createStripField} from '../support/fieldJobs';
import {createProduct} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';

const BOUNDARY_OFFER = "The field's boundary has changed";

async function recordFieldJob(application) {
    return recordJob(application, {
        field: await createStripField(application.services),
        customer: 'Pine Farms\n100 County Road 12',
        products: [createProduct({name: 'Urea'})]
    });
}

async function renderFieldJob() {
    const app = await renderApp({
        preferences: {units: 'hectares'},
        prepare: recordFieldJob,
        route: job => ({name: 'JobDetail', params: {jobId: job.id}})
    });
    await screen.findByRole('button', {name: 'Field: Home 80'});
    return {...app, job: app.prepared};
}

test('Job Detail shows the share covered, what is left and the area outside', async () => {
    await renderFieldJob();

    for (const text of ['10%', '1.50 ha', '1.35 ha', '0.25 ha']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText(BOUNDARY_OFFER)).toBeNull();
});

test('Job Detail applies a changed boundary when asked', async () => {
    const {services, user, job} = await renderFieldJob();
    await act(() =>
        services.fields.updateField(job.fieldId, {
            boundary: createStripBoundary({heightM: 100})
        })
    );

    await user.press(
        await screen.findByRole('button', {name: 'Use the new boundary'})
    );
    await user.press(await screen.findByRole('button', {name: 'Recalculate'}));

    await waitFor(() => expect(screen.queryByText(BOUNDARY_OFFER)).toBeNull());
    expect((await services.jobs.getJob(job.id)).areaM2).toBeCloseTo(1000, -1);
});

test('Job Detail still shows a field that was deleted', async () => {
    const {services, job} = await renderFieldJob();

    await act(() => services.fields.deleteField(job.fieldId));

    await waitFor(() =>
        expect(
            screen.queryByRole('button', {name: 'Field: Home 80'})
        ).toBeNull()
    );
    expect(screen.getByText('Home 80')).toBeOnTheScreen();
});

test('a finished row shows the customer and the first product', async () => {
    await renderApp({prepare: recordFieldJob});

    expect(await screen.findByText('Pine Farms')).toBeOnTheScreen();
    expect(screen.getByText('Urea')).toBeOnTheScreen();
    expect(screen.queryByText('Finished')).toBeNull();
});

test('the totals follow the search', async () => {
    await renderApp({
        preferences: {units: 'hectares'},
        async prepare(application) {
            await recordFieldJob(application);
            await recordJob(application);
        }
    });
    await screen.findByText('0.55 ha');

    await fireEvent.changeText(screen.getByLabelText('Search jobs'), 'pine');

    await screen.findByText('Matching job');
    expect(screen.getAllByText('0.15 ha')).toHaveLength(2);
});
