import {relaunchApplication, waitForCloud} from './cloud';

/**
 * Kills the process after the first write of `act`, then on a fresh `arrange` after the second,
 * and so on until `act` completes. `verify` receives the relaunched application each time.
 */
export async function verifyAfterEachWrite({arrange, act, verify}) {
    let isComplete = false;
    let writeCount = 0;
    while (!isComplete) {
        writeCount += 1;
        const context = await arrange();
        const {application} = context;
        const death =
            application.adapters.sqlDriver.killAfterWrites(writeCount);
        const completion = act(context).then(() => waitForCloud(application));
        isComplete = await Promise.race([
            completion.then(() => true),
            death.then(() => false)
        ]);
        await verify({
            ...context,
            application: await relaunchApplication(application)
        });
    }
    expect(writeCount).toBeGreaterThan(1);
}
