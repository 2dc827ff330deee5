// [west, south, east, north] of the United States and its territories. The boxes
// reach past the borders; there, a download finds out from the tile service.
const COVERAGE_BOXES = [
    [-125, 32.4, -114, 49.1], // Pacific states
    [-115, 31.2, -106, 49.1], // Mountain states
    [-107, 28.9, -100, 49.1], // High Plains
    [-101, 25.7, -96, 49.1], // Great Plains
    [-96, 28, -88, 49.5], // Mississippi valley
    [-88, 24.3, -82, 47.6], // Michigan to Florida
    [-82, 24.3, -79.8, 42.4], // Ohio to Florida
    [-80, 32, -76.5, 43.7], // Western New York to the Carolinas
    [-77, 34.3, -71, 45.1], // Eastern New York to North Carolina
    [-71.6, 41, -66.8, 47.6], // New England
    [-180, 51, -140.9, 71.6], // Alaska
    [-141, 54.5, -129.9, 60.4], // Alaska Panhandle
    [172, 51, 180, 53.2], // Western Aleutians
    [-160.7, 18.7, -154.6, 22.4], // Hawaii
    [-68, 17.6, -64.5, 18.6], // Puerto Rico and the Virgin Islands
    [144.5, 13.1, 146.2, 15.4], // Guam and the Northern Marianas
    [-171, -14.5, -169.3, -14.1] // American Samoa
];

/** Whether the government's aerial imagery can cover a position. */
export const isInImageryCoverage = ({lat, lon}) =>
    COVERAGE_BOXES.some(
        ([west, south, east, north]) =>
            lon >= west && lon <= east && lat >= south && lat <= north
    );
