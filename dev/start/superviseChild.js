/**
 * Ties `child` to this process's lifetime. Resolves once its output matches
 * `readyPattern`, and forwards the output from then on. If it exits first,
 * rejects with its output as the message.
 */
export function superviseChild(child, readyPattern) {
    process.on('exit', () => child.kill());

    return new Promise((resolve, reject) => {
        let startupOutput = '';
        let isReady = false;
        const handleOutput = chunk => {
            if (isReady) {
                process.stdout.write(chunk);
                return;
            }
            startupOutput += chunk;
            isReady = readyPattern.test(startupOutput);
            if (isReady) {
                resolve();
            }
        };
        child.stdout.on('data', handleOutput);
        child.stderr.on('data', handleOutput);
        child.on('error', reject);
        child.on('close', () => reject(new Error(startupOutput.trim())));
    });
}
