import {v5 as createNameUuid} from 'uuid';
import {createBoundaryPlane} from '../../geometry/boundary/boundaryPlane';
import {intersectRings} from '../../geometry/polygons/clipping';
import {getArea} from '../../geometry/polygons/rings';
import {describeBoundary} from '../fields/fieldDocument';

/**
 * @typedef {object} ImportItem a field of the file, with its texts and geometry
 * @property {string} id unique within the file
 * @property {string} boundaryId equal for equal boundaries, on every device; a further field with
 *     that boundary in one of this app's exports has an id of its own
 * @property {'new'|'changed'|'known'|'repeated'} status 'changed' and 'known': it is a saved
 *     field, with another or the same boundary; 'repeated': it came earlier in the file
 * @property {object} [match] `{id, name, areaM2, isEdited}` of that saved or earlier field
 * @property {boolean} isProposed whether it is imported unless the user decides otherwise
 */

// Stored ids derive from this value, so it must never change.
const BOUNDARY_ID_NAMESPACE = '5d3c7f0e-8a41-4b6e-9c52-1f7e0b9a6d34';
// The shared area over the joint area, from which two boundaries are those of one field.
const MINIMUM_OVERLAP_RATIO = 0.9;
const MINIMUM_SAME_NAME_OVERLAP_RATIO = 0.25;
// What rounding by another format or coordinate system changes: about half a meter.
const BOUNDS_TOLERANCE_DEG = 5e-6;
const AREA_TOLERANCE_RATIO = 0.0005;

const getBoundaryId = ({outline, areaM2}) =>
    createNameUuid(
        JSON.stringify([outline, Math.round(areaM2)]),
        BOUNDARY_ID_NAMESPACE
    );

const doBoundsIntersect = (a, b) =>
    a.west < b.east &&
    b.west < a.east &&
    a.south < b.north &&
    b.south < a.north;

function getOverlapRatio(item, field) {
    if (!doBoundsIntersect(item.bounds, field.bounds)) {
        return 0;
    }
    const {toRing} = createBoundaryPlane(item.outline);
    const [a, b] = [item, field].map(({outline}) => outline.flat().map(toRing));
    const sharedArea = getArea(intersectRings(a, b));
    return sharedArea / (getArea(a) + getArea(b) - sharedArea);
}

const isSameBoundary = (item, field) =>
    Math.abs(item.areaM2 / field.areaM2 - 1) <= AREA_TOLERANCE_RATIO &&
    Object.keys(item.bounds).every(
        side =>
            Math.abs(item.bounds[side] - field.bounds[side]) <=
            BOUNDS_TOLERANCE_DEG
    ) &&
    getOverlapRatio(item, field) >= MINIMUM_OVERLAP_RATIO;

const hasSameName = (item, field) =>
    [field.name, field.source?.name].some(
        name => name?.toLowerCase() === item.name.toLowerCase()
    );

/** The fields of `summaries` that may be `item` with another boundary. */
const listOverlaps = (item, summaries) =>
    summaries
        .filter(field => doBoundsIntersect(item.bounds, field.bounds))
        .map(field => ({
            item,
            field,
            ratio: getOverlapRatio(item, field),
            hasSameName: hasSameName(item, field)
        }))
        .filter(
            overlap =>
                overlap.ratio >=
                (overlap.hasSameName
                    ? MINIMUM_SAME_NAME_OVERLAP_RATIO
                    : MINIMUM_OVERLAP_RATIO)
        );

const getLabel = ({name, customer}) => JSON.stringify([name, customer]);

/** Other programs repeat a boundary for each crop or season. This app writes each saved field once. */
const isSeparateField = (item, earlierItem) =>
    item.isOwnExport && getLabel(item) !== getLabel(earlierItem);

/** Steps that return an item for each field of the file, with `earlierItem` if it repeats one. */
function* buildItems(fileFields) {
    const items = [];
    const itemByBoundaryId = new Map();
    const itemByName = new Map();
    for (const values of fileFields) {
        const item = {
            ...values,
            ...describeBoundary(values.boundary),
            id: String(items.length)
        };
        item.boundaryId = getBoundaryId(item);
        const sameNameItem = itemByName.get(item.name);
        let earlierItem =
            itemByBoundaryId.get(item.boundaryId) ??
            (sameNameItem && isSameBoundary(item, sameNameItem)
                ? sameNameItem
                : null);
        if (earlierItem && isSeparateField(item, earlierItem)) {
            item.boundaryId = createNameUuid(getLabel(item), item.boundaryId);
            earlierItem = itemByBoundaryId.get(item.boundaryId) ?? null;
        }
        if (!earlierItem) {
            itemByBoundaryId.set(item.boundaryId, item);
            itemByName.set(item.name, item);
        }
        items.push({...item, earlierItem});
        yield (0.6 * items.length) / fileFields.length;
    }
    return items;
}

/** Steps that return a Map from an item to its saved field. No field has two items. */
function* matchItems(items, summaries) {
    const fieldByBoundaryId = new Map([
        ...summaries.map(field => [field.source?.boundaryId, field]),
        // A field's id is that of the boundary with which it was first imported.
        ...summaries.map(field => [field.id, field])
    ]);
    const fieldByItem = new Map();
    const matchedFields = new Set();
    function addMatch({item, field}) {
        if (field && !fieldByItem.has(item) && !matchedFields.has(field)) {
            fieldByItem.set(item, field);
            matchedFields.add(field);
        }
    }

    items.forEach(item =>
        addMatch({item, field: fieldByBoundaryId.get(item.boundaryId)})
    );
    const otherFields = summaries.filter(field => !matchedFields.has(field));
    const overlaps = [];
    for (const [index, item] of items.entries()) {
        if (!fieldByItem.has(item)) {
            overlaps.push(...listOverlaps(item, otherFields));
        }
        yield 0.6 + (0.3 * index) / items.length;
    }
    overlaps
        .sort((a, b) => b.hasSameName - a.hasSameName || b.ratio - a.ratio)
        .forEach(addMatch);
    return fieldByItem;
}

function classifyItem(item, field) {
    if (!field) {
        return {status: 'new', isProposed: true};
    }
    const {id, name, areaM2, source} = field;
    if (isSameBoundary(item, field)) {
        return {status: 'known', match: {id, name, areaM2}, isProposed: false};
    }
    // A boundary that the user drove, drew or edited is replaced only on request.
    const isEdited = source?.boundaryId !== getBoundaryId(field);
    const isSuperseded = item.boundaryId === id;
    return {
        status: 'changed',
        match: {id, name, areaM2, isEdited},
        isProposed: !isEdited && !isSuperseded && hasSameName(item, field)
    };
}

/**
 * Steps for runSteps that yield their progress and return an ImportItem for each of `fileFields`,
 * compared with the `summaries` of the saved fields.
 */
export function* planImport(fileFields, summaries) {
    const items = yield* buildItems(fileFields);
    const fieldByItem = yield* matchItems(
        items.filter(item => !item.earlierItem),
        summaries
    );
    const plan = [];
    for (const item of items) {
        const {earlierItem, ...members} = item;
        plan.push({
            ...members,
            ...(earlierItem
                ? {
                      status: 'repeated',
                      match: {name: earlierItem.name},
                      isProposed: false
                  }
                : classifyItem(item, fieldByItem.get(item)))
        });
        yield 0.9 + (0.1 * plan.length) / items.length;
    }
    return plan;
}
