const DefaultSequencer = require('@jest/test-sequencer').default;

const isUiTest = ({context}) => context.config.displayName.name === 'ui';

/**
 * Runs one UI test file beside the other projects' files, and the remaining UI files last. The first
 * fills Babel's cache; workers that started on UI files together would each transform React Native.
 */
module.exports = class Sequencer extends DefaultSequencer {
    sort(tests) {
        const sortedTests = super.sort(tests);
        const appTest = sortedTests.find(({path}) =>
            path.endsWith('.ui.test.js')
        );
        const remainingTests = sortedTests.filter(test => test !== appTest);
        return [
            ...(appTest ? [appTest] : []),
            ...remainingTests.filter(test => !isUiTest(test)),
            ...remainingTests.filter(isUiTest)
        ];
    }
};
