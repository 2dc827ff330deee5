import {act, screen} from '@testing-library/react-native';

import {
    fillFields,
    getButton,
    getField,
    renderJobForm,
    toggleRecordDetails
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

    test('keeps a change that arrives while the form is open', async () => {
        const {prepared, saveJob, services} = await renderWithJob('jobId', {
            crop: 'Corn'
        });
        await fillFields({'Job name': 'Renamed'});
        await act(() => services.jobs.updateJob(prepared.id, {crop: 'Oats'}));

        expect(await saveJob()).toMatchObject({name: 'Renamed', crop: 'Oats'});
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

describe.each([
    ['Edit Job', 'jobId'],
    ['Repeat Job', 'templateJobId']
])('a changed name in %s', (_title, parameterName) => {
    const [product] = FULL_DETAILS.products;

    async function renderWithText(textByLabel) {
        const form = await renderWithJob(parameterName, {products: [product]});
        await fillFields(textByLabel);
        return form;
    }

    test('Keep leaves the label details with the product', async () => {
        const {user, saveJob} = await renderWithText({
            Product: 'Herbicide A SL'
        });

        await user.press(getButton('Keep'));

        expect((await saveJob()).products).toEqual([
            {...product, name: 'Herbicide A SL'}
        ]);
    });

    test('Clear removes the label details that were not retyped', async () => {
        const {user, saveJob} = await renderWithText({Product: 'Fungicide C'});
        await fillFields({'Registration number': '00000-002'});

        await user.press(getButton('Clear'));

        expect((await saveJob()).products).toEqual([
            {
                ...product,
                name: 'Fungicide C',
                registrationNumber: '00000-002',
                activeIngredient: null,
                reentryHours: null
            }
        ]);
    });

    test.each([
        ['Keep', 'CA-123'],
        ['Clear', null]
    ])('%s makes the license number %s', async (answer, licenseNumber) => {
        const {user, saveJob} = await renderWithText({
            Operator: 'Lead applicator Jr'
        });

        await user.press(getButton(answer));

        expect(await saveJob()).toMatchObject({licenseNumber});
    });

    test('Save asks for the answer first', async () => {
        const {user} = await renderWithText({Operator: 'Farm manager'});

        await user.press(getButton('Save'));

        expect(
            await screen.findByText('Choose Keep or Clear below')
        ).toBeOnTheScreen();
    });

    test('letter case and spaces need no answer', async () => {
        const {saveJob} = await renderWithText({Operator: 'lead  Applicator '});

        expect((await saveJob()).licenseNumber).toBe('CA-123');
    });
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

    test('a typed rate and its unit stay', async () => {
        const {user, saveJob} = await renderNewJob();

        await fillFields({Rate: '22'});
        await user.press(getButton('Use Herbicide A'));

        expect((await saveJob()).products).toEqual([
            {...FULL_DETAILS.products[0], rate: 22, rateUnit: 'gal/ac'}
        ]);
    });

    test("a second product's rate replaces the first one's", async () => {
        const {user} = await renderNewJob();

        await user.press(getButton('Use Herbicide A'));
        await fillFields({Product: 'adj'});
        await user.press(getButton('Use Adjuvant B'));

        expect(getField('Rate')).toHaveDisplayValue('3');
    });

    test("a product without label details asks about the earlier product's", async () => {
        const {user} = await renderNewJob();

        await user.press(getButton('Use Herbicide A'));
        await fillFields({Product: 'adj'});
        await user.press(getButton('Use Adjuvant B'));

        expect(
            screen.getByText('Keep the details of Herbicide A?')
        ).toBeOnTheScreen();
    });

    test('an operator brings the license number', async () => {
        const {user, saveJob} = await renderNewJob();

        await toggleRecordDetails(user);
        await fillFields({Operator: 'lead'});
        await user.press(getButton('Use Lead applicator'));

        expect(await saveJob()).toMatchObject({
            operator: 'Lead applicator',
            licenseNumber: 'CA-123'
        });
    });

    test('a customer brings the address', async () => {
        const {user, saveJob} = await renderNewJob();

        await toggleRecordDetails(user);
        await user.press(getButton(/Use Example Farms/));

        expect((await saveJob()).customer).toBe(FULL_DETAILS.customer);
    });
});
