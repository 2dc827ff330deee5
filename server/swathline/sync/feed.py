"""The change feed: the current state of each item that changed after a revision."""

from http import HTTPStatus
from typing import Literal, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, defer
from sqlalchemy.orm.interfaces import ORMOption

from swathline.auth.models import User
from swathline.context import Context
from swathline.database import begin_snapshot
from swathline.documents.models import StoredDocument
from swathline.documents.schemas import DocumentKind, DocumentSummary
from swathline.errors import ApiError
from swathline.jobs.models import StoredJob
from swathline.jobs.schemas import JobSummary
from swathline.jobs.serialization import build_job_summary
from swathline.schemas import ApiModel, Timestamp
from swathline.sync.models import StoredTombstone

Row = TypeVar("Row", StoredJob, StoredDocument, StoredTombstone)


class Tombstone(ApiModel):
    kind: Literal["job", DocumentKind]
    id: UUID
    revision: int
    deleted_at: Timestamp


class ChangePage(ApiModel):
    """`revision` is the `since` of the next request."""

    user_id: UUID
    revision: int
    has_more: bool
    jobs: list[JobSummary]
    documents: list[DocumentSummary]
    tombstones: list[Tombstone]


def read_change_page(context: Context, user: User, since: int, limit: int) -> ChangePage:
    if since > user.last_revision:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "revision_unknown",
            f"since is {since}, but the account's last revision is {user.last_revision}.",
        )
    rows = [] if since == user.last_revision else read_rows(context, user.id, since, limit + 1)
    page_rows = rows[:limit]
    has_more = len(rows) > limit
    last_row_revision = page_rows[-1].change_revision if page_rows else since
    return ChangePage(
        user_id=user.id,
        revision=last_row_revision if has_more else max(last_row_revision, user.last_revision),
        has_more=has_more,
        jobs=[
            build_job_summary(context.settings, row)
            for row in page_rows
            if isinstance(row, StoredJob)
        ],
        documents=[
            DocumentSummary.model_validate(row, from_attributes=True)
            for row in page_rows
            if isinstance(row, StoredDocument)
        ],
        tombstones=[
            Tombstone.model_validate(row, from_attributes=True)
            for row in page_rows
            if isinstance(row, StoredTombstone)
        ],
    )


def read_rows(
    context: Context, user_id: UUID, since: int, limit: int
) -> list[StoredJob | StoredDocument | StoredTombstone]:
    """Return up to `limit` rows of each table, in feed order."""

    def read_table(session: Session, model: type[Row], *options: ORMOption) -> list[Row]:
        statement = (
            select(model)
            .where(model.user_id == user_id, model.change_revision > since)
            .order_by(model.change_revision)
            .limit(limit)
        )
        return list(session.scalars(statement.options(*options)))

    # Revisions commit in ascending order, so a snapshot holds every change up to its newest one.
    with begin_snapshot(context.database) as session:
        rows: list[StoredJob | StoredDocument | StoredTombstone] = [
            *read_table(
                session, StoredJob, defer(StoredJob.details), defer(StoredJob.thumbnail_path)
            ),
            *read_table(session, StoredDocument),
            *read_table(session, StoredTombstone),
        ]
    return sorted(rows, key=lambda row: row.change_revision)
