/** Each implement type's label (a translation key) and icon name. */
export const IMPLEMENT_TYPES = {
    spray: {label: 'Spray', icon: 'spray'},
    spread: {label: 'Spread', icon: 'dots-hexagon'},
    tillage: {label: 'Tillage', icon: 'rake'},
    plant: {label: 'Plant', icon: 'sprout'}
};
