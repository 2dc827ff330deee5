import '../../i18n';
import {openDatabase} from '../../database/openDatabase';
import {createLocalServices} from '../../services/createServices';
import {createFakeAdapters} from '../fakes/createFakeAdapters';
import {emitFixes} from '../fakes/emitFixes';

/**
 * Launches the app's recording services on fake adapters, without the store
 * and the network services.
 *
 * @param {object} [options] `createCoverage`, and adapters to use as given
 */
export async function launchServices({createCoverage, ...overrides} = {}) {
    const adapters = await createFakeAdapters(overrides);
    const database = await openDatabase(adapters.sqlDriver);
    const services = createLocalServices({
        database,
        adapters,
        createCoverage
    });
    const {location, recorder} = services;
    for (const service of Object.values(services)) {
        await service.initializeService?.();
    }

    return {
        ...services,
        adapters,
        database,
        deliverFixes: fixes => emitFixes({adapters, services}, fixes),
        dispose() {
            recorder.dispose();
            services.boundaryDrive.dispose();
            location.dispose();
        }
    };
}
