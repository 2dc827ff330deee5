import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';

import {extractArchive} from '../../importers/archive';
import {concatenateBytes} from '../../utils/concatenateBytes';
import {runStepsSync} from '../../utils/runSteps';

/** An archive whose headers have no sizes. Level 0 copies the bytes into the deflate stream. */
function createStreamedArchive(files, Entry = ZipDeflate) {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    for (const {path, bytes} of files) {
        const entry = new Entry(path, {level: 0});
        zip.add(entry);
        entry.push(bytes, true);
    }
    zip.end();
    return concatenateBytes(chunks);
}

function createBytes(signature) {
    const bytes = new Uint8Array(100000);
    bytes.set([0x50, 0x4b, ...signature], 50);
    return bytes;
}

const FILES = [
    {path: 'header.shp', bytes: createBytes([0x03, 0x04])},
    {path: 'empty.cpg', bytes: new Uint8Array(0)},
    {path: 'Côte/descriptor.shp', bytes: createBytes([0x07, 0x08])},
    {path: 'directory.shp', bytes: createBytes([0x01, 0x02])}
];

test.each([
    ['deflated', ZipDeflate],
    ['stored', ZipPassThrough]
])(
    '%s entries whose data holds a signature are extracted whole',
    (_, Entry) => {
        const archive = createStreamedArchive(FILES, Entry);

        const files = runStepsSync(extractArchive(archive, paths => paths));

        expect(files.map(({path}) => path)).toEqual(
            FILES.map(({path}) => path)
        );
        expect(
            files.map(({bytes}, index) =>
                Buffer.compare(bytes, FILES[index].bytes)
            )
        ).toEqual([0, 0, 0, 0]);
    }
);

test('an entry whose data holds a signature is extracted in short steps', () => {
    const archive = createStreamedArchive(FILES.slice(2, 3));

    const steps = [...extractArchive(archive, paths => paths)];

    expect(steps.length).toBeGreaterThan(20);
});
