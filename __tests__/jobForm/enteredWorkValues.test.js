import '../../i18n';
import {createFakeClock} from '../../dev/fakes/clock';
import {
    toEnteredWork,
    toEnteredWorkValues,
    validateEnteredWork
} from '../../screens/jobForm/enteredWorkValues';
import {ENTERED_WORK} from '../support/jobRecord';

const FIELD = {areaM2: 323700.123};

/** The clock stands at 9:00 on May 12, 2026 (UTC-5). */
const createValues = (changes, formChanges) => ({
    units: 'acres',
    field: FIELD,
    enteredWork: {
        ...toEnteredWorkValues(null, createFakeClock()),
        date: '2026-05-06',
        start: {hour: 22, minute: 0},
        end: {hour: 1, minute: 30},
        ...changes
    },
    ...formChanges
});

test("an end before the start is on the next day, and the area is exactly the field's", () => {
    expect(toEnteredWork(createValues(), createFakeClock())).toEqual({
        ...ENTERED_WORK,
        areaM2: FIELD.areaM2
    });
});

test('a typed area may have a decimal comma', () => {
    const values = createValues({area: ' 27,5 '}, {units: 'hectares'});

    expect(toEnteredWork(values, createFakeClock()).areaM2).toBe(275000);
});

test('each time has the UTC offset that applied at it', () => {
    const clock = createFakeClock();
    clock.setUtcOffsetMinutes(-360);
    clock.setOffsetChange({
        timeMs: Date.parse('2026-03-08T08:00:00Z'),
        utcOffsetMinutes: -300
    });
    const values = createValues({
        date: '2026-03-07',
        end: {hour: 4, minute: 0}
    });

    expect(toEnteredWork(values, clock)).toMatchObject({
        startedAt: '2026-03-08T04:00:00.000Z',
        endedAt: '2026-03-08T09:00:00.000Z',
        utcOffsetMinutes: -360
    });
});

test('an edit in another time zone and field keeps the stored work', () => {
    const clock = createFakeClock();
    clock.setUtcOffsetMinutes(120);
    const values = createValues(toEnteredWorkValues(ENTERED_WORK, clock));

    expect(toEnteredWork(values, clock)).toEqual(ENTERED_WORK);
});

test.each([
    [{date: '2026-02-30'}, {}, 'date', 'February 2026 has 28 days'],
    [
        {start: {hour: null, minute: 0}},
        {},
        'start',
        'Choose when the work started'
    ],
    [{date: '2026-05-12'}, {}, 'start', 'in the future'],
    [
        {date: '2026-05-12', start: {hour: 8, minute: 0}},
        {},
        'end',
        'in the future'
    ],
    [{end: {hour: 22, minute: 0}}, {}, 'end', 'after the start'],
    [{}, {field: null}, 'area', 'Enter the area'],
    [{area: ' '}, {}, 'area', 'Enter the area'],
    [{area: 'all'}, {}, 'area', 'Enter a number'],
    [{area: '0'}, {}, 'area', 'Enter 0.01 to 24,710 ac'],
    [{area: '800'}, {}, 'area', 'The field has only 79.99 ac'],
    [
        {area: '1,250'},
        {units: 'hectares', field: null},
        'area',
        'could mean either'
    ]
])(
    '%j with %j is refused for its %s',
    (changes, formChanges, name, message) => {
        expect(
            validateEnteredWork(
                createValues(changes, formChanges),
                createFakeClock()
            )
        ).toEqual({
            enteredWork: {[name]: expect.stringContaining(message)}
        });
    }
);
