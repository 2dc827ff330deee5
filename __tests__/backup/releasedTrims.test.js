import {createFakeClock} from '../../dev/fakes/clock';
import {
    decodeJobDocument,
    encodeJobDocument
} from '../../services/backup/jobDocument';
import {
    launchFinished,
    launchTestServices,
    STRIP_FIX_COUNT
} from '../support/recordingServices';
import {removeRange} from '../support/removeRange';

/** The document as release 1.0.0 wrote it, for passes that lack only their end. */
const convertToReleasedDocument = document => ({
    ...document,
    formatVersion: 1,
    passes: document.passes.map(
        ({removedRanges, countedStartedAt, countedEndedAt, ...pass}) => ({
            ...pass,
            trimIndex: removedRanges[0]?.startIndex ?? null,
            trimmedAt: countedEndedAt
        })
    )
});

test.each([0, 20, STRIP_FIX_COUNT])(
    'a released backup trimmed at point %i restores with its totals and times',
    async trimIndex => {
        const {jobs, jobId} = await launchFinished();
        const [pass] = await jobs.listPasses(jobId);
        await removeRange(jobs, jobId, pass.id, trimIndex);
        const snapshot = await jobs.readJobSnapshot(jobId);
        const document = convertToReleasedDocument(
            encodeJobDocument(snapshot, createFakeClock())
        );
        const otherDevice = await launchTestServices();

        await otherDevice.jobs.importJobSnapshot(decodeJobDocument(document));

        expect(await otherDevice.jobs.readJobSnapshot(jobId)).toEqual({
            ...snapshot,
            job: {...snapshot.job, revision: 1}
        });
    }
);
