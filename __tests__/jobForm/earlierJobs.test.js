import {screen} from '@testing-library/react-native';

import {
    fillFields,
    getButton,
    getField,
    renderJobForm
} from '../support/jobForm';
import {FULL_DETAILS, createReading} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';

const renderWithJob = (parameterName, details, options) =>
    renderJobForm({
        prepare: application =>
            recordJob(application, {...FULL_DETAILS, ...details}),
        getParams: job =>
            parameterName ? {[parameterName]: job.id} : undefined,
        ...options
    });

describe('Edit Job', () => {
    test('90 ft shows back as 90 ft', async () => {
        await renderWithJob('jobId', {widthM: 27.432, widthUnit: 'ft'});

        expect(getField('Width')).toHaveDisplayValue('90');
        expect(screen.getByRole('radio', {name: 'ft'})).toBeChecked();
    });

    test('untouched fields keep their exact values in other units', async () => {
        const details = {
            widthM: 0.5,
            widthUnit: 'ft',
            weatherReadings: [
                createReading({
                    source: 'forecast',
                    windMph: 6.37,
                    tempF: 68.11
                }),
                createReading({phase: 'end'})
            ]
        };
        const {prepared, saveJob} = await renderWithJob('jobId', details, {
            preferences: {units: 'hectares'}
        });

        expect(await saveJob()).toEqual(prepared);
    });

    test('a new width recomputes the totals', async () => {
        const {saveJob} = await renderWithJob('jobId');

        await fillFields({Width: '20'});

        expect((await saveJob()).areaM2).toBeCloseTo(8000, -1);
    });

    test('a product can be removed', async () => {
        const {user, saveJob} = await renderWithJob('jobId');

        await user.press(getButton('Remove product 2'));

        expect((await saveJob()).products).toEqual([FULL_DETAILS.products[0]]);
    });

    test("correcting the operator's name keeps the license number", async () => {
        const {saveJob} = await renderWithJob('jobId');

        await fillFields({Operator: 'Head applicator'});

        expect((await saveJob()).licenseNumber).toBe('CA-123');
    });

    test('a job that no longer exists shows a message instead of an empty form', async () => {
        await renderApp({route: {name: 'JobForm', params: {jobId: 'absent'}}});

        expect(
            await screen.findByText('The form did not open')
        ).toBeOnTheScreen();
    });
});

test('Repeat job starts a new job from the details, without weather, notes or coverage', async () => {
    const {saveJob, services} = await renderWithJob('templateJobId');

    expect(await saveJob()).toMatchObject({
        ...FULL_DETAILS,
        name: 'North quarter',
        widthM: 10,
        status: 'draft',
        areaM2: 0,
        weatherReadings: [],
        notes: null
    });
    expect(await services.jobs.listJobs({limit: 10})).toHaveLength(2);
});

describe('suggestions', () => {
    async function renderNewJob() {
        const form = await renderWithJob(null);
        await fillFields({'Job name': 'Creek bottom'});
        return form;
    }

    test('a product brings its rate and label details', async () => {
        const {user, saveJob} = await renderNewJob();

        await user.press(getButton('Use Herbicide A'));

        expect((await saveJob()).products).toEqual([FULL_DETAILS.products[0]]);
    });

    test('typing narrows them, whatever the letter case', async () => {
        await renderNewJob();

        await fillFields({Product: 'ADJ'});

        expect(getButton('Use Adjuvant B')).toBeOnTheScreen();
        expect(
            screen.queryByRole('button', {name: 'Use Herbicide A'})
        ).toBeNull();
    });

    test("another product's name drops the copied registration number", async () => {
        const {user, saveJob} = await renderNewJob();

        await user.press(getButton('Use Herbicide A'));
        await fillFields({Product: 'Fungicide C'});

        expect((await saveJob()).products).toMatchObject([
            {name: 'Fungicide C', registrationNumber: null, reentryHours: null}
        ]);
    });

    test("another operator's name drops the last job's license number", async () => {
        const {saveJob} = await renderNewJob();

        await fillFields({Operator: 'Farm manager'});

        expect((await saveJob()).licenseNumber).toBeNull();
    });

    test('an operator brings the license number', async () => {
        const {user, saveJob} = await renderNewJob();

        await fillFields({Operator: 'lead'});
        await user.press(getButton('Use Lead applicator'));

        expect(await saveJob()).toMatchObject({
            operator: 'Lead applicator',
            licenseNumber: 'CA-123'
        });
    });

    test('a customer brings the address', async () => {
        const {user, saveJob} = await renderNewJob();

        await user.press(getButton('Record details'));
        await user.press(getButton(/Use Example Farms/));

        expect((await saveJob()).customer).toBe(FULL_DETAILS.customer);
    });
});
