import {v4 as createId} from 'uuid';

import {BURNDOWN_MIX} from '../../dev/sampleJobs/sampleImplements';
import {BACKENDS, createSampleDocument} from '../support/backends';

const createMix = name => ({
    ...BURNDOWN_MIX,
    id: '5f0c1f0e-6d0b-4a53-9f0b-0c6a4f1d2e3b',
    name,
    createdAt: '2027-05-14T15:00:00.000Z'
});

let sampleDocument;

beforeAll(async () => {
    sampleDocument = await createSampleDocument();
});

describe.each(BACKENDS)('%s', (backendName, connectToBackend) => {
    let backend, api, session, id;

    beforeAll(() => {
        backend = connectToBackend();
        api = backend.api;
    });

    beforeEach(async () => {
        session = await backend.signIn();
        id = createId();
    });

    const putJob = ({
        baseRevision = null,
        formatVersion = 2,
        ...jobPatch
    } = {}) =>
        api.putJob(session, {
            ...sampleDocument,
            job: {...sampleDocument.job, id, ...jobPatch},
            baseRevision,
            formatVersion
        });

    const createWrite = members => ({
        kind: 'mix',
        id,
        baseRevision: null,
        formatVersion: 2,
        content: createMix('Burndown'),
        ...members
    });

    const writeDocument = async members =>
        (await api.writeDocuments(session, [createWrite(members)]))[0];

    const listChanges = (since, options) =>
        api.listChanges(session, since, options);

    describe('change feed', () => {
        test('is empty after its last revision', async () => {
            await putJob();
            const {revision} = await listChanges(0);

            expect(await listChanges(revision)).toEqual({
                userId: session.userId,
                revision,
                hasMore: false,
                jobs: [],
                documents: [],
                tombstones: []
            });
        });

        test('pages through jobs, documents and tombstones in order', async () => {
            const deletedJob = await putJob({id: createId()});
            const summary = await putJob();
            await writeDocument();
            await api.deleteJob(session, deletedJob.id);

            const first = await listChanges(0, {limit: 2});
            const second = await listChanges(first.revision, {limit: 2});

            expect(first).toMatchObject({
                hasMore: true,
                jobs: [summary],
                documents: [{kind: 'mix', id, revision: 3, formatVersion: 2}],
                tombstones: []
            });
            expect(second).toMatchObject({
                hasMore: false,
                jobs: [],
                documents: [],
                tombstones: [{kind: 'job', id: deletedJob.id, revision: 4}]
            });
        });

        test('reports a link and its revocation under the same job revision', async () => {
            const {revision} = await putJob();

            const {url} = await api.createShareLink(session, id);
            const shared = await listChanges(revision);
            await api.revokeShareLink(session, id);
            const revoked = await listChanges(shared.revision);

            expect(shared.jobs).toMatchObject([{revision, shareUrl: url}]);
            expect(revoked.jobs).toMatchObject([{revision, shareUrl: null}]);
        });

        test('refuses a revision that the account has not reached', () =>
            expect(listChanges(1)).rejects.toMatchObject({code: 'feedReset'}));
    });

    describe('jobs', () => {
        test('a deletion on an older revision keeps the job', async () => {
            const {revision} = await putJob();
            const current = await putJob({baseRevision: revision, name: 'B'});

            await expect(
                api.deleteJob(session, id, revision)
            ).rejects.toMatchObject({code: 'conflict', body: {current}});
            expect(await api.listJobs(session)).toEqual([current]);
        });

        test.each([1, null])(
            'an upload on base %s does not undo a deletion',
            async baseRevision => {
                await putJob();
                await api.deleteJob(session, id, 1);

                await expect(putJob({baseRevision})).rejects.toMatchObject({
                    code: 'cloudCopyDeleted',
                    body: {current: {id, revision: 2}}
                });
            }
        );

        test('an upload on the tombstone replaces it', async () => {
            await putJob();
            await api.deleteJob(session, id, 1);

            const summary = await putJob({baseRevision: 2});

            expect(await listChanges(0)).toMatchObject({
                jobs: [summary],
                tombstones: []
            });
        });

        test('a lower format version does not replace a higher one', async () => {
            const current = await putJob();

            await expect(
                putJob({baseRevision: 1, formatVersion: 1, name: 'B'})
            ).rejects.toMatchObject({code: 'appOutdated', body: {current}});
        });

        test('an unknown format version is refused', () =>
            expect(putJob({formatVersion: 3})).rejects.toMatchObject({
                code: 'serverOutdated'
            }));
    });

    describe('small documents', () => {
        test('more than one batch is written and read back in order', async () => {
            const writes = Array.from({length: 101}, (_, index) =>
                createWrite({
                    id: createId(),
                    content: createMix(`Pré ${index}`)
                })
            );

            await api.writeDocuments(session, writes);

            expect(
                await api.readDocuments(session, [createWrite(), ...writes])
            ).toMatchObject(
                writes.map(({baseRevision, ...document}) => document)
            );
        });

        test.each([
            ['saved', 1, {}],
            ['saved', 2, {baseRevision: 1, content: createMix('B')}],
            ['saved', 2, {baseRevision: 1, content: null}],
            ['conflict', 1, {content: createMix('B')}],
            ['conflict', 1, {content: null}],
            ['appOutdated', 1, {baseRevision: 1, formatVersion: 1}],
            ['serverOutdated', null, {baseRevision: 1, formatVersion: 3}]
        ])(
            'a second write is %s at revision %s with %j',
            async (status, revision, members) => {
                await writeDocument();

                expect(await writeDocument(members)).toMatchObject({
                    status,
                    revision
                });
            }
        );

        test.each([
            ['deleted', 2, {baseRevision: 1}],
            ['saved', 3, {baseRevision: 2}],
            ['saved', 2, {baseRevision: 1, content: null}]
        ])(
            'a write after a deletion is %s at revision %s with %j',
            async (status, revision, members) => {
                await writeDocument();
                await writeDocument({baseRevision: 1, content: null});

                expect(await writeDocument(members)).toMatchObject({
                    status,
                    revision
                });
            }
        );

        test('an oversized document does not block the next', async () => {
            const content = {name: 'x'.repeat(4 * 1024 * 1024)};

            expect(
                await api.writeDocuments(session, [
                    createWrite({content}),
                    createWrite()
                ])
            ).toMatchObject([{status: 'rejected'}, {status: 'saved'}]);
        });
    });

    describe('a deleted account', () => {
        test('is reported to its other devices', async () => {
            const expireSession = jest.fn();
            await api.deleteAccount(await backend.signIn(session.email));

            await expect(
                api.listChanges({...session, expireSession}, 0)
            ).rejects.toMatchObject({code: 'sessionExpired'});
            expect(expireSession).toHaveBeenCalledWith({
                isAccountDeleted: true
            });
        });

        test('returns under another user id', async () => {
            await api.deleteAccount(session);

            expect((await backend.signIn(session.email)).userId).not.toBe(
                session.userId
            );
        });
    });
});
