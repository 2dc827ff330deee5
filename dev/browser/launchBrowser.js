import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = [
    // Starts no browser interface for each page, which saves a third of the time.
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    'chrome.exe'
];
const BROWSER_ARGUMENTS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--no-proxy-server',
    // The headless shell otherwise spaces letters by whole pixels, unlike a phone.
    '--font-render-hinting=none',
    // Every host name except the loopback ones fails to resolve.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    // WebGL for the map on a machine without a GPU.
    '--enable-unsafe-swiftshader'
];

function findChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        process.env.PATH.split(path.delimiter)
            .flatMap(directory =>
                EXECUTABLE_NAMES.map(name => path.join(directory, name))
            )
            .find(existsSync);
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
        );
    }
    return executablePath;
}

export function launchBrowser() {
    return chromium.launch({
        executablePath: findChromium(),
        args: BROWSER_ARGUMENTS
    });
}
