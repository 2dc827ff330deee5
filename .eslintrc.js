const {readdirSync} = require('node:fs');
const path = require('node:path');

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
    hooks: ['reducers', 'utils'],
    screens: ['geometry', 'hooks', 'reducers', 'utils'],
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

// The directories of screens/, except the shared components.
const FEATURES = readdirSync(path.join(__dirname, 'screens'), {
    withFileTypes: true
})
    .filter(entry => entry.isDirectory() && entry.name !== 'components')
    .map(entry => entry.name);

// The features that others may import. One of these may import only those before it, so that
// features form no cycle.
const SHARED_FEATURES = [
    'map',
    'tank',
    'driving',
    'boundary',
    'boundaryDrive',
    'guidanceLines',
    'export',
    'backup',
    'jobs',
    'fields',
    'implements',
    'jobForm',
    'record',
    'passes',
    'account',
    'welcome',
    'more'
];

function createFeatureOrderZone(feature) {
    const index = SHARED_FEATURES.indexOf(feature);
    const allowedFeatures =
        index < 0 ? SHARED_FEATURES : SHARED_FEATURES.slice(0, index);
    return {
        target: `./screens/${feature}`,
        from: FEATURES.filter(
            other => other !== feature && !allowedFeatures.includes(other)
        ).map(other => `./screens/${other}`),
        message: 'See SHARED_FEATURES in .eslintrc.js.'
    };
}

const createFeatureInternalsZone = feature => ({
    target: [
        './routes',
        ...FEATURES.filter(other => other !== feature).map(
            other => `./screens/${other}`
        )
    ],
    from: [`./screens/${feature}/components`, `./screens/${feature}/hooks`],
    message: `Move what other features use to the top level of screens/${feature}.`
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
    // The import rules read the exports of this project's files only.
    settings: {'import/ignore': ['node_modules']},
    rules: {
        'import/default': 'error',
        'import/named': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        // The bundlers resolve packages, and the preview's `?url` assets.
        'import/no-unresolved': ['error', {ignore: ['^[^.]', '\\?url$']}],
        'import/no-restricted-paths': [
            'error',
            {
                zones: [
                    ...Object.keys(ALLOWED_LAYERS).map(createLayerZone),
                    ...FEATURES.map(createFeatureInternalsZone),
                    ...FEATURES.map(createFeatureOrderZone),
                    {
                        target: './screens/components',
                        from: FEATURES.map(feature => `./screens/${feature}`)
                    },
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
