import {screen} from '@testing-library/react-native';

import {recordJob} from '../../dev/sampleJobs/recordJob';
import {generatePath} from '../support/boundaryDrive';
import {renderApp} from '../support/renderApp';

/** Three 20 m passes of 200 m, with a gap of 2 m and then a skipped pass. */
const recordPasses = application =>
    recordJob(application, {
        details: {name: 'Creek', customer: 'Pine Farms', widthM: 20},
        passes: [0, 22, 62].map(x =>
            generatePath(`${x},0 ${x},200`, {speedMps: 10})
        )
    });

async function chooseCreekJob() {
    const app = await renderApp({
        prepare: recordPasses,
        route: {name: 'BoundaryFromJob'}
    });
    await app.tapButton('Creek');
    return app;
}

test('a skipped pass divides a job’s coverage into parts', async () => {
    await chooseCreekJob();

    expect(
        await screen.findByText('Inside the boundary · 2 parts')
    ).toBeVisible();
});

test('a job’s coverage becomes a field with its name and customer', async () => {
    const app = await chooseCreekJob();
    await screen.findByText('Inside the boundary · 2 parts');

    await app.user.press(screen.getByRole('radio', {name: 'Skipped passes'}));
    await screen.findByText('Inside the boundary');
    await app.tapButton('Name the field');
    await app.tapButton('Save');

    await screen.findByRole('button', {name: 'Boundary'});
    expect(await app.services.fields.listFields()).toMatchObject([
        {
            name: 'Creek',
            customer: 'Pine Farms',
            areaM2: expect.closeTo(82 * 200, -2)
        }
    ]);
});

test('without a recorded job, the screen says what to do', async () => {
    await renderApp({route: {name: 'BoundaryFromJob'}});

    expect(
        await screen.findByText('No job has covered ground yet')
    ).toBeVisible();
});
