/** Jest's globalTeardown. */
export default () => global.stopSharedServers();
