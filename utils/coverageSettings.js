import {getSectionWidthsM} from './sections';

/** What the coverage of a job depends on, besides its points and its boundary. */
export function getCoverageSettings({widthM, implement, hasAutoShutoff}) {
    return {
        widthM,
        implement: {
            sectionWidthsM: getSectionWidthsM({widthM, implement}),
            rearOffsetM: implement?.rearOffsetM ?? 0,
            sideOffsetM: implement?.sideOffsetM ?? 0,
            isTowed: Boolean(implement?.isTowed && implement.rearOffsetM > 0)
        },
        hasAutoShutoff: Boolean(hasAutoShutoff)
    };
}

/** Changes whenever the same points would give `job` other areas. */
export const getCoverageSettingsKey = job =>
    JSON.stringify([getCoverageSettings(job), job.fieldId, job.field?.areaM2]);
