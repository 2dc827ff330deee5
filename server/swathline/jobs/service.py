from http import HTTPStatus
from uuid import UUID

from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from swathline.auth.access import UnauthorizedError
from swathline.auth.models import User
from swathline.context import Context
from swathline.errors import ApiError
from swathline.jobs.models import StoredJob
from swathline.jobs.schemas import JobSummary, JobUpload, RevisionConflict
from swathline.jobs.serialization import build_job_summary, build_stored_job
from swathline.live.notifications import publish_change


class JobNotFoundError(ApiError):
    def __init__(self, job_id: UUID) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"Job {job_id} does not exist.")


class RevisionConflictError(ApiError):
    def __init__(self, base_revision: int | None, current: JobSummary) -> None:
        super().__init__(
            HTTPStatus.CONFLICT,
            "revision_conflict",
            f"baseRevision is {base_revision}, but the stored revision is {current.revision}.",
        )
        self.body = RevisionConflict(**self.body.model_dump(), current=current)


def lock_user(session: Session, user_id: UUID) -> User:
    """Serialize an account's writes, including those to a job that has no row to lock yet."""
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise UnauthorizedError
    return user


def record_change(session: Session, user: User) -> None:
    user.change_count += 1
    publish_change(session, user.id)


def get_stored_job(session: Session, user_id: UUID, job_id: UUID, *options: ORMOption) -> StoredJob:
    stored_job = session.get(StoredJob, (user_id, job_id), options=options)
    if stored_job is None:
        raise JobNotFoundError(job_id)
    return stored_job


def save_job(context: Context, user_id: UUID, upload: JobUpload) -> JobSummary:
    new_job = build_stored_job(user_id, upload)
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        current_job = session.get(StoredJob, (user_id, new_job.id))
        if current_job is not None:
            current = build_job_summary(context.settings, current_job)
            if current_job.content_hash == new_job.content_hash:
                return current
            if current_job.revision != upload.base_revision:
                raise RevisionConflictError(upload.base_revision, current)

        user.last_revision += 1
        new_job.revision = user.last_revision
        new_job.uploaded_at = context.clock.get_time()
        new_job.upload_id = upload.upload_id
        new_job.share_token = current_job.share_token if current_job else None
        session.merge(new_job)
        record_change(session, user)
    return build_job_summary(context.settings, new_job)


def read_stored_job(
    context: Context, user_id: UUID, job_id: UUID, *options: ORMOption
) -> StoredJob:
    """Read in one query, so that a concurrent upload cannot mix the columns of two revisions."""
    with context.database.begin() as session:
        return get_stored_job(session, user_id, job_id, *options)


def delete_job(context: Context, user_id: UUID, job_id: UUID) -> None:
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        session.delete(get_stored_job(session, user_id, job_id))
        record_change(session, user)
