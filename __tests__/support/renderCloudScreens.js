import {screen} from '@testing-library/react-native';

import {recordSprayJob, signIn} from './cloud';
import {renderApp} from './renderApp';

/** Adds `pressButton(name)`, which waits for the button and prefers the one in the topmost dialog. */
async function renderWithButtons(options) {
    const app = await renderApp(options);
    const pressButton = async name =>
        app.user.press((await screen.findAllByRole('button', {name})).at(-1));
    return {...app, backend: app.adapters.backend, pressButton};
}

export const renderRoute = (name, options) =>
    renderWithButtons({route: {name}, ...options});

/** Opens Job Detail, signed in, on the job that `createJob(application)` resolves to. */
export async function renderSignedInJobDetail(createJob = recordSprayJob) {
    const app = await renderWithButtons({
        async prepare(application) {
            await signIn(application);
            return createJob(application);
        },
        route: job => ({name: 'JobDetail', params: {jobId: job.id}})
    });
    await screen.findByRole('button', {name: 'Upload'});
    return {...app, job: app.prepared};
}
