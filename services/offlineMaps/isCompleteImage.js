// The tile service sends PNG where its imagery ends inside a tile.
const IMAGE_FORMATS = [
    {signature: [0xff, 0xd8, 0xff], trailer: [0xff, 0xd9]},
    {signature: [0x89, 0x50, 0x4e, 0x47], trailer: [0xae, 0x42, 0x60, 0x82]}
];

const hasBytesAt = (content, offset, expected) =>
    expected.every((byte, index) => content[offset + index] === byte);

/** Whether a response's `body` is a whole JPEG or PNG, not an error page or a part. */
export const isCompleteImage = ({body, expectedBytes}) =>
    IMAGE_FORMATS.some(
        ({signature, trailer}) =>
            hasBytesAt(body, 0, signature) &&
            // Without a known length, only the end shows that the image is whole.
            (expectedBytes === null
                ? hasBytesAt(body, body.length - trailer.length, trailer)
                : body.length === expectedBytes)
    );
