import {
    listScenarios,
    startScenarioRunner,
    VARIANTS
} from '../../dev/screenshots/scenarioRunner';
import {getSharedPreview} from '../support/setUpBrowser';

const MINIMUM_MAP_HEIGHT_SHARE = 0.4;
const SCENARIOS = listScenarios(feature => feature === 'cab');

let runner;

beforeAll(async () => {
    runner = await startScenarioRunner(getSharedPreview());
});

afterAll(() => runner?.stop());

const inspectScenario = (name, variant, inspectPage) =>
    runner.runScenario(
        SCENARIOS.find(scenario => scenario.name === name),
        {...VARIANTS[variant], deviceScaleFactor: 0.25, inspectPage}
    );

/** The share of the screen's height between the alert and the controls below the map. */
async function measureMapHeightShare(page) {
    const [alertBottom, windowBottom] = await Promise.all(
        ['driving-alert', 'map-window'].map(async testId => {
            const {y, height} = await page.getByTestId(testId).boundingBox();
            return y + height;
        })
    );
    return (windowBottom - alertBottom) / page.viewportSize().height;
}

describe.each(['phone', 'small'])('at the size %s', variant => {
    test.each([
        'everything-on',
        'everything-on-road-offer',
        'everything-on-overlap-alert'
    ])('cab/%s: the map keeps 40%% of the height', async name => {
        expect(
            await inspectScenario(name, variant, measureMapHeightShare)
        ).toBeGreaterThanOrEqual(MINIMUM_MAP_HEIGHT_SHARE);
    });
});

test.concurrent.each(['phone', 'small', 'landscape'])(
    'cab/nothing-on: Flag does not move as Center appears, at the size %s',
    async variant => {
        const [before, after] = await inspectScenario(
            'nothing-on',
            variant,
            async page => {
                const getButton = name => page.getByRole('button', {name});
                const box = await getButton('Drop a flag').boundingBox();
                const {width, height} = page.viewportSize();
                await page.mouse.move(width / 2, height / 2);
                await page.mouse.down();
                await page.mouse.move(width / 2 + 60, height / 2, {steps: 4});
                await page.mouse.up();
                await getButton('Center the map').waitFor();
                return [box, await getButton('Drop a flag').boundingBox()];
            }
        );

        expect(after).toEqual(before);
    }
);
