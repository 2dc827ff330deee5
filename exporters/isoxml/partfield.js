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

function getGuidancePointType({kind, positions}, index) {
    if (kind === 'circle') {
        return POINT_TYPES.guidanceCenter;
    }
    if (index === 0) {
        return POINT_TYPES.guidanceA;
    }
    return index === positions.length - 1
        ? POINT_TYPES.guidanceB
        : POINT_TYPES.guidancePoint;
}

// A terminal steers by all patterns of a group together, so each line is a group of its own.
function streamGuidanceGroup(line, createId) {
    const name = formatDesignator(line.name);
    return streamElement(
        'GGP',
        {'@A': createId('GGP'), '@B': name},
        streamElement(
            'GPN',
            {
                '@A': createId('GPN'),
                '@B': name,
                '@C': PATTERN_TYPES[line.kind],
                ...(line.kind === 'circle' && {
                    '@D': FULL_CIRCLE_OPTION,
                    '@H': Math.round(1000 * line.radiusM)
                })
            },
            streamElement(
                'LSG',
                {'@A': LINE_TYPES.guidance},
                line.positions.map((position, index) =>
                    formatPoint(getGuidancePointType(line, index), position)
                )
            )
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
        yield* streamGuidanceGroup(line, createId);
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
