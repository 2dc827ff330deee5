import {
    hasServerPackages,
    MISSING_PACKAGES_MESSAGE,
    spawnPython
} from './python';

if (!hasServerPackages()) {
    console.error(MISSING_PACKAGES_MESSAGE);
    process.exit(1);
}

const python = spawnPython(process.argv.slice(2), {stdio: 'inherit'});

// The terminal delivers Ctrl-C to Python too; this process waits for Python's clean-up.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => python.kill('SIGTERM'));
python.on('exit', exitCode => process.exit(exitCode ?? 1));
