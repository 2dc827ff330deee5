import {once} from 'node:events';
import {MessageChannel, Worker} from 'node:worker_threads';

// PDF.js needs native ES modules, so it runs outside Jest's module system.
const SCRIPT = `
require('node:worker_threads').parentPort.on('message', async ({bytes, port}) => {
    try {
        const {extractText} = await import('unpdf');
        port.postMessage({pages: (await extractText(new Uint8Array(bytes))).text});
    } catch (error) {
        port.postMessage({errorMessage: String(error)});
    }
});`;

// Loading PDF.js takes longer than reading a PDF, so a test file shares one worker.
let worker;

afterAll(() => worker?.terminate());

/** The text of each page, read by PDF.js, with single spaces between words. */
export async function readPdfPages(bytes) {
    worker ??= new Worker(SCRIPT, {eval: true});
    const {port1, port2} = new MessageChannel();
    worker.postMessage({bytes, port: port2}, [port2]);
    const [{pages, errorMessage}] = await once(port1, 'message');
    port1.close();
    if (errorMessage) {
        throw new Error(`PDF.js failed to read the file: ${errorMessage}`);
    }
    return Array.from(pages, text => text.replace(/\s+/g, ' '));
}
