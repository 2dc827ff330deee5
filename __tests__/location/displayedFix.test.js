import {generateStrip, launchTestServices} from '../support/recordingServices';

async function readFixAfter(fixes) {
    const {location, adapters} = await launchTestServices();
    location.acquireWatch();
    await location.refreshPermission();
    fixes.forEach(adapters.geolocation.emitFix);
    return location.getState().fix;
}

describe('the displayed fix', () => {
    test.each([null, -1, 0])(
        'derives speed and heading reported as %p',
        async unknown => {
            const fixes = generateStrip(0, {headingDeg: 90}).map(fix => ({
                ...fix,
                speedMps: unknown,
                headingDeg: unknown
            }));

            const fix = await readFixAfter(fixes);

            expect(fix.speedMps).toBeCloseTo(4, 1);
            expect(fix.headingDeg).toBeCloseTo(90, 0);
        }
    );

    test('derives speed and heading after a switch to a source that reports them as 0', async () => {
        const fixes = generateStrip(0, {headingDeg: 90}).map((fix, index) =>
            index < 5 ? fix : {...fix, speedMps: 0, headingDeg: 0}
        );

        const fix = await readFixAfter(fixes);

        expect(fix.speedMps).toBeCloseTo(4, 1);
        expect(fix.headingDeg).toBeCloseTo(90, 0);
    });

    test('keeps its heading at a stop', async () => {
        const fixes = generateStrip(0, {headingDeg: 90}).slice(0, 5);
        const stoppedFix = {
            ...fixes[4],
            t: fixes[4].t + 1000,
            speedMps: 0,
            headingDeg: 200
        };

        expect(
            (await readFixAfter([...fixes, stoppedFix])).headingDeg
        ).toBeCloseTo(90, 0);
    });

    test.each([
        ['speedMps', 4],
        ['headingDeg', 90]
    ])(
        'derives an impossible %s from the positions',
        async (member, expected) => {
            const fixes = generateStrip(0, {headingDeg: 90}).map(fix => ({
                ...fix,
                [member]: 3.4e38
            }));

            expect((await readFixAfter(fixes))[member]).toBeCloseTo(
                expected,
                1
            );
        }
    );

    test('comes from the better of two alternating sources', async () => {
        const fixes = generateStrip()
            .slice(0, 6)
            .map((fix, index) => ({...fix, accuracyM: index % 2 ? 5 : 0.5}));

        expect(await readFixAfter(fixes)).toEqual(fixes[4]);
    });

    test('ignores a lone outlier', async () => {
        const [first, second] = generateStrip();

        expect((await readFixAfter([first, {...second, lat: 43}])).lat).toBe(
            first.lat
        );
    });

    test('follows a lasting shift', async () => {
        const [first, ...rest] = generateStrip().slice(0, 3);

        expect(
            (
                await readFixAfter([
                    first,
                    ...rest.map(fix => ({...fix, lat: 43}))
                ])
            ).lat
        ).toBe(43);
    });
});
