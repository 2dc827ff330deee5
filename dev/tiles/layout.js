import {hashCoordinates} from './noise';

/*
 * The landscape is a grid of square parcels, one for each tile of PARCEL_ZOOM.
 * It repeats every PERIOD_PARCEL_COUNT parcels, so a whole download needs few
 * distinct tiles. Lengths are meters at the latitude of the home parcel.
 */
export const PARCEL_ZOOM = 16;
export const PARCEL_SIZE_M = 454.4;
export const PERIOD_PARCEL_COUNT = 8;
export const SECTION_PARCEL_COUNT = 4;
export const FIELD_MARGIN_M = 10;

const HOME_PARCEL = {column: 15728, row: 24327};

export const CROPS = [
    {color: [128, 110, 80], rowContrast: 0.05},
    {color: [74, 99, 52], rowContrast: 0.09},
    {color: [97, 118, 62], rowContrast: 0.08},
    {color: [58, 84, 47], rowContrast: 0.1},
    {color: [158, 141, 98], rowContrast: 0.05},
    {color: [98, 84, 64], rowContrast: 0.06},
    {color: [112, 120, 70], rowContrast: 0.03},
    {color: [82, 106, 58], rowContrast: 0.08}
];

const wrapIndex = index => index % PERIOD_PARCEL_COUNT;

function createParcel(column, row) {
    const getRandom = seed => hashCoordinates(column, row, seed);
    const selectCrop = seed =>
        CROPS[Math.floor(getRandom(seed) * CROPS.length)];
    const isHome =
        column === wrapIndex(HOME_PARCEL.column) &&
        row === wrapIndex(HOME_PARCEL.row);
    const hasFarmstead =
        !isHome && row % SECTION_PARCEL_COUNT === 0 && getRandom(1) < 0.45;
    const isSplit = !isHome && getRandom(2) < 0.4;

    return {
        seed: column * PERIOD_PARCEL_COUNT + row,
        crops: isHome ? [CROPS[0], CROPS[0]] : [selectCrop(3), selectCrop(4)],
        splitM: isSplit ? PARCEL_SIZE_M * (0.3 + 0.4 * getRandom(5)) : null,
        hasNorthSouthRows: isHome || getRandom(6) < 0.6,
        hasPivot: !isHome && !isSplit && !hasFarmstead && getRandom(7) < 0.12,
        hasFarmstead,
        hasNorthTrees: isHome || getRandom(8) < 0.3,
        hasWestTrees: !isHome && getRandom(9) < 0.22
    };
}

const PARCELS = Array.from({length: PERIOD_PARCEL_COUNT}, (_, column) =>
    Array.from({length: PERIOD_PARCEL_COUNT}, (__, row) =>
        createParcel(column, row)
    )
);

export const getParcel = (column, row) =>
    PARCELS[wrapIndex(column)][wrapIndex(row)];

/**
 * The position `x` meters east and `y` meters north of the south-west corner
 * of the home parcel, which is at a crossroads.
 */
export function getFarmPosition({x, y}) {
    const tileCount = 2 ** PARCEL_ZOOM;
    const column = HOME_PARCEL.column + x / PARCEL_SIZE_M;
    const row = HOME_PARCEL.row + 1 - y / PARCEL_SIZE_M;
    const latitudeRad = Math.atan(
        Math.sinh(Math.PI * (1 - (2 * row) / tileCount))
    );
    return {
        lat: (latitudeRad * 180) / Math.PI,
        lon: (column / tileCount) * 360 - 180
    };
}
