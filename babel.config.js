module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // clipper2-ts uses `export * as`, which the preset does not transform.
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin'
    ],
    env: {
        // Jest runs CommonJS, where import() is not available.
        test: {plugins: ['@babel/plugin-transform-dynamic-import']}
    }
};
