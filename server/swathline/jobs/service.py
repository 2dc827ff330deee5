from functools import partial
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from swathline.context import Context
from swathline.errors import ApiError
from swathline.jobs.limits import UPLOAD_LIMITS
from swathline.jobs.models import StoredJob
from swathline.jobs.schemas import DeletedJob, JobSummary, QuotaExcess, RevisionConflict
from swathline.jobs.serialization import build_job_summary, prepare_upload
from swathline.sync.models import JOB_KIND
from swathline.sync.writes import lock_account
from swathline.transfers.isolation import run_isolated
from swathline.transfers.json_body import EncodedBody, read_within_limits


class JobNotFoundError(ApiError):
    def __init__(self, job_id: UUID) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"Job {job_id} does not exist.")


class ConflictError(ApiError):
    def __init__(self, code: str, detail: str, current: JobSummary | DeletedJob) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, detail)
        self.body = RevisionConflict(code=code, detail=detail, current=current)


class RevisionConflictError(ConflictError):
    def __init__(self, base_revision: int | None, current: JobSummary) -> None:
        detail = f"baseRevision is {base_revision}, but the stored revision is {current.revision}."
        super().__init__("revision_conflict", detail, current)


class QuotaExceededError(ApiError):
    def __init__(self, used_bytes: int, quota_bytes: int) -> None:
        detail = f"The job does not fit: the account uses {used_bytes} of {quota_bytes} bytes."
        super().__init__(HTTPStatus.INSUFFICIENT_STORAGE, "quota_exceeded", detail)
        self.body = QuotaExcess(
            **self.body.model_dump(), used_bytes=used_bytes, quota_bytes=quota_bytes
        )


def get_stored_job(session: Session, user_id: UUID, job_id: UUID, *options: ORMOption) -> StoredJob:
    stored_job = session.get(StoredJob, (user_id, job_id), options=options)
    if stored_job is None:
        raise JobNotFoundError(job_id)
    return stored_job


def save_job(context: Context, user_id: UUID, job_id: UUID, body: EncodedBody) -> JobSummary:
    content = read_within_limits(body, UPLOAD_LIMITS)
    new_job, listing, base_revision = run_isolated(
        partial(prepare_upload, user_id, job_id), content
    )
    with lock_account(context, user_id) as writer:
        current_job = writer.session.get(StoredJob, (user_id, new_job.id))
        new_job.share_token = current_job.share_token if current_job else None
        status = writer.save_item(JOB_KIND, new_job, current_job, base_revision)
        if status == "saved":
            writer.session.merge(listing)
        if status == "quotaExceeded":
            raise QuotaExceededError(writer.user.used_bytes, context.settings.account_quota_bytes)
        if status == "deleted":
            tombstone = writer.find_tombstone(JOB_KIND, new_job.id)
            raise ConflictError(
                "revision_deleted",
                f"baseRevision is {base_revision}, but job {new_job.id} was deleted.",
                DeletedJob(id=new_job.id, revision=tombstone.revision if tombstone else None),
            )
        # A replacement is merged into `current_job`.
        summary = build_job_summary(context.settings, current_job or new_job)
    if status == "conflict":
        raise RevisionConflictError(base_revision, summary)
    if status == "appOutdated":
        detail = f"formatVersion is {new_job.format_version}, below {summary.format_version}."
        raise ConflictError("format_outdated", detail, summary)
    return summary


def read_stored_job(
    context: Context, user_id: UUID, job_id: UUID, *options: ORMOption
) -> StoredJob:
    """Read in one query, so that a concurrent upload cannot mix the columns of two revisions."""
    with context.database.begin() as session:
        return get_stored_job(session, user_id, job_id, *options)


def delete_job(context: Context, user_id: UUID, job_id: UUID, base_revision: int | None) -> None:
    with lock_account(context, user_id) as writer:
        stored_job = get_stored_job(writer.session, user_id, job_id)
        if base_revision not in (None, stored_job.revision):
            current = build_job_summary(context.settings, stored_job)
            raise RevisionConflictError(base_revision, current)
        writer.delete_item(JOB_KIND, stored_job)
