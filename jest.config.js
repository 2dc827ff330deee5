// Packages that ship ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
    '@cantoo',
    '@exodus',
    'clipper2-ts',
    'fast-xml-builder',
    'immer',
    'react-redux',
    'standard-navigation',
    'uuid'
];

const COMMON_OPTIONS = {
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`
    ],
    // Reading a global in Jest's sandbox is slow; geometry runs four times faster with these injected.
    sandboxInjectedGlobals: [
        'Array',
        'Boolean',
        'Error',
        'Infinity',
        'JSON',
        'Math',
        'Number',
        'Object',
        'String',
        'Uint8Array'
    ]
};

const NODE_OPTIONS = {
    ...COMMON_OPTIONS,
    transform: {'\\.js$': '<rootDir>/__tests__/support/esbuildTransformer.js'}
};

const createBrowserProject = directory => ({
    ...NODE_OPTIONS,
    displayName: directory,
    testMatch: [`<rootDir>/__tests__/${directory}/**/*.test.js`],
    globalSetup: '<rootDir>/__tests__/support/startSharedServers.js',
    globalTeardown: '<rootDir>/__tests__/support/stopSharedServers.js'
});

module.exports = {
    projects: [
        {
            ...NODE_OPTIONS,
            displayName: 'logic',
            testMatch: ['<rootDir>/__tests__/**/*.test.js'],
            testPathIgnorePatterns: [
                '<rootDir>/__tests__/(integration|native|sweeps)/',
                '\\.ui\\.test\\.js$'
            ],
            setupFiles: ['<rootDir>/i18n.js']
        },
        {
            ...COMMON_OPTIONS,
            displayName: 'ui',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            testMatch: [
                '<rootDir>/__tests__/**/*.ui.test.js',
                '<rootDir>/__tests__/native/*.test.js'
            ],
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js']
        },
        createBrowserProject('integration'),
        createBrowserProject('sweeps')
    ],
    testSequencer: '<rootDir>/__tests__/support/Sequencer.js',
    maxConcurrency: 4,
    testTimeout: 180000
};
