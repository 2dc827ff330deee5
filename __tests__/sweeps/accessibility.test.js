import {waitUntilRendered} from '../../dev/browser/waitUntilRendered';
import {
    listScenarios,
    startScenarioRunner,
    VARIANTS
} from '../../dev/screenshots/scenarioRunner';
import {findControlViolations} from '../support/findControlViolations';
import {getSharedPreview} from '../support/setUpBrowser';

const MINIMUM_TARGET_SIZE = 64;
// The scenarios that need the server show its web pages, which have no gloved user.
const APP_SCENARIOS = listScenarios().filter(({needsServer}) => !needsServer);

let runner;

beforeAll(async () => {
    runner = await startScenarioRunner(getSharedPreview());
});

afterAll(() => runner?.stop());

/** The violations of the arranged state, on the phone and then resized to each other variant. */
async function findViolationsByVariant(page) {
    const violationsByVariant = {};
    for (const variant of ['phone', 'small', 'landscape']) {
        await page.setViewportSize(VARIANTS[variant].viewport);
        await waitUntilRendered(page);
        violationsByVariant[variant] = await page.evaluate(
            findControlViolations,
            MINIMUM_TARGET_SIZE
        );
    }
    return violationsByVariant;
}

const listViolations = scenario =>
    runner.runScenario(scenario, {
        // Layout is the same at any scale, and a low one saves drawing the map without a GPU.
        deviceScaleFactor: 0.25,
        inspectPage: findViolationsByVariant
    });

test.concurrent.each(APP_SCENARIOS)(
    '$id: every control has a role, a label and a 64 pt target',
    async scenario => {
        expect(await listViolations(scenario)).toEqual({
            phone: [],
            small: [],
            landscape: []
        });
    }
);

test('the check reports a missing role, a missing label and a small target', async () => {
    const scenario = {
        arrange: page =>
            page.setContent(`
                <div style="cursor: pointer; height: 64px">Roleless</div>
                <button style="width: 64px; height: 64px"></button>
                <button style="width: 64px; height: 44px">Small</button>`)
    };

    const {phone} = await listViolations(scenario);

    expect(phone).toEqual([
        '"Roleless" has no role',
        expect.stringContaining('has no label'),
        '"Small" is 64 x 44'
    ]);
});
