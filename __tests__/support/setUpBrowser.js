import {launchBrowser, openPage, openPreview} from '../../dev/browser';

// Layout is the same at any scale, and a low one saves drawing the map without a GPU.
const DEVICE_OPTIONS = {deviceScaleFactor: 0.25};

/** The addresses of the preview that startSharedServers serves. */
export const getSharedPreview = () => JSON.parse(process.env.PREVIEW_ADDRESSES);

/** Runs Chromium for one test file. The result has `preview`, and the functions that open a page in it. */
export function setUpBrowser() {
    const preview = getSharedPreview();
    let browser;

    beforeAll(async () => {
        browser = await launchBrowser();
    });

    afterAll(() => browser?.close());

    return {
        preview,
        openPage: options => openPage(browser, {...DEVICE_OPTIONS, ...options}),
        openPreview: options =>
            openPreview(browser, {...DEVICE_OPTIONS, preview, ...options})
    };
}
