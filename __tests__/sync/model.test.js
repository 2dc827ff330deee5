import {createFakeBackend} from '../../dev/fakes/backend/createFakeBackend';
import {createFakeClock} from '../../dev/fakes/clock';
import {createSignedInDevice} from '../support/cloud';
import {runSyncModel} from '../support/syncModel/runSyncModel';

// SYNC_SEED_COUNT=500 searches further.
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => index + 1);

test.each(SEEDS)('three devices lose nothing and agree, with seed %d', seed => {
    const backend = createFakeBackend({clock: createFakeClock()});

    return runSyncModel({
        seed,
        stepCount: 100,
        httpAdapter: backend.httpAdapter,
        launchDevice: httpAdapter =>
            createSignedInDevice({backend, httpAdapter})
    });
});
