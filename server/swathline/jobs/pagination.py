"""Keyset pagination, which neither skips nor repeats a job when others are added or deleted."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import select, tuple_

from swathline.context import Context
from swathline.jobs.models import StoredJob
from swathline.schemas import MINIMUM_TIME

MICROSECOND = timedelta(microseconds=1)

# The creation time in microseconds and the id of the previous page's last job.
Cursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,17}-[0-9a-f]{32}$")]


def list_stored_jobs(
    context: Context, user_id: UUID, cursor: str | None, limit: int
) -> tuple[list[StoredJob], str | None]:
    """Return one page of jobs, newest first, and the cursor of the next page."""
    statement = (
        select(StoredJob)
        .where(StoredJob.user_id == user_id)
        .order_by(StoredJob.created_at.desc(), StoredJob.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        microseconds, job_id = cursor.split("-")
        boundary = (MINIMUM_TIME + int(microseconds) * MICROSECOND, UUID(job_id))
        statement = statement.where(tuple_(StoredJob.created_at, StoredJob.id) < boundary)
    with context.database.begin() as session:
        stored_jobs = list(session.scalars(statement))
    if len(stored_jobs) <= limit:
        return stored_jobs, None
    last_job = stored_jobs[limit - 1]
    return stored_jobs[:limit], build_cursor(last_job.created_at, last_job.id)


def build_cursor(time: datetime, job_id: UUID) -> str:
    return f"{(time - MINIMUM_TIME) // MICROSECOND}-{job_id.hex}"
