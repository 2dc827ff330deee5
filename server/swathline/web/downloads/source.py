"""The jobs of a download, read in batches so that its memory does not grow with its size."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from swathline.context import Context
from swathline.jobs.job_schemas import MAXIMUM_QUANTITY, Job, ProductTotal, WorkDay
from swathline.jobs.models import StoredJob
from swathline.listings.amounts import convert_to_common_unit
from swathline.listings.catalog import Catalog
from swathline.listings.jobs import JobRow, select_job_ids
from swathline.listings.models import JobListing
from swathline.listings.selection import JobSelection
from swathline.listings.text import build_customer_key, build_name_key, fold_text
from swathline.web.local_times import format_date_range
from swathline.web.units import UnitSystem

MAXIMUM_BATCH_COUNT = 200
MAXIMUM_BATCH_BYTES = 8 * 1024 * 1024
MAXIMUM_FILE_NAME_LENGTH = 100


@dataclass(frozen=True)
class DownloadSource:
    """Names have the spelling of the account's lists, so that a spreadsheet groups them alike."""

    context: Context
    selection: JobSelection
    units: UnitSystem
    catalog: Catalog
    batches: list[list[UUID]]

    def list_days(self, row: JobRow) -> list[WorkDay]:
        return [day for day in row.summary.days if self.selection.includes_date(day.date)]

    def get_customer(self, job: Job) -> str | None:
        return self.catalog.customers_by_key.get(build_customer_key(job.customer), job.customer)

    def get_operator(self, job: Job) -> str | None:
        return self.catalog.operators_by_key.get(build_name_key(job.operator), job.operator)

    def get_product_name(self, name: str | None) -> str | None:
        return self.catalog.products_by_key.get(build_name_key(name), name)

    def get_product_total(self, row: JobRow, product_index: int) -> ProductTotal | None:
        """Return the amount of the selected days, in one unit for each dimension."""
        total = row.summary.product_totals[product_index]
        if total is None or total.amount > MAXIMUM_QUANTITY:
            return None
        return convert_to_common_unit(total.amount * row.share, total.unit, self.units.name)

    def build_file_name(self) -> str:
        """Return ASCII letters, digits and hyphens only, without an extension."""
        selection = self.selection
        field = self.catalog.fields_by_id.get(selection.field_id) if selection.field_id else None
        dates = selection.has_dates and format_date_range(selection.first_date, selection.last_date)
        customer = self.catalog.customers_by_key.get(selection.customer)
        parts = ("jobs", customer, field and field.name, dates)
        words = re.findall("[a-z0-9]+", fold_text(" ".join(part for part in parts if part)))
        return "-".join(words)[:MAXIMUM_FILE_NAME_LENGTH]


def list_batches(context: Context, catalog: Catalog, selection: JobSelection) -> list[list[UUID]]:
    size_bytes = (
        select(StoredJob.size_bytes)
        .where(StoredJob.user_id == catalog.user_id, StoredJob.id == JobListing.id)
        .scalar_subquery()
    )
    with context.database.begin() as session:
        sizes = session.execute(select_job_ids(catalog, selection).add_columns(size_bytes)).all()
    return list(split_batches(dict(sizes)))


def split_batches(sizes_by_id: dict[UUID, int]) -> Iterator[list[UUID]]:
    batch: list[UUID] = []
    batch_bytes = 0
    for job_id, size_bytes in sizes_by_id.items():
        batch.append(job_id)
        batch_bytes += size_bytes
        if len(batch) == MAXIMUM_BATCH_COUNT or batch_bytes >= MAXIMUM_BATCH_BYTES:
            yield batch
            batch, batch_bytes = [], 0
    if batch:
        yield batch
