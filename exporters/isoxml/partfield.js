import {getFirstPass, getSpacingM} from '../../geometry/guidance/firstPass';
import {FLAG_TYPES} from '../../utils/flagTypes';
import {streamItems} from '../exportSource';
import {buildElement, formatDegrees, streamElement} from '../xml';
import {formatDesignator} from './attributes';

export const POLYGON_TYPES = {boundary: 1, treatmentZone: 2};
const LINE_TYPES = {exterior: 1, hole: 2, guidance: 5};
const POINT_TYPES = {
    flag: 1,
    other: 2,
    guidanceA: 6,
    guidanceB: 7,
    guidanceCenter: 8,
    guidancePoint: 9
};
const PATTERN_TYPES = {straight: 1, curve: 3, circle: 4};
const FULL_CIRCLE_OPTION = 3;

// Numbers need no escaping, and the XML builder would take most of the export's time.
const formatPoint = (type, [lon, lat]) =>
    `<PNT A="${type}" C="${formatDegrees(lat)}" D="${formatDegrees(lon)}"/>\n`;

function* streamRings(source, rings) {
    for (const [index, ring] of rings.entries()) {
        yield* streamElement(
            'LSG',
            {'@A': index === 0 ? LINE_TYPES.exterior : LINE_TYPES.hole},
            streamItems(source, ring, position =>
                formatPoint(POINT_TYPES.other, position)
            )
        );
    }
}

/** Yields a PLN of `type` for each of `polygons`, with its holes. */
export function* streamPolygons(source, type, polygons) {
    for (const rings of polygons) {
        yield* streamElement('PLN', {'@A': type}, streamRings(source, rings));
    }
}

function listGuidancePoints({kind, center, positions}) {
    if (kind === 'circle') {
        return [formatPoint(POINT_TYPES.guidanceCenter, center)];
    }
    return [
        formatPoint(POINT_TYPES.guidanceA, positions[0]),
        ...positions
            .slice(1, -1)
            .map(position => formatPoint(POINT_TYPES.guidancePoint, position)),
        formatPoint(POINT_TYPES.guidanceB, positions.at(-1))
    ];
}

const toMillimeters = meters => Math.round(1000 * meters);

/** Yields nothing for laps of the boundary, which have no positions. A field alone has no `job`, and so no width. */
function* streamGuidanceGroup(line, job, createId) {
    const pass = getFirstPass(line, job?.widthM ?? 0);
    if (!pass) {
        return;
    }
    const name = formatDesignator(line.name);
    const lineChunks = streamElement(
        'LSG',
        {
            '@A': LINE_TYPES.guidance,
            '@C': job && toMillimeters(getSpacingM(job))
        },
        listGuidancePoints(pass)
    );
    // A display steers by all patterns of a group together, so each line is a group of its own.
    yield* streamElement(
        'GGP',
        {'@A': createId('GGP'), '@B': name},
        streamElement(
            'GPN',
            {
                '@A': createId('GPN'),
                '@B': name,
                '@C': PATTERN_TYPES[pass.kind],
                ...(pass.kind === 'circle' && {
                    '@D': FULL_CIRCLE_OPTION,
                    '@H': toMillimeters(pass.radiusM)
                })
            },
            lineChunks
        )
    );
}

const buildFlag = ({type, note, lat, lon}) =>
    buildElement('PNT', {
        '@A': POINT_TYPES.flag,
        '@B': formatDesignator(
            [FLAG_TYPES[type].label, note].filter(Boolean).join(': ')
        ),
        '@C': formatDegrees(lat),
        '@D': formatDegrees(lon)
    });

function* streamContent(source, {boundary, flags, guidanceLines}, createId) {
    yield* streamPolygons(source, POLYGON_TYPES.boundary, boundary);
    yield* flags.map(buildFlag);
    for (const line of guidanceLines) {
        yield* streamGuidanceGroup(line, source.job, createId);
    }
}

/** Yields the PFD of a `field` with its `flags` and `guidanceLines`. */
export function streamPartfield(source, field, ids, createId) {
    const fsaCode = [
        field.fsaFarmNumber,
        field.fsaTractNumber,
        field.fsaFieldNumber
    ];
    return streamElement(
        'PFD',
        {
            '@A': ids.partfieldId,
            '@B': formatDesignator(
                fsaCode.some(Boolean) ? fsaCode.join('-') : null
            ),
            '@C': formatDesignator(field.name),
            '@D': Math.round(field.areaM2),
            '@E': ids.customerId,
            '@F': ids.farmId
        },
        streamContent(source, field, createId)
    );
}
