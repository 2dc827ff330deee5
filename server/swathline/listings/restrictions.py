"""The jobs that restrict entry. They are found by job, so that none depends on having a field."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.models import StoredJob
from swathline.listings.models import JobListing
from swathline.maps.shapes import MapShape

# As in the app: how long after its job a product without an interval may still restrict entry.
UNKNOWN_INTERVAL = timedelta(days=30)


@dataclass(frozen=True)
class Restriction:
    job: Job
    summary: Summary
    shape: MapShape | None

    @property
    def has_missing_interval(self) -> bool:
        return any(product.reentry_hours is None for product in self.job.products)


def list_restrictions(session: Session, user_id: UUID, now: datetime) -> list[Restriction]:
    """Return the jobs whose re-entry time lies ahead, the latest time first."""
    return read_restrictions(session, user_id, JobListing.reentry_at > now)


def list_unknown_restrictions(session: Session, user_id: UUID, now: datetime) -> list[Restriction]:
    """Return the other recent jobs that may restrict entry, since an interval is not recorded."""
    return read_restrictions(
        session,
        user_id,
        JobListing.has_missing_interval
        & (JobListing.ended_at > now - UNKNOWN_INTERVAL)
        & or_(JobListing.reentry_at.is_(None), JobListing.reentry_at <= now),
    )


def read_restrictions(
    session: Session, user_id: UUID, condition: ColumnElement[bool]
) -> list[Restriction]:
    statement = (
        select(StoredJob.details, StoredJob.summary, JobListing.shape)
        .join_from(JobListing, StoredJob)
        .where(JobListing.user_id == user_id, condition)
        .order_by(JobListing.reentry_at.desc(), JobListing.ended_at.desc(), JobListing.id)
    )
    return [
        Restriction(Job.model_validate(details), Summary.model_validate(summary), shape)
        for details, summary, shape in session.execute(statement)
    ]


def index_by_field(restrictions: list[Restriction]) -> dict[UUID, Restriction]:
    """Return each field's restriction that ends last, given the order of `list_restrictions`."""
    return {item.job.field_id: item for item in reversed(restrictions) if item.job.field_id}
