import {launchBrowser} from '../../dev/browser';
import {startServer} from '../../dev/server/startServer';

/** The addresses of the preview that startSharedPreview serves. */
export const getSharedPreview = () => JSON.parse(process.env.PREVIEW_ADDRESSES);

/**
 * Runs Chromium and optionally the dev server for one test file.
 * The result has `preview`, `browser` and `server` once `beforeAll` has run.
 */
export function setUpBrowser({needsServer = false} = {}) {
    const environment = {};

    beforeAll(async () => {
        environment.preview = getSharedPreview();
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
        await environment.server?.stop();
    });

    return environment;
}
