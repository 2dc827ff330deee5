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

// It sets its own state from a timer, which no test can wrap in `act`.
const logConsoleError = console.error;
console.error = (message, ...values) => {
    if (!(values[0] === 'BottomTabView' && message.includes('act(...)'))) {
        logConsoleError(message, ...values);
    }
};
