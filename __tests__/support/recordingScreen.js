import {screen} from '@testing-library/react-native';

import {recordJob} from './recordJob';
import {renderApp} from './renderApp';

const TAP_INTERVAL_MS = 1000;

/** Adds `MapView` and `tap(label)`, a press that is no part of a double tap, to a rendered app. */
function addControls(app) {
    const {clock, MapView} = app.adapters;
    return {
        ...app,
        MapView,
        async tap(label) {
            clock.setTime(clock.getTime() + TAP_INTERVAL_MS);
            await app.user.press(
                await screen.findByRole('button', {name: label})
            );
            await app.drive([]);
        }
    };
}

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
    return {...addControls(app), job: app.prepared};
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
    return {...addControls(app), job};
}

/** The number that the HUD shows with this caption, such as 'acres' or 'ac overlap'. */
export function readFigure(caption) {
    const reading = screen.getByLabelText(new RegExp(`^[\\d.,]+ ${caption}$`));
    return parseFloat(reading.props['aria-label'].replace(/,/g, ''));
}
