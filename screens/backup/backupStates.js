/** The presentation of each result of `selectBackupState`. */
export const BACKUP_STATES = {
    local: {icon: 'cellphone', tone: 'neutral', label: 'Only on this device'},
    signedOut: {
        icon: 'cloud-outline',
        tone: 'neutral',
        label: 'Uploaded before sign-out'
    },
    otherAccount: {
        icon: 'account-switch-outline',
        tone: 'neutral',
        label: 'Another account’s job'
    },
    waiting: {
        icon: 'cloud-clock-outline',
        tone: 'neutral',
        label: 'Waiting for a signal'
    },
    queued: {
        icon: 'cloud-clock-outline',
        tone: 'neutral',
        label: 'Waiting to upload'
    },
    uploading: {
        icon: 'cloud-upload-outline',
        tone: 'success',
        label: 'Uploading'
    },
    synced: {icon: 'cloud-check', tone: 'success', label: 'Backed up'},
    changed: {
        icon: 'cloud-sync-outline',
        tone: 'warning',
        label: 'Changed since backup'
    },
    outdated: {
        icon: 'cloud-download-outline',
        tone: 'warning',
        label: 'Newer version in your backup'
    },
    appOutdated: {
        icon: 'cellphone-arrow-down',
        tone: 'warning',
        label: 'Update the app'
    },
    cloudDeleted: {
        icon: 'cloud-off-outline',
        tone: 'warning',
        label: 'No longer in your backup'
    },
    failed: {icon: 'cloud-alert', tone: 'error', label: 'Upload failed'},
    conflict: {
        icon: 'cloud-question',
        tone: 'warning',
        label: 'Changed on another device'
    }
};
