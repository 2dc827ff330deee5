import {emitFixes} from '../../dev/fakes/emitFixes';
import {createTestApplication} from '../support/createTestApplication';
import {parseCsv, readSharedText, setUpExport} from '../support/exportFiles';
import {
    FULL_DETAILS,
    HOUR_MS,
    OFFSET_CHANGE,
    createProduct,
    createReading,
    generatePass,
    generateTwoDays
} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {recordTankJob} from '../support/tank';

async function exportRows({services, adapters}, request) {
    await services.exports.exportSeasonReport({
        from: '2026-01-01',
        to: '2026-12-31',
        units: 'hectares',
        ...request
    });
    return parseCsv(readSharedText(adapters));
}

test('there is a row for each job and product, oldest job first', async () => {
    const context = await setUpExport({
        ...FULL_DETAILS,
        name: 'Later',
        drives: [generatePass({delayMs: HOUR_MS})]
    });
    await recordJob(context.application, {name: 'Earlier'});

    const rows = await exportRows(context);

    expect(rows.map(row => [row.Job, row.Product])).toEqual([
        ['Earlier', ''],
        ['Later', 'Herbicide A'],
        ['Later', 'Adjuvant B']
    ]);
});

test("a row holds the record in the job's local time", async () => {
    const [row] = await exportRows(await setUpExport(FULL_DETAILS));

    expect(row).toMatchObject({
        Start: '2026-05-05 10:00',
        'Time zone': 'UTC-05:00',
        'Covered (ha)': '0.4',
        'Registration number': '00000-001',
        Total: '1',
        'Total unit': 'L',
        'Re-entry allowed': '2026-05-05 22:02',
        'Re-entry note': expect.stringContaining('check the labels'),
        Weather: 'Start 2026-05-05 09:55: 9.7 km/h NW, 20 °C (Typed in)',
        'Whole job in range': 'Yes'
    });
});

test('a total follows the amount used, and says so', async () => {
    const application = await createTestApplication();
    const {products} = await recordTankJob(application);

    const [row] = await exportRows(application);

    expect([Number(row.Total), row['Total source']]).toEqual([
        expect.closeTo(products[0].rate * 0.4 * (44 / 40)),
        'Used'
    ]);
});

test('areas follow the units', async () => {
    const [row] = await exportRows(await setUpExport(), {units: 'acres'});

    expect(row['Covered (ac)']).toBe('0.9884');
});

test('a job that straddles the range counts only its days inside it', async () => {
    const context = await setUpExport({
        ...FULL_DETAILS,
        drives: generateTwoDays()
    });

    const [row] = await exportRows(context, {from: '2026-05-06'});

    expect(row).toMatchObject({
        'Covered (ha)': '0.4',
        Total: '1',
        'Whole job in range': 'No'
    });
});

describe('the first of two days', () => {
    async function exportFirstDay() {
        const context = await setUpExport({
            ...FULL_DETAILS,
            drives: generateTwoDays(),
            weatherReadings: [
                createReading(),
                createReading({observedAt: '2026-05-06T14:55:00.000Z'})
            ]
        });
        return (await exportRows(context, {to: '2026-05-05'}))[0];
    }

    test('has only its own weather', async () => {
        expect((await exportFirstDay()).Weather).toMatch(
            /^Start 2026-05-05[^;]*$/
        );
    });

    test('has its own re-entry time, and says that a later one follows', async () => {
        expect(await exportFirstDay()).toMatchObject({
            'Re-entry allowed': '2026-05-05 22:02',
            'Re-entry note': expect.stringContaining('has later days')
        });
    });
});

test("times after a daylight-saving change are in their own day's offset", async () => {
    const context = await setUpExport(FULL_DETAILS);
    const {jobs, recorder} = context.services;
    const [job] = await jobs.listJobs();
    context.adapters.clock.setUtcOffsetMinutes(-360);
    await recorder.startRecording(job.id);
    await emitFixes(context, generateTwoDays()[1]);
    await recorder.finishJob(job.id);

    expect((await exportRows(context))[0]).toMatchObject({
        Start: '2026-05-05 10:00',
        End: '2026-05-06 09:01',
        'Time zone': 'UTC-05:00, then UTC-06:00',
        'Re-entry allowed': '2026-05-06 21:02'
    });
});

test('re-entry after a daylight-saving change is in the new offset', async () => {
    const context = await setUpExport(FULL_DETAILS);
    context.adapters.clock.setOffsetChange(OFFSET_CHANGE);

    expect((await exportRows(context))[0]).toMatchObject({
        'Time zone': 'UTC-05:00',
        'Re-entry allowed': '2026-05-05 21:02',
        'Re-entry note': expect.stringContaining('then, to UTC-06:00.')
    });
});

test('a job late in the evening belongs to its local date', async () => {
    const context = await setUpExport({
        drives: [generatePass({delayMs: 13 * HOUR_MS})]
    });

    expect(
        await exportRows(context, {from: '2026-05-05', to: '2026-05-05'})
    ).toHaveLength(1);
});

test('a range without recorded work is refused', async () => {
    await expect(
        exportRows(await setUpExport(), {from: '2026-05-06'})
    ).rejects.toMatchObject({code: 'nothingRecorded'});
});

test('formulas in any text stay text', async () => {
    const context = await setUpExport({
        name: '=A1',
        customer: '@A1\nFarm',
        products: [createProduct({name: '+A1'})]
    });

    const [row] = await exportRows(context);

    expect(row).toMatchObject({
        Job: "'=A1",
        Customer: "'@A1\nFarm",
        Product: "'+A1"
    });
});
