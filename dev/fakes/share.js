/** Records the argument of each call in `sharedFiles` or `sharedUrls`. */
export function createFakeShare() {
    const sharedFiles = [];
    const sharedUrls = [];

    return {
        async shareFile(file) {
            sharedFiles.push(file);
        },
        async shareUrl(link) {
            sharedUrls.push(link);
        },
        sharedFiles,
        sharedUrls
    };
}
