import {parseArguments} from '../../dev/replay/parseArguments';

const parseCommand = command => parseArguments(command.split(' '));

test('reads the options as they are typed', () => {
    expect(
        parseCommand(
            'north.csv --width-m 27,5 --remove-road --export KML --output out.kml'
        )
    ).toEqual({
        trackPath: 'north.csv',
        widthM: 27.5,
        implement: null,
        hasAutoShutoff: false,
        name: 'north',
        shouldRemoveRoad: true,
        boundaryRequest: null,
        exportRequest: {format: 'kml', outputPath: 'out.kml'}
    });
});

test('reads the comma of a width as a decimal mark', () => {
    expect(parseCommand('a.csv --width-m 9,144').widthM).toBe(9.144);
});

test('reads an implement, with a negative offset as a separate argument', () => {
    expect(
        parseCommand(
            'a.csv --width-m 10 --rear-offset-m 6 --side-offset-m -3 --towed --section-widths-m 4,6 --auto-shutoff'
        )
    ).toMatchObject({
        implement: {
            rearOffsetM: 6,
            sideOffsetM: -3,
            isTowed: true,
            sectionWidthsM: [4, 6]
        },
        hasAutoShutoff: true
    });
});

test.each([
    ['a.csv --width-m 10 --rear-offset-m -61', '--rear-offset-m is "-61"'],
    ['a.csv --width-m 10 --rear-offset-m -3 --towed', '--towed needs'],
    ['a.csv --width-m 10 --section-widths-m 5,4', 'adds up to 9'],
    [
        'a.csv --width-m 10 --section-widths-m 10,0',
        '--section-widths-m is "10,0"'
    ],
    ['a.csv', '--width-m is required'],
    ['a.csv --width-m 0', '--width-m is "0"'],
    ['a.csv --width-m wide', '--width-m is "wide"'],
    ['--width-m 10', 'Expected one track file'],
    ['a.csv --width-m 10 --speed 3', '--speed'],
    ['a.csv --width-m 10 --export kml', '--output'],
    ['a.csv --width-m 10 --export shp --output a.shp', '--export is "shp"'],
    [
        'a.csv --width-m 10 --export csv --output ./a.csv',
        'would overwrite the track'
    ]
])('refuses %s', (command, message) => {
    expect(() => parseCommand(command)).toThrow(message);
});
