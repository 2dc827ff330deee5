import {Zip, ZipDeflate} from 'fflate';

import {extractArchive} from '../../importers/archive';
import {concatenateBytes} from '../../utils/concatenateBytes';
import {runStepsSync} from '../../utils/runSteps';

const DATA_DESCRIPTOR_SIGNATURE = [0x50, 0x4b, 0x07, 0x08];

test('a streamed entry whose compressed data holds a signature is extracted whole', () => {
    const bytes = new Uint8Array(100);
    bytes.set(DATA_DESCRIPTOR_SIGNATURE, 50);
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    // Level 0 copies the bytes into the deflate stream.
    const entry = new ZipDeflate('fields.shp', {level: 0});
    zip.add(entry);
    entry.push(bytes, true);
    zip.end();

    const files = runStepsSync(
        extractArchive(concatenateBytes(chunks), paths => paths)
    );

    expect(files).toEqual([{path: 'fields.shp', bytes}]);
});
