import {screen} from '@testing-library/react-native';

import {recordJob} from './recordJob';
import {renderApp} from './renderApp';

/** Renders Job Detail for a job that `recordJob` makes from `jobOptions`. */
export async function renderJobDetail(jobOptions, appOptions) {
    const app = await renderApp({
        prepare: application => recordJob(application, jobOptions),
        route: job => ({name: 'JobDetail', params: {jobId: job.id}}),
        ...appOptions
    });
    await screen.findByRole('button', {name: 'Edit'});
    return {...app, job: app.prepared};
}
