import {toExterior} from '../../polygons/rings';
import {moveAlong, roundVertex} from '../../polygons/vectors';
import {toUnits} from '../units';
import {getDistanceToRings} from './rays';

export const MIN_STRIP_WIDTH = toUnits(0.3);
export const MAX_STRIP_WIDTH_RATIO = 1.5;

const MIN_PROBE_SPACING = toUnits(4);
const PROBE_SPACING_WIDTH_RATIO = 0.3;
const END_BISECTION_COUNT = 3;
/** Sides that diverge faster (27 degrees) form a corner, not a strip between passes. */
const MAX_WIDTH_SLOPE = 0.5;
/** A strip's ring reaches this far into the paint on both sides, and is then cut to fit it. */
const MAX_RING_MARGIN = toUnits(1);

// A probe's `isResolved` is null when it found no gap of a strip's width.
const isGap = probe => probe.isResolved === true;
const isUnresolvedGap = probe => probe.isResolved === false;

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

/** Rings over the gaps that GPS cannot resolve, each from one probe to the next. */
function buildUnresolvedRings(probes, margin) {
    return probes.slice(1).flatMap((probe, index) => {
        const pair = [probes[index], probe];
        const gapWidths = pair
            .filter(isUnresolvedGap)
            .map(({gapWidth}) => gapWidth);
        const gapWidth = Math.max(...gapWidths);
        return gapWidths.length > 0
            ? [
                  buildRunRing(
                      pair.map(end => ({...end, gapWidth})),
                      margin
                  )
              ]
            : [];
    });
}

/**
 * Finds the missed strips along the `borders` of a swath by probing outward for covered ground. The
 * returned rings still include some paint. `hasIrregularGap` reports a gap of a strip's width whose
 * sides are not parallel, which may be part of an enclosed gap. `canResolveGap(edge, normal, gapWidth)`
 * returns whether a gap is wide enough to count; `listUnresolvedRings()` covers those that are not.
 */
export function findStrips({
    borders,
    halfWidth,
    cellSize,
    getCovered,
    canResolveGap
}) {
    const maxDistance = MAX_STRIP_WIDTH_RATIO * 2 * halfWidth;
    const margin = Math.min(halfWidth, MAX_RING_MARGIN);
    const probeSpacing = Math.max(
        MIN_PROBE_SPACING,
        PROBE_SPACING_WIDTH_RATIO * 2 * halfWidth
    );
    const runs = [];
    const probeLists = [];

    for (const {length, getRay} of borders) {
        const castProbe = offset => {
            const {edge, normal} = getRay(offset);
            const gapWidth = getDistanceToRings({
                origin: edge,
                direction: normal,
                maxDistance,
                cellSize,
                getRings: getCovered
            });
            const isResolved =
                gapWidth > MIN_STRIP_WIDTH && gapWidth < Infinity
                    ? canResolveGap(edge, normal, gapWidth)
                    : null;
            return {offset, edge, normal, gapWidth, isResolved};
        };
        const intervalCount = Math.ceil(length / probeSpacing);
        const probes = Array.from({length: intervalCount + 1}, (_, index) =>
            castProbe((length * index) / intervalCount)
        );
        runs.push(...groupIntoRuns(probes, castProbe));
        probeLists.push(probes);
    }
    return {
        rings: runs
            .filter(run => run.length > 1)
            .map(run => buildRunRing(run, margin)),
        hasIrregularGap: runs.some(
            run => run.length === 1 && run[0].gapWidth > margin
        ),
        listUnresolvedRings: () =>
            probeLists.flatMap(probes => buildUnresolvedRings(probes, margin))
    };
}
