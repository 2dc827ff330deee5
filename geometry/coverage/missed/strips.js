import {toExterior} from '../../polygons/rings';
import {
    getDirection,
    getLeftNormal,
    getLineLength,
    getPositionAlongLine,
    interpolate,
    moveAlong,
    roundVertex
} from '../../polygons/vectors';
import {toUnits} from '../units';
import {findCrossings, getDistanceToCovered} from './rays';

export const MIN_STRIP_WIDTH = toUnits(0.3);
export const MAX_STRIP_WIDTH_RATIO = 1.5;

const PROBE_SPACING = toUnits(4);
const END_BISECTION_COUNT = 3;
/** Sides that diverge faster (27 degrees) form a corner, not a strip between passes. */
const MAX_WIDTH_SLOPE = 0.5;
/** A strip's ring reaches this far into the paint on both sides, and is then cut to fit it. */
const MAX_RING_MARGIN = toUnits(1);
const ORIGIN = {x: 0, y: 0};

const isGap = probe =>
    probe.gapWidth > MIN_STRIP_WIDTH && probe.gapWidth < Infinity;

function isStripBetween(a, b) {
    return (
        isGap(a) &&
        isGap(b) &&
        Math.abs(a.gapWidth - b.gapWidth) <=
            MAX_WIDTH_SLOPE * Math.abs(a.offset - b.offset)
    );
}

/** The probe nearest to `outerProbe` up to which the strip at `innerProbe` continues. */
function findStripEnd(innerProbe, outerProbe, castProbe) {
    let endProbe = innerProbe;
    let outerOffset = outerProbe.offset;
    for (let count = 0; count < END_BISECTION_COUNT; count += 1) {
        const probe = castProbe((endProbe.offset + outerOffset) / 2);
        if (isStripBetween(innerProbe, probe)) {
            endProbe = probe;
        } else {
            outerOffset = probe.offset;
        }
    }
    return endProbe;
}

/** Groups the probes that found a gap into runs, each along one strip. */
function groupIntoRuns(probes, castProbe) {
    const runs = [];
    probes.forEach((probe, index) => {
        if (!isGap(probe)) {
            return;
        }
        const [previous, next] = [probes[index - 1], probes[index + 1]];
        if (!previous || !isStripBetween(previous, probe)) {
            runs.push(
                new Set(
                    previous ? [findStripEnd(probe, previous, castProbe)] : []
                )
            );
        }
        const run = runs[runs.length - 1];
        run.add(probe);
        if (next && !isStripBetween(probe, next)) {
            run.add(findStripEnd(probe, next, castProbe));
        }
    });
    return runs.map(run => [...run]);
}

function buildRunRing(run, margin) {
    const nearSide = run.map(({edge, normal}) =>
        moveAlong(edge, normal, -margin)
    );
    const farSide = run.map(({edge, normal, gapWidth}) =>
        moveAlong(edge, normal, gapWidth + margin)
    );
    return toExterior([...nearSide, ...farSide.reverse()].map(roundVertex));
}

/**
 * Finds the missed strips beside a swath by probing sideways from its edges to the nearest covered
 * ground. The returned rings still include some paint. `hasIrregularGap` reports a narrow gap that
 * is no strip, which may be part of a pocket.
 */
export function findStrips({
    line,
    previousDirection,
    swath,
    halfWidth,
    cellSize,
    getCovered
}) {
    const length = getLineLength(line);
    const isClosedLine =
        line[0].x === line[line.length - 1].x &&
        line[0].y === line[line.length - 1].y;
    const direction = getDirection(
        line[0],
        line[isClosedLine ? 1 : line.length - 1]
    );
    const maxDistance = MAX_STRIP_WIDTH_RATIO * 2 * halfWidth;
    const intervalCount = Math.ceil(length / PROBE_SPACING);

    // Probes turn gradually from the previous batch's direction, so that a curve has no blind wedge.
    function castProbe(offset, side) {
        const left = getLeftNormal(
            getDirection(
                ORIGIN,
                interpolate(
                    previousDirection ?? direction,
                    direction,
                    offset / length
                )
            )
        );
        const normal = {x: left.x * side, y: left.y * side};
        const center = getPositionAlongLine(line, offset);
        const edge = moveAlong(
            center,
            normal,
            Math.max(halfWidth, ...findCrossings(swath, center, normal))
        );
        const gapWidth = getDistanceToCovered({
            origin: edge,
            direction: normal,
            maxDistance,
            cellSize,
            getCovered
        });
        return {offset, edge, normal, gapWidth};
    }

    const runs = [1, -1].flatMap(side => {
        const probes = Array.from({length: intervalCount + 1}, (_, index) =>
            castProbe((length * index) / intervalCount, side)
        );
        return groupIntoRuns(probes, offset => castProbe(offset, side));
    });
    const margin = Math.min(halfWidth, MAX_RING_MARGIN);
    return {
        direction,
        rings: runs
            .filter(run => run.length > 1)
            .map(run => buildRunRing(run, margin)),
        hasIrregularGap: runs.some(
            run => run.length === 1 && run[0].gapWidth > 2 * margin
        )
    };
}
