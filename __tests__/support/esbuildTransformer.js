const {transformSync} = require('esbuild');

/** Jest's transformer for the projects that load no React Native source, which only Babel can read. */
module.exports = {
    process: (source, sourcefile) =>
        transformSync(source, {
            sourcefile,
            format: 'cjs',
            sourcemap: true,
            supported: {'dynamic-import': false}
        })
};
