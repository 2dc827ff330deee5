import {randomUUID} from 'node:crypto';
import {json} from 'node:stream/consumers';
import {
    callPreview,
    enterJob,
    loadSampleJobs,
    pressButton,
    recordJob,
    signIn
} from '../../browser';
import {generateFarmDrive} from '../../sampleJobs/farmDrive';
import {SPRAY_DETAILS} from '../../sampleJobs/sampleDetails';
import {spawnPython} from '../../server/python';
import {recordFieldJob} from './fieldJobs';
import {recordLoadedJob} from './tank';

const DESKTOP = {viewport: {width: 1280, height: 800}, isMobile: false};
// The printable area of a Letter page with 12 mm margins.
const PAPER = {viewport: {width: 725, height: 965}, isMobile: false};

// The server limits the mails to one address.
const createEmail = () => `farm-${randomUUID().slice(0, 4)}@example.com`;

async function submitEmail(page, server, email) {
    await page.goto(server.url);
    await page.getByLabel('Email').fill(email);
    await pressButton(page, 'Email me a link');
    await page.waitForLoadState();
}

async function openMailedLink(page, server, email) {
    const outbox = await server.readOutbox();
    await page.goto(outbox.find(({to}) => to === email).link);
}

async function openJobList(page, server, email) {
    await submitEmail(page, server, email);
    await page.getByLabel('6-digit code').waitFor();
    await openMailedLink(page, server, email);
    await pressButton(page, 'See my jobs in this browser');
    await page.waitForURL('**/backups');
}

/** Uploads `jobs` to a new account and shares the first. */
async function uploadJobs(page, server, jobs) {
    const email = createEmail();
    await signIn(page, {email, server});
    for (const job of jobs) {
        await callPreview(page, 'services.backup.uploadJob', job.id);
    }
    const shareUrl = await callPreview(
        page,
        'services.backup.shareJob',
        jobs[0].id
    );
    return {email, shareUrl};
}

/** Uploads a complete spray record with a skipped pass and an A-B line. */
async function uploadSprayJob(page, server) {
    const fixes = generateFarmDrive({
        widthM: SPRAY_DETAILS.widthM,
        skippedPassIndexes: [5]
    });
    const middleIndex = Math.floor(fixes.length / 2);
    const job = await recordJob(page, {
        passes: [fixes.slice(0, middleIndex + 1), fixes.slice(middleIndex)]
    });
    return uploadJobs(page, server, [job]);
}

async function openOwnedJob(page, server) {
    const {email} = await uploadSprayJob(page, server);
    await openJobList(page, server, email);
    await page.getByRole('link', {name: SPRAY_DETAILS.name}).click();
    await page.waitForURL('**/backups/*');
}

const farmTokensByServer = new WeakMap();

/** Stores the season of server/dev/sample_farm.py in a new account, and resolves to its access token. */
async function uploadFarm(server) {
    const email = createEmail();
    const headers = {'Content-Type': 'application/json'};
    async function sendRequest(method, path, body) {
        const response = await fetch(server.url + path, {
            method,
            headers,
            body: JSON.stringify(body)
        });
        if (!response.ok) {
            throw new Error(
                `${method} ${path} failed: ${await response.text()}`
            );
        }
        return response;
    }

    const {writes, uploads} = await json(
        spawnPython(['-m', 'dev.sample_farm']).stdout
    );
    await sendRequest('POST', '/auth/request', {email});
    const {code} = (await server.readOutbox()).find(({to}) => to === email);
    const response = await sendRequest('POST', '/auth/verify', {email, code});
    const {accessToken} = await response.json();
    headers.Authorization = `Bearer ${accessToken}`;
    await sendRequest('POST', '/documents/write', {writes});
    for (const upload of uploads) {
        await sendRequest('PUT', `/jobs/${upload.job.id}`, upload);
    }
    return accessToken;
}

/** The scenarios only read the farm, so they share one. */
async function openFarmPage(page, server, path) {
    if (!farmTokensByServer.has(server)) {
        farmTokensByServer.set(server, uploadFarm(server));
    }
    const value = await farmTokensByServer.get(server);
    await page
        .context()
        .addCookies([{name: 'swathline_access', value, url: server.url}]);
    await page.goto(server.url + path);
}

async function openField(page, server, name) {
    await openFarmPage(page, server, '/fields');
    await page.getByRole('table').getByRole('link', {name}).click();
    await page.waitForURL('**/fields/*');
}

