const PHONE_VIEWPORT = {width: 390, height: 844};
const START_TIME = '2026-05-14T15:00:00Z';
const ACTION_TIMEOUT_MS = 60000;

/** Opens a blank page in a new context: another device, with empty storage. */
export async function openPage(
    browser,
    {viewport = PHONE_VIEWPORT, deviceScaleFactor = 1, isMobile = true} = {}
) {
    const page = await browser.newPage({
        viewport,
        deviceScaleFactor,
        isMobile,
        // Also makes the map's camera jump, which saves software rendering.
        reducedMotion: 'reduce',
        locale: 'en-US',
        timezoneId: 'America/Chicago'
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return page;
}

/** Throws the first uncaught error of the page, if it has had one. */
export async function assertNoPageError(page) {
    const [error] = await page.pageErrors();
    if (error) {
        throw error;
    }
}

/** Waits until the app in a page or frame has launched, also after a reload. */
export async function waitForLaunch(frame) {
    await frame.waitForFunction(() => window.swathline);
    await frame.evaluate(() => window.swathline.application.launchServices());
}

/** Loads the app, without frame or panel, into `page`. See `openPreview`. */
export async function loadPreview(
    page,
    {
        preview,
        serverUrl,
        link,
        textScale,
        configuration,
        preferences,
        isPersistent = false
    }
) {
    const parameters = {
        tileServerUrl: preview.tileServerUrl,
        time: START_TIME,
        serverUrl,
        link,
        textScale,
        isPersistent,
        configuration: JSON.stringify(configuration)
    };
    const query = new URLSearchParams(
        Object.entries(parameters).filter(([, value]) => value !== undefined)
    );
    await page.goto(`${preview.url}device.html?${query}`);
    await assertNoPageError(page);
    await waitForLaunch(page);
    await page.evaluate(patch => window.swathline.setPreferences(patch), {
        hasSeenWarnings: true,
        ...preferences
    });
    if (preferences?.hasSeenWarnings !== false) {
        await page.waitForFunction(() =>
            window.swathline.navigationRef.isReady()
        );
    }
}

/**
 * Opens the app on a new simulated device, past the first-launch warnings.
 *
 * @param options.preview the result of startPreviewServer
 * @param [options.serverUrl] a real server; the default is the in-memory backend
 * @param [options.link] the deep link that launches the app
 * @param [options.isPersistent] whether the database and tiles survive a reload
 */
export async function openPreview(browser, options) {
    const page = await openPage(browser, options);
    await loadPreview(page, options);
    return page;
}

/** Loads the framed app with its panel, as `npm run dev` serves it. Resolves to the app's frame. */
export async function loadPanel(page, preview) {
    const query = new URLSearchParams({tileServerUrl: preview.tileServerUrl});
    await page.goto(`${preview.url}?${query}`);
    await page.getByRole('button', {name: 'Drive field'}).waitFor();
    return page.frameLocator('iframe');
}
