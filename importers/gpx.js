import {parseCoordinate} from './text';
import {getChildText, listDescendants} from './xml';

const POINT_NAME_BY_PARENT = {trk: 'trkpt', rte: 'rtept'};

/** Steps for runSteps that return a Shape for each track and route. A track's segments are one line. */
export function* readGpx(root) {
    const shapes = [];
    for (const element of root.children) {
        const pointName = POINT_NAME_BY_PARENT[element.name];
        if (pointName) {
            const line = listDescendants(element, pointName).map(
                ({attributes}) =>
                    [attributes.lon, attributes.lat].map(parseCoordinate)
            );
            shapes.push({
                attributes: {name: getChildText(element, 'name')},
                polygons: [],
                lines: [line]
            });
            yield;
        }
    }
    return shapes;
}
