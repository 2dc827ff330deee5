import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
    assertNoPageError,
    launchBrowser,
    loadPreview,
    openPage
} from '../browser';
import {startServer} from '../server/startServer';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
// Sheets and dialogs have finished sliding in after this time.
const TRANSITION_DURATION_MS = 500;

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

/** Returns a set that holds the page's unfinished requests for map imagery. */
function trackTileRequests(page, tileServerUrl) {
    const requests = new Set();
    page.on('request', request => {
        const isImagery =
            request.url().startsWith(tileServerUrl) &&
            request.resourceType() === 'image';
        if (isImagery) {
            requests.add(request);
        }
    });
    page.on('requestfinished', request => requests.delete(request));
    page.on('requestfailed', request => requests.delete(request));
    return requests;
}

async function waitUntilSettled(page, tileRequests) {
    do {
        await page.waitForTimeout(TRANSITION_DURATION_MS);
    } while (tileRequests.size > 0);
    await page
        .locator('.maplibregl-map[aria-busy=true]:visible')
        .first()
        .waitFor({state: 'hidden'});
}

/** Starts Chromium, and the dev server when a scenario first needs it. */
export async function startScenarioRunner(preview) {
    const browser = await launchBrowser();
    let server = null;

    async function arrangeScenario(page, scenario, options) {
        if (scenario.needsServer) {
            server ??= await startServer(['--tile-url', preview.aerialTileUrl]);
        }
        const serverUrl = scenario.needsServer ? server.url : undefined;
        const tileRequests = trackTileRequests(page, preview.tileServerUrl);
        await loadPreview(page, {...options, preview, serverUrl});
        await scenario.arrange(page, {server, preview});
        await waitUntilSettled(page, tileRequests);
    }

    return {
        /** Arranges `scenario` on a new device and resolves to the result of `inspect(page)`. */
        async runScenario(scenario, {inspect, onFailure, ...deviceOptions}) {
            const options = {...deviceOptions, ...scenario.options};
            const page = await openPage(browser, options);
            try {
                await arrangeScenario(page, scenario, options);
                await assertNoPageError(page);
                return await inspect(page);
            } catch (error) {
                await onFailure?.(page);
                // An uncaught error explains a timeout better than the timeout does.
                await assertNoPageError(page);
                throw error;
            } finally {
                await page.close();
            }
        },

        async stop() {
            await browser.close();
            await server?.stop();
        }
    };
}
