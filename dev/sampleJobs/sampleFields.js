import {FIELD_MARGIN_M, getFarmPosition, PARCEL_SIZE_M} from '../tiles/layout';

const FIELD_SIZE_M = PARCEL_SIZE_M - 2 * FIELD_MARGIN_M;
const PIVOT_RADIUS_M = 215;
const PIVOT_VERTEX_COUNT = 90;

const PINE_FARMS = {customer: 'Pine Farms', fsaFarmNumber: '1234'};
const EXAMPLE_FARMS = {customer: 'Example Farms', fsaFarmNumber: '2210'};

/** The position `x` and `y` meters from the south-west corner of the field in a parcel. */
const getParcelPosition = ({east = 0, north = 0}, [x, y]) =>
    getFarmPosition({
        x: FIELD_MARGIN_M + east * PARCEL_SIZE_M + x,
        y: FIELD_MARGIN_M + north * PARCEL_SIZE_M + y
    });

const createRectangle = (widthM = FIELD_SIZE_M, lengthM = FIELD_SIZE_M) => [
    [0, 0],
    [widthM, 0],
    [widthM, lengthM],
    [0, lengthM]
];

const createCircle = ([x, y], radiusM, vertexCount) =>
    Array.from({length: vertexCount}, (_, index) => {
        const angle = (2 * Math.PI * index) / vertexCount;
        return [x + radiusM * Math.cos(angle), y + radiusM * Math.sin(angle)];
    });

const createBoundary = (parcel, rings) => [
    rings.map(ring =>
        ring.map(vertex => {
            const {lat, lon} = getParcelPosition(parcel, vertex);
            return [lon, lat];
        })
    )
];

const PARCEL_CENTER = [FIELD_SIZE_M / 2, FIELD_SIZE_M / 2];

/** `rings` and the `position` of a flag are in meters within `parcel`. */
const SAMPLE_FIELDS = [
    {
        name: 'Home place',
        ...PINE_FARMS,
        fsaTractNumber: '5678',
        fsaFieldNumber: '1',
        parcel: {},
        rings: [createRectangle()],
        flags: [
            {type: 'rock', position: [95, 300], note: 'Just under the surface'},
            {type: 'wetSpot', position: [350, 90]}
        ]
    },
    {
        name: 'East pivot',
        ...EXAMPLE_FARMS,
        parcel: {east: 1},
        rings: [createCircle(PARCEL_CENTER, PIVOT_RADIUS_M, PIVOT_VERTEX_COUNT)]
    },
    {
        name: 'Creek bottom',
        ...PINE_FARMS,
        fsaTractNumber: '5678',
        fsaFieldNumber: '2',
        notes: 'Use the north gate after rain.',
        parcel: {east: 2},
        rings: [createRectangle(FIELD_SIZE_M, 730)],
        flags: [{type: 'weeds', position: [60, 640], note: 'Waterhemp'}]
    },
    {
        name: 'North quarter',
        ...EXAMPLE_FARMS,
        parcel: {north: 1},
        rings: [createRectangle()]
    },
    {
        name: 'West pond',
        ...PINE_FARMS,
        parcel: {east: -1},
        rings: [
            [...createRectangle().slice(0, 3), [150, FIELD_SIZE_M], [0, 280]],
            createCircle([300, 110], 45, 24)
        ]
    }
];

/** The texts and the boundary of each sample field, as a boundary file would hold them. */
export const listSampleFields = () =>
    SAMPLE_FIELDS.map(({parcel, rings, flags, notes, ...texts}) => ({
        ...texts,
        boundary: createBoundary(parcel, rings)
    }));

/** Saves the sample fields that are missing, with their flags. Resolves to all of them by name. */
export async function loadSampleFields({services: {fields, flags}}) {
    const summaries = await fields.listFields();
    const fieldsByName = {};
    for (const {parcel, rings, ...sample} of SAMPLE_FIELDS) {
        const existing = summaries.find(({name}) => name === sample.name);
        const field = existing
            ? await fields.getField(existing.id)
            : await fields.createField({
                  ...sample,
                  boundary: createBoundary(parcel, rings)
              });
        for (const {position, ...flag} of existing ? [] : sample.flags ?? []) {
            await flags.createFlag({
                ...flag,
                ...getParcelPosition(parcel, position),
                fieldId: field.id
            });
        }
        fieldsByName[field.name] = field;
    }
    return fieldsByName;
}

/** The values of `count` round fields on a grid around the home parcel, ten for each customer. */
export function generateFields({count, vertexCount = PIVOT_VERTEX_COUNT}) {
    const columnCount = Math.ceil(Math.sqrt(count));
    const centerIndex = Math.floor(columnCount / 2);
    return Array.from({length: count}, (_, index) => ({
        name: `Pivot ${index + 1}`,
        customer: `Farm ${Math.floor(index / 10) + 1}`,
        boundary: createBoundary(
            {
                east: 2 * ((index % columnCount) - centerIndex),
                north: 2 * (Math.floor(index / columnCount) - centerIndex)
            },
            [createCircle(PARCEL_CENTER, PIVOT_RADIUS_M, vertexCount)]
        )
    }));
}
