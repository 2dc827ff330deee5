import {AxiosError} from 'axios';
import {gunzipSync, strFromU8} from 'fflate';
import {
    deleteItem,
    deleteUser,
    findItem,
    listItems,
    storeItem
} from './accountItems';
import {createAccountRoutes} from './createAccountRoutes';
import {createFaultInjector} from './createFaultInjector';
import {createJobRoutes, listBackups} from './createJobRoutes';
import {createSyncRoutes, decodeDocument} from './createSyncRoutes';
import {createErrorResponse, createResponse} from './responses';

const WEATHER = {windMph: 6, windDir: 'NW', tempF: 68};

const createWeatherRoute = store => ({
    pattern: /^GET \/weather$/,
    isPublic: true,
    handle: () =>
        createResponse(200, {...WEATHER, forecastAt: store.getTimestamp()})
});

const createStore = clock => {
    let tokenCount = 0;
    return {
        quotaBytes: Infinity,
        outbox: [],
        signInRequests: new Set(),
        usersByEmail: new Map(),
        usersByAccessToken: new Map(),
        getTimestamp: () => new Date(clock.getTime()).toISOString(),
        createToken: prefix => `${prefix}-${++tokenCount}`
    };
};

const parseBody = ({data, headers}) => {
    if (!data) {
        return null;
    }
    const isCompressed = headers.get('Content-Type') === 'application/gzip';
    return JSON.parse(
        isCompressed ? strFromU8(gunzipSync(new Uint8Array(data))) : data
    );
};

/** An in-memory implementation of the server's API, reached through an axios adapter. */
export const createFakeBackend = ({clock}) => {
    const store = createStore(clock);
    const routes = [
        ...createAccountRoutes(store),
        ...createJobRoutes(store),
        ...createSyncRoutes(store),
        createWeatherRoute(store)
    ];
    const {addFault, applyFault} = createFaultInjector();
    const requests = [];

    const routeRequest = (requestLine, config) => {
        const route = routes.find(({pattern}) => pattern.test(requestLine));
        const accessToken = config.headers
            .get('Authorization')
            ?.replace('Bearer ', '');
        const user = store.usersByAccessToken.get(accessToken);
        if (!route.isPublic && !user) {
            return createErrorResponse(401, 'unauthorized');
        }
        if (!route.isPublic && user.isDeleted) {
            return createErrorResponse(401, 'account_deleted');
        }
        return route.handle({
            user,
            accessToken,
            jobId: route.pattern.exec(requestLine)[1],
            query: config.params ?? {},
            body: parseBody(config)
        });
    };

    const httpAdapter = async config => {
        const requestLine = `${config.method.toUpperCase()} ${config.url}`;
        requests.push(requestLine);
        const {
            status,
            body,
            headers = {}
        } = await applyFault(
            requestLine,
            () => routeRequest(requestLine, config),
            config.signal
        );
        const response = {
            status,
            data: body ? JSON.stringify(body) : '',
            headers,
            config
        };
        if (!config.validateStatus(status)) {
            throw new AxiosError(
                `Status ${status}`,
                undefined,
                config,
                null,
                response
            );
        }
        return response;
    };

    /** Changes members of a job in every account that holds it, as another device's upload would. */
    const simulateOtherDeviceUpload = (
        jobId,
        jobPatch,
        {formatVersion} = {}
    ) => {
        for (const user of store.usersByEmail.values()) {
            const backup = findItem(user, {kind: 'job', id: jobId});
            if (backup) {
                const {revision, ...members} = backup;
                const job = {...backup.job, ...jobPatch};
                storeItem(user, {
                    ...members,
                    job,
                    contentJson: JSON.stringify({
                        ...JSON.parse(backup.contentJson),
                        job
                    }),
                    formatVersion: formatVersion ?? backup.formatVersion,
                    uploadId: null
                });
            }
        }
    };

    const simulateOtherDeviceDeletion = jobId => {
        const key = {kind: 'job', id: jobId};
        [...store.usersByEmail.values()]
            .filter(user => findItem(user, key))
            .forEach(user => deleteItem(store, user, key));
    };

    const getUser = email =>
        store.usersByEmail.get(email) ?? {items: new Map()};

    return {
        httpAdapter,
        simulateOtherDeviceUpload,
        simulateOtherDeviceDeletion,
        simulateAccountDeletion: email => deleteUser(store, getUser(email)),
        addFault,
        setQuotaBytes(quotaBytes) {
            store.quotaBytes = quotaBytes;
        },
        /** Sign-in mail as `{to, subject, link, code}`, newest first. */
        outbox: store.outbox,
        /** Every request received, as 'PUT /jobs/<id>', oldest first. */
        requests,
        /** Makes every access token issued so far answer 401. */
        expireSessions: () => store.usersByAccessToken.clear(),
        expireSignInLinks: () => store.signInRequests.clear(),
        /** The jobs in an account, each with its `revision` and `shareToken`. */
        listJobs: email =>
            listBackups(getUser(email)).map(({job, revision, shareToken}) => ({
                ...job,
                revision,
                shareToken
            })),
        /** The small documents in an account, each with its `content`. */
        listDocuments: email =>
            listItems(getUser(email))
                .filter(({kind}) => kind !== 'job')
                .map(decodeDocument)
    };
};
