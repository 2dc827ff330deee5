/** Whether GPS error is large enough, at this width, to turn covered ground into overlap. */
export const isOverlapUnreliable = ({accuracyM, widthM}) =>
    accuracyM !== null && accuracyM > widthM / 2;
