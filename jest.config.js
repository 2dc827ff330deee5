// Packages that ship untranspiled React Native source, which only Babel can read.
const BABEL_PACKAGES = ['(jest-)?react-native[^/]*', '@react-native[^/]*'];

// Packages that ship ES modules. esbuild converts them many times faster.
const ESBUILD_PACKAGES = [
    '@react-navigation',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
    '@exodus',
    'clipper2-ts',
    'fast-xml-builder',
    'immer',
    'react-redux',
    'standard-navigation',
    'uuid'
];

const ESBUILD_TRANSFORMER = '<rootDir>/__tests__/support/esbuildTransformer.js';

const COMMON_OPTIONS = {
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    transformIgnorePatterns: [
        `node_modules/(?!(${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join(
            '|'
        )})/)`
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
    transform: {'\\.js$': ESBUILD_TRANSFORMER}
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
            transform: {
                [`node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.js$`]:
                    ESBUILD_TRANSFORMER
            },
            // As Metro resolves it. Gesture Handler imports from `src`, so `main` would load a second copy.
            moduleNameMapper: {
                '^react-native-reanimated$':
                    '<rootDir>/node_modules/react-native-reanimated/src/index'
            },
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
