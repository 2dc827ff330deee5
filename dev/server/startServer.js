import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {findFreePort} from '../start/findFreePort';
import {connectToServer} from './connectToServer';
import {
    hasServerPackages,
    MISSING_PACKAGES_MESSAGE,
    spawnPython
} from './python';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 90000;
const POLL_INTERVAL_MS = 100;

const checkHealth = url =>
    fetch(`${url}/health`).then(
        response => response.ok,
        () => false
    );

const hasExited = child => child.exitCode !== null || child.signalCode !== null;

/** Runs `python -m dev` on `port` and resolves once it is healthy. */
export const startServerProcess = async ({
    port,
    serverArguments = [],
    environment
}) => {
    if (!hasServerPackages()) {
        throw new Error(MISSING_PACKAGES_MESSAGE);
    }
    const url = `http://${HOST}:${port}`;
    const python = spawnPython(
        ['-m', 'dev', '--port', String(port), ...serverArguments],
        {
            env: {...process.env, ...environment},
            stdio: ['ignore', 'ignore', 'pipe']
        }
    );
    let errorOutput = '';
    python.stderr.on('data', chunk => {
        errorOutput += chunk;
    });

    const stop = async (signal = 'SIGINT') => {
        if (!hasExited(python)) {
            python.kill(signal);
            await once(python, 'exit');
        }
    };

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await checkHealth(url))) {
        if (hasExited(python) || Date.now() > deadline) {
            await stop();
            throw new Error(
                `The dev server did not start at ${url}:\n${errorOutput}`
            );
        }
        await sleep(POLL_INTERVAL_MS);
    }

    return {...connectToServer(url), stop};
};

/**
 * Starts the dev server on a free port with a temporary database, which `stop` drops.
 * `serverArguments` are further options of `python -m dev`.
 */
export const startServer = async (serverArguments = []) =>
    startServerProcess({
        port: await findFreePort(),
        serverArguments: ['--temporary-database', ...serverArguments]
    });
