// A range is a part of the width as utils/sections.js has it. A span is the same part as
// `{right, left}`: the offsets of its ends to the left of a batch's direction of travel.
import {
    getActiveRanges,
    getSectionRanges,
    mergeActiveRanges
} from '../../utils/sections';
import {intersectRings, uniteRings} from '../polygons/clipping';
import {getArea} from '../polygons/rings';
import {listSquareKeys} from '../polygons/squares';
import {getDirection, interpolateVectors} from '../polygons/vectors';
import {decideShutoff} from './shutoff';
import {
    buildSpanRings,
    buildSwath,
    isNarrowed,
    listEdges,
    narrowSpan
} from './swath';
import {toUnits} from './units';

export const createBoom = ({widthM, implement, hasAutoShutoff}) => ({
    halfWidth: toUnits(widthM / 2),
    sectionWidthsM: implement.sectionWidthsM,
    sectionRanges: getSectionRanges(implement.sectionWidthsM),
    hasAutoShutoff
});

export const mirrorSpan = ({right, left}) => ({right: -left, left: -right});

const intersectRanges = (ranges, otherRanges) =>
    ranges
        .flatMap(range =>
            otherRanges.map(other => ({
                start: Math.max(range.start, other.start),
                end: Math.min(range.end, other.end)
            }))
        )
        .filter(({start, end}) => start < end);

/** Groups consecutive steps with equal states into runs, `{states, edges}`. */
function groupIntoRuns(edges, listStepStates) {
    const runs = [];
    for (const edge of edges) {
        const stepStates = listStepStates(edge);
        const count = stepStates.length;
        const getPosition = index =>
            interpolateVectors(edge.start, edge.end, index / count);
        let startIndex = 0;
        stepStates.forEach((states, index) => {
            if (states === stepStates[index + 1]) {
                return;
            }
            if (states !== runs.at(-1)?.states) {
                runs.push({states, edges: []});
            }
            runs.at(-1).edges.push({
                ...edge,
                start: getPosition(startIndex),
                end: getPosition(index + 1),
                length: (edge.length * (index + 1 - startIndex)) / count
            });
            startIndex = index + 1;
        });
    }
    return runs;
}

/**
 * Decides which sections are on along a batch, by hand and by automatic shut-off. The result has:
 *
 * - `swath`, the rings that they paint, and `getSweptArea(paintedArea)`, the length times width that a
 *   part of it stands for;
 * - `buildRings({margin, hasJoint})`, the swath again, widened or without its joint to the batch before;
 * - `outerSpan`, from the first to the last section that is on by hand, and `buildGapRings(minWidth)`
 *   for the ground between them that is off;
 * - `shutoffStates`, what automatic shut-off decided for the last step.
 */
export function planSections({batch, boom, grid, field}) {
    const {halfWidth, sectionRanges} = boom;
    const fullSwath = buildSwath(batch, halfWidth);
    const edges = listEdges(batch.vertices);
    const manualRanges = getActiveRanges(batch.sections, boom.sectionWidthsM);
    const leadInDirection =
        batch.leadIn && getDirection(batch.leadIn, batch.vertices[0]);

    function toSpan({start, end}, margin = 0) {
        const span = {
            right: halfWidth * (1 - 2 * end) - margin,
            left: halfWidth * (1 - 2 * start) + margin
        };
        return batch.isReversed ? mirrorSpan(span) : span;
    }

    function listShutoffRuns() {
        const spans = sectionRanges.map(range => toSpan(range));
        const rings = listSquareKeys(fullSwath, grid.cellSize).flatMap(key =>
            grid.getCell(key).covered.concat(field.getExcludedRings(key))
        );
        return groupIntoRuns(edges, edge =>
            decideShutoff({
                edge,
                stepCount: Math.max(
                    1,
                    Math.round(edge.length / batch.stepLength)
                ),
                spans: spans.map(span => narrowSpan(span, edge)),
                rings
            })
        );
    }

    const manualRuns = [{states: '1'.repeat(sectionRanges.length), edges}];
    const runs = boom.hasAutoShutoff ? listShutoffRuns() : manualRuns;
    const hasPlainSwath = !batch.sections && !edges.some(isNarrowed);
    const hasShutoff = runs.some(({states}) => states.includes('0'));

    function buildRunRings(runList, {margin = 0, hasJoint = true} = {}) {
        const firstDirection = hasJoint ? leadInDirection : null;
        return runList.flatMap((run, index) =>
            intersectRanges(
                manualRanges,
                mergeActiveRanges(sectionRanges, run.states)
            ).flatMap(range =>
                buildSpanRings(
                    run.edges,
                    toSpan(range, margin),
                    runList[index - 1]?.edges.at(-1).direction ?? firstDirection
                )
            )
        );
    }

    function buildRings({margin = 0, hasJoint = true}) {
        return hasPlainSwath && !hasShutoff
            ? buildSwath(
                  hasJoint ? batch : {...batch, leadIn: null},
                  halfWidth + margin
              )
            : buildRunRings(runs, {margin, hasJoint});
    }

    /**
     * Inside a turn, the square ends of two runs reach beyond the miter of one. The intersection keeps
     * automatic shut-off from painting ground that stays unpainted without it.
     */
    function buildPaintedRings() {
        const manualRings = hasPlainSwath
            ? fullSwath
            : buildRunRings(manualRuns);
        if (hasShutoff) {
            return intersectRings(buildRunRings(runs), manualRings);
        }
        return hasPlainSwath ? manualRings : uniteRings(manualRings);
    }

    /** In a tight turn `fullSwath` includes the lead-in, which the swath of a span does not. */
    function getFullArea() {
        const span = toSpan({start: 0, end: 1});
        return getArea(
            hasPlainSwath
                ? fullSwath
                : uniteRings(buildSpanRings(edges, span, leadInDirection))
        );
    }

    /** Relative to the full width's swath, so that switching a section off never adds swept area. */
    function getSweptArea(paintedArea) {
        if (paintedArea <= 0) {
            return 0;
        }
        const forwardLength = edges.reduce(
            (sum, {length, widthRatio}) => sum + length * widthRatio,
            0
        );
        return (
            forwardLength *
            2 *
            halfWidth *
            Math.min(1, paintedArea / getFullArea())
        );
    }

    const buildGapRings = minWidth =>
        manualRanges
            .slice(1)
            .map(({start}, index) =>
                toSpan({start: manualRanges[index].end, end: start})
            )
            .filter(({right, left}) => left - right > minWidth)
            .flatMap(span => buildSpanRings(edges, span, leadInDirection));

    return {
        swath: buildPaintedRings(),
        getSweptArea,
        buildRings,
        outerSpan:
            manualRanges.length > 0
                ? toSpan({
                      start: manualRanges[0].start,
                      end: manualRanges.at(-1).end
                  })
                : null,
        buildGapRings,
        shutoffStates: runs.at(-1).states
    };
}
