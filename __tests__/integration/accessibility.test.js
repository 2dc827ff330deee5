import {
    listScenarios,
    startScenarioRunner
} from '../../dev/screenshots/scenarioRunner';
import {findControlViolations} from '../support/findControlViolations';

const MINIMUM_TARGET_SIZE = 64;
// The scenarios that need the server show its web pages, which have no gloved user.
const APP_SCENARIOS = listScenarios().filter(({needsServer}) => !needsServer);

let runner;

beforeAll(async () => {
    runner = await startScenarioRunner();
});

afterAll(() => runner?.stop());

test.each(APP_SCENARIOS)(
    '$id: every control has a role, a label and a 64 pt target',
    async scenario => {
        const violations = await runner.runScenario(scenario, {
            inspect: page =>
                page.evaluate(findControlViolations, MINIMUM_TARGET_SIZE)
        });

        expect(violations).toEqual([]);
    }
);
