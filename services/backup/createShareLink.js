import {ApplicationError} from '../../utils/ApplicationError';
import {hasNewerCloudVersion, hasNewerFormat} from '../../utils/backupRules';

/** Resolves to the job's link, once the page that it opens is known to show this device's version or an older one. */
export async function createShareLink(
    {api, downloader, feed, pendingActions, requestQueue, store},
    session,
    jobId
) {
    const getBackup = () => store.getJobBackup(session, jobId);

    async function requestLink() {
        if (hasNewerCloudVersion(getBackup())) {
            throw new ApplicationError(
                hasNewerFormat(getBackup()) ? 'appOutdated' : 'conflict',
                `Job ${jobId} has a newer version in the cloud`
            );
        }
        // A link that was turned off must not come back as the new one.
        await pendingActions.sendRevocation(session, jobId);
        return feed.runBetweenReads(async () => {
            const {url} = await api.createShareLink(session, jobId);
            await store.updateBackup(session, jobId, () => ({shareUrl: url}));
            return url;
        });
    }

    try {
        await feed.readChanges(session);
        await downloader.updateJob(session, jobId);
        return await requestQueue.enqueue(jobId, requestLink);
    } catch (error) {
        const {shareUrl, pendingAction} = getBackup() ?? {};
        if (error.code === 'offline' && shareUrl && !pendingAction) {
            return shareUrl;
        }
        throw error;
    }
}
