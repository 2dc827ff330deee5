import {
    formatArea,
    formatBytes,
    formatDistance,
    formatDuration,
    formatNumber
} from '../../utils/format';
import {formatDateTime, formatUtcOffset} from '../../utils/time';
import {formatWidth, getWidthError, parseWidthM} from '../../utils/width';

test.each([
    [4046.856, 'acres', '1.00 ac'],
    [404684, 'acres', '100.0 ac'],
    [12345000, 'hectares', '1,234.5 ha']
])('%d m² in %s is "%s"', (areaM2, units, expected) => {
    expect(formatArea(areaM2, units)).toBe(expected);
});

test.each([
    [100, 'acres', '328 ft'],
    [12070, 'acres', '7.5 mi'],
    [499, 'hectares', '499 m'],
    [12070, 'hectares', '12.1 km']
])('%d m in the %s system is "%s"', (distanceM, units, expected) => {
    expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
    [45, '45 s'],
    [2880, '48 min'],
    [3590, '1:00 h'],
    [7500, '2:05 h']
])('%d s is "%s"', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
});

test.each([
    [1200, '1,200'],
    [10.5, '10.5'],
    [-0.001, '0']
])('the number %d is "%s"', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
});

test.each([
    [2500000, '2.5 MB'],
    [139125000, '139 MB'],
    [1206000000, '1.2 GB']
])('%d bytes are "%s"', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
});

test('a time is shown at its stored UTC offset', () => {
    expect(formatDateTime('2026-05-13T02:30:00Z', -300)).toBe(
        'May 12, 2026, 9:30 PM'
    );
});

test.each([
    [-300, 'UTC-05:00'],
    [570, 'UTC+09:30']
])('an offset of %d minutes is "%s"', (utcOffsetMinutes, expected) => {
    expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});

test('a width with a comma before three digits is a decimal', () => {
    expect(parseWidthM('9,144', 'm')).toBe(9.144);
});

test('90 ft shows back as 90 ft', () => {
    expect(formatWidth(90 * 0.3048, 'ft')).toBe('90 ft');
});

test.each([
    ['1.65', 'ft'],
    ['196.85', 'ft'],
    ['0.5', 'm'],
    ['60', 'm']
])('%s %s, an end of the stated width range, is valid', (text, unit) => {
    expect(getWidthError(text, unit)).toBeUndefined();
});
