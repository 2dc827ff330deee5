import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {findFreePort} from '../start/findFreePort';
import {spawnPython} from './python';
import {startServerProcess} from './startServer';

// A killed server cannot drop its database, so this process owns it until its input closes.
const DATABASE_OWNER_SCRIPT = `
import sys
from pathlib import Path
import psycopg
from dev.databases import create_temporary_database

with create_temporary_database() as database_url:
    for dump_path in sys.argv[1:]:
        with psycopg.connect(database_url) as connection:
            connection.execute(Path(dump_path).read_text(encoding="utf-8"))
    print(database_url, flush=True)
    sys.stdin.read()
`;

async function createTemporaryDatabase(dumpPaths) {
    const python = spawnPython(['-c', DATABASE_OWNER_SCRIPT, ...dumpPaths], {
        stdio: ['pipe', 'pipe', 'inherit']
    });
    for await (const url of createInterface({input: python.stdout})) {
        return {
            url,
            async dropDatabase() {
                python.stdin.end();
                await once(python, 'exit');
            }
        };
    }
    throw new Error('The temporary database was not created');
}

/**
 * Like `startServer`, with `killServer`, which is SIGKILL, and `restartServer` on the same port and database.
 *
 * @param {string} [options.dumpPath] an SQL file that is loaded before the migrations run
 */
export async function startRestartableServer({dumpPath} = {}) {
    const database = await createTemporaryDatabase(dumpPath ? [dumpPath] : []);
    const options = {
        port: await findFreePort(),
        environment: {DATABASE_URL: database.url}
    };
    let server = await startServerProcess(options);

    return {
        ...server,
        databaseUrl: database.url,
        killServer: () => server.stop('SIGKILL'),
        async restartServer() {
            server = await startServerProcess(options);
        },
        async stop() {
            await server.stop();
            await database.dropDatabase();
        }
    };
}
