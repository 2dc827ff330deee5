import {v4 as createId} from 'uuid';

import {BACKENDS, createSampleDocument} from '../support/backends';
import {createEmail} from '../support/sharedServer';

let sampleDocument;

beforeAll(async () => {
    sampleDocument = await createSampleDocument();
});

const createUpload = ({
    baseRevision = null,
    uploadId = createId(),
    ...jobPatch
} = {}) => ({
    ...sampleDocument,
    job: {...sampleDocument.job, ...jobPatch},
    baseRevision,
    uploadId
});

describe.each(BACKENDS)('%s', (backendName, connectToBackend) => {
    let api, requestMail, signIn, session, jobId;

    const expectRejection = (promise, code) =>
        expect(promise).rejects.toMatchObject({code});

    beforeAll(async () => {
        ({api, requestMail, signIn} = connectToBackend());
        session = await signIn();
    });

    beforeEach(() => {
        jobId = createId();
    });

    const putJob = members =>
        api.putJob(session, createUpload({id: jobId, ...members}));

    describe('sign-in', () => {
        test('a code gives the user id, the normalized address and a token', async () => {
            const email = createEmail();
            const {code} = await requestMail(email.toUpperCase());

            expect(await api.verifySignIn({email, code})).toEqual({
                userId: expect.any(String),
                email,
                accessToken: expect.any(String)
            });
        });

        test('inspecting a link returns its address', async () => {
            const email = createEmail();
            const {token} = await requestMail(email);

            expect(await api.inspectLink(token)).toEqual({email});
        });

        test('an inspected link can be used once', async () => {
            const {token} = await requestMail(createEmail());
            await api.inspectLink(token);

            await api.verifySignIn({token});

            await expectRejection(
                api.verifySignIn({token}),
                'invalidCredentials'
            );
            await expectRejection(api.inspectLink(token), 'invalidCredentials');
        });

        test('a wrong code is refused', async () => {
            const email = createEmail();
            const {code} = await requestMail(email);

            await expectRejection(
                api.verifySignIn({
                    email,
                    code: code === '000000' ? '111111' : '000000'
                }),
                'invalidCredentials'
            );
        });

        test('a malformed address is refused', () =>
            expectRejection(api.requestSignIn('operator'), 'rejected'));

        test('signing out revokes that token only', async () => {
            const first = await signIn();
            const second = await signIn(first.email);

            await api.revokeAccessToken(first.accessToken);

            await expectRejection(api.listJobs(first), 'sessionExpired');
            expect(await api.listJobs(second)).toEqual([]);
        });

        test('deleting the account ends its token and removes its jobs', async () => {
            const owner = await signIn();
            await api.putJob(owner, createUpload());

            await api.deleteAccount(owner);

            await expectRejection(api.listJobs(owner), 'sessionExpired');
            expect(await api.listJobs(await signIn(owner.email))).toEqual([]);
        });
    });

    describe('jobs', () => {
        test('an upload answers with a summary', async () => {
            const {name, areaM2, finishedAt, updatedAt, pointCount} =
                sampleDocument.job;

            expect(await putJob({uploadId: 'upload-1'})).toEqual({
                id: jobId,
                name,
                areaM2,
                finishedAt,
                updatedAt,
                pointCount,
                formatVersion: sampleDocument.formatVersion ?? 1,
                uploadId: 'upload-1',
                revision: expect.any(Number),
                uploadedAt: expect.any(String),
                shareToken: null,
                shareUrl: null
            });
        });

        test('a download equals the upload', async () => {
            const {revision} = await putJob();

            expect(await api.getJob(session, jobId)).toEqual({
                formatVersion: 1,
                ...sampleDocument,
                job: {...sampleDocument.job, id: jobId},
                revision,
                shareToken: null,
                shareUrl: null
            });
        });

        test('repeating an upload keeps its revision', async () => {
            const {revision} = await putJob();

            expect(await putJob()).toMatchObject({revision});
        });

        test('an upload on the current revision raises it', async () => {
            const {revision} = await putJob();

            expect(
                (await putJob({baseRevision: revision, name: 'Renamed'}))
                    .revision
            ).toBeGreaterThan(revision);
        });

        test('an upload on an older revision is refused with the current summary', async () => {
            const {revision} = await putJob();
            const current = await putJob({
                baseRevision: revision,
                name: 'Tablet'
            });

            await expect(
                putJob({baseRevision: revision, name: 'Phone'})
            ).rejects.toMatchObject({
                code: 'conflict',
                body: {current}
            });
        });

        test('a deleted job is absent', async () => {
            await putJob();

            await api.deleteJob(session, jobId);

            await expectRejection(api.getJob(session, jobId), 'notFound');
        });

        test('the list continues past its first page', async () => {
            const owner = await signIn();
            const jobIds = Array.from({length: 51}, () => createId());
            for (const id of jobIds) {
                await api.putJob(owner, createUpload({id}));
            }

            expect(
                (await api.listJobs(owner)).map(({id}) => id).sort()
            ).toEqual(jobIds.sort());
        });

        test("another user's job behaves as absent", async () => {
            await putJob();
            const otherSession = await signIn();

            for (const call of [
                api.getJob,
                api.deleteJob,
                api.createShareLink,
                api.revokeShareLink
            ]) {
                await expectRejection(call(otherSession, jobId), 'notFound');
            }
        });
    });

    describe('links', () => {
        test('a link stays the same across requests and uploads', async () => {
            const {revision} = await putJob();
            const link = await api.createShareLink(session, jobId);

            const summary = await putJob({
                baseRevision: revision,
                name: 'Renamed'
            });

            expect(summary).toMatchObject({
                shareToken: link.token,
                shareUrl: link.url
            });
            expect(await api.createShareLink(session, jobId)).toEqual(link);
        });

        test('a revoked link is not issued again', async () => {
            await putJob();
            const {token} = await api.createShareLink(session, jobId);

            await api.revokeShareLink(session, jobId);

            expect((await api.createShareLink(session, jobId)).token).not.toBe(
                token
            );
        });
    });

    test('weather needs no sign-in', async () => {
        expect(await api.getWeather({lat: 42.03, lon: -93.62})).toEqual({
            windMph: expect.any(Number),
            windDir: expect.any(String),
            tempF: expect.any(Number),
            forecastAt: expect.any(String)
        });
    });
});
