import {IMPLEMENT_MEMBERS, pickMembers} from '../../utils/entities';
import {createEqualSections, pickMixContents} from '../../utils/implement';
import {METERS_PER_FOOT} from '../../utils/units';
import {SPRAY_DETAILS, SPREAD_DETAILS} from './sampleDetails';

const createImplement = ({widthM}, {sectionCount, rearOffsetFt, ...values}) =>
    pickMembers(
        {
            widthM,
            widthUnit: 'ft',
            sectionWidthsM: createEqualSections(widthM, sectionCount),
            rearOffsetM: rearOffsetFt * METERS_PER_FOOT,
            ...values
        },
        IMPLEMENT_MEMBERS
    );

export const SPRAYER = createImplement(SPRAY_DETAILS, {
    name: 'Pull-type sprayer',
    type: 'spray',
    sectionCount: 5,
    rearOffsetFt: 22,
    isTowed: true,
    plannedOverlapM: METERS_PER_FOOT,
    capacity: 1000,
    capacityUnit: 'gal'
});

export const SPREADER = createImplement(SPREAD_DETAILS, {
    name: 'Spinner spreader',
    type: 'spread',
    rearOffsetFt: 12,
    capacity: 6,
    capacityUnit: 'ton',
    hasAutoShutoff: true
});

export const PLANTER = createImplement(
    {widthM: 60 * METERS_PER_FOOT},
    {
        name: '24-row planter',
        type: 'plant',
        sectionCount: 12,
        rearOffsetFt: 28,
        isTowed: true,
        capacity: 8000000,
        capacityUnit: 'seeds'
    }
);

export const BURNDOWN_MIX = {
    name: 'Burndown mix',
    ...pickMixContents(SPRAY_DETAILS)
};

const UREA_MIX = {name: 'Corn topdress', ...pickMixContents(SPREAD_DETAILS)};

async function createMissing(samples, existingItems, createItem) {
    const items = [];
    for (const sample of samples) {
        items.push(
            existingItems.find(({name}) => name === sample.name) ??
                (await createItem(sample))
        );
    }
    return items;
}

/** Saves the sample implements and mixes that the device lacks. Resolves to the implements by type. */
export async function loadSampleImplements({services}) {
    await createMissing(
        [BURNDOWN_MIX, UREA_MIX],
        await services.mixes.listMixes(),
        services.mixes.createMix
    );
    const savedImplements = await createMissing(
        [PLANTER, SPREADER, SPRAYER],
        await services.implements.listImplements(),
        services.implements.createImplement
    );
    return Object.fromEntries(
        savedImplements.map(implement => [implement.type, implement])
    );
}
