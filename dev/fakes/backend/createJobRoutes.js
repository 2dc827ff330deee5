import {createErrorResponse, createResponse} from './responses';

const DEFAULT_PAGE_SIZE = 50;

const getShareUrl = ({shareToken}) =>
    shareToken && `https://backup.example.com/s/${shareToken}`;

const summarizeBackup = backup => {
    const {id, name, areaM2, finishedAt, updatedAt, pointCount} = backup.job;
    const {revision, uploadId, uploadedAt, shareToken} = backup;
    return {
        id,
        name,
        revision,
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
    const backup = request.user.jobs.get(request.jobId);
    return backup
        ? handle({...request, backup})
        : createErrorResponse(404, 'not_found');
};

export const createJobRoutes = store => {
    const putJob = ({user, jobId, body}) => {
        const {baseRevision, uploadId = null, ...content} = body;
        const contentJson = JSON.stringify(content);
        const current = user.jobs.get(jobId);
        if (current?.contentJson === contentJson) {
            return createResponse(200, summarizeBackup(current));
        }
        if (current && current.revision !== baseRevision) {
            return createErrorResponse(409, 'revision_conflict', {
                current: summarizeBackup(current)
            });
        }
        const backup = {
            job: content.job,
            contentJson,
            revision: ++user.lastRevision,
            uploadId,
            uploadedAt: store.getTimestamp(),
            shareToken: current?.shareToken ?? null
        };
        user.jobs.set(jobId, backup);
        return createResponse(200, summarizeBackup(backup));
    };

    const listJobs = ({user, query}) => {
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
        const backups = [...user.jobs.values()].reverse();
        return createResponse(200, {
            items: backups.slice(startIndex, endIndex).map(summarizeBackup),
            nextCursor: endIndex < backups.length ? String(endIndex) : null
        });
    };

    const getJob = ({backup}) =>
        createResponse(200, {
            revision: backup.revision,
            shareToken: backup.shareToken,
            shareUrl: getShareUrl(backup),
            ...JSON.parse(backup.contentJson)
        });

    const deleteJob = ({user, jobId}) => {
        user.jobs.delete(jobId);
        return createResponse(204);
    };

    const createShare = ({backup}) => {
        backup.shareToken = backup.shareToken ?? store.createToken('share');
        return createResponse(200, {
            token: backup.shareToken,
            url: getShareUrl(backup)
        });
    };

    const revokeShare = ({backup}) => {
        backup.shareToken = null;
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
