import {launchBrowser, startPreviewServer} from '../../dev/browser';
import {startServer} from '../../dev/server/startServer';

/**
 * Runs the preview, Chromium and optionally the dev server for one test file.
 * The result has `preview`, `browser` and `server` once `beforeAll` has run.
 */
export function setUpBrowser({needsServer = false} = {}) {
    const environment = {};

    beforeAll(async () => {
        environment.preview = await startPreviewServer();
        environment.browser = await launchBrowser();
        if (needsServer) {
            environment.server = await startServer([
                '--tile-url',
                environment.preview.aerialTileUrl
            ]);
        }
    });

    afterAll(async () => {
        await environment.browser?.close();
        await Promise.all([
            environment.preview?.stop(),
            environment.server?.stop()
        ]);
    });

    return environment;
}
