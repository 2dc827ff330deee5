"""A selection as CSV: a row for each product of each job, in which every total can be summed."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from datetime import datetime

from swathline.jobs.job_schemas import Product
from swathline.listings.fields import read_latest_job_ids
from swathline.listings.jobs import JobRow, read_job_rows
from swathline.web.downloads.source import DownloadSource
from swathline.web.local_times import (
    format_utc_offset,
    get_reentry_time,
    get_time_zone,
    get_utc_offset_minutes,
)

# Without it, Excel reads UTF-8 in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff".encode()
# As in the app's `exporters/csv.js`.
FORMULA_PATTERN = re.compile(r"\s*[=+\-@]|[\t\r]")
DECIMAL_COUNT = 4
# `{}` stands for the unit of area.
HEADINGS = {
    "name": "Job",
    "start": "Start",
    "end": "End",
    "time_zone": "Time zone",
    "customer": "Customer",
    "field": "Field",
    "fsa_farm": "FSA farm",
    "fsa_tract": "FSA tract",
    "fsa_field": "FSA field",
    "work": "Work",
    "crop": "Crop",
    "target_pest": "Target pest",
    "operator": "Operator",
    "license_number": "License number",
    "source": "Area source",
    "field_area": "Field area, once a field ({})",
    "covered": "Covered ({})",
    "overlap": "Overlap ({})",
    "row_number": "Row of job",
    "product": "Product",
    "registration_number": "Registration number",
    "active_ingredient": "Active ingredient",
    "rate": "Rate",
    "rate_unit": "Rate unit",
    "total": "Product total",
    "total_unit": "Total unit",
    "total_source": "Total source",
    "reentry_hours": "Restricted-entry interval (h)",
    "reentry": "Re-entry allowed",
    "reentry_time_zone": "Re-entry time zone",
    "notes": "Notes",
    "is_whole_job": "Whole job in range",
    "id": "Job ID",
}
NOT_CALCULATED = "Not calculated"

Cells = dict[str, str | float | None]


def stream_csv(source: DownloadSource) -> Iterator[bytes]:
    unit = source.units.area.symbol
    yield BYTE_ORDER_MARK + encode_lines(
        [{key: text.format(unit) for key, text in HEADINGS.items()}]
    )
    with source.context.database.begin() as session:
        latest_job_ids = read_latest_job_ids(session, source.catalog, source.selection)
    for job_ids in source.batches:
        with source.context.database.begin() as session:
            rows = read_job_rows(session, source.catalog, source.selection, job_ids)
        yield encode_lines(
            line for row in rows for line in build_lines(source, row, row.job.id in latest_job_ids)
        )


def encode_lines(lines: Iterable[Cells]) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(
        [escape_formula(cells.get(key)) for key in HEADINGS] for cells in lines
    )
    return output.getvalue().encode()


def escape_formula(cell: str | float | None) -> str | float | None:
    """Text that a spreadsheet would run as a formula gets a leading apostrophe."""
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PATTERN.match(cell) else cell


def build_lines(source: DownloadSource, row: JobRow, is_latest_of_field: bool) -> list[Cells]:
    """The areas are on the job's first line only."""
    job_cells = {**describe_job(source, row), **describe_times(source, row)}
    product_cells = [
        describe_product(source, row, index, product)
        for index, product in enumerate(row.job.products)
    ]
    lines = [
        {**job_cells, **cells, "row_number": number}
        for number, cells in enumerate(product_cells or [{}], start=1)
    ]
    lines[0] |= describe_areas(source, row, is_latest_of_field)
    return lines


def describe_job(source: DownloadSource, row: JobRow) -> Cells:
    job = row.job
    return {
        "name": job.name,
        "customer": source.get_customer(job),
        "field": source.catalog.get_field_name(job),
        "fsa_farm": job.field.fsa_farm_number if job.field else None,
        "fsa_tract": job.field.fsa_tract_number if job.field else None,
        "fsa_field": job.field.fsa_field_number if job.field else None,
        "work": job.implement_type.capitalize(),
        "crop": job.crop,
        "target_pest": job.target_pest,
        "operator": source.get_operator(job),
        "license_number": job.license_number,
        "source": "Entered" if job.entered_work else "Measured",
        "notes": job.notes,
        "is_whole_job": "Yes" if row.is_whole_job else "No",
        "id": str(job.id),
    }


def format_cell_time(time: datetime, utc_offset_minutes: int) -> str:
    """Spreadsheets read this notation as a date and time in every locale."""
    return f"{time.astimezone(get_time_zone(utc_offset_minutes)):%Y-%m-%d %H:%M}"


def describe_times(source: DownloadSource, row: JobRow) -> Cells:
    cells: Cells = {}
    if days := source.list_days(row):
        offsets = (days[0].utc_offset_minutes, days[-1].utc_offset_minutes)
        cells["start"] = format_cell_time(days[0].started_at, offsets[0])
        cells["end"] = format_cell_time(days[-1].ended_at, offsets[1])
        cells["time_zone"] = ", then ".join(map(format_utc_offset, dict.fromkeys(offsets)))
    if reentry_time := get_reentry_time(row.job, row.summary):
        offset = get_utc_offset_minutes(reentry_time)
        cells["reentry"] = format_cell_time(reentry_time, offset)
        cells["reentry_time_zone"] = format_utc_offset(offset)
    return cells


def describe_areas(source: DownloadSource, row: JobRow, is_latest_of_field: bool) -> Cells:
    def convert_area(area_m2: float) -> float:
        return round(source.units.area.convert_from_base(area_m2), DECIMAL_COUNT)

    job = row.job
    cells: Cells = {}
    if job.field and is_latest_of_field:
        cells["field_area"] = convert_area(job.field.area_m2)
    if row.area_m2 is None:
        return {**cells, "covered": NOT_CALCULATED, "overlap": NOT_CALCULATED}
    if not job.entered_work:
        days_overlap_m2 = sum(day.overlap_m2 for day in source.list_days(row))
        cells["overlap"] = convert_area(job.overlap_m2 if row.is_whole_job else days_overlap_m2)
    return {**cells, "covered": convert_area(row.area_m2)}


def describe_product(source: DownloadSource, row: JobRow, index: int, product: Product) -> Cells:
    cells: Cells = {
        "product": source.get_product_name(product.name),
        "registration_number": product.registration_number,
        "active_ingredient": product.active_ingredient,
        "rate": product.rate,
        "rate_unit": product.rate_unit,
        "reentry_hours": product.reentry_hours,
    }
    if total := source.get_product_total(row, index):
        usage = row.summary.usage
        is_used = usage is not None and usage.products[index] is not None
        return {
            **cells,
            "total": round(total.amount, DECIMAL_COUNT),
            "total_unit": total.unit,
            "total_source": "Used" if is_used else "Calculated",
        }
    return {**cells, "total": NOT_CALCULATED if row.area_m2 is None else None}
