import '../../i18n';
import {BURNDOWN_MIX, SPRAYER} from '../../dev/sampleJobs/sampleImplements';
import {calculateDiagramLayout} from '../../screens/implements/diagramLayout';
import {IMPLEMENT_FORM} from '../../screens/implements/implementForm';
import {
    setEqualSections,
    setWidthUnit,
    toImplementMembers,
    toImplementValues
} from '../../screens/implements/implementValues';
import {
    applyImplement,
    toImplementDetails
} from '../../screens/jobForm/implementChoice';
import {
    applyMix,
    getEditValues,
    getNewValues,
    getRepeatValues,
    toJobDetails
} from '../../screens/jobForm/jobValues';
import {createFakeClock} from '../../dev/fakes/clock';
import {copyImplement} from '../../utils/implement';
import {listImplementDetails} from '../../utils/record/formatImplement';

const PREFERENCES = {units: 'acres', defaultWidthM: 10, defaultWidthUnit: 'm'};
const IMPLEMENT = {...SPRAYER, id: 'sprayer'};
const JOB = {name: 'A', products: [], ...copyImplement(IMPLEMENT)};

const createValues = changes => ({...toImplementValues(SPRAYER), ...changes});
const typeWidth = (values, width) => ({...values, width, storedWidthM: null});

describe('the implement editor', () => {
    test('leaves an untouched implement exactly as it is', () => {
        const implement = {
            ...SPRAYER,
            sectionWidthsM: [27.432 / 7, (6 * 27.432) / 7],
            sideOffsetM: -0.12345
        };

        expect(toImplementMembers(toImplementValues(implement))).toEqual(
            implement
        );
    });

    test('reads back feet as they were typed', () => {
        const texts = {
            width: '87.5',
            rearOffset: '22.3',
            sideOffset: '0.7',
            sideSign: -1,
            plannedOverlap: '1.1',
            sectionCount: '3',
            hasEqualSections: false,
            sectionWidths: ['29.1', '29.3', '29.1']
        };

        expect(
            toImplementValues(toImplementMembers(createValues(texts)))
        ).toMatchObject(texts);
    });

    test('keeps stored lengths when the unit changes', () => {
        const values = setWidthUnit(createValues(), 'm');

        expect(toImplementMembers(values)).toEqual({
            ...SPRAYER,
            widthUnit: 'm'
        });
    });

    test('accepts the rounded widths of equal sections', async () => {
        const values = setEqualSections(
            createValues({width: '100', sectionCount: '15'}),
            false
        );

        expect(await IMPLEMENT_FORM.schema.isValid(values)).toBe(true);
    });

    test.each([
        [{name: ' '}, 'Enter a name for this implement'],
        [{width: ''}, 'Enter a width from 1.65 to 196.85 ft'],
        [{sectionCount: '17'}, 'Enter a whole number from 1 to 16'],
        [{sectionCount: '2.5'}, 'Enter a whole number from 1 to 16'],
        [
            {hasEqualSections: false, sectionWidths: ['40', '48']},
            'The sections add up to 88 ft, not to the width'
        ],
        [{hasEqualSections: false, sectionWidths: ['90', '']}, 'Enter a width'],
        [{rearOffset: '200'}, 'Enter 0 to 196.85 ft'],
        [{rearOffset: '-22'}, 'minus sign, and choose Behind or Ahead'],
        [{sideOffset: '- 1,5'}, 'minus sign, and choose Left or Right'],
        [{rearSign: -1}, 'A towed implement is behind the phone'],
        [{sideOffset: 'left'}, 'Enter a number'],
        [{plannedOverlap: '46'}, 'Enter 0 to 45 ft'],
        [{capacity: '0'}, 'Enter more than 0'],
        [{capacity: '3.000', capacityUnit: 'L'}, 'Type 3000 or 3.']
    ])('refuses %j', async (changes, message) => {
        await expect(
            IMPLEMENT_FORM.schema.validate(createValues(changes))
        ).rejects.toThrow(message);
    });

    test('draws the sections and the side offset to one scale', () => {
        const layout = calculateDiagramLayout({
            ...SPRAYER,
            widthM: 4,
            sectionWidthsM: [1, 3],
            sideOffsetM: 2
        });

        expect(layout.sections).toEqual([
            {x: 0, width: 22},
            {x: 22, width: 66}
        ]);
    });
});

describe('the job form', () => {
    const newValues = getNewValues(
        {implement: {...IMPLEMENT, hasAutoShutoff: true}},
        PREFERENCES
    );

    test('drops a proposed implement when another width is typed', () => {
        expect(toImplementDetails(typeWidth(newValues, '30'))).toMatchObject({
            implementId: null,
            implement: null,
            hasAutoShutoff: false,
            widthM: 9.144
        });
    });

    test('keeps a proposed implement when its own width is typed', () => {
        expect(toImplementDetails(typeWidth(newValues, '90')).implementId).toBe(
            'sprayer'
        );
    });

    test('keeps a chosen implement at another width, as a copy that no longer follows it', () => {
        const values = typeWidth(applyImplement(newValues, IMPLEMENT), '60');

        expect(toImplementDetails(values)).toMatchObject({
            implementId: null,
            implement: {name: SPRAYER.name},
            widthM: 18.288
        });
    });

    test("keeps the job's answer about shut-off with another implement", () => {
        const sourceJob = {
            ...JOB,
            hasAutoShutoff: true,
            isShutoffAnswered: true
        };
        const values = getEditValues({sourceJob, days: []}, PREFERENCES);

        expect(
            toImplementDetails(
                applyImplement(values, {...IMPLEMENT, id: 'other'})
            ).hasAutoShutoff
        ).toBe(true);
    });

    test.each([
        ['its present version', {...IMPLEMENT, capacity: 500}, 500],
        ["the job's copy after its deletion", undefined, 1000]
    ])('repeats the implement with %s', (_, implement, capacity) => {
        const values = getRepeatValues(
            {sourceJob: JOB, implement},
            PREFERENCES
        );

        expect(toImplementDetails(values).implement.capacity).toBe(capacity);
    });

    test.each([
        ['15', 'mix'],
        ['20', null]
    ])('with a spray volume of %s, names the mix %s', (sprayVolume, mixId) => {
        const values = {
            ...applyMix(newValues, {...BURNDOWN_MIX, id: 'mix'}),
            sprayVolume
        };

        expect(
            toJobDetails(values, {
                weatherReadings: [],
                clock: createFakeClock()
            }).mixId
        ).toBe(mixId);
    });
});

test('adjacent equal sections are listed once, with their count', () => {
    const details = listImplementDetails({
        ...SPRAYER,
        widthUnit: 'm',
        sectionWidthsM: [4, 3, 3, 3, 4]
    });

    expect(details).toContainEqual({
        label: 'Sections',
        value: '4 + 3 × 3 + 4 m'
    });
});
