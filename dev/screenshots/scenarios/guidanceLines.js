import {getBoundsCenter} from '../../../geometry/boundary/boundaryPlane';
import {listEdges} from '../../../geometry/guidance/listEdges';
import {createPlane} from '../../../geometry/guidance/references';
import {
    callPreview,
    driveFixes,
    loadSampleFields,
    navigate,
    pressButton,
    recordJob
} from '../../browser';
import {generateDrive} from '../../drives';
import {pressTool, setPointA, waitForFix} from '../recordingSteps';

const WIDTH_M = 12.192;

const samplePoints = (count, getPoint) =>
    Array.from({length: count + 1}, (_, index) => getPoint(index / count));

const createContour = (eastM, lengthM) =>
    samplePoints(80, ratio => ({
        x: eastM + 25 * Math.sin((ratio * lengthM) / 55),
        y: ratio * lengthM - 260
    }));

const createArc = (radiusM, sweptRad) =>
    samplePoints(60, ratio => ({
        x: radiusM * Math.sin(ratio * sweptRad),
        y: radiusM * Math.cos(ratio * sweptRad)
    }));

/** A job in the sample field with a pond. `waypoints` are meters from the field's center. */
async function createFieldJob(page, {waypoints, status = 'recording'} = {}) {
    const field = (await loadSampleFields(page))['West pond'];
    const origin = getBoundsCenter(field.boundary);
    const plane = createPlane(origin);
    const details = {name: field.name, widthM: WIDTH_M, widthUnit: 'ft'};
    const createDrive = points => generateDrive(points, {origin, accuracyM: 1});
    const job = await recordJob(page, {
        field,
        details,
        status,
        passes: [
            createDrive(waypoints?.(field, plane) ?? createContour(-200, 60))
        ]
    });
    const shapes = {
        edge: {
            kind: 'straight',
            positions: listEdges(field.boundary)[0].positions,
            isEdge: true
        },
        boundary: {kind: 'boundary'},
        circle: {
            kind: 'circle',
            positions: [
                {x: 0, y: 0},
                {x: 0, y: 180}
            ].map(plane.toPosition)
        },
        curve: {
            kind: 'curve',
            positions: createContour(-200, 520).map(plane.toPosition)
        }
    };
    async function addLines(names = Object.keys(shapes)) {
        for (const name of names) {
            await callPreview(
                page,
                'services.guidanceLines.createLine',
                job.id,
                shapes[name]
            );
        }
    }
    async function openRecording() {
        await navigate(page, 'Recording', {jobId: job.id});
        await waitForFix(page);
    }
    return {field, details, createDrive, addLines, openRecording};
}

const createSteeringScenario = (name, waypoints) => ({
    name,
    async arrange(page) {
        const {addLines, openRecording} = await createFieldJob(page, {
            waypoints
        });
        await addLines([name]);
        await openRecording();
        await page.getByText(/^(Pass|Lap) \d/).waitFor();
    }
});

/** Beside the longest edge, to 70 m short of its corner. */
function createEdgeDrive({boundary}, plane) {
    const [a, b] = listEdges(boundary)[0].positions.map(plane.toVertex);
    const lengthM = Math.hypot(b.x - a.x, b.y - a.y);
    const [east, north] = [(b.x - a.x) / lengthM, (b.y - a.y) / lengthM];
    return [160, 70].map(backM => ({
        x: b.x - backM * east + 6.7 * north,
        y: b.y - backM * north - 6.7 * east
    }));
}

async function openLinesScreen(page) {
    const {field, addLines} = await createFieldJob(page, {status: 'finished'});
    await addLines();
    await navigate(page, 'Field', {fieldId: field.id});
    await pressButton(page, '4 guidance lines');
    await page.getByText('Pivot circle').waitFor();
}

async function beginLine(page, rowTitle) {
    const fieldJob = await createFieldJob(page);
    await fieldJob.openRecording();
    await setPointA(page, rowTitle);
    return fieldJob;
}

export default [
    createSteeringScenario('curve', () => [
        ...createContour(-200, 250).reverse(),
        ...createContour(-187, 170)
    ]),
    createSteeringScenario('circle', () => createArc(167.2, -1.4)),
    createSteeringScenario('boundary', createEdgeDrive),
    createSteeringScenario('edge', createEdgeDrive),
    {
        name: 'new',
        async arrange(page) {
            await (await createFieldJob(page)).openRecording();
            await pressTool(page, 'Guidance line');
        }
    },
    {
        name: 'saved',
        hasAllVariants: true,
        async arrange(page) {
            const {addLines, openRecording} = await createFieldJob(page);
            await addLines();
            await openRecording();
            await pressTool(page, 'Guidance line');
        }
    },
    {
        name: 'pick-edge',
        hasAllVariants: true,
        async arrange(page) {
            await (await createFieldJob(page)).openRecording();
            await pressTool(page, 'Guidance line');
            await pressButton(page, 'Along an edge');
            await page
                .getByRole('button', {name: 'Edge 1', exact: true})
                .waitFor();
        }
    },
    {
        name: 'offer',
        hasAllVariants: true,
        async arrange(page) {
            const {field, details, createDrive, addLines} =
                await createFieldJob(page, {status: 'finished'});
            await addLines();
            const job = await callPreview(
                page,
                'services.jobs.createJob',
                details,
                {field}
            );
            await navigate(page, 'Recording', {jobId: job.id});
            await page.getByRole('button', {name: 'Use this line'}).waitFor();
            await driveFixes(page, createDrive(createContour(-200, 20)));
        }
    },
    {
        name: 'arc-too-short',
        async arrange(page) {
            const {createDrive} = await beginLine(page, 'New pivot circle');
            await driveFixes(
                page,
                createDrive([-200, -150].map(y => ({x: -178, y})))
            );
            await pressButton(page, 'Set B');
            await page.getByText(/^That is too little/).waitFor();
        }
    },
    {
        name: 'curve-gap',
        async arrange(page) {
            const {createDrive} = await beginLine(page, 'New curve');
            await driveFixes(
                page,
                createDrive([-100, -80].map(y => ({x: -178, y})))
            );
            await page.getByRole('button', {name: 'Set A'}).waitFor();
        }
    },
    {name: 'list', arrange: openLinesScreen},
    {
        name: 'rename',
        async arrange(page) {
            await openLinesScreen(page);
            await pressButton(page, 'Curve');
        }
    },
    {
        name: 'list-empty',
        async arrange(page) {
            const {id} = (await loadSampleFields(page))['West pond'];
            await navigate(page, 'GuidanceLines', {fieldId: id});
            await page.getByText('No guidance lines yet').waitFor();
        }
    }
];
