import secrets
from uuid import UUID

from swathline.context import Context
from swathline.jobs.service import get_stored_job, lock_user, record_change

SHARE_TOKEN_BYTES = 24


def share_job(context: Context, user_id: UUID, job_id: UUID) -> str:
    """Return the job's share token, generating one if sharing is off."""
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        stored_job = get_stored_job(session, user_id, job_id)
        if stored_job.share_token is None:
            stored_job.share_token = secrets.token_urlsafe(SHARE_TOKEN_BYTES)
            record_change(session, user)
        return stored_job.share_token


def revoke_share_token(context: Context, user_id: UUID, job_id: UUID) -> None:
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        get_stored_job(session, user_id, job_id).share_token = None
        record_change(session, user)
