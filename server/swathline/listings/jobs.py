"""The rows and totals of a selection of jobs. No query here reads a track or an outline."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Double, Select, String, cast, func, select, true
from sqlalchemy.orm import Session

from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.models import StoredJob
from swathline.listings.amounts import ProductAmount
from swathline.listings.models import JobListing
from swathline.listings.selection import JobSelection


@dataclass(frozen=True)
class JobRow:
    """`area_m2` and `share` are those of the selected days; the first is null if unknown."""

    job: Job
    summary: Summary
    thumbnail_path: str
    is_shared: bool
    area_m2: float | None
    share: float
    is_whole_job: bool


@dataclass(frozen=True)
class JobTotals:
    job_count: int
    # Holds None if a job has no field.
    field_ids: set[UUID | None]
    area_m2: float
    entered_count: int
    uncalculated_count: int
    partial_count: int

    @property
    def field_count(self) -> int:
        return len(self.field_ids) - (None in self.field_ids)


def select_job_ids(user_id: UUID, selection: JobSelection) -> Select[UUID]:
    return (
        select(JobListing.id)
        .where(selection.build_condition(user_id))
        .order_by(*selection.build_ordering())
    )


def read_job_rows(
    session: Session, user_id: UUID, selection: JobSelection, job_ids: list[UUID]
) -> list[JobRow]:
    """Return the rows in the order of `job_ids`, without the jobs that have left `selection`."""
    statement: Select[*tuple[Any, ...]] = (
        select(
            JobListing.id,
            cast(StoredJob.details, String).label("details_json"),
            cast(StoredJob.summary, String).label("summary_json"),
            StoredJob.thumbnail_path,
            StoredJob.share_token,
            selection.build_area_column().label("area_m2"),
            selection.build_share_column().label("share"),
            selection.contains_whole_job().label("is_whole_job"),
        )
        .join_from(JobListing, StoredJob)
        .where(selection.build_condition(user_id))
        .where(JobListing.id.in_(job_ids), StoredJob.id.in_(job_ids))
    )
    rows_by_id = {
        row.id: JobRow(
            job=Job.model_validate_json(row.details_json),
            summary=Summary.model_validate_json(row.summary_json),
            thumbnail_path=row.thumbnail_path,
            is_shared=row.share_token is not None,
            area_m2=row.area_m2,
            share=row.share,
            is_whole_job=row.is_whole_job,
        )
        for row in session.execute(statement)
    }
    return [rows_by_id[job_id] for job_id in job_ids if job_id in rows_by_id]


def sum_jobs(session: Session, user_id: UUID, selection: JobSelection) -> JobTotals:
    statement = select(
        func.count(),
        func.array_agg(JobListing.field_id.distinct()),
        func.coalesce(func.sum(selection.build_area_column()), 0),
        func.count().filter(JobListing.is_entered),
        func.count().filter(JobListing.area_m2.is_(None)),
        func.count().filter(~selection.contains_whole_job()),
    ).where(selection.build_condition(user_id))
    job_count, field_ids, area_m2, *counts = session.execute(statement).one()
    return JobTotals(job_count, set(field_ids or ()), area_m2, *counts)


def read_product_amounts(
    session: Session, user_id: UUID, selection: JobSelection
) -> list[ProductAmount]:
    """Return one sum for each product and unit."""
    products = (
        func.unnest(JobListing.product_keys, JobListing.product_units, JobListing.product_amounts)
        .table_valued("key", "unit", "amount")
        .render_derived()
    )
    statement = (
        select(
            products.c.key,
            func.sum(products.c.amount * selection.build_share_column(), type_=Double),
            products.c.unit,
            func.count(),
        )
        .join_from(JobListing, products, true())
        .where(selection.build_condition(user_id))
        .group_by(products.c.key, products.c.unit)
    )
    return [ProductAmount(*row) for row in session.execute(statement)]
