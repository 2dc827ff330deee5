import {isInImageryCoverage} from '../../geometry/imageryCoverage';
import {projectToPixels, TILE_SIZE_PX} from '../../geometry/mercator';
import {buildArea} from '../../geometry/offlineAreas';
import {
    countTiles,
    formatTileUrl,
    iterateTiles,
    OVERVIEW_MAXIMUM_ZOOM
} from '../../geometry/tiles';
import {METERS_PER_MILE} from '../../utils/units';
import {getGeodesicDestination} from '../support/geodesic';

const IOWA = {lat: 42, lon: -93.5};
const BEARINGS_DEG = Array.from({length: 120}, (_, index) => index * 3);

const createArea = (center, radiusMi = 10, zoomMax = 15) =>
    buildArea({center, radiusMi, zoomMax});
const getKey = tile => formatTileUrl('{z}/{x}/{y}', tile);
const listKeys = area => [...iterateTiles(area)].map(getKey);

function getKeyAt(position, zoom) {
    const {x, y} = projectToPixels(position, zoom);
    return getKey({
        zoom,
        x: Math.floor(x / TILE_SIZE_PX),
        y: Math.floor(y / TILE_SIZE_PX)
    });
}

const listKeysAround = (center, distanceM, zoom) =>
    BEARINGS_DEG.map(bearingDeg =>
        getKeyAt(getGeodesicDestination(center, distanceM, bearingDeg), zoom)
    );

test.each([
    [10, 14, 407],
    [30, 14, 3174],
    [60, 14, 12273],
    [10, 15, 1470],
    [30, 15, 12275],
    [60, 15, 48238],
    [10, 16, 5565],
    [30, 16, 48251],
    [60, 16, 191277]
])(
    '%i miles to zoom %i at latitude 42 is within 1%% of %i tiles',
    (radiusMi, zoomMax, expectedCount) => {
        const {tileCount} = createArea(IOWA, radiusMi, zoomMax);

        expect(Math.abs(tileCount / expectedCount - 1)).toBeLessThan(0.01);
    }
);

describe.each([
    ['Iowa', IOWA],
    ['northern Alaska', {lat: 70.2, lon: -148.4}],
    ['the southern hemisphere', {lat: -14.3, lon: -170.7}],
    ['an island at the antimeridian', {lat: 51.9, lon: 179.9}]
])('an area in %s', (_, center) => {
    const area = createArea(center);
    const keys = listKeys(area);
    const radiusM = area.radiusMi * METERS_PER_MILE;

    test('yields each counted tile once', () => {
        expect([keys.length, new Set(keys).size]).toEqual([
            area.tileCount,
            area.tileCount
        ]);
    });

    test('has the tiles just inside its circle', () => {
        expect(keys).toEqual(
            expect.arrayContaining(listKeysAround(center, radiusM * 0.99, 15))
        );
    });

    test('has no tile well outside its circle', () => {
        const outsideKeys = listKeysAround(center, radiusM + 2000, 15);

        expect(outsideKeys.filter(key => keys.includes(key))).toEqual([]);
    });
});

test('the overview zooms come before all others', () => {
    const zooms = [...iterateTiles(createArea(IOWA))].map(tile => tile.zoom);
    const overviewCount = zooms.filter(
        zoom => zoom <= OVERVIEW_MAXIMUM_ZOOM
    ).length;

    expect(Math.max(...zooms.slice(0, overviewCount))).toBe(
        OVERVIEW_MAXIMUM_ZOOM
    );
});

test('the first tenth of the tiles holds every zoom of the nearest two miles', () => {
    const area = createArea(IOWA, 10, 16);

    expect(listKeys(area).slice(0, area.tileCount / 10)).toEqual(
        expect.arrayContaining(listKeys(createArea(IOWA, 2, 16)))
    );
});

test('a count leaves out the tiles of excluded areas', () => {
    const area = createArea(IOWA);
    const excludedAreas = [
        createArea(getGeodesicDestination(IOWA, 9000, 40), 10, 14),
        createArea(getGeodesicDestination(IOWA, 5000, 200), 3)
    ];
    const excludedKeys = new Set(excludedAreas.flatMap(listKeys));

    expect(countTiles(area, excludedAreas)).toBe(
        listKeys(area).filter(key => !excludedKeys.has(key)).length
    );
});

test('a URL takes row and column in the order of its template', () => {
    expect(
        formatTileUrl('https://example.com/{z}/{y}/{x}', {zoom: 16, x: 1, y: 2})
    ).toBe('https://example.com/16/2/1');
});

test.each([
    ['Ames', 42.03, -93.62],
    ['Blaine', 48.99, -122.75],
    ['Imperial Valley', 32.68, -115.5],
    ['Yuma', 32.49, -114.78],
    ['Brownsville', 25.9, -97.5],
    ['Presidio', 29.56, -104.37],
    ['Northwest Angle', 49.35, -95.07],
    ['Houghton', 47.12, -88.57],
    ['Erie', 42.13, -80.09],
    ['Homestead', 25.47, -80.48],
    ['Hatteras', 35.22, -75.69],
    ['Massena', 44.93, -74.89],
    ['Aroostook', 47.35, -68.33],
    ['Palmer', 61.6, -149.11],
    ['Hilo', 19.72, -155.08],
    ['Ponce', 18.01, -66.61]
])('the imagery covers %s', (_, lat, lon) => {
    expect(isInImageryCoverage({lat, lon})).toBe(true);
});

test.each([
    ['Winnipeg', 49.9, -97.14],
    ['London, Ontario', 42.98, -81.25],
    ['Chihuahua', 28.63, -106.07],
    ['Orléans', 47.9, 1.9],
    ['Toowoomba', -27.56, 151.95]
])('the imagery does not cover %s', (_, lat, lon) => {
    expect(isInImageryCoverage({lat, lon})).toBe(false);
});
