/** Each implement type's icon name and texts, which are translation keys. */
export const IMPLEMENT_TYPES = {
    spray: {
        label: 'Spray',
        icon: 'spray',
        capacityLabel: 'Tank size',
        shutoffHint: 'You or the machine shut off in turns',
        shutoffQuestion: 'Was the boom off there?'
    },
    spread: {
        label: 'Spread',
        icon: 'dots-hexagon',
        capacityLabel: 'Hopper size',
        shutoffHint: 'You or the machine shut off in turns',
        shutoffQuestion: 'Was the spreader off there?'
    },
    tillage: {
        label: 'Tillage',
        icon: 'rake',
        capacityLabel: 'Tank or hopper',
        shutoffHint: 'You lift it in turns',
        shutoffQuestion: 'Was the implement lifted there?'
    },
    plant: {
        label: 'Plant',
        icon: 'sprout',
        capacityLabel: 'Hopper size',
        shutoffHint: 'You lift it in turns, or its rows shut off',
        shutoffQuestion: 'Was the planter lifted or off there?'
    }
};
