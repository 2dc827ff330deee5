import '../../i18n';
import {openDatabase} from '../../database/openDatabase';
import {createRecordingServices} from '../../services/createRecordingServices';
import {createFakeAdapters} from '../fakes/createFakeAdapters';

/**
 * Launches the app's recording services on fake adapters, without the store
 * and the network services.
 *
 * @param {object} [options] `createCoverage`, and adapters to use as given
 */
export async function launchServices({createCoverage, ...overrides} = {}) {
    const adapters = await createFakeAdapters(overrides);
    const database = await openDatabase(adapters.sqlDriver);
    const services = createRecordingServices({
        database,
        adapters,
        createCoverage
    });
    const {jobs, location, recorder} = services;
    await jobs.initialize();
    await location.initialize();
    await recorder.initialize();

    return {
        ...services,
        adapters,
        database,
        /** Reports `fixes` as the device would, and waits for the recorder. */
        async drive(fixes) {
            fixes.forEach(fix => adapters.geolocation.emitFix(fix));
            await recorder.waitUntilIdle();
        },
        dispose() {
            recorder.dispose();
            location.dispose();
        }
    };
}
