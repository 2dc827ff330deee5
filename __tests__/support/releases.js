import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {createFakePreferenceStorage} from '../../dev/fakes/preferenceStorage';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';

// Each directory was written by the app and the server of that release; see dev/databaseFixture/.
const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');

function readRelease(name) {
    const getPath = fileName => path.join(RELEASES_DIRECTORY, name, fileName);
    const readJson = fileName => JSON.parse(readFileSync(getPath(fileName)));
    const manifest = readJson('manifest.json');
    const jobs = manifest.jobs.map(({job, passes}) => ({
        job,
        // Release 1.0.0 stored a trim in the members that `removedRanges` replaced.
        passes: passes.map(({trimIndex, trimmedAt, ...pass}) => pass)
    }));

    async function createAdapters() {
        const preferenceStorage = createFakePreferenceStorage();
        for (const [key, text] of Object.entries(manifest.preferences)) {
            await preferenceStorage.setItem(key, text);
        }
        const sqlDriver = await createSqlDriver({
            bytes: readFileSync(getPath('device.sqlite'))
        });
        return {preferenceStorage, sqlDriver};
    }

    return {
        ...manifest,
        jobs,
        finishedJobs: jobs.filter(({job}) => job.status === 'finished'),
        getJob: jobName => jobs.find(({job}) => job.name === jobName).job,
        backups: readJson('backups.json'),
        dumpPath: getPath('server.sql'),
        createAdapters
    };
}

/** The rows of `describe.each`. A release's `jobs` and `documents` are as that release read them. */
export const RELEASES = readdirSync(RELEASES_DIRECTORY).map(name => [
    name,
    readRelease(name)
]);

/** Reads the jobs of `entries`, which are `{job, passes}`, in the same form. */
export async function readJobsWithPasses({services: {jobs}}, entries) {
    const listedJobs = await jobs.listJobs();
    return Promise.all(
        entries.map(async ({job}) => ({
            job: listedJobs.find(({id}) => id === job.id),
            passes: await jobs.listPasses(job.id)
        }))
    );
}

export const sumAreasM2 = jobs =>
    jobs.reduce((sum, job) => sum + job.areaM2, 0);
