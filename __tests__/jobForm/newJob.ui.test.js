import {act, screen} from '@testing-library/react-native';

import {navigationRef} from '../../screens/navigationRef';
import {
    chooseOption,
    fillFields,
    getButton,
    getField,
    renderJobForm,
    toggleRecordDetails
} from '../support/jobForm';
import {createProduct} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';

const listRouteNames = () =>
    navigationRef.getRootState().routes.map(route => route.name);

async function renderNamedJob(options) {
    const form = await renderJobForm(options);
    await fillFields({'Job name': 'Creek bottom'});
    return form;
}

test('a first job asks only for a name, a width and a product', async () => {
    await renderJobForm();

    expect(
        screen
            .getAllByLabelText(/./)
            .filter(({type}) => type === 'TextInput')
            .map(({props}) => props['aria-label'] ?? props.accessibilityLabel)
    ).toEqual(['Job name', 'Width', 'Product', 'Rate']);
});

test('a name is enough, and Save replaces the form with Recording', async () => {
    const {saveJob} = await renderNamedJob();

    expect(await saveJob()).toMatchObject({
        name: 'Creek bottom',
        status: 'draft',
        products: [],
        weatherReadings: []
    });
    expect(listRouteNames()).toEqual(['Home', 'Recording']);
});

test("it starts from the default width and the last job's implement and operator", async () => {
    const {saveJob} = await renderNamedJob({
        preferences: {defaultWidthM: 24, defaultWidthUnit: 'm'},
        prepare: application =>
            recordJob(application, {
                status: 'draft',
                implementType: 'spread',
                operator: 'Farm manager',
                crop: 'Corn'
            })
    });

    expect(await saveJob()).toMatchObject({
        name: 'Creek bottom',
        widthM: 24,
        implementType: 'spread',
        operator: 'Farm manager',
        crop: null
    });
});

test('every field is saved', async () => {
    const {user, saveJob} = await renderNamedJob();

    await user.press(screen.getByRole('radio', {name: 'Spread'}));
    await fillFields({Product: 'Urea', Rate: '180'});
    await toggleRecordDetails(user);
    await fillFields({
        Crop: ' Corn ',
        Operator: 'Farm manager',
        Notes: 'Wet corner',
        Customer: 'Example Farms',
        'License number': 'CA-123',
        'Target pest': 'Foxtail',
        'Spray volume': '12,5',
        'Registration number': '00000-001',
        'Active ingredient': 'Nitrogen',
        'Restricted-entry interval': '0'
    });
    await user.press(getButton('Add a product'));
    await fillFields({Product: 'Stabilizer', Rate: '2'});
    await chooseOption(user, 'Rate unit', 'qt/ac');

    expect(await saveJob()).toMatchObject({
        implementType: 'spread',
        crop: 'Corn',
        operator: 'Farm manager',
        notes: 'Wet corner',
        customer: 'Example Farms',
        licenseNumber: 'CA-123',
        targetPest: 'Foxtail',
        sprayVolume: 12.5,
        sprayVolumeUnit: 'gal/ac',
        products: [
            {
                name: 'Urea',
                rate: 180,
                rateUnit: 'lb/ac',
                registrationNumber: '00000-001',
                activeIngredient: 'Nitrogen',
                reentryHours: 0
            },
            createProduct({name: 'Stabilizer', rate: 2, rateUnit: 'qt/ac'})
        ]
    });
});

test('pasted control characters, which the server refuses, are dropped', async () => {
    const {saveJob} = await renderNamedJob();

    await fillFields({Product: 'Ur\u0000ea'});

    expect((await saveJob()).products[0].name).toBe('Urea');
});

test('numbers are read as typed', async () => {
    const {user, saveJob} = await renderNamedJob();

    await fillFields({Width: ' 27,5 ', Rate: '1,200'});
    await user.press(screen.getByRole('radio', {name: 'm'}));

    expect(await saveJob()).toMatchObject({
        widthM: 27.5,
        widthUnit: 'm',
        products: [{rate: 1200}]
    });
});

test('with hectares, a typed width is in meters', async () => {
    const {saveJob} = await renderNamedJob({preferences: {units: 'hectares'}});

    await fillFields({Width: '24'});

    expect(await saveJob()).toMatchObject({widthM: 24, widthUnit: 'm'});
});

test('changing the unit converts a width that was not typed', async () => {
    const {user} = await renderJobForm();

    await user.press(screen.getByRole('radio', {name: 'm'}));

    expect(getField('Width')).toHaveDisplayValue('18.288');
});

test.each([
    ['Job name', '  ', 'Enter a name for this job'],
    ['Width', '', 'Enter a width from 1.65 to 196.85 ft'],
    ['Rate', '0', 'Enter more than 0, up to 10,000,000'],
    ['Rate', '1.2.3', 'Enter a number, such as 12.5'],
    ['Wind speed', '201', 'Enter 0 to 200 mph'],
    ['Temperature', '-81', 'Enter -80 to 160 °F'],
    ['Crop', 'x'.repeat(121), 'Shorten this to 120 characters. It has 121.']
])('%s %j blocks Save', async (label, text, expectedMessage) => {
    const {user, services} = await renderNamedJob();
    await toggleRecordDetails(user);

    await fillFields({[label]: text});
    await user.press(getButton('Save'));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await services.jobs.listJobs({limit: 1})).toEqual([]);
});

test('an error in the collapsed section opens it', async () => {
    const {user} = await renderNamedJob();
    await toggleRecordDetails(user);
    await fillFields({'Restricted-entry interval': '9000'});
    await toggleRecordDetails(user);

    await user.press(getButton('Save'));

    expect(await screen.findByText('Enter 0 to 8,760 hours')).toBeOnTheScreen();
});

test('a double tap on Save creates one job', async () => {
    const {user, services} = await renderNamedJob();
    const {createJob} = services.jobs;
    let resumeSave;
    const resumed = new Promise(resolve => (resumeSave = resolve));
    services.jobs.createJob = details => resumed.then(() => createJob(details));

    await user.press(getButton('Save'));
    await user.press(getButton('Save'));
    await act(async () => resumeSave());
    await screen.findByRole('button', {name: 'Start'});

    expect(await services.jobs.listJobs({limit: 10})).toHaveLength(1);
});

test('a failed save says why and keeps the typed text', async () => {
    const {user, adapters} = await renderNamedJob();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    adapters.sqlDriver.setDiskFull(true);

    await user.press(getButton('Save'));

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(getField('Job name')).toHaveDisplayValue('Creek bottom');
    warn.mockRestore();
});

describe('leaving', () => {
    // Android's back button dispatches the same action.
    const goBack = () => act(async () => navigationRef.goBack());

    test('asks nothing when nothing was entered', async () => {
        await renderJobForm();

        await goBack();

        expect(listRouteNames()).toEqual(['Home']);
    });

    test('Keep editing keeps the typed text', async () => {
        const {user} = await renderNamedJob();

        await goBack();
        await user.press(getButton('Keep editing'));

        expect(getField('Job name')).toHaveDisplayValue('Creek bottom');
    });

    test('Discard closes the form', async () => {
        const {user} = await renderNamedJob();

        await user.press(getButton('Back'));
        await user.press(getButton('Discard'));

        expect(listRouteNames()).toEqual(['Home']);
    });
});
