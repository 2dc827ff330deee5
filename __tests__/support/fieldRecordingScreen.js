import {act, screen} from '@testing-library/react-native';

import {createStripField} from './fieldJobs';
import {renderRecordingScreen} from './recordingScreen';

/**
 * Renders, in hectares, a job that is recording in a strip field with
 * `fieldValues`. `prepare(application, field)` runs before the first render.
 */
export async function renderFieldRecording({fieldValues, prepare} = {}) {
    let field;
    const app = await renderRecordingScreen({
        preferences: {units: 'hectares'},
        async prepare(application, job) {
            const {services} = application;
            field = await createStripField(services, fieldValues);
            await services.jobs.setJobField(job.id, field);
            await prepare?.(application, field);
            await services.recorder.startRecording(job.id);
        }
    });
    await screen.findByRole('progressbar');
    await act(() => app.services.recorder.waitUntilIdle());
    return {...app, field};
}
