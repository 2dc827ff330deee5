const UI_PACKAGES = [
    'react',
    'react-native',
    'react-redux',
    'react-i18next',
    '@react-navigation/*'
];
const NATIVE_PACKAGES = [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-background-actions',
    'react-native-config',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share'
];

// The top-level directories that each layer may import, besides its own.
const ALLOWED_LAYERS = {
    utils: [],
    api: ['utils'],
    database: ['utils'],
    geometry: ['utils'],
    exporters: ['geometry', 'utils'],
    importers: ['geometry', 'utils'],
    services: [
        'api',
        'database',
        'exporters',
        'geometry',
        'importers',
        'utils'
    ],
    reducers: ['utils'],
    store: ['reducers'],
    hooks: ['reducers', 'screens', 'utils'],
    screens: ['geometry', 'hooks', 'reducers', 'routes', 'utils'],
    routes: ['hooks', 'reducers', 'screens'],
    native: ['geometry', 'utils']
};
const UI_LAYERS = ['hooks', 'screens', 'routes', 'native'];
const LAYERS = [...Object.keys(ALLOWED_LAYERS), 'dev'];

const getForbiddenPackages = layer => [
    ...(UI_LAYERS.includes(layer) ? [] : UI_PACKAGES),
    ...(layer === 'native' ? [] : NATIVE_PACKAGES)
];

const createLayerZone = layer => ({
    target: `./${layer}`,
    from: LAYERS.filter(
        other => other !== layer && !ALLOWED_LAYERS[layer].includes(other)
    ).map(other => `./${other}`)
});

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['import'],
    env: {es2022: true},
    globals: {performance: 'readonly', TextDecoder: 'readonly'},
    ignorePatterns: [
        '/android/',
        '/ios/',
        '/coverage/',
        '.venv/',
        '*.d.ts',
        '!.eslintrc.js',
        '!.prettierrc.js'
    ],
    rules: {
        'import/no-restricted-paths': [
            'error',
            {
                zones: [
                    ...Object.keys(ALLOWED_LAYERS).map(createLayerZone),
                    {target: './dev', from: './native'},
                    {target: './index.js', from: './dev'},
                    {
                        target: ['./App.js', './createApplication.js'],
                        from: ['./dev', './native']
                    }
                ]
            }
        ],
        'max-lines': ['error', 300],
        'no-unused-vars': ['error', {ignoreRestSiblings: true}]
    },
    overrides: [
        ...Object.keys(ALLOWED_LAYERS).map(layer => ({
            files: [`${layer}/**`],
            rules: {
                'no-restricted-imports': [
                    'error',
                    {patterns: getForbiddenPackages(layer)}
                ]
            }
        })),
        {
            files: ['screens/**', 'routes/**'],
            rules: {'react-native/no-color-literals': 'error'}
        },
        {
            files: ['dev/**', '__tests__/**'],
            env: {browser: true, node: true}
        },
        {files: ['server/**'], env: {browser: true}}
    ]
};
