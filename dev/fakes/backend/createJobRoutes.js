import {
    deleteItem,
    findItem,
    listItems,
    storeItem,
    writeItem
} from './accountItems';
import {createErrorResponse, createResponse} from './responses';

const DEFAULT_PAGE_SIZE = 50;

const getShareUrl = ({shareToken}) =>
    shareToken && `https://backup.example.com/s/${shareToken}`;

export const listBackups = user =>
    listItems(user).filter(({kind}) => kind === 'job');

export const summarizeBackup = backup => {
    const {id, name, areaM2, finishedAt, updatedAt, pointCount} = backup.job;
    const {revision, formatVersion, uploadId, uploadedAt, shareToken} = backup;
    return {
        id,
        name,
        revision,
        formatVersion,
        areaM2,
        finishedAt,
        updatedAt,
        uploadId,
        uploadedAt,
        pointCount,
        shareToken,
        shareUrl: getShareUrl(backup)
    };
};

/** Adds the job that the path names to the request, or answers 404. */
const requireBackup = handle => request => {
    const backup = findItem(request.user, {kind: 'job', id: request.jobId});
    return backup
        ? handle({...request, backup})
        : createErrorResponse(404, 'not_found');
};

const createConflictResponse = (code, backup) =>
    createErrorResponse(409, code, {current: summarizeBackup(backup)});

export const createJobRoutes = store => {
    const putJob = ({user, jobId, body}) => {
        const {
            baseRevision,
            uploadId = null,
            formatVersion = 1,
            ...content
        } = body;
        const key = {kind: 'job', id: jobId};
        const {status, item} = writeItem(store, user, {
            ...key,
            baseRevision,
            formatVersion,
            uploadId,
            job: content.job,
            contentJson: JSON.stringify(content),
            shareToken: findItem(user, key)?.shareToken ?? null
        });
        switch (status) {
            case 'saved':
                return createResponse(200, summarizeBackup(item));
            case 'conflict':
                return createConflictResponse('revision_conflict', item);
            case 'appOutdated':
                return createConflictResponse('format_outdated', item);
            case 'deleted':
                return createErrorResponse(409, 'revision_deleted', {
                    current: {id: jobId, revision: item?.revision ?? null}
                });
            case 'serverOutdated':
                return createErrorResponse(422, 'format_unsupported');
            default:
                return createErrorResponse(507, 'quota_exceeded', {
                    usedBytes: user.usedBytes,
                    quotaBytes: store.quotaBytes
                });
        }
    };

    const listJobs = ({user, query}) => {
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
        const backups = listBackups(user).reverse();
        return createResponse(200, {
            items: backups.slice(startIndex, endIndex).map(summarizeBackup),
            nextCursor: endIndex < backups.length ? String(endIndex) : null
        });
    };

    const getJob = ({backup}) =>
        createResponse(200, {
            revision: backup.revision,
            formatVersion: backup.formatVersion,
            shareToken: backup.shareToken,
            shareUrl: getShareUrl(backup),
            ...JSON.parse(backup.contentJson)
        });

    const deleteJob = ({user, backup, query}) => {
        if ((query.baseRevision ?? backup.revision) !== backup.revision) {
            return createConflictResponse('revision_conflict', backup);
        }
        deleteItem(store, user, backup);
        return createResponse(204);
    };

    const createShare = ({user, backup}) => {
        const sharedBackup = backup.shareToken
            ? backup
            : storeItem(user, {
                  ...backup,
                  shareToken: store.createToken('share')
              });
        return createResponse(200, {
            token: sharedBackup.shareToken,
            url: getShareUrl(sharedBackup)
        });
    };

    const revokeShare = ({user, backup}) => {
        if (backup.shareToken) {
            storeItem(user, {...backup, shareToken: null});
        }
        return createResponse(204);
    };

    return [
        {pattern: /^GET \/jobs$/, handle: listJobs},
        {pattern: /^PUT \/jobs\/([^/]+)$/, handle: putJob},
        {pattern: /^GET \/jobs\/([^/]+)$/, handle: requireBackup(getJob)},
        {pattern: /^DELETE \/jobs\/([^/]+)$/, handle: requireBackup(deleteJob)},
        {
            pattern: /^POST \/jobs\/([^/]+)\/share$/,
            handle: requireBackup(createShare)
        },
        {
            pattern: /^DELETE \/jobs\/([^/]+)\/share$/,
            handle: requireBackup(revokeShare)
        }
    ];
};
