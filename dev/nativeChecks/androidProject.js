import assert from 'node:assert/strict';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {listSourceFiles, readText} from './project';

const SOURCE_DIRECTORY = 'android/app/src/main';
const REQUIRED_PERMISSIONS = [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK'
];
// Looked up by name in native/backgroundService.js.
const NOTIFICATION_ICON = '@drawable/ic_notification';

export function checkAndroidManifest() {
    const {manifest} = new XMLParser({
        ignoreAttributes: false,
        attributeNamePrefix: '',
        removeNSPrefix: true
    }).parse(readText(SOURCE_DIRECTORY, 'AndroidManifest.xml'));
    const {application} = manifest;
    const permissions = manifest['uses-permission'].map(({name}) => name);
    const schemes = application.activity['intent-filter'].map(
        filter => filter.data?.scheme
    );

    assert.deepEqual(
        REQUIRED_PERMISSIONS.filter(
            name => !permissions.includes(`android.permission.${name}`)
        ),
        []
    );
    assert.equal(application.service.foregroundServiceType, 'location');
    assert.equal(application.allowBackup, 'false');
    // The React Native Gradle plugin sets this placeholder to false in a release.
    assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
    assert(schemes.includes('swathline'), 'No intent filter for swathline://');
}

export function checkAndroidImages() {
    const filePaths = listSourceFiles(SOURCE_DIRECTORY);
    const resources = filePaths.map(filePath => {
        const {dir, name} = path.parse(filePath);
        return `@${path.basename(dir).split('-')[0]}/${name}`;
    });
    const references = filePaths
        .filter(filePath => filePath.endsWith('.xml'))
        .flatMap(
            filePath =>
                readText(filePath).match(/@(drawable|mipmap)\/\w+/g) ?? []
        )
        // The abc_ resources belong to AppCompat.
        .filter(reference => !reference.includes('/abc_'));

    assert.deepEqual(
        [NOTIFICATION_ICON, ...references].filter(
            reference => !resources.includes(reference)
        ),
        []
    );
}

export function checkAndroidSigning() {
    const debugKeyUses = readText('android/app/build.gradle').match(
        /\w+(?= \{[^{}]*signingConfig signingConfigs\.debug)/g
    );
    assert.deepEqual(debugKeyUses, ['debug']);
}
