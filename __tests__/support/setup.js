import '@shopify/flash-list/jestSetup';

import '../../i18n';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);

// The tab navigator sets its own state from a timer after it mounts, which no test can wrap in `act`.
const logConsoleError = console.error;
console.error = (message, ...values) => {
    if (!(values[0] === 'BottomTabView' && message.includes('act(...)'))) {
        logConsoleError(message, ...values);
    }
};
