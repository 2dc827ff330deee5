import {DEFAULT_ORIGIN} from '../../dev/drives';
import {createRectangleRing} from './fields';
import {
    generateStrip,
    launchTestServices,
    recordPasses,
    WIDTH_M
} from './recordingServices';

export const FIELD_AREA_M2 = 15000;
// Of each of the first two strips.
export const INSIDE_AREA_M2 = 1500;
export const OUTSIDE_AREA_M2 = 500;

/** By default 100 by 150 m, so that the last quarter of a strip lies outside. */
export const createStripBoundary = rectangle => [
    [
        createRectangleRing({
            origin: DEFAULT_ORIGIN,
            x: -20,
            widthM: 100,
            heightM: 150,
            ...rectangle
        })
    ]
];

export const createStripField = ({fields}, {rectangle, ...values} = {}) =>
    fields.createField({
        name: 'Home 80',
        customer: 'Pine Farms',
        boundary: createStripBoundary(rectangle),
        ...values
    });

/** Records and finishes a job in `field`, and resolves to its id. */
export async function recordFieldJob(
    services,
    field,
    {drives = [generateStrip()], ...details} = {}
) {
    const {id} = await services.jobs.createJob(
        {name: 'Burndown', widthM: WIDTH_M, ...details},
        {field}
    );
    await recordPasses(services, id, drives);
    await services.recorder.finishJob(id);
    return id;
}

/** Launches the services with one field and one finished job in it. */
export async function launchFieldJob(jobOptions) {
    const services = await launchTestServices();
    const field = await createStripField(services);
    const jobId = await recordFieldJob(services, field, jobOptions);
    return {...services, field, jobId};
}
