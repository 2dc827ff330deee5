import {applyField} from '../../screens/jobForm/fieldChoice';
import {
    getEditValues,
    getNewValues,
    getRepeatValues
} from '../../screens/jobForm/jobValues';

const HOME = {id: 'home', name: 'Home 80', customer: 'Pine Farms', areaM2: 1};
const CREEK = {id: 'creek', name: 'Creek', customer: 'Oak Farms', areaM2: 1};
const HILL = {id: 'hill', name: 'Hill', customer: null, areaM2: 1};
const PREFERENCES = {units: 'acres', defaultWidthM: 10, defaultWidthUnit: 'm'};

function createValues(getValues, field, texts) {
    const sourceJob = {
        implementType: 'spray',
        widthM: 10,
        widthUnit: 'm',
        fieldId: field?.id ?? null,
        field,
        name: field?.name,
        customer: field?.customer,
        ...texts
    };
    return getValues({sourceJob, field, days: []}, PREFERENCES);
}

const NEW_JOB = createValues(getNewValues, null);
const NEW_JOB_AT_HOME = createValues(getNewValues, HOME);
const TYPED_TEXTS = {name: 'Burndown', customer: 'The neighbor'};

test.each([
    ['a new job takes both texts', NEW_JOB, HOME, 'Home 80', 'Pine Farms'],
    [
        'another field replaces them',
        NEW_JOB_AT_HOME,
        CREEK,
        'Creek',
        'Oak Farms'
    ],
    ['a field without a customer clears it', NEW_JOB_AT_HOME, HILL, 'Hill', ''],
    ['no field clears both', NEW_JOB_AT_HOME, null, '', ''],
    [
        'typed texts stay',
        {...NEW_JOB_AT_HOME, ...TYPED_TEXTS},
        CREEK,
        'Burndown',
        'The neighbor'
    ],
    [
        'a repeat in another field keeps a name of its own, not the customer',
        createValues(getRepeatValues, HOME, TYPED_TEXTS),
        CREEK,
        'Burndown',
        'Oak Farms'
    ],
    [
        'a repeat of a job without a field is renamed',
        createValues(getRepeatValues, null, TYPED_TEXTS),
        HILL,
        'Hill',
        'The neighbor'
    ],
    [
        'an edit that adds a field keeps the texts',
        createValues(getEditValues, null, TYPED_TEXTS),
        CREEK,
        'Burndown',
        'The neighbor'
    ],
    [
        'an edit that corrects the field corrects its texts',
        createValues(getEditValues, HOME),
        CREEK,
        'Creek',
        'Oak Farms'
    ],
    [
        'an edit that removes the field keeps the texts',
        createValues(getEditValues, HOME),
        null,
        'Home 80',
        'Pine Farms'
    ]
])('%s', (_, values, field, name, customer) => {
    expect(applyField(values, field)).toMatchObject({
        field: field && {id: field.id},
        name,
        customer
    });
});
