/**
 * The words (translation keys) for each result of `selectLocationProblem`.
 * `command` is 'request', 'appSettings' or 'locationSettings'.
 */
export const LOCATION_PROBLEMS = {
    undetermined: {
        icon: 'map-marker-radius',
        title: 'Swathline needs your location',
        message:
            'It uses GPS to paint the ground you cover. Your track stays on this phone unless you upload it.',
        actionLabel: 'Allow location',
        command: 'request'
    },
    denied: {
        icon: 'map-marker-off',
        title: 'Location is not allowed',
        message:
            'Without it, Swathline cannot record where you drive. Allow location in settings, then come back.',
        actionLabel: 'Open settings',
        command: 'appSettings'
    },
    approximate: {
        icon: 'map-marker-question',
        title: 'Precise location is off',
        message:
            'An approximate position can be a mile off. Turn on precise location in settings, then come back.',
        actionLabel: 'Open settings',
        command: 'appSettings'
    },
    disabled: {
        icon: 'crosshairs-off',
        title: 'Location is turned off',
        message:
            'This phone’s location is switched off. Turn it on, then come back.',
        actionLabel: 'Open location settings',
        command: 'locationSettings'
    },
    gpsProviderMissing: {
        icon: 'satellite-variant',
        title: 'No GPS receiver',
        message:
            'Location is on, but this device offers no GPS. Connect your receiver and start its app. If the device has its own GPS, turn on high accuracy in settings.',
        actionLabel: 'Open location settings',
        command: 'locationSettings'
    }
};
