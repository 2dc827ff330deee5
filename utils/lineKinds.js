import {LIMITS} from './limits';

/** The kinds of guidance line. `label` is a translation key, and `positionCounts` the least and the most. */
export const LINE_KINDS = {
    straight: {label: 'A-B line', icon: 'vector-line', positionCounts: [2, 2]},
    curve: {
        label: 'Curve',
        icon: 'sine-wave',
        positionCounts: [2, LIMITS.curvePositionCount]
    },
    circle: {label: 'Pivot circle', icon: 'bullseye', positionCounts: [2, 2]},
    boundary: {
        label: 'Boundary laps',
        icon: 'vector-polygon',
        positionCounts: [0, 0]
    }
};

const EDGE_NAMES = [
    'North edge',
    'Northeast edge',
    'East edge',
    'Southeast edge',
    'South edge',
    'Southwest edge',
    'West edge',
    'Northwest edge'
];

/** The translation key for the edge of a field that faces `outwardDeg`. */
export const getEdgeName = outwardDeg =>
    EDGE_NAMES[Math.round((outwardDeg + 360) / 45) % EDGE_NAMES.length];

/** Whether a line that is being driven can no longer be completed. */
export const hasDraftFailed = ({status}) =>
    !['short', 'ready'].includes(status);
