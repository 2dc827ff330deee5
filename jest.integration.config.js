const {
    transformIgnorePatterns,
    modulePathIgnorePatterns
} = require('./jest.config');

module.exports = {
    testEnvironment: 'node',
    testMatch: ['<rootDir>/__tests__/integration/**/*.test.js'],
    modulePathIgnorePatterns,
    transformIgnorePatterns,
    globalSetup: '<rootDir>/__tests__/support/startSharedPreview.js',
    globalTeardown: '<rootDir>/__tests__/support/stopSharedPreview.js',
    // A worker also keeps Chromium or the server busy.
    maxWorkers: '50%',
    maxConcurrency: 3,
    testTimeout: 180000
};
