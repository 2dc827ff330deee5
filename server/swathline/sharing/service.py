import re
import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm.interfaces import ORMOption

from swathline.context import Context
from swathline.jobs.models import StoredJob
from swathline.jobs.service import get_stored_job
from swathline.sync.writes import lock_account

SHARE_TOKEN_BYTES = 24
SHARE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


def share_job(context: Context, user_id: UUID, job_id: UUID) -> str:
    """Return the job's share token, generating one if sharing is off."""
    with lock_account(context, user_id) as writer:
        stored_job = get_stored_job(writer.session, user_id, job_id)
        if stored_job.share_token is None:
            stored_job.share_token = secrets.token_urlsafe(SHARE_TOKEN_BYTES)
            stored_job.change_revision = writer.allocate_revision()
        return stored_job.share_token


def revoke_share_token(context: Context, user_id: UUID, job_id: UUID) -> None:
    with lock_account(context, user_id) as writer:
        stored_job = get_stored_job(writer.session, user_id, job_id)
        if stored_job.share_token is not None:
            stored_job.share_token = None
            stored_job.change_revision = writer.allocate_revision()


def find_shared_job(context: Context, token: str, *options: ORMOption) -> StoredJob | None:
    if not SHARE_TOKEN_PATTERN.fullmatch(token):
        return None
    with context.database.begin() as session:
        return session.scalar(
            select(StoredJob).where(StoredJob.share_token == token).options(*options)
        )
