import {execFileSync} from 'node:child_process';

// PDF.js needs native ES modules, so it runs outside Jest's module system.
const SCRIPT = `
import {buffer} from 'node:stream/consumers';
import {extractText} from 'unpdf';
const {text} = await extractText(new Uint8Array(await buffer(process.stdin)));
console.log(JSON.stringify(text));`;

/** The text of each page, read by PDF.js, with single spaces between words. */
export function readPdfPages(bytes) {
    const output = execFileSync(
        process.execPath,
        ['--input-type=module', '--eval', SCRIPT],
        {input: bytes}
    );
    return JSON.parse(output).map(text => text.replace(/\s+/g, ' '));
}
