import {t} from 'i18next';

const MESSAGES_BY_CODE = {
    offline: 'No connection. Try again when you have signal.',
    timeout:
        'The connection is too slow right now. Try again with better signal.',
    unreachable:
        'The backup service could not be reached. Check your signal and try again.',
    serverError:
        'The backup service has a problem. Try again in a few minutes.',
    serverBusy: 'The backup service is busy right now. Try again in a minute.',
    serverOutdated:
        'The backup service is not ready for this version of the app yet. Your jobs are safe on this device.',
    appOutdated:
        'Part of your backup was saved by a newer version of Swathline. Update the app to use or change it here.',
    quotaExceeded:
        'Your backup is full. Everything is safe on this device. To make room, export old jobs, then delete them with their cloud copies.',
    rateLimited: 'Too many tries. Wait a few minutes, then try again.',
    notConfigured: 'Backup is not available in this version of the app.',
    cancelled: 'Stopped before it finished. Try again when you are ready.',
    signedOut: 'Sign in first, under Settings.',
    sessionExpired:
        'Your sign-in has expired. Your jobs are still here. Sign in again under Settings.',
    accountDeleted:
        'Your account and its backups were deleted. Your jobs are still here.',
    keychainFailed:
        'This device’s secure storage is not responding. Restart the device and try again.',
    storageFull:
        'This phone is out of storage. Free some space, then try again.',
    tooLarge:
        'This job is too large to back up. It is safe on this device. Tap Export to keep a copy elsewhere.',
    rejected:
        'The backup service did not accept this. Your jobs are safe on this device. Update the app, then try again.',
    notFound:
        'This job is no longer in your backup. Tap Upload to back it up again.',
    jobNotFound: 'This job was deleted before its upload finished.',
    cloudCopyDeleted:
        'Another device deleted the cloud copy. Tap Upload to back it up again.',
    jobIsRecording: 'Finish this job first, then try again.',
    notFinished: 'Finish this job first, then try again.',
    jobChanged:
        'This job changed in the meantime. Nothing was replaced. Choose again.',
    conflict:
        'Another device changed this job. Compare the versions and choose again.'
};

/** The operator's words for a failure of the account or backup service; undefined for other codes. */
export const getCloudErrorMessage = ({code}) =>
    MESSAGES_BY_CODE[code] && t(MESSAGES_BY_CODE[code]);
