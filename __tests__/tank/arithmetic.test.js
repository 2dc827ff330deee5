import '../../i18n';
import {
    formatAmount,
    formatFieldPlan,
    formatTankProblem
} from '../../utils/record/formatTank';
import {RATE_UNITS} from '../../utils/record/rateUnits';
import {
    exceedsSprayVolume,
    getTank,
    listLoadProducts,
    planField,
    planRefill
} from '../../utils/record/tank';
import {createImplement, createProduct} from '../support/tank';

const ACRE_M2 = 4046.856;

const createJob = (capacity, unit, products, details) => ({
    implement: createImplement(capacity, unit),
    products: products.map(product => createProduct(...product)),
    ...details
});

const createSprayJob = products =>
    createJob(1000, 'gal', products, {
        sprayVolume: 15,
        sprayVolumeUnit: 'gal/ac'
    });

describe('the plan for a field', () => {
    test.each([
        [78.4, '1,176 gal: 1 full load and 176 gal'],
        [200, '3,000 gal: 3 full loads'],
        [200.005, '3,000 gal: 3 full loads'],
        [10, '150 gal: less than one load']
    ])('%d acres at 15 gal/ac with 1,000 gal take %s', (acres, expected) => {
        const plan = planField(createSprayJob([]), acres * ACRE_M2);

        expect(formatFieldPlan(plan)).toBe(expected);
    });

    test('has only a total without a capacity', () => {
        const job = {products: [createProduct(200, 'lb/ac')]};

        expect(formatFieldPlan(planField(job, 10 * ACRE_M2))).toBe('2,000 lb');
    });

    test('a total without a tank is in a measuring unit', () => {
        const job = createJob(null, null, [[32, 'fl oz/ac']]);

        expect(formatFieldPlan(planField(job, 78.4 * ACRE_M2))).toBe(
            '19.6 gal'
        );
    });

    test('a total below one load is in a measuring unit', () => {
        const job = createJob(6, 'ton', [[2.5, 'lb/ac']]);

        expect(formatFieldPlan(planField(job, 40 * ACRE_M2))).toBe(
            '100 lb: less than one load'
        );
    });

    // The amounts for 10 ha (24.710538 ac), from 1 gal = 231 in³ and 1 lb = 453.59237 g.
    const UNIT_CASES = [
        [15, 'gal/ac', 'gal', 370.658],
        [15, 'gal/ac', 'L', 1403.093],
        [40, 'qt/ac', 'gal', 247.1054],
        [80, 'pt/ac', 'L', 935.3956],
        [640, 'fl oz/ac', 'gal', 123.5527],
        [150, 'L/ha', 'L', 1500],
        [150, 'L/ha', 'gal', 396.2581],
        [50000, 'mL/ha', 'L', 500],
        [200, 'lb/ac', 'lb', 4942.108],
        [200, 'lb/ac', 'ton', 2.471054],
        [200, 'lb/ac', 'kg', 2241.702],
        [48, 'oz/ac', 'lb', 74.13161],
        [2, 'ton/ac', 't', 44.83405],
        [250, 'kg/ha', 'lb', 5511.557],
        [800, 'g/ha', 'kg', 8],
        [3, 't/ha', 'ton', 33.06934],
        [32000, 'seeds/ac', 'seeds', 790737.2],
        [80000, 'seeds/ha', 'seeds', 800000],
        [1.5, 'bu/ac', 'bu', 37.06581]
    ];

    test.each(UNIT_CASES)(
        '%d %s from a tank in %s takes %d for 10 ha',
        (rate, rateUnit, unit, expected) => {
            const job = createJob(1, unit, [[rate, rateUnit]]);

            const {total, fullLoadCount} = planField(job, 100000);

            expect([
                total.amount / expected,
                total.unit,
                fullLoadCount
            ]).toEqual([expect.closeTo(1, 5), unit, Math.floor(expected)]);
        }
    );

    test('those cases include every rate unit', () => {
        expect(new Set(UNIT_CASES.map(([, rateUnit]) => rateUnit))).toEqual(
            new Set(Object.keys(RATE_UNITS))
        );
    });

    test('a blend is the sum of its dry products', () => {
        const job = createJob(6, 'ton', [
            [150, 'lb/ac'],
            [0.1, 'ton/ac'],
            [1, 'qt/ac']
        ]);

        expect(formatFieldPlan(planField(job, 80 * ACRE_M2))).toBe(
            '14 ton: 2 full loads and 2 ton'
        );
    });
});

describe('a tank that cannot be followed', () => {
    test.each([
        ['bu', [[32000, 'seeds/ac']], 'incompatibleUnits'],
        ['bu', [[120, 'lb/ac']], 'incompatibleUnits'],
        ['lb', [[15, 'gal/ac']], 'incompatibleUnits'],
        ['gal', [], 'noRate'],
        ['gal', [[5, 'bags/ac']], 'noRate'],
        ['gal', [[32, 'fl oz/ac']], 'needsSprayVolume'],
        ['gal', [[2, 'lb/ac']], 'needsSprayVolume'],
        [
            'gal',
            [
                [15, 'gal/ac'],
                [1, 'pt/ac']
            ],
            'needsSprayVolume'
        ]
    ])('in %s with %j has the problem %s', (unit, products, expected) => {
        expect(getTank(createJob(100, unit, products)).problem).toBe(expected);
    });

    test('is explained with both units', () => {
        expect(
            formatTankProblem(createJob(50, 'bu', [[120, 'lb/ac']]))
        ).toMatch('The size is in bu and the rate is in lb/ac.');
    });
});

describe('a load', () => {
    test.each([
        [32, 'fl oz/ac', '2.93 gal'],
        [1, 'pt/ac', '5.87 qt'],
        [0.5, 'qt/ac', '5.87 qt'],
        [0.01, 'gal/ac', '15 fl oz'],
        [2.5, 'lb/ac', '29.3 lb'],
        [0.5, 'oz/ac', '5.87 oz'],
        [0.01, 'ton/ac', '235 lb'],
        [2, 'L/ha', '9.5 L'],
        [100, 'mL/ha', '475 mL'],
        [0.1, 'kg/ha', '475 g'],
        [500, 'g/ha', '2.37 kg'],
        [0.01, 't/ha', '47.5 kg']
    ])('of 176 gal with %d %s takes %s', (rate, rateUnit, expected) => {
        const job = createSprayJob([[rate, rateUnit]]);

        const [{quantity}] = listLoadProducts(job, getTank(job), 176);

        expect(formatAmount(quantity)).toBe(expected);
    });

    test('allows for what is still in the tank', () => {
        const plan = planRefill(getTank(createSprayJob([])), {
            level: 100,
            field: {areaM2: 78.4 * ACRE_M2},
            totals: {areaM2: 60 * ACRE_M2}
        });

        expect(plan).toEqual({
            fullAmount: 900,
            neededAmount: expect.closeTo(176)
        });
    });

    test('of seed leaves the starter fertilizer out of the hopper', () => {
        const job = createJob(1e6, 'seeds', [
            [32000, 'seeds/ac'],
            [5, 'gal/ac']
        ]);

        const products = listLoadProducts(job, getTank(job), 1e6);

        expect(products.map(({isInTank}) => isInTank)).toEqual([true, false]);
    });

    test.each([
        [15, false],
        [15.1, true]
    ])('with %d gal/ac of product in 15 is too full: %s', (rate, expected) => {
        const job = createSprayJob([[rate, 'gal/ac']]);

        expect(exceedsSprayVolume(job, getTank(job))).toBe(expected);
    });
});
