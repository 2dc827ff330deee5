import {callPreview, pressButton, recordJob, signIn} from '../../dev/browser';
import {readPdfPages} from '../support/readPdfPages';
import {setUpBrowser} from '../support/setUpBrowser';
import {createEmail, sharedServer} from '../support/sharedServer';

const EMAIL = createEmail();

const environment = setUpBrowser();
let device, page;

beforeAll(async () => {
    device = await environment.openPreview({serverUrl: sharedServer.url});
    await signIn(device, {email: EMAIL, server: sharedServer});
});

beforeEach(async () => {
    page = await environment.openPage();
});

afterEach(() => page.close());

async function uploadJob(name) {
    const job = await recordJob(device, {
        details: {name},
        drive: {completedRatio: 0.1}
    });
    await callPreview(device, 'services.backup.uploadJob', job.id);
    return job;
}

async function openSharedJob() {
    const job = await uploadJob('Shared field');
    await page.goto(
        await callPreview(device, 'services.backup.shareJob', job.id)
    );
    return job;
}

async function requestCode() {
    await page.getByLabel('Email').fill(EMAIL);
    await pressButton(page, 'Email me a link');
    const codeField = page.getByLabel('6-digit code');
    await codeField.waitFor();
    return codeField;
}

async function signInBrowser() {
    await page.goto(sharedServer.url);
    const codeField = await requestCode();
    const [{code}] = await sharedServer.listMails(EMAIL);
    await codeField.fill(code);
    await pressButton(page, 'Sign in');
    await page.waitForURL('**/backups');
}

test('an open job list shows a new upload', async () => {
    await signInBrowser();

    const job = await uploadJob('South eighty');

    const link = page.getByRole('link', {name: 'South eighty'});
    expect(await link.getAttribute('href')).toBe(`/backups/${job.id}`);
});

test('an upload keeps the search that is being typed', async () => {
    await uploadJob('Early job');
    await signInBrowser();
    const searchField = page.getByRole('searchbox');
    await searchField.fill('Late');

    await uploadJob('Late job');
    await page.getByRole('link', {name: 'Late job'}).waitFor();
    await page.keyboard.press('Enter');

    await page.waitForURL('**/backups?q=Late');
    expect(await page.getByRole('link', {name: 'Early job'}).count()).toBe(0);
});

test('sign-in survives Back and Reload, and ends at the requested job', async () => {
    const job = await uploadJob('Requested field');
    const jobUrl = `${sharedServer.url}/backups/${job.id}`;
    await page.goto(jobUrl);
    const codeField = await requestCode();
    const mails = await sharedServer.listMails(EMAIL);

    await codeField.fill('0');
    await pressButton(page, 'Sign in');
    await page.getByRole('alert').waitFor();
    await page.goBack();
    await page.reload();
    await codeField.fill(mails[0].code);
    await pressButton(page, 'Sign in');

    await page.waitForURL(jobUrl);
    expect(await sharedServer.listMails(EMAIL)).toEqual(mails);
});

test('an open shared page shows an uploaded change', async () => {
    const job = await openSharedJob();

    await callPreview(device, 'services.jobs.updateJob', job.id, {
        name: 'Renamed field'
    });
    await callPreview(device, 'services.backup.uploadJob', job.id);

    await page.getByRole('heading', {name: 'Renamed field'}).waitFor();
    expect(await page.title()).toBe('Renamed field · Swathline');
});

test("a shared page follows the app's units, not the job's width unit", async () => {
    const metricDevice = await environment.openPreview({
        serverUrl: sharedServer.url,
        preferences: {units: 'hectares'}
    });
    await signIn(metricDevice, {
        email: createEmail(),
        server: sharedServer
    });
    const job = await recordJob(metricDevice, {
        details: {widthUnit: 'ft'},
        drive: {completedRatio: 0.1}
    });
    await callPreview(metricDevice, 'services.backup.uploadJob', job.id);

    await page.goto(
        await callPreview(metricDevice, 'services.backup.shareJob', job.id)
    );

    expect(await page.getByLabel('Totals').innerText()).toContain('hectares');
    await metricDevice.close();
});

test('an open shared page closes when its link is revoked', async () => {
    const job = await openSharedJob();

    await callPreview(device, 'services.backup.revokeShareLink', job.id);

    await page.getByText('This job is not shared').waitFor();
    expect(await page.content()).not.toContain(job.name);
});

test('a printed page lists the passes, which are collapsed on the screen', async () => {
    await openSharedJob();

    const pages = await readPdfPages(await page.pdf());

    expect(pages.join(' ')).toContain('Pass 1');
    expect(await page.getByText('Pass 1').isVisible()).toBe(false);
});

test('imagery requests carry no referrer', async () => {
    const tileRequest = page.waitForRequest(
        `${environment.preview.tileServerUrl}/**`
    );

    await openSharedJob();

    expect(await (await tileRequest).allHeaders()).not.toHaveProperty(
        'referer'
    );
});

test('coverage is drawn without broken images where imagery is absent', async () => {
    await page.route(`${environment.preview.tileServerUrl}/**`, route =>
        route.fulfill({status: 404})
    );

    await openSharedJob();

    await page.waitForFunction(
        () => !document.querySelector('.map-layers image')
    );
    expect(await page.locator('.layer-covered').isVisible()).toBe(true);
});
