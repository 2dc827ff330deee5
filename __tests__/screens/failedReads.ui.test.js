import {act, screen} from '@testing-library/react-native';

import {renderFieldRoute} from '../support/fieldScreens';
import {fillFields, getField, renderJobForm} from '../support/jobForm';
import {renderApp} from '../support/renderApp';

const createJob = ({services}) =>
    services.jobs.createJob({name: 'North', widthM: 10});

const failReads = (service, methodName) =>
    jest
        .spyOn(service, methodName)
        .mockRejectedValue(new Error('disk I/O error'));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('the job form keeps its typed text when a later read fails', async () => {
    const {prepared: job, services} = await renderJobForm({
        prepare: createJob,
        getParams: ({id}) => ({jobId: id})
    });
    await fillFields({'Job name': 'Renamed'});
    failReads(services.mixes, 'listMixes');

    await act(() => services.jobs.updateJob(job.id, {crop: 'Oats'}));

    expect(getField('Job name')).toHaveDisplayValue('Renamed');
});

test('a field whose restricted entry cannot be read is not shown as open', async () => {
    await renderFieldRoute('Field', ({services}) =>
        failReads(services.fields, 'getActivityByField')
    );

    expect(
        await screen.findByText('This field did not open')
    ).toBeOnTheScreen();
});

test('the flags of a job offer a retry when they cannot be read', async () => {
    await renderApp({
        prepare(application) {
            failReads(application.services.flags, 'listFlags');
            return createJob(application);
        },
        route: job => ({name: 'JobFlags', params: {jobId: job.id}})
    });

    expect(
        await screen.findByRole('button', {name: 'Try again'})
    ).toBeOnTheScreen();
});
