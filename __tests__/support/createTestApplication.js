import {createApplication} from '../../createApplication';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';

const applications = [];

afterEach(() => {
    applications.splice(0).forEach(application => application.dispose());
});

/** The real application on fake adapters, not yet launched. It is disposed after the test. */
export async function buildTestApplication(adapterOverrides) {
    const application = createApplication(
        await createFakeAdapters(adapterOverrides)
    );
    applications.push(application);
    return application;
}

/** The same, launched. Pass an earlier application's adapters for a relaunch. */
export async function createTestApplication(adapterOverrides) {
    const application = await buildTestApplication(adapterOverrides);
    await application.launchServices();
    return application;
}
