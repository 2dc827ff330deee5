import {getBounds} from './measure';

/**
 * The bounds that a map of an Outline shows, with `extraCoordinates`; null when it is empty.
 * A trip far from the field would shrink it, so the ground outside counts only when nothing is covered.
 */
export const getOutlineBounds = (
    {covered, outside = [], boundary = []},
    extraCoordinates = []
) =>
    getBounds([
        covered.length > 0 ? covered : outside,
        boundary,
        extraCoordinates
    ]);

/** The map's `{bounds, center}`, or null when it has nothing to show. */
export function locateCoverage(outline) {
    const bounds = getOutlineBounds(outline);
    return (
        bounds && {
            bounds,
            center: {
                lat: (bounds.south + bounds.north) / 2,
                lon: (bounds.west + bounds.east) / 2
            }
        }
    );
}
