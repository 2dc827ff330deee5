/** Whether GPS error is large enough, at this width, to turn covered ground into overlap. */
export const isOverlapUnreliable = ({accuracyM, widthM}) =>
    accuracyM !== null && accuracyM > widthM / 2;

/** An accuracy this good or better is taken as an external receiver's. */
export const RECEIVER_ACCURACY_M = 2;
