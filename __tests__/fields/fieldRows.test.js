import {
    groupFields,
    indexFields,
    searchFields
} from '../../screens/fields/fieldRows';

const createField = (name, customer, members) => ({
    id: name,
    name,
    customer,
    areaM2: 100,
    ...members
});

const ENTRIES = indexFields([
    createField('Garden', null),
    createField('Field 10', 'Pine Farms'),
    createField('field 2', 'pine farms\n100 County Road'),
    createField('Prés', 'Alder Ranch', {
        fsaFarmNumber: '12',
        fsaTractNumber: '5678'
    })
]);

const listLabels = rows =>
    rows.map(row => row.field?.name ?? row.customer ?? row.type);

test('fields are grouped by customer in natural order, and those without one come last', () => {
    expect(listLabels(groupFields(ENTRIES, null))).toEqual([
        'Alder Ranch',
        'Prés',
        'pine farms',
        'field 2',
        'Field 10',
        'customerHeading',
        'Garden'
    ]);
});

test('the current field is listed first and once, and counts for its customer', () => {
    const rows = groupFields(ENTRIES, 'Field 10');

    expect(listLabels(rows).lastIndexOf('Field 10')).toBe(1);
    expect(rows[4]).toMatchObject({fieldCount: 2, areaM2: 200});
});

test.each([
    [' PRES ', ['Prés']],
    ['5678', ['Prés']],
    ['Tract 5678', ['Prés']],
    ['farm 12 tract 56', ['Prés']],
    ['tract', ['Prés']],
    ['tract 12', []],
    ['field pine', ['field 2', 'Field 10']],
    ['null', []]
])('a search for "%s" finds %j', (search, expectedNames) => {
    expect(searchFields(ENTRIES, search).map(({field}) => field.name)).toEqual(
        expectedNames
    );
});

test.each(["o'brien", 'O’Brien', 'obrien'])(
    'a search for "%s" finds the name with either apostrophe',
    search => {
        const entries = indexFields([
            createField("O'Brien east", null),
            createField('O’Brien west', null)
        ]);

        expect(searchFields(entries, search)).toHaveLength(2);
    }
);
