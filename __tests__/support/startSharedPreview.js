import {startPreviewServer} from '../../dev/browser/startPreviewServer';

/** Jest's globalSetup: builds the preview once, and gives its addresses to the workers. */
export default async function startSharedPreview() {
    const {stop, ...addresses} = await startPreviewServer();
    process.env.PREVIEW_ADDRESSES = JSON.stringify(addresses);
    global.stopSharedPreview = stop;
}
