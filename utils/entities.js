/*
 * The entities, defined once. Times are ISO strings in UTC, except a point's.
 * To add an attribute to Job, add it here, to a migration, and to the server's
 * schema; storage, editing, import and backup follow from this declaration.
 */

/**
 * @typedef {object} Job the members of JOB_STATE_MEMBERS and JOB_DETAIL_MEMBERS
 * @property {string} id
 * @property {'draft'|'recording'|'paused'|'finished'} status
 * @property {number} revision rises with each change that a backup would carry
 * @property {string|null} fieldId stays when that field is deleted
 * @property {object|null} field the job's own copy, with FIELD_COPY_MEMBERS; its
 *     boundary is stored apart from the job
 * @property {string|null} implementId stays when that implement is deleted, as does `mixId`
 * @property {object|null} implement the job's own copy, with IMPLEMENT_COPY_MEMBERS
 * @property {EnteredWork|null} enteredWork set for a job that was entered without a drive
 */

/**
 * @typedef {object} EnteredWork what the user entered in place of passes
 * @property {string} startedAt
 * @property {string} endedAt
 * @property {number} utcOffsetMinutes at the start
 * @property {number} areaM2
 */

/**
 * @typedef {object} Pass one period of recording, from Start or Resume to Pause or Finish
 * @property {string} id
 * @property {number} index
 * @property {string} startedAt
 * @property {string} endedAt
 * @property {number} utcOffsetMinutes
 * @property {boolean} isExcluded
 * @property {import('./indexRanges').IndexRange[]} removedRanges the points that do not count
 * @property {string|null} countedStartedAt the time of the first point outside
 *     `removedRanges`; null if there is no range or no such point
 * @property {string|null} countedEndedAt the same for the last point
 * @property {number} pointCount
 * @property {number} areaM2 what the pass added to the job's area
 * @property {number} overlapM2
 * @property {number} distanceM
 * @property {number} durationS
 */

/**
 * @typedef {object} Point a position that the fix filter kept
 * @property {number} t epoch milliseconds
 * @property {number} lat
 * @property {number} lon
 * @property {number|null} accuracyM
 * @property {number|null} speedMps
 * @property {number|null} headingDeg
 * @property {boolean} startsSegment nothing is painted from the previous point to this one
 * @property {{states: string, widthsM: number[]}} [sections] for the step that ends
 *     here, with the section widths of that time; absent when all are on
 */

/**
 * @typedef {object} JobSnapshot a whole job at one revision
 * @property {Job & {guidance?: JobGuidance}} job
 * @property {Array<Pass & {points: Point[]}>} passes
 * @property {Outline} outline
 */

/**
 * @typedef {object} Outline each member holds GeoJSON MultiPolygon coordinates
 * @property {Array} covered
 * @property {Array} overlap
 * @property {Array} missed
 * @property {Array} [outside] only for a job with a field
 * @property {Array} [boundary] the job's own copy of that field's boundary
 */

/**
 * @typedef {object} Field a farm field; a text is null when absent
 * @property {string} id
 * @property {string} name
 * @property {string|null} customer
 * @property {string|null} fsaFarmNumber
 * @property {string|null} fsaTractNumber
 * @property {string|null} fsaFieldNumber
 * @property {string|null} notes
 * @property {string|null} createdAt null when imported
 * @property {string|null} updatedAt null when imported and not changed since
 * @property {{name: string, boundaryId: string}} [source] as in the file from which it was last imported
 * @property {Array} boundary GeoJSON MultiPolygon coordinates, from `repairBoundary`
 * @property {number} areaM2 derived from the boundary, as are the next two
 * @property {{west: number, south: number, east: number, north: number}} bounds
 * @property {Array} outline the boundary, simplified for lists and overview maps
 */

/** @typedef {Omit<Field, 'boundary'>} FieldSummary */

/**
 * @typedef {object} Flag exactly one of `fieldId` and `jobId` is set
 * @property {string} id
 * @property {string|null} fieldId
 * @property {string|null} jobId
 * @property {'rock'|'wetSpot'|'weeds'|'other'} type
 * @property {string|null} note
 * @property {number} lat
 * @property {number} lon
 * @property {string} createdAt
 */

/**
 * @typedef {object} Implement the members of IMPLEMENT_MEMBERS
 * @property {string} id
 * @property {string} createdAt
 * @property {'spray'|'spread'|'tillage'|'plant'} type
 * @property {'ft'|'m'} widthUnit the unit in which all of its lengths are shown
 * @property {number|null} capacity of the tank or hopper, in `capacityUnit`
 */

/**
 * @typedef {object} Mix the members of MIX_CONTENT_MEMBERS, with at least one product
 * @property {string} id
 * @property {string} name
 * @property {string} createdAt
 */

/**
 * @typedef {object} Load one of a job's `loads`, which are in the order of their times
 * @property {string} id
 * @property {'load'|'opening'|'adjustment'} kind an opening is what the tank held at the
 *     start, and an adjustment is a correction of the level that no work explains
 * @property {string} loadedAt
 * @property {number} utcOffsetMinutes
 * @property {number|null} amount what was added; null for an unlogged opening
 * @property {string} unit
 */

/**
 * @typedef {object} TankLevel a job's `tankLevel`: the last level that the user confirmed
 * @property {number} amount
 * @property {string} unit
 * @property {string|null} loadId the Load that gave this level
 * @property {string} readAt
 * @property {number} passIndex with `rowIndex`, the first point after the reading
 * @property {number} rowIndex
 * @property {number} appliedM2 the applied area before that point; derived again by each rebuild
 * @property {number} [outsideM2] likewise, the area outside the boundary
 */

