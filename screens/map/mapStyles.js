/** Each map style's label and description (translation keys) and icon name. */
export const MAP_STYLES = {
    satellite: {
        label: 'Satellite',
        description: 'Imagery without labels',
        icon: 'satellite-variant'
    },
    hybrid: {
        label: 'Hybrid',
        description: 'Imagery with roads and names',
        icon: 'road-variant'
    },
    standard: {
        label: 'Standard',
        description: 'Roads and names only',
        icon: 'map-outline'
    },
    aerial: {
        label: 'Government aerial',
        description: 'United States only; can be saved',
        icon: 'airplane'
    }
};
