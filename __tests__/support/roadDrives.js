import {DEFAULT_START_TIME, generateDrive} from '../../dev/drives';

/**
 * One drive from `start` through `legs` of `[x, y, speedMps]`, in meters east
 * and north. The other options are those of `generateDrive`.
 */
export function generateRoute(legs, {start = [0, 0], ...options} = {}) {
    const fixes = [];
    let from = {x: start[0], y: start[1]};
    for (const [x, y, speedMps] of legs) {
        const legFixes = generateDrive([from, {x, y}], {
            ...options,
            speedMps,
            seed: fixes.length + 1,
            startTime:
                fixes.at(-1)?.t ?? options.startTime ?? DEFAULT_START_TIME
        });
        fixes.push(...legFixes.slice(fixes.length > 0 ? 1 : 0));
        from = {x, y};
    }
    return fixes;
}

/** The legs of adjacent passes: the first north from `[x, y]`, each next one further east. */
export const listFieldLegs = ({
    passCount,
    speedMps,
    spacingM,
    lengthM = 400,
    x = 0,
    y = 0
}) =>
    Array.from({length: passCount}, (_, index) => {
        const endY = index % 2 === 0 ? y + lengthM : y;
        return [
            [x + index * spacingM, endY, speedMps],
            [x + (index + 1) * spacingM, endY, speedMps]
        ];
    })
        .flat()
        .slice(0, -1);
