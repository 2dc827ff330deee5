/** The translation key of each layer of a coverage map, in the order of a legend. */
export const LAYER_LABELS = {
    covered: 'Covered',
    overlap: 'Overlap',
    missed: 'Missed',
    remaining: 'Left',
    outside: 'Outside'
};
