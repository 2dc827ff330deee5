import {palette} from '../components';
import {Z_INDEXES} from '../map/MapShapes';
import {locateImplementAtPose} from './poseSelectors';
import {buildSymbol, DOT_VERTICES, getOffsetCoordinate} from './shapes';

const ARROW_VERTICES = [
    [0, 38],
    [14, 5],
    [0, 13],
    [-14, 5]
];
// A section differs in thickness as well as color. One that is off by hand leaves the bare frame.
const BAR_BY_STATE = {
    on: {id: 'vehicle-boom', width: 5, casingWidth: 8},
    autoOff: {
        id: 'vehicle-shutoff',
        color: palette.warning,
        width: 2,
        casingWidth: 5
    }
};
const DRAWBAR = {id: 'vehicle-drawbar', width: 2, casingWidth: 4};
const FRAME_WIDTH = 1.5;

/** Joins neighbors of one state, so that a full boom is one line on the map. */
function mergeSections(sections) {
    const runs = [];
    for (const section of sections) {
        if (runs.at(-1)?.state === section.state) {
            runs.at(-1).rightM = section.rightM;
        } else {
            runs.push({...section});
        }
    }
    return runs;
}

const buildCasedLine = ({id, casingWidth, ...line}) => [
    {
        id: `casing-${id}`,
        coordinates: line.coordinates,
        color: palette.text,
        width: casingWidth,
        zIndex: Z_INDEXES.lines
    },
    {id, ...line, zIndex: Z_INDEXES.symbols}
];

function buildImplementLines({pose, implement, sections, color}) {
    const center = locateImplementAtPose(pose, implement);
    const getSpan = (leftM, rightM) =>
        [leftM, rightM].map(offsetM => getOffsetCoordinate(center, offsetM, 0));
    const lines = mergeSections(sections).flatMap(
        ({leftM, rightM, state}, index) => {
            const coordinates = getSpan(leftM, rightM);
            const bar = BAR_BY_STATE[state];
            return bar
                ? buildCasedLine({
                      color,
                      ...bar,
                      id: `${bar.id}-${index}`,
                      coordinates
                  })
                : {
                      id: `vehicle-frame-${index}`,
                      coordinates,
                      color: palette.text,
                      width: FRAME_WIDTH,
                      zIndex: Z_INDEXES.lines
                  };
        }
    );
    if (!implement?.rearOffsetM && !implement?.sideOffsetM) {
        return lines;
    }
    const coordinates = [pose, center].map(({lat, lon}) => [lon, lat]);
    return [...buildCasedLine({...DRAWBAR, color, coordinates}), ...lines];
}

/**
 * The arrow and, at the implement's position and true width, the `sections` of
 * `listSections`; or a dot until the heading is known.
 */
export function buildVehicleShapes({pose, implement, sections, zoom, isLive}) {
    const color = isLive ? palette.card : palette.overlayDimmed;
    const hasHeading = pose.headingDeg !== null;
    const arrow = buildSymbol({
        id: 'vehicle-arrow',
        position: pose,
        vertices: hasHeading ? ARROW_VERTICES : DOT_VERTICES,
        zoom,
        fillColor: color,
        zIndex: Z_INDEXES.symbols
    });
    return {
        polygons: [arrow],
        polylines: hasHeading
            ? buildImplementLines({pose, implement, sections, color})
            : []
    };
}
