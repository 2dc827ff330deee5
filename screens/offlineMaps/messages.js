// All texts here are translation keys.

/** Why a download cannot start, by the refusal's code. */
export const PLAN_ERRORS = {
    alreadySaved: {
        tone: 'success',
        title: 'This area is saved',
        message: 'The map here works without a signal.'
    },
    noImagery: {
        tone: 'warning',
        icon: 'image-off-outline',
        title: 'No imagery here',
        message:
            'Offline maps use government imagery of the United States. Recording still works without it.'
    },
    offline: {
        tone: 'warning',
        icon: 'cloud-off-outline',
        title: 'No connection',
        message: 'Connect to Wi-Fi or mobile data to download.'
    },
    storageLow: {
        tone: 'error',
        icon: 'harddisk-remove',
        title: 'Not enough storage',
        message:
            'Free some space or choose a smaller area. Some room is always kept for recording.'
    }
};

/** What happened and what to do, by a failed area's `errorCode`. */
export const FAILURE_MESSAGES = {
    interrupted:
        'The app closed during the download. Retry picks up where it stopped.',
    noImagery:
        'The imagery service had nothing for the middle of this area. If you are on land in the United States, retry later.',
    offline:
        'No data came through. Find a better connection, then retry. Saved tiles are kept.',
    requestFailed:
        'The imagery service did not answer. Retry in a few minutes. Saved tiles are kept.',
    storageLow:
        'Storage ran low, and the rest is kept for recording. Free some space, then retry.'
};
