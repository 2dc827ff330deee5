/** Copies the Uint8Arrays `chunks` into one. */
export function concatenateBytes(chunks) {
    const bytes = new Uint8Array(
        chunks.reduce((sum, chunk) => sum + chunk.length, 0)
    );
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}
