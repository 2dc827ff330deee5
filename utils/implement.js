// What a job copies from an Implement and from a Mix.
import isEqual from 'fast-deep-equal';

import {
    IMPLEMENT_COPY_MEMBERS,
    MIX_CONTENT_MEMBERS,
    pickMembers
} from './entities';
import {sumNumbers} from './sumNumbers';

const WIDTH_TOLERANCE_M = 1e-6;

export const createEqualSections = (widthM, sectionCount) =>
    sectionCount > 1 ? Array(sectionCount).fill(widthM / sectionCount) : [];

export const getMaximumOverlapM = widthM => widthM / 2;

/** Returns the IMPLEMENT_COPY_MEMBERS of `values`, with sections that add up to `widthM` and an overlap that fits it. */
export function fitImplementToWidth(values, widthM) {
    const members = pickMembers(values, IMPLEMENT_COPY_MEMBERS);
    const totalM = sumNumbers(members.sectionWidthsM);
    const scale =
        Math.abs(totalM - widthM) > WIDTH_TOLERANCE_M ? widthM / totalM : 1;
    return {
        ...members,
        sectionWidthsM: members.sectionWidthsM.map(
            sectionM => sectionM * scale
        ),
        plannedOverlapM: Math.min(
            members.plannedOverlapM,
            getMaximumOverlapM(widthM)
        )
    };
}

/** The details that a job takes from `implement`. */
export const copyImplement = implement => ({
    implementId: implement.id ?? null,
    implement: pickMembers(implement, IMPLEMENT_COPY_MEMBERS),
    implementType: implement.type,
    widthM: implement.widthM,
    widthUnit: implement.widthUnit,
    hasAutoShutoff: implement.hasAutoShutoff
});

/** The inverse of `copyImplement`: the job's own copy as an Implement, or null. */
export const getJobImplement = job =>
    job.implement
        ? {
              ...job.implement,
              id: job.implementId,
              type: job.implementType,
              widthM: job.widthM,
              widthUnit: job.widthUnit,
              hasAutoShutoff: job.hasAutoShutoff
          }
        : null;

/** Whether two implements differ in more than the name, the unit shown and the automatic shut-off. */
export function hasOtherMeasurements(first, second) {
    const pickMeasurements = implement => ({
        ...pickMembers(implement, IMPLEMENT_COPY_MEMBERS),
        name: null,
        type: implement.type,
        widthM: implement.widthM
    });
    return !isEqual(pickMeasurements(first), pickMeasurements(second));
}

/** The products and spray volume of a Mix or a Job. */
export const pickMixContents = source =>
    pickMembers(source, MIX_CONTENT_MEMBERS);

export const hasSameMixContents = (first, second) =>
    isEqual(pickMixContents(first), pickMixContents(second));

/** The details that a job takes from `mix`. */
export const copyMix = mix => ({mixId: mix.id, ...pickMixContents(mix)});
