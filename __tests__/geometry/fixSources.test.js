import {generateStraightDrive} from '../../dev/drives';
import {createFixFilter} from '../../geometry/fixFilter';
import {expectWithin, filterFixes, moveEast} from '../support/coverDrive';
import {
    changeFixes,
    countSegments,
    DRIVE,
    getAreaM2,
    applyBurstTimestamps,
    withMembers
} from '../support/faultyDrives';

describe('two sources', () => {
    const RECEIVER_FIXES = withMembers(DRIVE, {accuracyM: 0.5});

    /** The phone's fixes lie 3 m east of the receiver's, between them in time. */
    function mixSources({hasReceiver = () => true, clockOffsetMs = 0}) {
        return generateStraightDrive({lengthM: 400, rateHz: 2}).flatMap(
            (fix, index) => {
                if (index % 2 === 0) {
                    return hasReceiver(index / 2)
                        ? [RECEIVER_FIXES[index / 2]]
                        : [];
                }
                const t = fix.t + clockOffsetMs;
                return [{...moveEast(fix, 3), t, accuracyM: 5}];
            }
        );
    }

    test.each([0, -500, 18000])(
        'only the better one is used, with clocks %d ms apart',
        clockOffsetMs => {
            expect(filterFixes(mixSources({clockOffsetMs}))).toEqual(
                filterFixes(RECEIVER_FIXES)
            );
        }
    );

    test.each([1.5, 2.5, null])(
        'a receiver with an accuracy of %p is preferred to a phone with 4 m',
        accuracyM => {
            const fixes = mixSources({}).map(fix =>
                fix.accuracyM === 5
                    ? {...fix, accuracyM: 4}
                    : {...fix, accuracyM}
            );
            expect(filterFixes(fixes)).toEqual(
                filterFixes(withMembers(DRIVE, {accuracyM}))
            );
        }
    );

    test('a receiver that appears, drops and returns loses no ground', () => {
        const fixes = mixSources({
            hasReceiver: index => index % 40 >= 20 || index >= 80
        }).slice(0, -1);
        expect(countSegments(fixes)).toBe(1);
        expectWithin(getAreaM2(fixes), 4000, 60);
    });

    test('the end of a pass keeps the fixes since the receiver dropped', () => {
        const fixes = RECEIVER_FIXES.map((fix, index) =>
            index < DRIVE.length - 3 ? fix : {...fix, accuracyM: 5}
        );
        expect(filterFixes(fixes)).toHaveLength(DRIVE.length);
    });
});

describe('bursts stamped on arrival', () => {
    test.each([
        [4, 1, 3, 5],
        [4, 1, 8, 0],
        [2, 10, 10, 1],
        [12, 5, 15, 20],
        [45, 1, 3, 5]
    ])(
        'lose nothing at %d m/s and %d Hz, %d fixes %d ms apart',
        (speedMps, rateHz, burstSize, stepMs) => {
            const fixes = generateStraightDrive({
                lengthM: speedMps * 60,
                speedMps,
                rateHz
            });
            expectWithin(
                getAreaM2(applyBurstTimestamps(fixes, burstSize, stepMs)),
                speedMps * 600,
                speedMps
            );
        }
    );

    test('lose nothing without a reported speed', () => {
        const fixes = withMembers(DRIVE, {speedMps: null, headingDeg: null});
        expectWithin(getAreaM2(applyBurstTimestamps(fixes, 3)), 4000, 2);
    });

    test("lose no fix when a phone's accuracy varies", () => {
        const fixes = DRIVE.map((fix, index) => ({
            ...fix,
            accuracyM: index % 2 ? 6 : 3
        }));
        expect(filterFixes(applyBurstTimestamps(fixes, 3))).toHaveLength(
            DRIVE.length
        );
    });

    test('lose nothing when there is only one', () => {
        const fixes = changeFixes(50, 55, (fix, index) => ({
            ...fix,
            t: DRIVE[54].t + index - 54
        }));
        expectWithin(getAreaM2(fixes), 4000, 2);
    });

    test('become points with rising times', () => {
        const times = filterFixes(applyBurstTimestamps(DRIVE, 3, 0)).map(
            ({t}) => t
        );
        expect(times.slice(1).every((t, index) => t > times[index])).toBe(true);
    });
});

describe('above 25 m/s', () => {
    const generateFastDrive = options =>
        generateStraightDrive({lengthM: 1800, speedMps: 45, ...options});

    test.each([0.2, 1, 10])(
        'a pass that the reported speed confirms is recorded at %d Hz',
        rateHz => {
            expectWithin(getAreaM2(generateFastDrive({rateHz})), 18000, 10);
        }
    );

    test.each([null, 4])(
        'a reported speed of %p confirms nothing',
        speedMps => {
            const fixes = withMembers(generateFastDrive(), {speedMps});
            expect(filterFixes(fixes)).toEqual([]);
        }
    );

    test('more than 50 m in under 1 s is a jump at any reported speed', () => {
        const fixes = generateFastDrive({speedMps: 72, rateHz: 1.25});
        expect(filterFixes(fixes.slice(0, -1))).toEqual([]);
    });
});

describe('an impossible measurement', () => {
    test.each(['speedMps', 'accuracyM', 'headingDeg'])(
        'in %s is treated as unknown',
        member => {
            expect(filterFixes(withMembers(DRIVE, {[member]: 3.4e38}))).toEqual(
                filterFixes(withMembers(DRIVE, {[member]: null}))
            );
        }
    );
});

describe('the drop reason', () => {
    function listDropReasons(fixes) {
        const {addFix, getDropReason} = createFixFilter();
        return fixes.map(fix => {
            addFix(fix);
            return getDropReason();
        });
    }

    test.each([
        [
            'accuracy',
            changeFixes(50, Infinity, fix => ({...fix, accuracyM: 45}))
        ],
        ['sparse', DRIVE.filter((_, index) => index % 20 === 0)],
        [
            'jump',
            changeFixes(50, Infinity, (fix, index) => moveEast(fix, index * 40))
        ],
        ['frozen', changeFixes(50, Infinity, ({t}) => ({...DRIVE[49], t}))],
        ['frozen', changeFixes(50, Infinity, () => DRIVE[49])],
        [
            'time',
            changeFixes(50, Infinity, (fix, index) => ({
                ...fix,
                t: DRIVE[100 - index].t - 5000
            }))
        ],
        ['slow', generateStraightDrive({lengthM: 20, speedMps: 0.2})]
    ])('is %s while such fixes continue', (reason, fixes) => {
        expect(listDropReasons(fixes).at(-1)).toBe(reason);
    });

    test('appears after 10 s and ends with the first usable fix', () => {
        const reasons = listDropReasons(
            changeFixes(20, 40, fix => ({...fix, accuracyM: 45}))
        );
        expect(reasons.indexOf('accuracy')).toBe(30);
        expect(reasons.slice(41).filter(Boolean)).toEqual([]);
    });

    test.each([
        ['one outage', DRIVE.filter((_, index) => index < 40 || index > 70)],
        [
            'a stop',
            changeFixes(50, Infinity, ({t}) => ({...DRIVE[49], t, speedMps: 0}))
        ]
    ])('is not raised by %s', (_, fixes) => {
        expect(listDropReasons(fixes).filter(Boolean)).toEqual([]);
    });
});
