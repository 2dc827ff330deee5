import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

const MAXIMUM_OUTPUT_BYTES = 64 * 1024 * 1024;

const ROOT = path.resolve(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'];

export const resolvePath = (...segments) => path.resolve(ROOT, ...segments);
export const readText = (...segments) =>
    readFileSync(resolvePath(...segments), 'utf8');
export const readJson = (...segments) => JSON.parse(readText(...segments));

/** Returns the standard output. Throws, with the output, on a non-zero exit. */
export const runCommand = (command, commandArguments) =>
    execFileSync(command, commandArguments, {
        cwd: ROOT,
        encoding: 'utf8',
        maxBuffer: MAXIMUM_OUTPUT_BYTES,
        stdio: 'pipe'
    });

export const runPackageCommand = (name, commandArguments) =>
    runCommand(resolvePath('node_modules/.bin', name), commandArguments);

/** The files under `directories` that git does not ignore, relative to ROOT. */
export const listSourceFiles = (...directories) =>
    runCommand('git', [
        'ls-files',
        '--cached',
        '--others',
        '--exclude-standard',
        ...directories
    ])
        .trim()
        .split('\n');
