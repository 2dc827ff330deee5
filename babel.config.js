module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    env: {
        // Jest runs CommonJS, where import() is not available.
        test: {plugins: ['@babel/plugin-transform-dynamic-import']}
    }
};
