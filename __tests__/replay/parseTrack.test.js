import {parseTrack} from '../../dev/replay/parseTrack';

const HEADER = 't_ms,lat,lon,accuracy_m,speed_mps,heading_deg';
const ROW = '1778000000000,42.031,-93.62,3.5,,';
const EXPECTED_FIX = {
    t: 1778000000000,
    lat: 42.031,
    lon: -93.62,
    accuracyM: 3.5,
    speedMps: null,
    headingDeg: null
};

test.each([
    ['the plain form', `${HEADER}\n${ROW}\n`],
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['a title and blank rows', `North field\n\n${HEADER}\n,,,,,\n${ROW}\n\n`],
    [
        'semicolons and decimal commas',
        `${HEADER.replace(/,/g, ';')}\n1778000000000;42,031;-93,62;3,5;;`
    ],
    [
        'reordered, capitalized and extra columns',
        'Lon, Lat,Note,T_MS,Heading_deg,Speed_mps,Accuracy_m\n-93.62, 42.031,gate,"1,778,000,000,000",,,3.5'
    ]
])('reads %s', (_, text) => {
    expect(parseTrack(text)).toEqual([EXPECTED_FIX]);
});

test.each([
    [
        `${HEADER}\n${ROW}\n\n1778000001000,north,-93.62,,,`,
        'Line 4: lat is "north"'
    ],
    [`${HEADER}\n1778000000000,95,-93.62,,,`, 'Line 2: lat is "95"'],
    [`${HEADER}\n1778000000000,42,,,,`, 'Line 2: lon is ""'],
    [`${HEADER}\n1.778E+12,42,-93,,,`, 'Line 2: t_ms is "1.778E+12"'],
    [
        `${HEADER}\n1778000000000,42,03,-93,62,3,5`,
        'Line 2: 7 values for 6 columns'
    ],
    ['t_ms,lat,lon\n1,2,3', 'one column accuracy_m'],
    [HEADER, 'No row follows the header'],
    ['', 'No line is the header']
])('refuses %j', (text, message) => {
    expect(() => parseTrack(text)).toThrow(message);
});

describe('the sections column', () => {
    const parseStates = text =>
        parseTrack(`${HEADER},sections\n${ROW},${text}`, {sectionCount: 3})[0]
            .sectionStates;

    test.each([
        ['001', '001'],
        ['', '111']
    ])('reads "%s" as %s', (text, expectedStates) => {
        expect(parseStates(text)).toBe(expectedStates);
    });

    test('refuses another number of digits', () => {
        expect(() => parseStates('01')).toThrow('Line 2: sections is "01"');
    });
});
