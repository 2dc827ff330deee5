import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {parse as parsePropertyList} from 'plist';
import {PNG} from 'pngjs';
import xcode from 'xcode';
import {readJson, readText, resolvePath} from './project';

const ICON_DIRECTORY = 'ios/Swathline/Images.xcassets/AppIcon.appiconset';
// The other fonts are only read as files, for the PDF.
const SCREEN_FONT_FAMILY = 'Poppins';
const USAGE_DESCRIPTION_KEYS = [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationTemporaryUsageDescriptionDictionary',
    'NSLocationWhenInUseUsageDescription',
    // react-native-share and react-native-fs link the Photos framework, and App
    // Store Connect refuses such a build without this key.
    'NSPhotoLibraryUsageDescription',
    // Likewise for the recording API that react-native-audio-api links.
    'NSMicrophoneUsageDescription'
];

const listFontFiles = () =>
    readdirSync(resolvePath('assets/fonts')).filter(name =>
        name.endsWith('.ttf')
    );

export function checkInfoPropertyList() {
    const info = parsePropertyList(readText('ios/Swathline/Info.plist'));

    assert.deepEqual(
        USAGE_DESCRIPTION_KEYS.filter(key => !info[key]),
        []
    );
    assert.deepEqual(info.UIBackgroundModes, ['audio', 'location']);
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [
        'swathline'
    ]);
    assert.deepEqual(info.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false
    });
    assert.deepEqual(info.UIAppFonts, [
        'MaterialDesignIcons.ttf',
        ...listFontFiles().filter(name => name.startsWith(SCREEN_FONT_FAMILY))
    ]);
}

export function checkXcodeProject() {
    const project = xcode
        .project(resolvePath('ios/Swathline.xcodeproj/project.pbxproj'))
        .parseSync();
    const resources = project
        .pbxResourcesBuildPhaseObj()
        .files.map(({comment}) => comment);

    assert.deepEqual(
        [...listFontFiles(), 'PrivacyInfo.xcprivacy'].filter(
            name => !resources.includes(`${name} in Resources`)
        ),
        []
    );
    assert.equal(
        project.getBuildProperty('MARKETING_VERSION', 'Release'),
        readJson('app.json').version
    );
}

export function checkIosIcons() {
    const {images} = readJson(ICON_DIRECTORY, 'Contents.json');

    for (const {filename, size, scale} of images) {
        const {width, alpha} = PNG.sync.read(
            readFileSync(resolvePath(ICON_DIRECTORY, filename))
        );
        assert.deepEqual(
            {filename, width, alpha},
            {
                filename,
                width: parseFloat(size) * parseFloat(scale),
                alpha: false
            }
        );
    }
}
