import {createApiClient} from '../../api/createApiClient';
import {getCountedPoints} from '../../utils/passes';
import RELEASED_DOCUMENT from '../fixtures/backups/1.0.0.json';

/** An API client beside the device's own, with no faults of the device's making. */
export const createDirectApi = ({configuration, httpAdapter}) =>
    createApiClient({
        serverUrl: configuration.serverUrl,
        httpAdapter,
        connectivity: {getState: () => ({isOnline: true})}
    });

/** Uploads a job exactly as release 1.0.0 did, restores it on `device`, and expects all of it. */
export async function expectReleasedBackupToRestore({adapters, services}) {
    const {job, passes, outline} = RELEASED_DOCUMENT;
    await createDirectApi(adapters).putJob(services.account.getSession(), {
        baseRevision: null,
        uploadId: adapters.createId(),
        ...RELEASED_DOCUMENT
    });

    await services.backup.restoreJobs();

    const snapshot = await services.jobs.readJobSnapshot(job.id);
    expect(snapshot).toMatchObject({job, outline});
    expect(snapshot.passes).toMatchObject(
        passes.map(({trimIndex, trimmedAt, points, ...pass}) => ({
            ...pass,
            points: points.t.map((t, index) => ({
                t,
                lat: points.lat[index],
                lon: points.lon[index],
                accuracyM: points.accuracyM[index],
                startsSegment: points.segmentStarts.includes(index)
            }))
        }))
    );
    expect(getCountedPoints(snapshot.passes[2])).toHaveLength(
        passes[2].trimIndex
    );
}
