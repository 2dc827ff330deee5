import {
    listScenarios,
    startScenarioRunner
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

const listViolations = scenario =>
    runner.runScenario(scenario, {
        inspect: page =>
            page.evaluate(findControlViolations, MINIMUM_TARGET_SIZE)
    });

test.concurrent.each(APP_SCENARIOS)(
    '$id: every control has a role, a label and a 64 pt target',
    async scenario => {
        expect(await listViolations(scenario)).toEqual([]);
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

    expect(await listViolations(scenario)).toEqual([
        '"Roleless" has no role',
        expect.stringContaining('has no label'),
        '"Small" is 64 x 44'
    ]);
});
