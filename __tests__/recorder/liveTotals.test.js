import fc from 'fast-check';
import {DEFAULT_START_TIME, generateDrive} from '../../dev/drives';
import {
    createJobId,
    getLiveTotals,
    launchTestServices,
    pickTotals,
    rebuildFromPoints,
    relaunchTestServices
} from '../support/recordingServices';
import {removeRange} from '../support/removeRange';

const coordinate = fc.integer({min: 0, max: 120});

const passArbitrary = fc.record({
    waypoints: fc.uniqueArray(fc.record({x: coordinate, y: coordinate}), {
        minLength: 2,
        maxLength: 4,
        selector: ({x}) => x
    }),
    rateHz: fc.constantFrom(1, 5),
    noiseM: fc.constantFrom(0, 1.5),
    seed: fc.nat(1000),
    batchSize: fc.integer({min: 1, max: 40}),
    ending: fc.constantFrom('pause', 'finish', 'crash', 'trim')
});

async function recordPass(
    services,
    jobId,
    index,
    {waypoints, batchSize, ending, ...options}
) {
    const startTime = DEFAULT_START_TIME + index * 3600000;
    const fixes = generateDrive(waypoints, {...options, startTime});
    await services.recorder.startRecording(jobId);
    while (fixes.length > 0) {
        await services.deliverFixes(fixes.splice(0, batchSize));
        services.coverage.getPaint(jobId);
    }
    if (ending === 'crash') {
        return relaunchTestServices(services);
    }
    await (ending === 'finish'
        ? services.recorder.finishJob(jobId)
        : services.recorder.pauseRecording());
    const [firstPass] = await services.jobs.listPasses(jobId);
    if (ending === 'trim' && firstPass) {
        await removeRange(services.jobs, jobId, firstPass.id, batchSize);
    }
    return services;
}

test('live totals equal those rebuilt from storage', () =>
    fc.assert(
        fc.asyncProperty(
            fc.integer({min: 3, max: 30}),
            fc.array(passArbitrary, {minLength: 1, maxLength: 4}),
            async (widthM, drives) => {
                let services = await launchTestServices();
                const jobId = await createJobId(services, {widthM});
                for (const [index, drive] of drives.entries()) {
                    services = await recordPass(services, jobId, index, drive);
                }
                await services.recorder.waitUntilIdle();

                const rebuilt = await rebuildFromPoints(services, jobId);

                expect(rebuilt.job).toMatchObject(
                    getLiveTotals(services, jobId)
                );
                expect(pickTotals(await services.jobs.getJob(jobId))).toEqual(
                    pickTotals(rebuilt.job)
                );
                expect(await services.jobs.listPasses(jobId)).toEqual(
                    rebuilt.passes
                );
            }
        ),
        {seed: 20260505, numRuns: 20}
    ));
