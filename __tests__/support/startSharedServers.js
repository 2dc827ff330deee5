import {startPreviewServer} from '../../dev/browser/startPreviewServer';
import {startServer} from '../../dev/server/startServer';

/** Jest's globalSetup: starts the preview and the dev server once, and gives their addresses to the workers. */
export default async function startSharedServers() {
    const {stop: stopPreview, ...preview} = await startPreviewServer({
        hasUniformTiles: true
    });
    const server = await startServer(['--tile-url', preview.aerialTileUrl]);
    process.env.PREVIEW_ADDRESSES = JSON.stringify(preview);
    process.env.DEV_SERVER_URL = server.url;
    global.stopSharedServers = () =>
        Promise.all([stopPreview(), server.stop()]);
}
