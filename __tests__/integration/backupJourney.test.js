import {
    assertNoPageError,
    callPreview,
    navigate,
    pressButton,
    recordJob
} from '../../dev/browser';
import {getAreaQuantity} from '../../utils/format';
import {setUpBrowser} from '../support/setUpBrowser';
import {createEmail, sharedServer} from '../support/sharedServer';

const EMAIL = createEmail();

const environment = setUpBrowser();

/** Opens a new device and signs in through the mailed link and its landing page. */
async function openSignedInDevice() {
    const device = await environment.openPreview({serverUrl: sharedServer.url});
    await navigate(device, 'SignIn');
    await device.getByLabel('Email', {exact: true}).fill(EMAIL);
    await pressButton(device, 'Send sign-in link');
    await device.getByText('Check your email').waitFor();

    const [mail] = await sharedServer.listMails(EMAIL);
    const landingPage = await environment.openPage();
    await landingPage.goto(mail.link);
    const appLink = await landingPage
        .getByRole('link', {name: 'Open in the Swathline app'})
        .getAttribute('href');
    await landingPage.close();

    await callPreview(device, 'adapters.links.emitUrl', appLink);
    await device.getByText(`Signed in as ${EMAIL}`).waitFor();
    return device;
}

async function readAreaAndPoints(device, jobId) {
    const {job, passes} = await callPreview(
        device,
        'services.jobs.readJobSnapshot',
        jobId
    );
    return {areaM2: job.areaM2, points: passes.map(pass => pass.points)};
}

test('a job goes from one device to the web and to a second device, and its link can be revoked', async () => {
    const firstDevice = await openSignedInDevice();
    const job = await recordJob(firstDevice, {drive: {noiseM: 1}});
    const areaText = getAreaQuantity(job.areaM2, 'acres').value;

    await navigate(firstDevice, 'JobDetail', {jobId: job.id});
    await pressButton(firstDevice, 'Upload');
    await firstDevice.getByText('Backed up', {exact: true}).waitFor();
    await pressButton(firstDevice, 'Share link');
    await firstDevice.getByText('Shared by link').waitFor();
    const shareUrlHandle = await firstDevice.waitForFunction(
        () => window.swathline.adapters.share.sharedUrls[0]?.url
    );
    const shareUrl = await shareUrlHandle.jsonValue();

    const sharedPage = await environment.openPage();
    await sharedPage.goto(shareUrl);
    expect(await sharedPage.locator('body').innerText()).toEqual(
        expect.stringContaining(areaText)
    );

    const secondDevice = await openSignedInDevice();
    await pressButton(secondDevice, 'Account and restore');
    await pressButton(secondDevice, 'Restore jobs');
    await pressButton(secondDevice, 'View jobs');
    await secondDevice
        .getByRole('button', {name: job.name})
        .getByText(areaText)
        .waitFor();
    expect(await readAreaAndPoints(secondDevice, job.id)).toEqual(
        await readAreaAndPoints(firstDevice, job.id)
    );

    await pressButton(firstDevice, 'Turn off link');
    await firstDevice
        .getByText(/Shared by link|Waiting to turn off the link/)
        .waitFor({state: 'hidden'});
    expect((await fetch(shareUrl)).status).toBe(404);

    await assertNoPageError(firstDevice);
    await assertNoPageError(secondDevice);
});
