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

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/__tests__/integration/'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`
    ],
    testTimeout: 60000
};
