import {screen} from '@testing-library/react-native';

import {recordJob} from './recordJob';
import {renderApp} from './renderApp';

const waitForMap = () => screen.findByRole('button', {name: 'Finish'});

/**
 * Renders the Recording screen of a job: a draft, unless `job` has other
 * options of `recordJob`. The other options are those of `renderApp`.
 */
export async function renderRecordingScreen({
    job,
    params,
    prepare,
    ...options
} = {}) {
    const app = await renderApp({
        ...options,
        async prepare(application) {
            const createdJob = await recordJob(application, {
                status: 'draft',
                ...job
            });
            await prepare?.(application, createdJob);
            return createdJob;
        },
        route: ({id}) => ({name: 'Recording', params: {jobId: id, ...params}})
    });
    await waitForMap();
    return {...app, MapView: app.adapters.MapView, job: app.prepared};
}

/** Ends the app's process and opens the same job in a new one. */
export async function relaunchRecordingScreen({application, adapters, job}) {
    await screen.unmount();
    application.dispose();
    const app = await renderApp({
        adapters,
        route: {name: 'Recording', params: {jobId: job.id}}
    });
    await waitForMap();
    return {...app, MapView: app.adapters.MapView, job};
}

/** Opens the Tools sheet and presses one of its buttons. */
export async function tapTool(app, name) {
    await app.tapButton('Tools');
    await app.tapButton(name);
}

/** The number that the HUD shows with this caption, such as 'acres' or 'ac overlap'. */
export function readFigure(caption) {
    const reading = screen.getByLabelText(new RegExp(`^[\\d.,]+ ${caption}$`));
    return parseFloat(reading.props['aria-label'].replace(/,/g, ''));
}
