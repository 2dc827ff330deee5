/** Each flag type's label (a translation key) and icon name. */
export const FLAG_TYPES = {
    rock: {label: 'Rock', icon: 'image-filter-hdr'},
    wetSpot: {label: 'Wet spot', icon: 'water'},
    weeds: {label: 'Weeds', icon: 'grass'},
    other: {label: 'Other', icon: 'flag-variant'}
};
