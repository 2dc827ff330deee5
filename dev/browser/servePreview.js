/*
 * The child process of startPreviewServer: Jest cannot load Vite, and drawing
 * tiles would block the caller. Sends the addresses when both servers listen.
 */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startTileServer} from '../tiles/tileServer';

async function servePreview() {
    const outputDirectory = mkdtempSync(
        path.join(tmpdir(), 'swathline-preview-')
    );
    process.on('exit', () =>
        rmSync(outputDirectory, {recursive: true, force: true})
    );
    process.on('disconnect', () => process.exit());
    process.on('SIGINT', () => process.exit());

    const config = {
        configFile: path.join(__dirname, '../preview/vite.config.mjs'),
        logLevel: 'error',
        build: {outDir: outputDirectory, emptyOutDir: false},
        // Vite would otherwise compress 8 MB again for each page that loads.
        preview: {port: 0, headers: {'Content-Encoding': 'identity'}}
    };
    const {build, preview} = await import('vite');
    await build(config);
    const [url] = (await preview(config)).resolvedUrls.local;
    const tileServer = await startTileServer({
        isUniform: process.argv.includes('--uniform-tiles')
    });
    process.send({
        url,
        tileServerUrl: tileServer.url,
        aerialTileUrl: tileServer.aerialTileUrl
    });
}

servePreview().catch(error => {
    console.error(error.message);
    process.exit(1);
});
