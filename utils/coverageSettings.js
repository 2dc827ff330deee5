/** Changes whenever the same points would give `job` other areas: with its width or its boundary. */
export const getCoverageSettingsKey = ({widthM, fieldId, field}) =>
    JSON.stringify([widthM, fieldId, field?.areaM2]);
