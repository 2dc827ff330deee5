import assert from 'node:assert/strict';
import path from 'node:path';
import {readJson, resolvePath, runCommand, runPackageCommand} from './project';

const HERMESC_BY_HOST = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc'
};
const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__'];

/** The modules of a bundle's indexed source map, relative to the project's root. */
const readBundledPaths = sourceMapPath =>
    readJson(sourceMapPath)
        .sections.flatMap(section => section.map.sources)
        .map(source => path.relative(resolvePath(), resolvePath(source)));

export function checkBundle(platform, outputDirectory) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;

    // The flags of a release build, which leaves minification to hermesc.
    runPackageCommand('react-native', [
        'bundle',
        '--entry-file=index.js',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`
    ]);

    const bundledPaths = readBundledPaths(sourceMapPath);
    assert(
        bundledPaths.includes('index.js'),
        `The source map does not list index.js: path=${sourceMapPath}`
    );
    assert.deepEqual(
        bundledPaths.filter(bundledPath =>
            DEVELOPMENT_DIRECTORIES.includes(bundledPath.split(path.sep)[0])
        ),
        []
    );

    runCommand(
        resolvePath(
            'node_modules/hermes-compiler/hermesc',
            HERMESC_BY_HOST[process.platform]
        ),
        ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]
    );
}
