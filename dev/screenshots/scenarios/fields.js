import {
    callPreview,
    loadSampleFields,
    loadSampleJobs,
    navigate,
    pressButton,
    pressControl,
    recordJob,
    setPermission,
    showKeyboard
} from '../../browser';
import {generateFields} from '../../sampleJobs/sampleFields';

const LONG_NAME =
    'Northeast quarter of section 14 behind the old machine shed and the grain bins';

async function openFieldsTab(page) {
    await pressControl(page.getByRole('tab', {name: 'Fields'}));
    await page.getByRole('button', {name: 'Add field'}).waitFor();
}

async function openSampleFields(page) {
    await loadSampleJobs(page);
    await openFieldsTab(page);
    await page.getByText('You are in').waitFor();
}

async function openManyFields(page) {
    await callPreview(
        page,
        'services.fields.createFields',
        generateFields({count: 500, vertexCount: 24})
    );
    await openFieldsTab(page);
    await page.getByText('Pivot 2', {exact: true}).waitFor();
}

async function searchFields(page, text) {
    await loadSampleFields(page);
    await openFieldsTab(page);
    await pressButton(page, 'Search');
    await page.getByLabel('Search fields').fill(text);
}

async function openField(page, name = 'Home place', routeName = 'Field') {
    const field = (await loadSampleFields(page))[name];
    await navigate(page, routeName, {fieldId: field.id});
    return field;
}

async function openFieldWithEarlierJobs(page) {
    await recordJob(page, {details: {name: 'Burndown'}, ageMs: 3e9});
    await recordJob(page, {
        details: {name: 'Post spray'},
        drive: {completedRatio: 0.5},
        ageMs: 1e9
    });
    await openField(page);
    await pressButton(page, '2 earlier jobs lie inside');
}

async function openNewFieldForm(page) {
    await loadSampleFields(page);
    const [{boundary}] = generateFields({count: 1});
    await navigate(page, 'FieldForm', {boundary});
    await page.getByLabel('Field name').waitFor();
}

export default [
    {name: 'empty', arrange: openFieldsTab},
    {name: 'list', hasAllVariants: true, arrange: openSampleFields},
    {name: 'five-hundred', arrange: openManyFields},
    {
        name: 'zoomed',
        async arrange(page) {
            await openManyFields(page);
            await pressControl(page.getByLabel(/^On the map/).nth(4));
        }
    },
    {
        name: 'no-location',
        async arrange(page) {
            const {id} = (await loadSampleFields(page))['Creek bottom'];
            await callPreview(page, 'services.fields.updateField', id, {
                name: LONG_NAME
            });
            await setPermission(page, {access: 'denied'});
            await openFieldsTab(page);
            await page.getByText('Location is not allowed').waitFor();
        }
    },
    {
        name: 'search',
        async arrange(page) {
            await searchFields(page, 'pine');
            await showKeyboard(page);
        }
    },
    {
        name: 'search-without-match',
        arrange: page => searchFields(page, 'barley')
    },
    {
        name: 'add',
        async arrange(page) {
            await openFieldsTab(page);
            await pressButton(page, 'Add field');
        }
    },
    {
        name: 'field',
        hasAllVariants: true,
        async arrange(page) {
            await loadSampleJobs(page);
            await openField(page);
        }
    },
    {name: 'field-without-jobs', arrange: page => openField(page, 'West pond')},
    {
        name: 'field-restricted',
        async arrange(page) {
            await loadSampleJobs(page);
            await openField(page, 'North quarter');
        }
    },
    {name: 'attach-jobs', arrange: openFieldWithEarlierJobs},
    {
        name: 'delete-prompt',
        async arrange(page) {
            await openField(page);
            await pressButton(page, 'Delete');
        }
    },
    {
        name: 'deleted-elsewhere',
        async arrange(page) {
            const {id} = await openField(page);
            await callPreview(page, 'services.fields.deleteField', id);
            await page.getByText('This field was deleted').waitFor();
        }
    },
    {
        name: 'flags',
        arrange: page => openField(page, 'Home place', 'FieldFlags')
    },
    {
        name: 'no-flags',
        arrange: page => openField(page, 'West pond', 'FieldFlags')
    },
    {
        name: 'flag-sheet',
        hasAllVariants: true,
        async arrange(page) {
            await openField(page, 'Home place', 'FieldFlags');
            await pressButton(page, '1. Rock');
        }
    },
    {
        name: 'form',
        hasAllVariants: true,
        arrange: page => openField(page, 'Creek bottom', 'FieldForm')
    },
    {
        name: 'form-error',
        async arrange(page) {
            await openNewFieldForm(page);
            await pressButton(page, 'Save');
            await page.getByText('Enter a name for the field').waitFor();
        }
    }
];
