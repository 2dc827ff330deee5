import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {PLATFORMS, readJson, resolvePath, runPackageCommand} from './project';

const APPLICATION_ID = 'com.swathline.app';

const listNativeDependencies = () =>
    Object.keys(readJson('package.json').dependencies).filter(name =>
        existsSync(resolvePath('node_modules', name, 'android/build.gradle'))
    );

export function checkAutolinking() {
    const {project, dependencies} = JSON.parse(
        runPackageCommand('react-native', ['config'])
    );

    assert.equal(project.android.applicationId, APPLICATION_ID);
    assert.match(project.ios.xcodeProject.name, /^Swathline\./);
    for (const name of listNativeDependencies()) {
        for (const platform of PLATFORMS) {
            assert(
                dependencies[name]?.platforms[platform],
                `Dependency is not linked: name=${name}, platform=${platform}`
            );
        }
    }
}

const listCodegenLibraries = () =>
    listNativeDependencies()
        .map(name => readJson('node_modules', name, 'package.json'))
        .map(({codegenConfig}) => codegenConfig)
        .filter(config => config && !config.includesGeneratedCode)
        .map(config => config.name);

export function checkCodegen(platform, outputDirectory) {
    const outputPath = path.join(outputDirectory, `codegen-${platform}`);
    runPackageCommand('react-native', [
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${outputPath}`
    ]);

    const generatedNames = readdirSync(outputPath, {recursive: true}).map(
        entry => path.parse(entry).name
    );
    assert.deepEqual(
        listCodegenLibraries().filter(name => !generatedNames.includes(name)),
        []
    );
}

/** A warning means that a patch was made for another version of its package. */
export function checkPatches() {
    runPackageCommand('patch-package', ['--error-on-fail', '--error-on-warn']);
}
