import {spawn, spawnSync} from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(
    SERVER_DIRECTORY,
    '.venv',
    process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python'
);
const PACKAGE_CHECK =
    'import importlib.util, sys; sys.exit(importlib.util.find_spec("fastapi") is None)';

export const MISSING_PACKAGES_MESSAGE =
    "The server's Python packages are not installed in server/.venv. " +
    "Install them with the command in the README's set-up section.";

export const hasServerPackages = () =>
    spawnSync(PYTHON_PATH, ['-c', PACKAGE_CHECK]).status === 0;

/** Spawns the Python of server/.venv in server/. `options` are those of child_process.spawn. */
export const spawnPython = (pythonArguments, options) =>
    spawn(PYTHON_PATH, pythonArguments, {cwd: SERVER_DIRECTORY, ...options});
