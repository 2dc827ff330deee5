import {generateBoundaryDrive} from '../../dev/drives';
import {isInsideBoundary} from '../../geometry/boundary/measureBoundary';
import {createRectangleRing, getFarmPosition} from '../support/fields';
import {recordFieldJob} from '../support/fieldJobs';
import {launchTestServices} from '../support/recordingServices';

const WIDTH_M = 18;
const createRing = vertices =>
    vertices.map(vertex => {
        const {lat, lon} = getFarmPosition(...vertex);
        return [lon, lat];
    });
// A notch in the east side, a slanted north side and a pond.
const BOUNDARY = [
    [
        createRing([
            [0, 0],
            [220, 0],
            [220, 80],
            [150, 100],
            [220, 130],
            [220, 240],
            [0, 180]
        ]),
        createRectangleRing({x: 60, y: 70, widthM: 40, heightM: 30})
    ]
];

test('the drive stays inside the boundary and out of its holes', () => {
    const fixes = generateBoundaryDrive({boundary: BOUNDARY, widthM: WIDTH_M});

    expect(fixes.length).toBeGreaterThan(0);
    expect(fixes.filter(fix => !isInsideBoundary(BOUNDARY, fix))).toEqual([]);
});

test('the drive covers every part of the field', async () => {
    const services = await launchTestServices();
    const field = await services.fields.createField({
        name: 'Two parts',
        boundary: [...BOUNDARY, [createRectangleRing({x: 240, widthM: 70})]]
    });
    const fixes = generateBoundaryDrive({...field, widthM: WIDTH_M});

    const jobId = await recordFieldJob(services, field, {
        widthM: WIDTH_M,
        drives: [fixes]
    });

    const {areaM2} = await services.jobs.getJob(jobId);
    expect(areaM2 / field.areaM2).toBeGreaterThan(0.97);
});

test('a field narrower than the width gives no drive', () => {
    const boundary = [[createRectangleRing({widthM: 10})]];

    expect(generateBoundaryDrive({boundary, widthM: WIDTH_M})).toEqual([]);
});
