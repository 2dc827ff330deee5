import {generateStraightDrive} from '../../dev/drives';
import {emitFixes} from '../../dev/fakes/emitFixes';

const DEFAULT_DETAILS = {
    name: 'North quarter',
    implementType: 'spray',
    widthM: 10,
    widthUnit: 'm'
};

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
