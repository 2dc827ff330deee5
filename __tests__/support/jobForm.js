import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderApp} from './renderApp';

/** The input with `label`; where products repeat a label, the last. */
export const getField = label =>
    screen
        .getAllByLabelText(label)
        .findLast(element => element.type === 'TextInput');

export const getButton = name => screen.getAllByRole('button', {name}).at(-1);

export async function fillFields(textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
        await fireEvent.changeText(getField(label), text);
    }
}

export const toggleRecordDetails = user =>
    user.press(getButton('Weather and record details'));

export async function chooseOption(user, fieldLabel, optionLabel) {
    await user.press(getButton(fieldLabel));
    await user.press(
        (await screen.findAllByRole('radio', {name: optionLabel})).at(-1)
    );
}

/** Opens the form. `getParams` receives the result of the `prepare` option. */
export async function renderJobForm({getParams, ...appOptions} = {}) {
    const app = await renderApp({
        route: prepared => ({name: 'JobForm', params: getParams?.(prepared)}),
        ...appOptions
    });
    await screen.findByLabelText('Job name');

    return {
        ...app,
        /** Presses Save, waits for the form to close and returns the newest job. */
        async saveJob() {
            await app.user.press(getButton('Save'));
            await waitFor(() =>
                expect(screen.queryByLabelText('Job name')).toBeNull()
            );
            const [{id}] = await app.services.jobs.listJobs({limit: 1});
            return app.services.jobs.getJob(id);
        }
    };
}
