/** The presentation of each result of `selectBackupState`. */
export const BACKUP_STATES = {
    local: {icon: 'cellphone', tone: 'neutral', label: 'Only on this device'},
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
    failed: {icon: 'cloud-alert', tone: 'error', label: 'Upload failed'},
    conflict: {
        icon: 'cloud-question',
        tone: 'warning',
        label: 'Changed on another device'
    }
};