/**
 * @typedef {object} Usage a job's `usage`: what was left, or really used, at Finish
 * @property {'left'|'used'} kind
 * @property {number} amount
 * @property {string} unit
 * @property {boolean} isSprayMix the amount includes the water
 * @property {number} pointCount the job's stored points then; with more, it is out of date
 */

/**
 * @typedef {object} GuidanceLine exactly one of `fieldId` and `jobId` is set
 * @property {string} id
 * @property {string|null} fieldId
 * @property {string|null} jobId
 * @property {string} name
 * @property {'straight'|'curve'|'circle'|'boundary'} kind
 * @property {number[][]} positions `[lon, lat]`: A and B, a curve's vertices, or a circle's
 *     center and a point on it. None for boundary laps, which follow the job's boundary.
 * @property {boolean} isEdge it lies on the field's edge, with the field to its right
 * @property {string} createdAt
 * @property {boolean} [isMigrated] derived from a job's `guidanceLine`, and not renamed since
 */

/**
 * @typedef {object} JobGuidance the line that a job steers by, stored apart from the job
 * @property {object} line the job's own copy, with LINE_COPY_MEMBERS
 * @property {number} shiftM to the right
 */

const PLAIN = {type: 'plain', defaultValue: null};
const BOOLEAN = {type: 'boolean', defaultValue: false};
const JSON_OBJECT = {type: 'json', defaultValue: null};
const JSON_ARRAY = {type: 'json', defaultValue: []};

/** What the user enters about a job. */
export const JOB_DETAIL_MEMBERS = {
    name: PLAIN,
    implementType: {...PLAIN, defaultValue: 'spray'},
    widthM: PLAIN,
    widthUnit: {...PLAIN, defaultValue: 'm'},
    implementId: PLAIN,
    implement: JSON_OBJECT,
    hasAutoShutoff: BOOLEAN,
    // The user chose `hasAutoShutoff` for this job, so no device offers it again.
    isShutoffAnswered: BOOLEAN,
    mixId: PLAIN,
    crop: PLAIN,
    operator: PLAIN,
    licenseNumber: PLAIN,
    customer: PLAIN,
    targetPest: PLAIN,
    sprayVolume: PLAIN,
    sprayVolumeUnit: PLAIN,
    notes: PLAIN,
    enteredWork: JSON_OBJECT,
    products: JSON_ARRAY,
    weatherReadings: JSON_ARRAY
};

/** What the app sets or derives. */
export const JOB_STATE_MEMBERS = {
    id: PLAIN,
    status: PLAIN,
    revision: PLAIN,
    createdAt: PLAIN,
    updatedAt: PLAIN,
    finishedAt: PLAIN,
    utcOffsetMinutes: PLAIN,
    areaM2: PLAIN,
    overlapM2: PLAIN,
    missedM2: PLAIN,
    outsideM2: {...PLAIN, defaultValue: 0},
    distanceM: PLAIN,
    durationS: PLAIN,
    pointCount: PLAIN,
    // The geometry threw, so the areas are unknown. They are stored as 0.
    hasCoverageFailed: BOOLEAN,
    fieldId: PLAIN,
    field: JSON_OBJECT,
    // Written only by earlier releases; see migrateLegacyLines.
    guidanceLine: JSON_OBJECT,
    loads: JSON_ARRAY,
    tankLevel: JSON_OBJECT,
    usage: JSON_OBJECT,
    thumbnailPath: PLAIN
};

/** What a job copies from its field, besides the boundary. */
export const FIELD_COPY_MEMBERS = {
    name: PLAIN,
    fsaFarmNumber: PLAIN,
    fsaTractNumber: PLAIN,
    fsaFieldNumber: PLAIN,
    areaM2: PLAIN
};

/** What a job copies from its implement, besides the type, the width and the automatic shut-off. */
export const IMPLEMENT_COPY_MEMBERS = {
    name: PLAIN,
    // Left to right, adding up to the width. Empty without sections.
    sectionWidthsM: JSON_ARRAY,
    // Positive behind and to the right of the antenna.
    rearOffsetM: {...PLAIN, defaultValue: 0},
    sideOffsetM: {...PLAIN, defaultValue: 0},
    isTowed: BOOLEAN,
    plannedOverlapM: {...PLAIN, defaultValue: 0},
    capacity: PLAIN,
    capacityUnit: PLAIN
};

export const IMPLEMENT_MEMBERS = {
    ...IMPLEMENT_COPY_MEMBERS,
    type: JOB_DETAIL_MEMBERS.implementType,
    widthM: PLAIN,
    widthUnit: JOB_DETAIL_MEMBERS.widthUnit,
    hasAutoShutoff: BOOLEAN
};

/** What a job copies from its guidance line. */
export const LINE_COPY_MEMBERS = {
    id: PLAIN,
    name: PLAIN,
    kind: PLAIN,
    positions: JSON_ARRAY,
    isEdge: BOOLEAN,
    createdAt: PLAIN
};

/** What a job copies from its mix. */
export const MIX_CONTENT_MEMBERS = {
    products: JSON_ARRAY,
    sprayVolume: PLAIN,
    sprayVolumeUnit: PLAIN
};

export const PRODUCT_MEMBERS = {
    name: PLAIN,
    rate: PLAIN,
    rateUnit: PLAIN,
    registrationNumber: PLAIN,
    activeIngredient: PLAIN,
    reentryHours: PLAIN
};

/** Returns exactly the declared `members` of `values`, with defaults for absent ones. */
export const pickMembers = (values, members) =>
    Object.fromEntries(
        Object.entries(members).map(([name, {defaultValue}]) => [
            name,
            values[name] ?? defaultValue
        ])
    );
