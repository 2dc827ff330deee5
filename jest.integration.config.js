const {
    transformIgnorePatterns,
    modulePathIgnorePatterns
} = require('./jest.config');

module.exports = {
    testEnvironment: 'node',
    testMatch: ['<rootDir>/__tests__/integration/**/*.test.js'],
    modulePathIgnorePatterns,
    transformIgnorePatterns,
    maxWorkers: 1,
    testTimeout: 180000
};
