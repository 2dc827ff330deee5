import path from 'node:path';
import {parseArgs} from 'node:util';
import {startPreviewServer} from '../browser';
import {waitForImagery} from '../browser/waitUntilRendered';
import {listScenarios, startScenarioRunner, VARIANTS} from './scenarioRunner';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DEVICE_SCALE_FACTOR = 2;
const CONCURRENT_PAGE_COUNT = 3;

function listCaptures({only = [''], variant}) {
    if (variant && !VARIANTS[variant]) {
        throw new Error(
            `--variant must be one of ${Object.keys(VARIANTS).join(
                ', '
            )}; got '${variant}'`
        );
    }
    const getVariants = scenario =>
        scenario.hasAllVariants ? Object.keys(VARIANTS) : ['phone'];
    const captures = listScenarios(feature =>
        only.some(text => !text.includes('/') || text.startsWith(`${feature}/`))
    )
        .filter(({id}) => only.some(text => id.includes(text)))
        .flatMap(scenario =>
            (variant ? [variant] : getVariants(scenario)).map(variantName => ({
                scenario,
                variantName
            }))
        );
    if (captures.length === 0) {
        throw new Error(`No scenario matches --only '${only}'`);
    }
    return captures;
}

async function captureScenario(runner, {scenario, variantName}) {
    const name =
        variantName === 'phone' ? scenario.id : `${scenario.id}.${variantName}`;
    const saveScreenshot = (page, fileName) =>
        page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, fileName),
            fullPage: scenario.isFullPage
        });
    try {
        await runner.runScenario(scenario, {
            ...VARIANTS[variantName],
            deviceScaleFactor: DEVICE_SCALE_FACTOR,
            async inspectPage(page) {
                await waitForImagery(page);
                await saveScreenshot(page, `${name}.png`);
            },
            onFailure: page => saveScreenshot(page, `failed/${name}.png`)
        });
        console.log(`screenshots/${name}.png`);
    } catch (error) {
        console.error(`FAILED screenshots/failed/${name}.png\n${error.stack}`);
        process.exitCode = 1;
    }
}

async function captureScreenshots() {
    const {values} = parseArgs({
        options: {
            only: {type: 'string', multiple: true},
            variant: {type: 'string'}
        }
    });
    const captures = listCaptures(values);
    const preview = await startPreviewServer();
    let runner;
    try {
        runner = await startScenarioRunner(preview);
        const captureRemaining = async () => {
            while (captures.length > 0) {
                await captureScenario(runner, captures.shift());
            }
        };
        await Promise.all(
            Array.from({length: CONCURRENT_PAGE_COUNT}, captureRemaining)
        );
    } finally {
        await runner?.stop();
        await preview.stop();
    }
}

captureScreenshots().catch(error => {
    console.error(error.message);
    process.exitCode = 1;
});
