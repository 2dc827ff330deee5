import {readSectionStates} from '../../database/jobs';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {yieldToEventLoop} from '../../utils/runSteps';
import {relaunchApplication} from './cloud';
import {createTestApplication} from './createTestApplication';
import {verifyAfterEachWrite} from './verifyAfterEachWrite';

const DOCUMENT_KINDS = ['field', 'flag', 'guidanceLine', 'implement', 'mix'];

/** Resolves once the work that a command started in the background has stopped writing. */
async function waitForWrites({adapters: {sqlDriver}, services}) {
    let writeCount;
    do {
        writeCount = sqlDriver.getWriteCount();
        await services.recorder.waitUntilIdle();
        await yieldToEventLoop();
    } while (writeCount !== sqlDriver.getWriteCount());
}

/** What the screens would read, through the services and their caches. */
async function readState(application) {
    await waitForWrites(application);
    const {boundaryDrive, documents, fields, guidanceLines, jobs} =
        application.services;
    const state = {
        fieldSummaries: await fields.listFields(),
        boundaryDrive: boundaryDrive.getState().drive,
        jobs: []
    };
    for (const kind of DOCUMENT_KINDS) {
        state[kind] = await documents.getCollection(kind).listDocuments();
    }
    for (const job of await jobs.listJobs()) {
        state.jobs.push({
            job,
            boundary: await jobs.getJobBoundary(job.id),
            sectionStates: await readSectionStates(
                application.adapters.sqlDriver,
                job.id
            ),
            guidance: await guidanceLines.readJobGuidance(job.id)
        });
    }
    return state;
}

/**
 * Tests that each of `commands` takes effect whole or not at all, whichever write process death
 * or a full disk interrupts, and that a double tap has the effect of one tap.
 *
 * @param arrange `(application) => context`; it runs once, and each trial opens a copy of its database
 * @param commands rows of `[title, (services, context) => Promise, options]`
 * @param options.isGuardedByScreen the command creates an entity on each call, so a screen test has the double tap
 */
export function describeCommandFaults(arrange, commands) {
    let bytes, context;

    beforeAll(async () => {
        const application = await createTestApplication();
        context = await arrange(application);
        await waitForWrites(application);
        bytes = application.adapters.sqlDriver.exportBytes();
    });

    async function launchCopy() {
        let idCount = 0;
        const application = await createTestApplication({
            sqlDriver: await createSqlDriver({bytes}),
            createId: () => `id-${(idCount += 1)}`
        });
        await waitForWrites(application);
        return {application, resetIds: () => (idCount = 0)};
    }

    describe.each(commands.map(([title, ...row]) => [title, row]))(
        '%s',
        (title, [command, {isGuardedByScreen} = {}]) => {
            let stateBefore, stateAfter, writeCount;

            const runCommand = application =>
                command(application.services, context);

            beforeAll(async () => {
                const {application} = await launchCopy();
                const {getWriteCount} = application.adapters.sqlDriver;
                const launchWriteCount = getWriteCount();
                stateBefore = await readState(application);
                await runCommand(application);
                stateAfter = await readState(application);
                writeCount = getWriteCount() - launchWriteCount;
                expect(stateAfter).not.toEqual(stateBefore);
            });

            test('process death after any write leaves all of it or none', () =>
                verifyAfterEachWrite({
                    arrange: launchCopy,
                    async act({application}) {
                        await runCommand(application);
                        await waitForWrites(application);
                    },
                    async verify({application}) {
                        expect([stateBefore, stateAfter]).toContainEqual(
                            await readState(application)
                        );
                    }
                }));

            test('a disk that fills at any write refuses all of it, and the retry succeeds', async () => {
                const warn = jest.spyOn(console, 'warn').mockImplementation();
                for (let count = 0; count < writeCount; count += 1) {
                    const {application, resetIds} = await launchCopy();
                    const {sqlDriver} = application.adapters;
                    sqlDriver.fillDiskAfterWrites(count);

                    const error = await runCommand(application).then(
                        () => null,
                        reason => reason
                    );
                    const stateOnFullDisk = await readState(application);
                    sqlDriver.setDiskFull(false);

                    // Without an error, only the background work was refused.
                    if (error) {
                        expect(error.code).toBe('storageFull');
                        expect(stateOnFullDisk).toEqual(stateBefore);
                        resetIds();
                        await runCommand(application);
                    }
                    expect(
                        await readState(await relaunchApplication(application))
                    ).toEqual(stateAfter);
                }
                warn.mockRestore();
            });

            if (!isGuardedByScreen) {
                test('a double tap has the effect of one', async () => {
                    const {application} = await launchCopy();

                    await Promise.all([
                        runCommand(application),
                        runCommand(application)
                    ]);

                    expect(await readState(application)).toEqual(stateAfter);
                });
            }
        }
    );
}
