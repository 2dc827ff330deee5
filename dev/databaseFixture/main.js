// Stores a device and a server as this release leaves them, for later releases to open.
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {version as appVersion} from '../../app.json';
import {createApplication} from '../../createApplication';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {encodeJobDocument} from '../../services/backup/jobDocument';
import {createFakeAdapters} from '../fakes/createFakeAdapters';
import {startRestartableServer} from '../server/startRestartableServer';
import {populateDevice} from './populateDevice';

const OUTPUT_DIRECTORY = path.join(
    __dirname,
    '../../__tests__/fixtures/releases',
    appVersion
);
const EMAIL = 'operator@example.com';
const PREFERENCES_KEY = 'persist:preferences';
const DOCUMENT_KINDS = ['field', 'flag', 'guidanceLine', 'implement', 'mix'];
const BACKUP_JOB_NAMES = ['Trimmed', 'Excluded', 'Sprayer', 'Entered'];
const EXPIRING_TABLES = [
    'access_grants',
    'rate_limit_windows',
    'sign_in_tokens'
];
// Comments, psql commands and session settings, which depend on PostgreSQL's version.
const DUMP_PREAMBLE_PATTERN =
    /^(--|\\|SET |SELECT pg_catalog\.set_config).*\n/gm;

const writeFixture = (fileName, content) =>
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);

function dumpDatabase(databaseUrl) {
    const dump = execFileSync(
        'pg_dump',
        [
            '--column-inserts',
            '--no-owner',
            '--no-privileges',
            ...EXPIRING_TABLES.map(name => `--exclude-table-data=${name}`),
            databaseUrl
        ],
        {encoding: 'utf8'}
    );
    return dump.replace(DUMP_PREAMBLE_PATTERN, '').replace(/\n{3,}/g, '\n\n');
}

/** What this release reads from its own database, which later releases must reproduce. */
async function readManifest({services, adapters}, sharePaths) {
    const jobs = [];
    for (const job of await services.jobs.listJobs()) {
        jobs.push({job, passes: await services.jobs.listPasses(job.id)});
    }
    const documents = {};
    for (const kind of DOCUMENT_KINDS) {
        documents[kind] = await services.documents
            .getCollection(kind)
            .listDocuments();
    }
    const preferences = {
        [PREFERENCES_KEY]: await adapters.preferenceStorage.getItem(
            PREFERENCES_KEY
        )
    };
    return {email: EMAIL, preferences, sharePaths, jobs, documents};
}

async function encodeBackups({services, adapters}) {
    const backups = [];
    for (const {id, name} of await services.jobs.listJobs()) {
        if (BACKUP_JOB_NAMES.includes(name)) {
            const snapshot = await services.jobs.readJobSnapshot(id);
            backups.push(encodeJobDocument(snapshot, adapters.clock));
        }
    }
    return backups;
}

async function writeFixtures(server) {
    const application = createApplication(
        await createFakeAdapters({
            httpAdapter: 'http',
            configuration: {serverUrl: server.url}
        })
    );
    await application.launchServices();
    application.store.dispatch(preferencesChanged({hasSeenWarnings: true}));
    await server.signIn(application.services.account, EMAIL);
    const sharePaths = await populateDevice(application);
    await application.persistor.flush();
    const manifest = await readManifest(application, sharePaths);
    const backups = await encodeBackups(application);
    application.dispose();

    // Fails if the directory exists, so that a released version's fixtures are never replaced.
    mkdirSync(OUTPUT_DIRECTORY);
    writeFixture('device.sqlite', application.adapters.sqlDriver.exportBytes());
    writeFixture('server.sql', dumpDatabase(server.databaseUrl));
    writeFixture('manifest.json', JSON.stringify(manifest));
    writeFixture('backups.json', JSON.stringify(backups));
    console.log(`Wrote ${OUTPUT_DIRECTORY}`);
}

startRestartableServer().then(server =>
    writeFixtures(server).finally(server.stop)
);
