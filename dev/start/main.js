import {spawn} from 'node:child_process';
import path from 'node:path';
import {engines} from '../../package.json';
import {
    hasServerPackages,
    MISSING_PACKAGES_MESSAGE,
    spawnPython
} from '../server/python';
import {startTileServer} from '../tiles/tileServer';
import {findFreePort} from './findFreePort';
import {superviseChild} from './superviseChild';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DEFAULT_PORTS = {preview: 5173, server: 8000, metro: 8081};
const CHILD_STDIO = ['ignore', 'pipe', 'pipe'];
const METRO_NODE_VERSION = engines.node.replace('>=', '');

const getLocalUrl = port => `http://127.0.0.1:${port}`;

async function startMetro() {
    const {node: nodeVersion} = process.versions;
    if (
        nodeVersion.localeCompare(METRO_NODE_VERSION, 'en', {numeric: true}) < 0
    ) {
        throw new Error(
            `it needs Node ${METRO_NODE_VERSION} or later, and this is Node ${nodeVersion}.`
        );
    }
    const port = await findFreePort(DEFAULT_PORTS.metro);
    const metro = spawn(
        process.execPath,
        [
            'node_modules/react-native/cli.js',
            'start',
            '--no-interactive',
            '--host=127.0.0.1',
            `--port=${port}`
        ],
        {cwd: PROJECT_DIRECTORY, stdio: CHILD_STDIO}
    );
    await superviseChild(metro, /Welcome to Metro/);
    return getLocalUrl(port);
}

async function startBackupServer({tileUrl, previewUrl}) {
    if (!hasServerPackages()) {
        throw new Error(MISSING_PACKAGES_MESSAGE);
    }
    const port = await findFreePort(DEFAULT_PORTS.server);
    const python = spawnPython(
        [
            '-m',
            'dev',
            `--port=${port}`,
            `--tile-url=${tileUrl}`,
            `--app-link-url=${previewUrl}`
        ],
        {stdio: CHILD_STDIO}
    );
    await superviseChild(python, /Uvicorn running/);
    return getLocalUrl(port);
}

async function startPreview({port, tileServerUrl, serverUrl}) {
    Object.assign(process.env, {
        VITE_TILE_SERVER_URL: tileServerUrl,
        ...(serverUrl && {VITE_SERVER_URL: serverUrl})
    });
    const {createServer} = await import('vite');
    const vite = await createServer({
        configFile: path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mjs'),
        clearScreen: false,
        server: {port, strictPort: true}
    });
    await vite.listen();
}

function printAddress(name, url) {
    if (url) {
        console.log(`  ${name.padEnd(12)} ${url}`);
    }
}

async function startDevelopment() {
    const tileServer = await startTileServer();
    const previewPort = await findFreePort(DEFAULT_PORTS.preview);
    const previewUrl = `${getLocalUrl(previewPort)}/`;
    const [metroUrl, serverUrl] = await Promise.all([
        startMetro().catch(({message}) =>
            console.warn(`Metro is not running: ${message}`)
        ),
        startBackupServer({
            tileUrl: tileServer.aerialTileUrl,
            previewUrl
        }).catch(({message}) =>
            console.warn(
                `The server is not running, so the preview uses an in-memory one.\n${message}`
            )
        )
    ]);
    await startPreview({
        port: previewPort,
        tileServerUrl: tileServer.url,
        serverUrl
    });

    console.log('\nSwathline is running. Ctrl-C stops it.\n');
    printAddress('Preview', previewUrl);
    printAddress('Server', serverUrl);
    printAddress('Mail outbox', serverUrl && `${serverUrl}/dev/outbox`);
    printAddress('Tiles', tileServer.aerialTileUrl);
    printAddress('Metro', metroUrl);
}

// Exiting runs the handlers that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
}

startDevelopment().catch(error => {
    console.error(error.message);
    process.exit(1);
});
