import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx'];
// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [
    ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
    ...SOURCE_EXTENSIONS,
    '.json'
];
const JSX_MODULE_TYPES = {'.js': 'jsx'};

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** React Native allows JSX in `.js` files; Vite expects it in `.jsx` only. */
const jsxPlugin = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: {
            id: {include: /\.js$/, exclude: /node_modules/},
            code: /<\/|\/>/
        },
        handler: (code, id) =>
            transformWithOxc(code, id, {
                lang: 'jsx',
                jsx: {runtime: 'automatic'}
            })
    }
};

export default defineConfig(({mode}) => ({
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    plugins: [jsxPlugin],
    define: {
        __DEV__: JSON.stringify(mode !== 'production'),
        global: 'globalThis'
    },
    resolve: {
        alias: {'react-native': 'react-native-web'},
        extensions: EXTENSIONS
    },
    optimizeDeps: {
        include: ['react/jsx-runtime'],
        rolldownOptions: {
            resolve: {extensions: EXTENSIONS},
            moduleTypes: JSX_MODULE_TYPES
        }
    },
    build: {
        minify: false,
        reportCompressedSize: false,
        chunkSizeWarningLimit: Infinity,
        rolldownOptions: {
            input: [resolvePath('index.html'), resolvePath('device.html')],
            moduleTypes: JSX_MODULE_TYPES,
            // A smaller script loads faster, and stack traces keep their function names.
            output: {minify: {compress: false, mangle: false}}
        }
    },
    server: {host: '127.0.0.1', fs: {allow: [resolvePath('../..')]}},
    preview: {host: '127.0.0.1'}
}));
