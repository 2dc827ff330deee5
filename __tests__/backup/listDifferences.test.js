import '../../i18n';
import {listDifferences} from '../../screens/backup/listDifferences';
import {
    IMPLEMENT_COPY_MEMBERS,
    JOB_DETAIL_MEMBERS,
    pickMembers
} from '../../utils/entities';
import {FULL_DETAILS} from '../support/jobRecord';

const JOB = {
    ...pickMembers(
        {...FULL_DETAILS, name: 'North', widthM: 10},
        JOB_DETAIL_MEMBERS
    ),
    areaM2: 4000,
    distanceM: 400
};
const [HERBICIDE, ADJUVANT] = JOB.products;

const compareChanges = (deviceChanges, cloudChanges) =>
    listDifferences(
        {
            device: {job: {...JOB, ...deviceChanges}, passes: []},
            cloud: {job: {...JOB, ...cloudChanges}, passes: []}
        },
        'acres'
    );

test('a changed rate and a changed crop are the only rows', () => {
    const {rows} = compareChanges(
        {products: [{...HERBICIDE, rate: 4}, ADJUVANT]},
        {crop: 'Corn'}
    );

    expect(rows).toMatchObject([
        {label: 'Crop', deviceText: 'Soybeans', cloudText: 'Corn'},
        {
            label: 'Herbicide A: rate',
            deviceText: '4 L/ha',
            cloudText: '2.5 L/ha'
        }
    ]);
});

test('a field is a row with its acres', () => {
    const field = {name: 'Home 80', areaM2: 80 * 4046.8564224};

    expect(compareChanges({field}, {}).rows).toMatchObject([
        {label: 'Field', deviceText: 'Home 80\n80.00 ac', cloudText: 'None'}
    ]);
});

test('another legacy A-B line is a difference', () => {
    const guidanceLine = {a: {lat: 1, lon: 1}, b: {lat: 2, lon: 1}, shiftM: 0};

    expect(compareChanges({guidanceLine}, {}).hasOtherDifferences).toBe(true);
});

test('a guidance line is a row with its name', () => {
    const guidance = {line: {name: 'Terrace'}, shiftM: 0};

    expect(compareChanges({guidance}, {}).rows).toMatchObject([
        {label: 'Guidance line', deviceText: 'Terrace', cloudText: 'None'}
    ]);
});

test('a removed product is one row', () => {
    expect(compareChanges({products: [HERBICIDE]}, {}).rows).toMatchObject([
        {
            label: 'Product 2',
            deviceText: 'None',
            cloudText: 'Adjuvant B\n3 kg/ha'
        }
    ]);
});

test('a difference that no row shows is not hidden', () => {
    expect(compareChanges({widthM: 10.0001}, {})).toEqual({
        rows: [],
        hasOtherDifferences: true
    });
});

test('another offset and automatic shut-off are rows', () => {
    const implement = pickMembers({name: 'Boom'}, IMPLEMENT_COPY_MEMBERS);

    const {rows} = compareChanges(
        {implement: {...implement, rearOffsetM: 5}, hasAutoShutoff: true},
        {implement, isShutoffAnswered: true}
    );

    expect(rows).toMatchObject([
        {deviceText: expect.stringContaining('5 m behind')},
        {label: 'Off over covered ground', deviceText: 'Yes', cloudText: 'No'}
    ]);
});
