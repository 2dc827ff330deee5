import {screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {
    countRequests,
    createSignedInDevice,
    EMAIL,
    getBackupState,
    listCloudJobs,
    recordUploadedJob,
    signIn,
    waitForCloud
} from '../support/cloud';
import {renderRoute} from '../support/renderCloudScreens';

const ONE_ACRE_DRIVE = {widthM: 9.144, lengthM: 442.57};

test('10. with backup off, a finished job stays local until Upload is tapped', async () => {
    const {
        application,
        deliverFixes,
        prepared: job,
        pressButton,
        tapButton
    } = await renderRoute('Recording', {
        async prepare(preparedApplication) {
            await signIn(preparedApplication);
            return preparedApplication.services.jobs.createJob({
                name: 'Home 80',
                implementType: 'tillage',
                widthM: 10,
                widthUnit: 'm'
            });
        },
        route: ({id}) => ({name: 'Recording', params: {jobId: id}})
    });
    await tapButton('Start');
    await screen.findByRole('button', {name: 'Pause'});
    await deliverFixes(generateStraightDrive({lengthM: 100}));
    await tapButton('Finish');
    await pressButton('Finish job');

    await screen.findByText('Only on this device');
    await waitForCloud(application);
    expect(await getBackupState(application, job.id)).toBe('local');
    expect(countRequests(application, 'PUT')).toBe(0);

    await pressButton('Upload');

    await screen.findByText('Backed up');
    expect(await getBackupState(application, job.id)).toBe('synced');
    expect(listCloudJobs(application)).toMatchObject([{id: job.id}]);
});

test('11. Restore on a second device brings the job with the same acres', async () => {
    const firstDevice = await createSignedInDevice();
    const job = await recordUploadedJob(firstDevice, ONE_ACRE_DRIVE);
    const {backend, pressButton, services, user} = await renderRoute('SignIn', {
        adapters: {backend: firstDevice.adapters.backend}
    });

    await user.type(screen.getByLabelText('Email'), EMAIL);
    await pressButton('Send sign-in link');
    await user.type(
        await screen.findByLabelText('6-digit code'),
        backend.outbox[0].code
    );
    await pressButton('Sign in');
    await pressButton('Restore jobs');
    await screen.findByText('1 job restored');
    await pressButton('View jobs');

    expect(
        await screen.findByRole('button', {name: /North quarter.*1\.00 ac/})
    ).toBeOnTheScreen();
    expect((await services.jobs.getJob(job.id)).areaM2).toBe(job.areaM2);
});
