import {createFakeClock} from '../../dev/fakes/clock';
import {
    formatEndTime,
    formatReentryTime
} from '../../utils/record/formatRecord';
import {summarizeJob} from '../../utils/record/summarizeJob';
import {createProduct} from '../support/jobRecord';

const createPass = (startedAt, endedAt, members) => ({
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    utcOffsetMinutes: -300,
    isExcluded: false,
    removedRanges: [],
    countedStartedAt: null,
    countedEndedAt: null,
    pointCount: 100,
    areaM2: 1000,
    overlapM2: 10,
    durationS: 600,
    ...members
});

const summarizePasses = (passes, intervals = []) =>
    summarizeJob(
        {
            areaM2: 0,
            overlapM2: 0,
            products: intervals.map(reentryHours =>
                createProduct({reentryHours})
            )
        },
        passes
    );

const MORNING_PASS = createPass(
    '2026-05-05T09:00-05:00',
    '2026-05-05T10:00-05:00'
);
const EVENING_TIMES = ['2026-05-05T20:00-05:00', '2026-05-05T21:00-05:00'];

describe('days', () => {
    test('passes of one local date add up, also across midnight UTC', () => {
        expect(
            summarizePasses([MORNING_PASS, createPass(...EVENING_TIMES)]).days
        ).toEqual([
            {
                date: '2026-05-05',
                startedAt: '2026-05-05T14:00:00.000Z',
                endedAt: '2026-05-06T02:00:00.000Z',
                utcOffsetMinutes: -300,
                areaM2: 2000,
                overlapM2: 20,
                durationS: 1200
            }
        ]);
    });

    test('they are in date order when the clock was set back between passes', () => {
        const earlierPass = createPass(
            '2026-05-04T09:00-05:00',
            '2026-05-04T10:00-05:00'
        );

        const {days} = summarizePasses([MORNING_PASS, earlierPass]);

        expect(days.map(day => day.date)).toEqual(['2026-05-04', '2026-05-05']);
    });

    test('an end past local midnight is shown with its date', () => {
        const {days} = summarizePasses([
            createPass('2026-05-05T23:00-05:00', '2026-05-06T01:00-05:00')
        ]);

        expect(days.map(formatEndTime)).toEqual(['May 6, 2026, 1:00 AM']);
    });

    test.each([
        {isExcluded: true},
        {removedRanges: [{startIndex: 0, endIndex: 100}]}
    ])('a pass with %j does not count', members => {
        expect(
            summarizePasses([createPass(...EVENING_TIMES, members)]).days
        ).toEqual([]);
    });
});

describe('re-entry', () => {
    test('is the longest interval after the last pass', () => {
        const summary = summarizePasses(
            [MORNING_PASS, createPass(...EVENING_TIMES)],
            [4, 24, null]
        );

        expect(formatReentryTime(summary, createFakeClock())).toBe(
            'May 6, 2026, 9:00 PM (UTC-05:00)'
        );
    });

    test.each([
        ["the job's", -300, 'May 6, 2026, 9:00 AM (UTC-06:00)'],
        ['another', 60, 'May 6, 2026, 10:00 AM (UTC-05:00)']
    ])(
        'after a daylight-saving change, on a device in %s time zone',
        (_, utcOffsetMinutes, expected) => {
            const clock = createFakeClock();
            clock.setUtcOffsetMinutes(utcOffsetMinutes);
            clock.setOffsetChange({
                timeMs: Date.parse('2026-05-06T07:00Z'),
                utcOffsetMinutes: utcOffsetMinutes - 60
            });

            expect(
                formatReentryTime(summarizePasses([MORNING_PASS], [24]), clock)
            ).toBe(expected);
        }
    );

    test('counts from the end of a trimmed pass', () => {
        const pass = {
            ...MORNING_PASS,
            removedRanges: [{startIndex: 50, endIndex: 100}],
            countedEndedAt: '2026-05-05T14:30:00.000Z'
        };

        expect(summarizePasses([pass], [4]).reentryAt).toBe(
            '2026-05-05T18:30:00.000Z'
        );
    });

    test('is rounded up to a whole minute', () => {
        const pass = {...MORNING_PASS, endedAt: '2026-05-05T15:00:01.000Z'};

        expect(summarizePasses([pass], [0]).reentryAt).toBe(
            '2026-05-05T15:01:00.000Z'
        );
    });

    test('is unknown without an interval', () => {
        expect(summarizePasses([MORNING_PASS], [null]).reentryAt).toBeNull();
    });

    test('is unknown before the first pass', () => {
        expect(summarizePasses([], [12]).reentryAt).toBeNull();
    });
});
