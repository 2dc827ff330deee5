import {readFileSync} from 'node:fs';
import path from 'node:path';
import Config from 'react-native-config';
import {version} from '../../app.json';
import {readConfiguration} from '../../native/configuration';

jest.mock('react-native-config', () => ({}));

const EXAMPLE_NAMES = readFileSync(
    path.join(__dirname, '../../.env.example'),
    'utf8'
).match(/^\w+(?==)/gm);

const setEverySetting = getValue =>
    EXAMPLE_NAMES.forEach(name => {
        Config[name] = getValue(name);
    });

test.each([undefined, '', ' '])('treats the value %j as unset', value => {
    setEverySetting(() => value);

    expect(readConfiguration()).toEqual({
        serverUrl: null,
        mapboxToken: null,
        storeUrl: null,
        aerialTileUrl: expect.stringMatching(
            /^https:\/\/basemap\.nationalmap\.gov\/.*\{z\}\/\{y\}\/\{x\}$/
        ),
        appVersion: version
    });
});

test('reads the settings that .env.example names', () => {
    setEverySetting(name => `value of ${name}`);

    expect(readConfiguration()).toMatchObject({
        serverUrl: 'value of SERVER_URL',
        mapboxToken: 'value of MAPBOX_TOKEN',
        storeUrl: 'value of STORE_URL',
        aerialTileUrl: 'value of AERIAL_TILE_URL'
    });
});

test('removes spaces and a trailing slash from the server URL', () => {
    Config.SERVER_URL = ' https://backup.example.com/ ';

    expect(readConfiguration().serverUrl).toBe('https://backup.example.com');
});
