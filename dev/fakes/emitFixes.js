/** Reports `fixes` as the device would, and waits for the recorder. */
export async function emitFixes({adapters, services}, fixes) {
    fixes.forEach(fix => adapters.geolocation.emitFix(fix));
    await services.recorder.waitUntilIdle();
}
