/** The bounding box of `ring` in the frame whose first axis is `direction`. */
function getOrientedBox(ring, direction) {
    const {x: axisX, y: axisY} = direction;
    let minAlong = Infinity;
    let maxAlong = -Infinity;
    let minAcross = Infinity;
    let maxAcross = -Infinity;
    for (let index = 0; index < ring.length; index += 1) {
        const {x, y} = ring[index];
        const along = x * axisX + y * axisY;
        const across = y * axisX - x * axisY;
        minAlong = along < minAlong ? along : minAlong;
        maxAlong = along > maxAlong ? along : maxAlong;
        minAcross = across < minAcross ? across : minAcross;
        maxAcross = across > maxAcross ? across : maxAcross;
    }
    return {minAlong, maxAlong, minAcross, maxAcross};
}

/**
 * Splits `rings` into `near`, which may come within `margin` of `targetRings`, and `far`, which do
 * not. A near hole's exterior is near too, so clipping against the target can leave out the far
 * rings. The test is tightest when the rings run along `direction`.
 */
export function splitByProximity(rings, targetRings, {direction, margin}) {
    const targetBoxes =
        rings.length > 0
            ? targetRings.map(ring => getOrientedBox(ring, direction))
            : [];
    const near = [];
    const far = [];
    for (const ring of rings) {
        const box = getOrientedBox(ring, direction);
        const isNear = targetBoxes.some(
            target =>
                box.minAlong <= target.maxAlong + margin &&
                box.maxAlong >= target.minAlong - margin &&
                box.minAcross <= target.maxAcross + margin &&
                box.maxAcross >= target.minAcross - margin
        );
        (isNear ? near : far).push(ring);
    }
    return {near, far};
}
