import {RATE_UNITS} from '../../utils/record/rateUnits';
import {readTaskData, setUpExport} from '../support/exportFiles';
import {createRectangleRing, createTestField} from '../support/fields';
import {launchFieldJob} from '../support/fieldJobs';
import {FULL_DETAILS, HOUR_MS, generatePass} from '../support/jobRecord';
import {launchTestServices} from '../support/recordingServices';

async function exportTaskData(jobOptions) {
    const {exportBytes} = await setUpExport(jobOptions);
    return readTaskData(await exportBytes('isoxml'));
}

async function exportFields(services, fields) {
    const path = await services.exports.exportFields(
        fields.map(({id}) => id),
        'isoxml'
    );
    return readTaskData(services.adapters.files.readFile(path));
}

const createProduct = (rate, rateUnit) => ({
    ...FULL_DETAILS.products[0],
    rate,
    rateUnit
});

const getLogValues = time =>
    Object.fromEntries(
        time.DLV.map(({A: ddi, B: value}) => [ddi, Number(value)])
    );

test('a finished job is a completed task of its customer, farm and field', async () => {
    const {exports, adapters, jobId} = await launchFieldJob({
        customer: 'Pine Farms'
    });

    const path = await exports.exportJob(jobId, 'isoxml');

    expect(readTaskData(adapters.files.readFile(path))).toMatchObject({
        VersionMajor: '4',
        VersionMinor: '3',
        CTR: [{A: 'CTR1', B: 'Pine Farms'}],
        FRM: [{A: 'FRM1', I: 'CTR1'}],
        PFD: [{A: 'PFD1', C: 'Home 80', E: 'CTR1', F: 'FRM1'}],
        TSK: [{B: 'Burndown', C: 'CTR1', D: 'FRM1', E: 'PFD1', G: '4'}]
    });
});

test('an unfinished job is a paused task', async () => {
    const {TSK} = await exportTaskData({status: 'paused'});

    expect(TSK[0].G).toBe('3');
});

test('the totals of two days are on the last day only', async () => {
    const {TSK} = await exportTaskData({
        products: [createProduct(100, 'L/ha')],
        drives: [
            generatePass(),
            generatePass({eastM: 100, delayMs: 24 * HOUR_MS})
        ]
    });

    const [firstTime, lastTime] = TSK[0].TIM;

    expect(firstTime.DLV).toBeUndefined();
    expect(getLogValues(lastTime)).toEqual({
        '0074': 8000,
        '0075': expect.closeTo(800000, -3),
        '0077': 200,
        '0050': 80
    });
});

test.each([
    [15, 'gal/ac', {A: '0001', B: '1403094'}, '0048', 56124],
    [150, 'lb/ac', {A: '0006', B: '16813'}, '004B', 67251],
    [80000, 'seeds/ha', {A: '000B', B: '8000'}, '004E', 32000]
])(
    '%d %s on 0.4 ha is in the units of the data dictionary',
    async (rate, rateUnit, expectedRate, expectedDdi, expectedQuantity) => {
        const {TSK} = await exportTaskData({
            products: [createProduct(rate, rateUnit)]
        });

        const [{TZN, PAN}] = TSK;

        expect(TZN[0].PDV).toMatchObject([expectedRate]);
        expect([PAN[0].B, Number(PAN[0].C)]).toEqual([
            expectedDdi,
            expect.closeTo(expectedQuantity, -1)
        ]);
    }
);

test('every rate unit has a quantity', async () => {
    const products = Object.keys(RATE_UNITS).map(unit =>
        createProduct(10, unit)
    );

    const {TSK} = await exportTaskData({products});

    expect(TSK[0].PAN.filter(({C}) => C > 0)).toHaveLength(products.length);
});

test('a quantity beyond 32 bits of grams is left to the total in kilograms', async () => {
    const {TSK} = await exportTaskData({
        products: [createProduct(10000, 't/ha')]
    });

    expect(TSK[0].PAN[0].C).toBeUndefined();
    expect(getLogValues(TSK[0].TIM[0])['0051']).toBeCloseTo(4e6, -3);
});

test('a name is cut to 32 characters, between characters', async () => {
    const {TSK} = await exportTaskData({name: `${'é'.repeat(31)}🌽 east`});

    expect(TSK[0].B).toBe('é'.repeat(31));
});

test('a boundary has a polygon for each part, with its holes', async () => {
    const services = await launchTestServices();
    const field = await createTestField(services, {
        boundary: [
            [
                createRectangleRing(),
                createRectangleRing({x: 50, y: 50, widthM: 20, heightM: 20})
            ],
            [createRectangleRing({x: 500, widthM: 100})]
        ]
    });

    const {PFD} = await exportFields(services, [field]);

    expect(PFD[0].PLN.map(({LSG}) => LSG.map(({A}) => A))).toEqual([
        ['1', '2'],
        ['1']
    ]);
});

test("one customer's fields share a farm for each FSA farm number", async () => {
    const services = await launchTestServices();
    const fields = await Promise.all(
        ['12', '34', '12'].map(fsaFarmNumber =>
            createTestField(services, {customer: 'Pine Farms', fsaFarmNumber})
        )
    );

    const {CTR, FRM, PFD} = await exportFields(services, fields);

    expect({CTR, FRM, PFD}).toMatchObject({
        CTR: [{B: 'Pine Farms'}],
        FRM: [{B: 'Farm 12'}, {B: 'Farm 34'}],
        PFD: [{F: 'FRM1'}, {F: 'FRM2'}, {F: 'FRM1'}]
    });
});

describe('guidance lines', () => {
    const POSITIONS = [
        [-93.62, 42.03],
        [-93.62, 42.031],
        [-93.6201, 42.032]
    ];

    async function exportLine(line) {
        const {services, job, exportBytes} = await setUpExport();
        await services.guidanceLines.createLine(job.id, line);
        return readTaskData(await exportBytes('isoxml')).PFD[0].GGP[0].GPN[0];
    }

    test.each([
        ['straight', 2, {C: '1'}, ['6', '7']],
        ['curve', 3, {C: '3'}, ['6', '9', '7']],
        ['circle', 2, {C: '4', H: expect.stringMatching(/^111\d{3}$/)}, ['8']]
    ])(
        'a %s line is a pattern of its type',
        async (kind, positionCount, expectedAttributes, expectedPointTypes) => {
            const pattern = await exportLine({
                kind,
                positions: POSITIONS.slice(0, positionCount)
            });

            expect(pattern).toMatchObject({
                ...expectedAttributes,
                LSG: [
                    {
                        A: '5',
                        C: '10000',
                        PNT: expectedPointTypes.map(type => ({A: type}))
                    }
                ]
            });
        }
    );

    test("a field's export has its flags and lines, but not the laps of its boundary", async () => {
        const services = await launchFieldJob();
        const {field, jobId, flags, guidanceLines} = services;
        await flags.createFlag({
            fieldId: field.id,
            type: 'rock',
            note: 'Large',
            lat: 42,
            lon: -93
        });
        await guidanceLines.createLine(jobId, {kind: 'boundary'});
        await guidanceLines.createLine(jobId, {
            kind: 'curve',
            positions: POSITIONS
        });

        const {PFD} = await exportFields(services, [field]);

        expect(PFD[0]).toMatchObject({
            PNT: [{A: '1', B: 'Rock: Large'}],
            GGP: [{GPN: [{C: '3'}]}]
        });
    });
});
