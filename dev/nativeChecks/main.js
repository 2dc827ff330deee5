// Checks what can be checked of the phone build without an SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
    checkAndroidImages,
    checkAndroidManifest,
    checkAndroidSigning
} from './androidProject';
import {checkBundle} from './bundle';
import {
    checkInfoPropertyList,
    checkIosIcons,
    checkXcodeProject
} from './iosProject';
import {checkAutolinking, checkCodegen, checkPatches} from './linking';
import {PLATFORMS} from './project';
import {checkProjectSyntax, checkTemplateNames} from './syntax';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'swathline-native-'));

const CHECKS = [
    ['The patches apply', checkPatches],
    ['The project files parse', checkProjectSyntax],
    ['No template name remains', checkTemplateNames],
    ['android: the manifest is complete', checkAndroidManifest],
    ['android: every referenced image exists', checkAndroidImages],
    ['android: only debug builds use the debug key', checkAndroidSigning],
    ['ios: Info.plist is complete', checkInfoPropertyList],
    ['ios: the project has its resources and version', checkXcodeProject],
    ['ios: the icons have their sizes and no alpha channel', checkIosIcons],
    ['Every native dependency is autolinked', checkAutolinking],
    ...PLATFORMS.flatMap(platform => [
        [
            `${platform}: codegen covers every library`,
            () => checkCodegen(platform, outputDirectory)
        ],
        [
            `${platform}: the release bundle compiles and has no development code`,
            () => checkBundle(platform, outputDirectory)
        ]
    ])
];

for (const [description, runCheck] of CHECKS) {
    try {
        runCheck();
        console.log(`PASS ${description}`);
    } catch (error) {
        console.error(`FAIL ${description}`);
        console.error(error.stdout ?? '', error.message);
        process.exitCode = 1;
    }
}

rmSync(outputDirectory, {recursive: true});
