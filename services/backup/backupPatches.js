// Patches for a row of database/backups.js.

export const NO_CLOUD_COPY_PATCH = {
    serverRevision: null,
    uploadedRevision: null,
    uploadedAt: null,
    conflict: null,
    shareUrl: null
};

/** The server holds the local revision `uploadedRevision` as its own `revision`. */
export const createSyncedPatch = (
    {revision, shareUrl, uploadedAt},
    uploadedRevision
) => ({
    serverRevision: revision,
    uploadedRevision,
    uploadedAt,
    uploadRequest: null,
    unconfirmedUploadId: null,
    errorCode: null,
    conflict: null,
    shareUrl
});

/** The server holds another device's version, and the user has to choose. */
export const createConflictPatch = ({
    revision,
    name,
    areaM2,
    updatedAt,
    uploadedAt,
    shareUrl
}) => ({
    conflict: {revision, name, areaM2, updatedAt, uploadedAt},
    uploadRequest: null,
    unconfirmedUploadId: null,
    errorCode: null,
    shareUrl
});
