"""What was done in each field, and where a selection of jobs lies."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from swathline.documents.field_schemas import FieldContent
from swathline.documents.models import StoredDocument
from swathline.listings.catalog import Catalog
from swathline.listings.models import JobListing
from swathline.listings.selection import JobSelection
from swathline.maps.shapes import MapShape

MAXIMUM_UNASSIGNED_JOB_COUNT = 200


@dataclass(frozen=True)
class FieldActivity:
    """`last_date`, `implement_type` and `is_entered` describe the latest job."""

    job_count: int
    last_date: date
    implement_type: str
    is_entered: bool


@dataclass(frozen=True)
class JobShape:
    id: UUID
    name: str
    shape: MapShape


def read_activity_by_field(session: Session, user_id: UUID) -> dict[UUID, FieldActivity]:
    statement = (
        select(
            JobListing.field_id,
            func.count().over(partition_by=JobListing.field_id),
            JobListing.last_date,
            JobListing.implement_type,
            JobListing.is_entered,
        )
        .where(JobListing.user_id == user_id, JobListing.field_id.is_not(None))
        .ext(distinct_on(JobListing.field_id))
        .order_by(JobListing.field_id, JobListing.ended_at.desc())
    )
    return {row.field_id: FieldActivity(*row[1:]) for row in session.execute(statement)}


def read_latest_job_ids(session: Session, catalog: Catalog, selection: JobSelection) -> set[UUID]:
    """Return the latest selected job of each field, which has its latest boundary."""
    statement = (
        select(JobListing.id)
        .where(selection.build_condition(catalog), JobListing.field_id.is_not(None))
        .ext(distinct_on(JobListing.field_id))
        .order_by(JobListing.field_id, JobListing.ended_at.desc(), JobListing.id)
    )
    return set(session.scalars(statement))


def list_unassigned_shapes(
    session: Session, catalog: Catalog, selection: JobSelection
) -> list[JobShape]:
    """Return the shapes of the latest jobs without a field."""
    statement = (
        select(JobListing.id, JobListing.name, JobListing.shape)
        .where(selection.build_condition(catalog))
        .where(JobListing.field_id.is_(None), JobListing.shape.is_not(None))
        .order_by(JobListing.ended_at.desc())
        .limit(MAXIMUM_UNASSIGNED_JOB_COUNT)
    )
    return [JobShape(row.id, row.name, row.shape) for row in session.execute(statement)]


def find_field_content(session: Session, user_id: UUID, field_id: UUID) -> FieldContent | None:
    content_json = session.scalar(
        select(StoredDocument.content_json).filter_by(user_id=user_id, id=field_id, kind="field")
    )
    return FieldContent.model_validate_json(content_json) if content_json else None
