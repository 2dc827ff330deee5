"""The rows and totals of a selection of jobs. No query here reads a track or an outline."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Select, String, cast, func, select
from sqlalchemy.orm import Session

from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.models import StoredJob
from swathline.listings.amounts import ProductAmount
from swathline.listings.catalog import Catalog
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
    product_amounts: list[ProductAmount]
    # Holds None if a job has no field.
    field_ids: set[UUID | None]
    job_count: int
    area_m2: float
    entered_count: int
    uncalculated_count: int
    partial_count: int

    @property
    def field_count(self) -> int:
        return len(self.field_ids) - (None in self.field_ids)


def select_job_ids(catalog: Catalog, selection: JobSelection) -> Select[UUID]:
    return (
        select(JobListing.id)
        .where(selection.build_condition(catalog))
        .order_by(*selection.build_ordering(catalog))
    )


def read_job_rows(
    session: Session, catalog: Catalog, selection: JobSelection, job_ids: list[UUID]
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
            # In the WHERE clause, this can make PostgreSQL scan the selection, not `job_ids`.
            selection.build_condition(catalog).label("is_selected"),
        )
        .join_from(JobListing, StoredJob)
        .where(JobListing.user_id == catalog.user_id)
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
        if row.is_selected
    }
    return [rows_by_id[job_id] for job_id in job_ids if job_id in rows_by_id]


def sum_jobs(session: Session, catalog: Catalog, selection: JobSelection) -> JobTotals:
    """All totals come from one evaluation of the selection's condition."""
    jobs = (
        select(
            JobListing.field_id,
            JobListing.is_entered,
            JobListing.product_keys,
            JobListing.product_units,
            JobListing.product_amounts,
            selection.build_area_column().label("area_m2"),
            selection.build_share_column().label("share"),
            selection.contains_whole_job().label("is_whole_job"),
        )
        .where(selection.build_condition(catalog))
        .cte()
    )
    statement = select(
        select_product_amounts(jobs).scalar_subquery(),
        func.array_agg(jobs.c.field_id.distinct()),
        func.count(),
        func.coalesce(func.sum(jobs.c.area_m2), 0),
        func.count().filter(jobs.c.is_entered),
        func.count().filter(jobs.c.area_m2.is_(None)),
        func.count().filter(~jobs.c.is_whole_job),
    )
    amounts, field_ids, *sums = session.execute(statement).one()
    return JobTotals([ProductAmount(*item) for item in amounts or ()], set(field_ids or ()), *sums)


def select_product_amounts(jobs: CTE) -> Select[Any]:
    """Select a JSON array with the members of a `ProductAmount` for each product and unit."""
    # In the FROM clause, `unnest` would create a tuple store for each job.
    products = (
        select(
            func.unnest(jobs.c.product_keys).label("key"),
            func.unnest(jobs.c.product_units).label("unit"),
            (func.unnest(jobs.c.product_amounts) * jobs.c.share).label("amount"),
        )
    ).subquery()
    sums = (
        select(products.c.key, func.sum(products.c.amount), products.c.unit, func.count())
        .group_by(products.c.key, products.c.unit)
        .subquery()
    )
    return select(func.json_agg(func.json_build_array(*sums.c)))
