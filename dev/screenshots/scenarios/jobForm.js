import {
    callPreview,
    loadSampleJobs,
    navigate,
    pressButton,
    recordJob,
    setOnline,
    showKeyboard
} from '../../browser';

const getField = (page, name) =>
    page.getByRole('textbox', {name, exact: true}).last();

const scrollToTop = locator =>
    locator.evaluate(element => element.scrollIntoView({block: 'start'}));

const scrollToText = (page, text) =>
    scrollToTop(page.getByText(text, {exact: true}).last());

async function openNewJob(page, textByField = {}) {
    await navigate(page, 'JobForm');
    await getField(page, 'Job name').waitFor();
    for (const [name, text] of Object.entries(textByField)) {
        await getField(page, name).fill(text);
    }
}

const toggleRecordDetails = page =>
    pressButton(page, 'Weather and record details');

async function openRecordedJob(page, parameterName) {
    const job = await recordJob(page);
    await navigate(page, 'JobForm', {[parameterName]: job.id});
    await getField(page, 'Job name').waitFor();
}

async function fillWeather(page, expectedText) {
    await openNewJob(page);
    await toggleRecordDetails(page);
    await pressButton(page, 'Fill weather');
    await page.getByText(expectedText).waitFor();
    await scrollToText(page, 'Weather at the start');
}

export default [
    {name: 'new', hasAllVariants: true, arrange: page => openNewJob(page)},
    {name: 'edit', arrange: page => openRecordedJob(page, 'jobId')},
    {name: 'repeat', arrange: page => openRecordedJob(page, 'templateJobId')},
    {
        name: 'suggestions',
        async arrange(page) {
            await loadSampleJobs(page);
            await openNewJob(page);
            await scrollToText(page, 'Product');
        }
    },
    {
        name: 'record-details',
        async arrange(page) {
            await openRecordedJob(page, 'jobId');
            await scrollToText(page, 'Crop');
        }
    },
    {
        name: 'products',
        hasAllVariants: true,
        async arrange(page) {
            await openRecordedJob(page, 'jobId');
            await scrollToText(page, 'Product 2');
        }
    },
    {
        name: 'keep-or-clear',
        hasAllVariants: true,
        async arrange(page) {
            await openRecordedJob(page, 'templateJobId');
            await page
                .getByRole('textbox', {name: 'Product', exact: true})
                .first()
                .fill('Fungicide C');
            await getField(page, 'Operator').fill('Farm manager');
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'rate-units',
        async arrange(page) {
            await openNewJob(page);
            await pressButton(page, 'Rate unit');
        }
    },
    {
        name: 'name-and-width-errors',
        async arrange(page) {
            await openNewJob(page, {Width: '0'});
            await toggleRecordDetails(page);
            await getField(page, 'Notes').fill('Scrolled to the end');
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'number-errors',
        options: {preferences: {units: 'hectares'}},
        async arrange(page) {
            await openNewJob(page, {
                Rate: '1.2.3',
                'Job name': 'North quarter'
            });
            await toggleRecordDetails(page);
            await getField(page, 'Wind speed').fill('900');
            await getField(page, 'Temperature').fill('99');
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'error-in-collapsed-section',
        async arrange(page) {
            await openNewJob(page, {'Job name': 'North quarter'});
            await toggleRecordDetails(page);
            await getField(page, 'Target pest').fill('Waterhemp, '.repeat(12));
            await getField(page, 'Spray volume').fill('0');
            await getField(page, 'Restricted-entry interval').fill('9000');
            await toggleRecordDetails(page);
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'weather-loading',
        async arrange(page) {
            await callPreview(page, 'adapters.backend.addFault', {
                type: 'stall'
            });
            await fillWeather(page, 'Getting the weather');
        }
    },
    {name: 'weather-filled', arrange: page => fillWeather(page, 'MET Norway')},
    {
        name: 'weather-failed',
        async arrange(page) {
            await setOnline(page, false);
            await fillWeather(page, 'Weather unavailable');
        }
    },
    {
        name: 'keyboard-open',
        hasAllVariants: true,
        async arrange(page) {
            await openNewJob(page, {'Job name': 'North quarter'});
            await showKeyboard(page);
        }
    },
    {
        name: 'unsaved-changes',
        async arrange(page) {
            await openNewJob(page, {'Job name': 'North quarter'});
            await pressButton(page, 'Back');
        }
    }
];
