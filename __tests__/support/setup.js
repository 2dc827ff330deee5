import '@shopify/flash-list/jestSetup';

import '../../i18n';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);

// These set their own state from a timer, which no test can wrap in `act`.
const TIMER_COMPONENTS = ['BottomTabView', 'GuidanceShapes'];
const logConsoleError = console.error;
console.error = (message, ...values) => {
    if (
        !(TIMER_COMPONENTS.includes(values[0]) && message.includes('act(...)'))
    ) {
        logConsoleError(message, ...values);
    }
};
