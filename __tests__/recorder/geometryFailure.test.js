import {Clipper64} from 'clipper2-ts';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {
    countRows,
    expectArea,
    generateStrip,
    getLiveTotals,
    launchRecording,
    launchTestServices,
    suppressErrorLog,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

beforeEach(() => {
    suppressErrorLog();
});

describe('a geometry exception', () => {
    /** A createCoverage whose `methodName` throws while `fault.isActive`. */
    const createFaultyCoverage = (methodName, fault) => options => {
        const coverage = createCoverage(options);
        return {
            ...coverage,
            [methodName](...parameters) {
                if (fault.isActive) {
                    throw new Error(`${methodName} failed`);
                }
                return coverage[methodName](...parameters);
            }
        };
    };

    test.each(['addPoint', 'getTotals', 'takeChangedEntries', 'buildOutline'])(
        'in %s loses no point',
        async methodName => {
            const services = await launchRecording({
                createCoverage: createFaultyCoverage(methodName, {
                    isActive: true
                })
            });

            await services.deliverFixes(generateStrip());
            await services.recorder.finishJob(services.jobId);

            expect(await countRows(services, 'points')).toBe(STRIP_FIX_COUNT);
            expect((await services.jobs.getJob(services.jobId)).status).toBe(
                'finished'
            );
        }
    );

    test('that recurs at one position does not stop the area from growing', async () => {
        const {addSubject} = Clipper64.prototype;
        // In the coverage plane's millimeters, from 50 to 60 m along the strip.
        const isAtFault = ({y}) => y > 50000 && y < 60000;
        jest.spyOn(Clipper64.prototype, 'addSubject').mockImplementation(
            function (rings) {
                if (rings.flat().some(isAtFault)) {
                    throw new Error('addSubject failed');
                }
                return addSubject.call(this, rings);
            }
        );
        const services = await launchRecording();

        await services.deliverFixes(generateStrip(0, {lengthM: 1000}));

        expect(getLiveTotals(services, services.jobId).areaM2).toBeGreaterThan(
            9000
        );
    });

    test('that does not recur is repaired while recording', async () => {
        const fault = {isActive: true};
        const services = await launchRecording({
            createCoverage: createFaultyCoverage('addPoint', fault)
        });
        const fixes = generateStrip();
        await services.deliverFixes(fixes.slice(0, 20));

        fault.isActive = false;
        await services.deliverFixes(fixes.slice(20));

        expectArea(
            getLiveTotals(services, services.jobId).areaM2,
            STRIP_AREA_M2
        );
    });

    describe('that recurs', () => {
        async function finishWithFault() {
            const fault = {isActive: true};
            const services = await launchRecording({
                createCoverage: createFaultyCoverage('addPoint', fault)
            });
            await services.deliverFixes(generateStrip());
            await services.recorder.finishJob(services.jobId);
            return {...services, fault};
        }

        test('flags the job', async () => {
            const {jobs, jobId} = await finishWithFault();

            expect((await jobs.getJob(jobId)).hasCoverageFailed).toBe(true);
        });

        test.each(['pdf', 'kml', 'gpx', 'geojson'])(
            'refuses the %s export',
            async format => {
                const services = await finishWithFault();

                await expect(
                    services.exports.exportJob(services.jobId, format)
                ).rejects.toMatchObject({code: 'coverageFailed'});
            }
        );

        test('still exports the points as CSV', async () => {
            const services = await finishWithFault();

            expect(
                await services.exports.exportJob(services.jobId, 'csv')
            ).toMatch(/\.csv$/);
        });

        test('travels with the snapshot', async () => {
            const {jobs, jobId} = await finishWithFault();
            const secondDevice = await launchTestServices();

            const job = await secondDevice.jobs.importJobSnapshot(
                await jobs.readJobSnapshot(jobId)
            );

            expect(job).toMatchObject({
                hasCoverageFailed: true,
                pointCount: STRIP_FIX_COUNT
            });
        });

        test('is repaired on request once its cause is gone', async () => {
            const {jobs, coverage, jobId, fault} = await finishWithFault();
            fault.isActive = false;

            await coverage.repairJob(jobId);

            expect(await jobs.getJob(jobId)).toMatchObject({
                hasCoverageFailed: false,
                areaM2: expect.closeTo(STRIP_AREA_M2, -1)
            });
        });
    });
});
