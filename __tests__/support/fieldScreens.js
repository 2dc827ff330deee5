import {screen, waitFor} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {recordJob} from '../../dev/sampleJobs/recordJob';
import {createTestField, getFarmPosition} from './fields';
import {renderApp} from './renderApp';

/** Records a 20 m wide pass along the whole default test field, which covers a tenth of it. */
export const recordFieldJob = (application, field, {ageMs, ...details} = {}) =>
    recordJob(application, {
        field,
        ageMs,
        details: {name: 'Burndown', widthM: 20, ...details},
        passes: [
            generateStraightDrive({
                origin: getFarmPosition(-20, 100),
                headingDeg: 90,
                lengthM: 440,
                speedMps: 6
            })
        ]
    });

export async function renderFieldsTab(options) {
    const app = await renderApp(options);
    await app.user.press(screen.getByRole('tab', {name: 'Fields'}));
    await waitFor(() =>
        expect(screen.queryByText('Opening your fields')).toBeNull()
    );
    return app;
}

/** Opens `routeName` on a test field, after `prepare(application, field)`. */
export async function renderFieldRoute(routeName, prepare) {
    const app = await renderApp({
        async prepare(application) {
            const field = await createTestField(application.services);
            await prepare?.(application, field);
            return field;
        },
        route: field => ({name: routeName, params: {fieldId: field.id}})
    });
    await waitFor(() =>
        expect(screen.queryByText('Opening the field')).toBeNull()
    );
    return {...app, field: app.prepared};
}
