import {createApiClient} from '../../api/createApiClient';
import {createFakeBackend} from '../../dev/fakes/backend/createFakeBackend';
import {createFakeClock} from '../../dev/fakes/clock';
import {encodeJobDocument} from '../../services/backup/jobDocument';
import {recordEditedJob} from './cloud';
import {createTestApplication} from './createTestApplication';
import {createEmail, sharedServer} from './sharedServer';

export async function createSampleDocument() {
    const application = await createTestApplication();
    const {id} = await recordEditedJob(application);
    return encodeJobDocument(
        await application.services.jobs.readJobSnapshot(id),
        application.adapters.clock
    );
}

function connectClient({url, httpAdapter, readOutbox}) {
    const api = createApiClient({
        serverUrl: url,
        httpAdapter,
        connectivity: {getState: () => ({isOnline: true})}
    });

    async function requestMail(email) {
        await api.requestSignIn(email);
        const {link, code} = (await readOutbox()).find(
            mail => mail.to === email.toLowerCase()
        );
        return {code, token: new URL(link).searchParams.get('token')};
    }

    const signIn = async (email = createEmail()) =>
        api.verifySignIn({token: (await requestMail(email)).token});

    return {api, requestMail, signIn};
}

function connectToFakeBackend() {
    const {httpAdapter, outbox} = createFakeBackend({clock: createFakeClock()});
    return connectClient({
        url: 'https://backup.example.com',
        httpAdapter,
        readOutbox: async () => outbox
    });
}

const connectToRealServer = () =>
    connectClient({...sharedServer, httpAdapter: 'http'});

/** The rows of `describe.each` in the contract suites. */
export const BACKENDS = [
    ['the in-memory backend', connectToFakeBackend],
    ['the server', connectToRealServer]
];
