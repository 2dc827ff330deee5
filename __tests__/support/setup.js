import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';

import '../../i18n';

// The suites share the processor, so one render can take more than the default second.
configure({asyncUtilTimeout: 10000});

// The preset's is a mock, which would record each of React's many calls.
performance.now = Date.now;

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
