import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/**
 * Serves a fresh production build of the preview, and tiles. A build, unlike Vite's dev
 * server, never reloads a page when a source file changes.
 *
 * @param [options.hasUniformTiles] `isUniform` of startTileServer
 * @returns {Promise<{url, tileServerUrl, aerialTileUrl, stop}>}
 */
export async function startPreviewServer({hasUniformTiles = false} = {}) {
    const childArguments = hasUniformTiles ? ['--uniform-tiles'] : [];
    const child = fork(
        path.join(__dirname, 'servePreview.js'),
        childArguments,
        {
            execArgv: ['--import', 'tsx'],
            env: {
                ...process.env,
                NODE_ENV: 'production'
            }
        }
    );
    const exit = once(child, 'exit');
    const [addresses] = await Promise.race([
        once(child, 'message'),
        exit.then(([exitCode]) => {
            throw new Error(
                `The preview build failed with exit code ${exitCode}`
            );
        })
    ]);

    return {
        ...addresses,
        async stop() {
            child.kill('SIGINT');
            await exit;
        }
    };
}
