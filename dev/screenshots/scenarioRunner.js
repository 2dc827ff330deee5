import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
    assertNoPageError,
    launchBrowser,
    loadPreview,
    openPage
} from '../browser';
import {waitUntilRendered} from '../browser/waitUntilRendered';
import {startServer} from '../server/startServer';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** The device options of each screenshot variant. */
export const VARIANTS = {
    phone: {viewport: {width: 390, height: 844}},
    small: {viewport: {width: 360, height: 640}},
    landscape: {viewport: {width: 844, height: 390}},
    tablet: {viewport: {width: 820, height: 1180}},
    'large-text': {viewport: {width: 390, height: 844}, textScale: 1.3}
};

/** The scenarios of the files whose name passes `isIncluded`, each with `id` '<file>/<name>'. */
export function listScenarios(isIncluded = () => true) {
    return readdirSync(SCENARIO_DIRECTORY)
        .filter(fileName => fileName.endsWith('.js'))
        .map(fileName => path.basename(fileName, '.js'))
        .filter(isIncluded)
        .flatMap(feature =>
            require(path.join(SCENARIO_DIRECTORY, feature)).default.map(
                scenario => ({
                    ...scenario,
                    id: `${feature}/${scenario.name}`
                })
            )
        );
}

/** Starts Chromium, and the dev server when a scenario first needs it. */
export async function startScenarioRunner(preview) {
    const browser = await launchBrowser();
    // A page that has run the app before keeps its compiled code, and loads it in half the time.
    const idlePages = [];
    let serverStart = null;

    async function acquireReusablePage(options) {
        const page = idlePages.pop();
        if (page) {
            await page.setViewportSize(options.viewport);
            return page;
        }
        const newPage = await openPage(browser, options);
        await newPage.addInitScript(() => {
            localStorage.clear();
            sessionStorage.clear();
        });
        return newPage;
    }

    async function releaseReusablePage(page) {
        await page.mouse.up();
        await page.unrouteAll({behavior: 'ignoreErrors'});
        idlePages.push(page);
    }

    async function arrangeScenario(page, scenario, options) {
        if (scenario.needsServer) {
            serverStart ??= startServer(['--tile-url', preview.aerialTileUrl]);
        }
        const server = scenario.needsServer ? await serverStart : null;
        await loadPreview(page, {...options, preview, serverUrl: server?.url});
        await scenario.arrange(page, {server, preview});
        await waitUntilRendered(page);
        await assertNoPageError(page);
    }

    return {
        /**
         * Arranges `scenario` on a new device and resolves to the result of `inspectPage(page)`.
         * `deviceScaleFactor` must be the same in each call.
         */
        async runScenario(
            scenario,
            {inspectPage, onFailure, ...deviceOptions}
        ) {
            const options = {
                ...VARIANTS.phone,
                ...deviceOptions,
                ...scenario.options
            };
            const isReusable = !scenario.needsServer && !options.isPersistent;
            const page = await (isReusable
                ? acquireReusablePage(options)
                : openPage(browser, options));
            try {
                await arrangeScenario(page, scenario, options);
                const result = await inspectPage(page);
                await (isReusable ? releaseReusablePage(page) : page.close());
                return result;
            } catch (error) {
                await onFailure?.(page);
                // An uncaught error explains a timeout better than the timeout does.
                const [pageError] = await page.pageErrors();
                await page.close();
                throw pageError ?? error;
            }
        },

        async stop() {
            await browser.close();
            await (await serverStart)?.stop();
        }
    };
}
