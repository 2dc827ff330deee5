"""The table and totals of a selection, which the job list and a field's history both show."""

import math
from dataclasses import dataclass

from sqlalchemy.orm import Session

from swathline.listings.amounts import ProductSum, sum_products
from swathline.listings.catalog import Catalog
from swathline.listings.jobs import (
    JobRow,
    JobTotals,
    read_job_rows,
    select_job_ids,
    sum_jobs,
)
from swathline.listings.selection import JobSelection
from swathline.web.units import UnitSystem


@dataclass(frozen=True)
class JobTable:
    rows: list[JobRow]
    totals: JobTotals
    products: list[ProductSum]
    page: int
    page_count: int
    # The number of jobs on earlier pages.
    offset: int


def read_job_table(
    session: Session, catalog: Catalog, selection: JobSelection, units: UnitSystem
) -> JobTable:
    """A page past the end, as after a deletion, gives the last one."""
    totals = sum_jobs(session, catalog, selection)
    page_count = max(1, math.ceil(totals.job_count / selection.page_size))
    page = min(selection.page, page_count)
    offset = (page - 1) * selection.page_size
    job_ids = session.scalars(
        select_job_ids(catalog, selection).offset(offset).limit(selection.page_size)
    )
    return JobTable(
        rows=read_job_rows(session, catalog, selection, list(job_ids)),
        totals=totals,
        products=sum_products(totals.product_amounts, units.name),
        page=page,
        page_count=page_count,
        offset=offset,
    )
