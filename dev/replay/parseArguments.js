import path from 'node:path';
import {parseArgs} from 'node:util';
import {EXPORT_FORMATS} from '../../exporters/exportFormats';
import {LIMITS} from '../../utils/limits';
import {parseWidthM} from '../../utils/width';
import {
    IMPLEMENT_OPTIONS,
    joinNegativeValues,
    parseImplement
} from './parseImplement';

const FORMATS = Object.keys(EXPORT_FORMATS);

export const USAGE = `Usage: npm run --silent replay -- TRACK.csv --width-m METERS [--name TEXT] [--remove-road] [--rear-offset-m METERS [--towed]] [--side-offset-m METERS] [--section-widths-m A,B,C] [--auto-shutoff] [--guidance-line FILE] [--boundary FILE [--field NAME]] [--export ${FORMATS.join(
    '|'
)} --output FILE]`;

const OPTIONS = {
    'width-m': {type: 'string'},
    ...IMPLEMENT_OPTIONS,
    name: {type: 'string'},
    export: {type: 'string'},
    output: {type: 'string'},
    'remove-road': {type: 'boolean'},
    'guidance-line': {type: 'string'},
    boundary: {type: 'string'},
    field: {type: 'string'},
    help: {type: 'boolean'}
};

function parseWidth(text) {
    if (text === undefined) {
        throw new Error('--width-m is required');
    }
    const widthM = parseWidthM(text, 'm');
    const {minimumWidthM, maximumWidthM} = LIMITS;
    if (!(widthM >= minimumWidthM && widthM <= maximumWidthM)) {
        throw new Error(
            `--width-m is "${text}"; expected a number from ${minimumWidthM} to ${maximumWidthM}`
        );
    }
    return widthM;
}

function parseName(text, trackPath) {
    const {shortTextLength} = LIMITS;
    const name =
        text?.trim() ?? path.parse(trackPath).name.slice(0, shortTextLength);
    if (name === '' || name.length > shortTextLength) {
        throw new Error(
            `--name has ${name.length} characters; expected 1 to ${shortTextLength}`
        );
    }
    return name;
}

function parseExport({export: formatText, output}, trackPath) {
    if ((formatText === undefined) !== (output === undefined)) {
        throw new Error('--export and --output must be given together');
    }
    if (formatText === undefined) {
        return null;
    }
    const format = formatText.trim().toLowerCase();
    if (!FORMATS.includes(format)) {
        throw new Error(
            `--export is "${formatText}"; expected one of ${FORMATS.join(', ')}`
        );
    }
    if (path.resolve(output) === path.resolve(trackPath)) {
        throw new Error(`--output "${output}" would overwrite the track`);
    }
    return {format, outputPath: output};
}

function parseBoundary({boundary, field}) {
    if (boundary === undefined && field !== undefined) {
        throw new Error('--field needs --boundary');
    }
    return boundary === undefined
        ? null
        : {filePath: boundary, fieldName: field ?? null};
}

/**
 * @returns {object|null} the replay's options, or null for --help
 * @throws {Error} naming the argument that is wrong
 */
export function parseArguments(args) {
    const {values, positionals} = parseArgs({
        args: joinNegativeValues(args),
        options: OPTIONS,
        allowPositionals: true
    });
    if (values.help) {
        return null;
    }
    if (positionals.length !== 1) {
        throw new Error(
            `Expected one track file, not ${JSON.stringify(positionals)}`
        );
    }
    const [trackPath] = positionals;
    const widthM = parseWidth(values['width-m']);
    return {
        trackPath,
        widthM,
        implement: parseImplement(values, widthM),
        hasAutoShutoff: values['auto-shutoff'] ?? false,
        name: parseName(values.name, trackPath),
        shouldRemoveRoad: values['remove-road'] ?? false,
        guidanceLinePath: values['guidance-line'],
        boundaryRequest: parseBoundary(values),
        exportRequest: parseExport(values, trackPath)
    };
}
