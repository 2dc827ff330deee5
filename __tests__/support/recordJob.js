import {generateStraightDrive} from '../../dev/drives';

const DEFAULT_DETAILS = {
    name: 'North quarter',
    implementType: 'spray',
    widthM: 10,
    widthUnit: 'm'
};

/** Reports `fixes` as the device would, and waits for the recorder. */
export async function emitFixes({adapters, services}, fixes) {
    fixes.forEach(fix => adapters.geolocation.emitFix(fix));
    await services.recorder.waitUntilIdle();
}

/**
 * Creates a job through the services and takes it to `status`. Each of `drives`
 * becomes a pass; the default is one 400 m pass, which covers 4,000 m².
 */
export async function recordJob(
    application,
    {
        status = 'finished',
        drives = [generateStraightDrive({lengthM: 400})],
        field,
        ...details
    } = {}
) {
    const {jobs, recorder} = application.services;
    const {id} = await jobs.createJob(
        {...DEFAULT_DETAILS, ...details},
        {field}
    );

    for (const fixes of status === 'draft' ? [] : drives) {
        await recorder.startRecording(id);
        await emitFixes(application, fixes);
        if (status !== 'recording') {
            await recorder.pauseRecording();
        }
    }
    if (status === 'finished') {
        await recorder.finishJob(id);
    }
    return jobs.getJob(id);
}
