// The tile service sends PNG where its imagery ends inside a tile.
const IMAGE_FORMATS = [
    {signature: [0xff, 0xd8, 0xff], trailer: [0xff, 0xd9]},
    {signature: [0x89, 0x50, 0x4e, 0x47], trailer: [0xae, 0x42, 0x60, 0x82]}
];
const SIGNATURE_BYTE_COUNT = 4;

const hasBytesAt = (content, offset, expected) =>
    expected.every((byte, index) => content[offset + index] === byte);

/** Whether the download at `path` is a whole JPEG or PNG, not an error page or a part. */
export async function isCompleteImage(files, path, {bytes, expectedBytes}) {
    const hasKnownLength = expectedBytes !== null;
    if (
        bytes < SIGNATURE_BYTE_COUNT ||
        (hasKnownLength && bytes !== expectedBytes)
    ) {
        return false;
    }
    // Without a known length, only the end of the file shows that it is whole.
    const content = await files.readFileHead(
        path,
        hasKnownLength ? SIGNATURE_BYTE_COUNT : bytes
    );
    return IMAGE_FORMATS.some(
        ({signature, trailer}) =>
            hasBytesAt(content, 0, signature) &&
            (hasKnownLength ||
                hasBytesAt(content, bytes - trailer.length, trailer))
    );
}
