/** Jest's globalTeardown. */
export default () => global.stopSharedPreview();
