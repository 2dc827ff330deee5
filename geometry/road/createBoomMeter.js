import {getCoverageSettings} from '../../utils/coverageSettings';
import {getActiveRanges} from '../../utils/sections';
import {createBoundaryIndex} from '../boundary/createBoundaryIndex';
import {getLeftNormal, moveAlong} from '../polygons/vectors';

/** Where a part of the boom is tested against the boundary, in shares of that part. */
const PROBE_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

/**
 * Returns `measureBoom(sample, sections, projection)`: the shares of the job's width that paint
 * inside and outside `boundary`, halfway along a sample's step, with the implement straight behind.
 */
export function createBoomMeter(job, boundary) {
    const {widthM, implement, hasAutoShutoff} = getCoverageSettings(job);
    const boundaryIndex = boundary && createBoundaryIndex(boundary);

    return function measureBoom(sample, sections, {unprojectPoint}) {
        const {direction, lengthM} = sample;
        const center = moveAlong(
            sample,
            direction,
            -lengthM / 2 - implement.rearOffsetM
        );
        const isInside = share =>
            !boundaryIndex ||
            boundaryIndex.containsPosition(
                unprojectPoint(
                    moveAlong(
                        center,
                        getLeftNormal(direction),
                        (0.5 - share) * widthM - implement.sideOffsetM
                    )
                )
            );
        let activeShare = 0;
        let insideShare = 0;
        for (const {start, end} of getActiveRanges(
            sections,
            implement.sectionWidthsM
        )) {
            const insideCount = PROBE_SHARES.filter(share =>
                isInside(start + share * (end - start))
            ).length;
            activeShare += end - start;
            insideShare += ((end - start) * insideCount) / PROBE_SHARES.length;
        }
        return {
            insideShare,
            outsideShare: hasAutoShutoff ? 0 : activeShare - insideShare
        };
    };
}
