import {
    callPreview,
    createJob,
    driveFixes,
    loadSampleFields,
    loadSampleJobs,
    navigate,
    pressButton,
    pressControl,
    recordJob,
    setGpsQuality,
    setOnline,
    setPermission
} from '../../browser';
import {generateDrive} from '../../drives';
import {generateFields} from '../../sampleJobs/sampleFields';
import {FIXES} from '../recordingSteps';

const LAP = generateDrive(
    [
        {x: 0, y: 0},
        {x: 130, y: 0},
        {x: 130, y: 110},
        {x: 0, y: 110},
        {x: 0, y: 0}
    ],
    {origin: FIXES[0], noiseM: 0.5}
);
const MOST_OF_LAP = LAP.slice(0, 70);

const waitForText = (page, text) => page.getByText(text).last().waitFor();

/** Drags the map so that the crosshair moves `x` pixels right and `y` down. */
async function moveCrosshair(page, x, y) {
    const box = await page.getByRole('region', {name: 'Map'}).boundingBox();
    const start = [box.x + (box.width + x) / 2, box.y + (box.height + y) / 2];
    await page.mouse.move(...start);
    await page.mouse.down();
    await page.mouse.move(start[0] - x, start[1] - y, {steps: 4});
    // A drag that ends at rest starts no glide.
    await page.waitForTimeout(250);
    await page.mouse.up();
}

async function openEditor(page, params) {
    await navigate(page, 'DrawBoundary', params);
    await page.locator('[aria-busy=false] .maplibregl-canvas').waitFor();
}

async function drawCorners(page) {
    await openEditor(page);
    await waitForText(page, 'Move the map until a corner');
    for (const [x, y] of [
        [0, 0],
        [130, 0],
        [0, 110]
    ]) {
        await moveCrosshair(page, x, y);
        await pressButton(page, 'Add point');
    }
    await moveCrosshair(page, -120, 0);
}

async function selectCorner(page) {
    await drawCorners(page);
    await pressButton(page, 'Add point');
    await pressButton(page, 'Close shape');
    await moveCrosshair(page, 20, -15);
}

async function openSampleField(page) {
    const field = (await loadSampleFields(page))['Home place'];
    await navigate(page, 'Field', {fieldId: field.id});
    await pressButton(page, 'Boundary');
}

const openDrive = page => navigate(page, 'DriveBoundary');

async function startDrive(page, fixes = MOST_OF_LAP) {
    await pressButton(page, 'Start');
    await page.getByRole('button', {name: 'Pause', exact: true}).waitFor();
    await driveFixes(page, fixes);
}

async function driveLap(page, fixes) {
    await openDrive(page);
    await startDrive(page, fixes);
}

async function leaveDrive(page) {
    await driveLap(page);
    await pressButton(page, 'Pause');
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep it for later');
}

/** A scenario that runs `steps` in order: functions of the page, and names of buttons to press. */
const createScenario = (name, steps, options) => ({
    name,
    ...options,
    async arrange(page) {
        for (const step of steps) {
            await (typeof step === 'string'
                ? pressButton(page, step)
                : step(page));
        }
    }
});
const expectText = text => page => waitForText(page, text);
const ALL_VARIANTS = {hasAllVariants: true};

export default [
    createScenario('draw', [drawCorners]),
    createScenario('draw-no-fix-offline', [
        page => setPermission(page, {access: 'denied'}),
        page => setOnline(page, false),
        openEditor
    ]),
    createScenario('edit-point', [selectCorner], ALL_VARIANTS),
    createScenario('edit-moving', [
        selectCorner,
        'Move',
        page => moveCrosshair(page, -40, 50)
    ]),
    createScenario('edit-parts', [selectCorner, 'Parts']),
    createScenario('edit-many-vertices', [
        async page => {
            const [field] = await callPreview(
                page,
                'services.fields.createFields',
                generateFields({count: 1, vertexCount: 2400})
            );
            await openEditor(page, {fieldId: field.id});
        },
        page => moveCrosshair(page, 120, 0),
        'Zoom in'
    ]),
    createScenario('edit-choices', [openSampleField]),
    createScenario('edit-field', [
        openSampleField,
        'Edit on the map',
        expectText('Bring a point')
    ]),
    createScenario('drive-ready', [openDrive, expectText('Line up')]),
    createScenario('drive-edge', [openDrive, 'Edge 30 ft to my right']),
    createScenario('drive-permission', [
        page => setPermission(page, {access: 'denied'}),
        openDrive,
        expectText('Location is not allowed')
    ]),
    createScenario('drive-recording', [driveLap], ALL_VARIANTS),
    createScenario('drive-closed', [
        page => driveLap(page, LAP),
        'Pause',
        expectText('Back at the start')
    ]),
    createScenario('drive-no-gps', [
        driveLap,
        page => setGpsQuality(page, 'off'),
        expectText('Stop until it returns')
    ]),
    createScenario('drive-storage-full', [
        driveLap,
        page => callPreview(page, 'adapters.sqlDriver.setDiskFull', true),
        page => driveFixes(page, LAP.slice(70, 80)),
        expectText('Storage is full')
    ]),
    createScenario('drive-finish-short', [
        driveLap,
        'Finish',
        expectText('Use this boundary?')
    ]),
    createScenario('drive-leave', [driveLap, 'Back']),
    createScenario('drive-job-recording', [
        async page =>
            callPreview(
                page,
                'services.recorder.startRecording',
                (await createJob(page)).id
            ),
        openDrive,
        'Start',
        expectText('A job is recording')
    ]),
    createScenario('drive-offer', [
        loadSampleFields,
        leaveDrive,
        page => pressControl(page.getByRole('tab', {name: 'Fields'}))
    ]),
    createScenario('drive-unfinished', [
        leaveDrive,
        openDrive,
        expectText('A drive is not finished')
    ]),
    createScenario('job-list', [
        loadSampleJobs,
        page => navigate(page, 'BoundaryFromJob'),
        expectText(/ · \d+\.\d+ ac$/)
    ]),
    createScenario('job-list-empty', [
        page => navigate(page, 'BoundaryFromJob'),
        expectText('No job has covered')
    ]),
    createScenario(
        'job-result',
        [
            async page =>
                navigate(page, 'BoundaryFromJob', {
                    jobId: (await recordJob(page)).id
                }),
            expectText('Name the field')
        ],
        ALL_VARIANTS
    )
];