async function openEmptyPage(page, server, path) {
    await openJobList(page, server, createEmail());
    await page.goto(server.url + path);
}

const PRINTED_ARRANGERS_BY_STATE = {
    season: (page, server) => openFarmPage(page, server, '/backups'),
    filtered: (page, server) =>
        openFarmPage(
            page,
            server,
            '/backups?customer=Pine+Farms&product=AMS&sort=area'
        ),
    fields: (page, server) => openFarmPage(page, server, '/fields'),
    field: (page, server) => openField(page, server, 'Home 80'),
    'no-entry': (page, server) => openFarmPage(page, server, '/no-entry')
};

const ARRANGERS_BY_STATE = {
    ...PRINTED_ARRANGERS_BY_STATE,
    async 'no-match'(page, server) {
        await openFarmPage(page, server, '/backups?q=atrazine');
        await page.locator('summary', {hasText: 'All dates'}).click();
    },
    async download(page, server) {
        await openFarmPage(page, server, '/backups?q=north+half');
        await page.locator('summary', {hasText: 'Download'}).click();
    },
    'no-field-match': (page, server) =>
        openFarmPage(page, server, '/fields?q=meadow'),
    'field-without-jobs': (page, server) => openField(page, server, 'Peña'),
    'empty-fields': (page, server) => openEmptyPage(page, server, '/fields'),
    'empty-no-entry': (page, server) =>
        openEmptyPage(page, server, '/no-entry'),
    'sign-in': (page, server) => page.goto(server.url),
    'invalid-email': (page, server) =>
        submitEmail(page, server, 'farm@example'),
    async 'wrong-code'(page, server) {
        await submitEmail(page, server, createEmail());
        await page.getByLabel('6-digit code').fill('0');
        await pressButton(page, 'Sign in');
        await page.getByRole('alert').waitFor();
    },
    async 'link-landing'(page, server) {
        const email = createEmail();
        await callPreview(page, 'services.account.requestSignIn', email);
        await openMailedLink(page, server, email);
    },
    'expired-link': (page, server) =>
        page.goto(`${server.url}/sign-in/link?token=expired`),
    'empty-list': (page, server) => openJobList(page, server, createEmail()),
    async 'job-list'(page, server) {
        const jobs = await loadSampleJobs(page);
        const finishedJobs = jobs.filter(job => job.status === 'finished');
        const {email} = await uploadJobs(page, server, finishedJobs);
        await openJobList(page, server, email);
    },
    async 'owned-job'(page, server) {
        await openOwnedJob(page, server);
        await page.getByRole('heading', {name: 'Passes'}).click();
    },
    async 'shared-job'(page, server) {
        const {shareUrl} = await uploadSprayJob(page, server);
        await page.goto(shareUrl);
    },
    async 'field-job'(page, server) {
        const {shareUrl} = await uploadJobs(page, server, [
            await recordFieldJob(page)
        ]);
        await page.goto(shareUrl);
    },
    async 'job-with-loads'(page, server) {
        const {shareUrl} = await uploadJobs(page, server, [
            await recordLoadedJob(page, 20)
        ]);
        await page.goto(shareUrl);
    },
    async 'entered-job'(page, server) {
        const {shareUrl} = await uploadJobs(page, server, [
            await enterJob(page)
        ]);
        await page.goto(shareUrl);
    },
    'revoked-link': (page, server) => page.goto(`${server.url}/s/revoked`),
    'not-found': (page, server) => page.goto(`${server.url}/missing`)
};

const createScenario = (name, arrangePage, options) => ({
    name,
    options,
    needsServer: true,
    isFullPage: true,
    arrange: (page, {server}) => arrangePage(page, server)
});

async function openPrintLayout(page, server) {
    await openOwnedJob(page, server);
    await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
    await page.emulateMedia({media: 'print'});
}

export default [
    ...Object.entries(ARRANGERS_BY_STATE).flatMap(([name, arrangePage]) => [
        createScenario(name, arrangePage),
        createScenario(`${name}-desktop`, arrangePage, DESKTOP)
    ]),
    createScenario('print', openPrintLayout, PAPER),
    ...Object.entries(PRINTED_ARRANGERS_BY_STATE).map(([name, arrangePage]) =>
        createScenario(
            `${name}-print`,
            async (page, server) => {
                await arrangePage(page, server);
                await page.emulateMedia({media: 'print'});
            },
            PAPER
        )
    )
];
