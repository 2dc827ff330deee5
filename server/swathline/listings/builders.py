"""Derives the columns of listings, for uploads and for `backfill.py`."""

from datetime import UTC, timedelta
from typing import Any

from swathline.documents.field_schemas import FieldContent
from swathline.jobs.job_schemas import MAXIMUM_QUANTITY, Job, Summary
from swathline.jobs.track_schemas import MultiPolygon
from swathline.listings.text import (
    build_customer_key,
    build_name_key,
    build_search_text,
    build_sort_key,
    collapse_whitespace,
    get_first_line,
)
from swathline.maps.shapes import build_map_shape


def build_job_columns(job: Job, summary: Summary, polygons: MultiPolygon) -> dict[str, Any]:
    """`polygons` is the boundary of the job's outline or, without one, its covered ground."""
    return {
        "id": job.id,
        "ended_at": max((day.ended_at for day in summary.days), default=job.created_at),
        "reentry_at": summary.reentry_at,
        "has_missing_interval": bool(summary.days) and has_missing_interval(job),
        "is_entered": job.entered_work is not None,
        "field_id": job.field_id,
        "field_area_m2": job.field.area_m2 if job.field else None,
        "area_m2": None if job.has_coverage_failed else job.area_m2,
        "name": job.name,
        "name_sort_key": build_sort_key(job.name),
        "implement_type": job.implement_type,
        "width_unit": job.width_unit,
        "field_name": job.field.name if job.field else "",
        "customer": get_first_line(job.customer),
        "customer_key": build_customer_key(job.customer),
        "operator": collapse_whitespace(job.operator),
        "operator_key": build_name_key(job.operator),
        **build_day_columns(job, summary),
        **build_product_columns(job, summary),
        "search_text": build_job_search_text(job),
        "shape": build_map_shape(polygons) if polygons else None,
    }


def has_missing_interval(job: Job) -> bool:
    """Whether a pesticide may have been applied whose restricted-entry interval is unknown."""
    if not job.products:
        return job.implement_type == "spray"
    return any(
        product.reentry_hours is None
        and (job.implement_type == "spray" or product.registration_number is not None)
        for product in job.products
    )


def build_day_columns(job: Job, summary: Summary) -> dict[str, Any]:
    """A job without a day of work is listed on the local day of its creation."""
    creation_date = (
        job.created_at.astimezone(UTC) + timedelta(minutes=job.utc_offset_minutes)
    ).date()
    dates = [day.date for day in summary.days] or [creation_date]
    applied_areas_m2 = [max(0, day.area_m2 + day.overlap_m2) for day in summary.days] or [0]
    applied_m2 = sum(applied_areas_m2)
    return {
        "first_date": min(dates),
        "last_date": max(dates),
        "day_dates": dates,
        "day_areas_m2": [day.area_m2 for day in summary.days] or [job.area_m2],
        "day_shares": [
            area_m2 / applied_m2 if applied_m2 else 1 / len(dates) for area_m2 in applied_areas_m2
        ],
    }


def build_product_columns(job: Job, summary: Summary) -> dict[str, Any]:
    # An amount that could overflow a sum counts as unknown.
    totals = [
        total if total and total.amount <= MAXIMUM_QUANTITY else None
        for total in summary.product_totals
    ]
    return {
        "product_names": [collapse_whitespace(product.name) for product in job.products],
        "product_keys": [build_name_key(product.name) for product in job.products],
        "product_amounts": [total.amount if total else None for total in totals],
        "product_units": [total.unit if total else "" for total in totals],
    }


def build_job_search_text(job: Job) -> str:
    return build_search_text(
        job.name,
        job.implement_type,
        job.field.name if job.field else None,
        job.customer,
        job.operator,
        job.crop,
        job.target_pest,
        job.notes,
        *(
            text
            for product in job.products
            for text in (product.name, product.registration_number, product.active_ingredient)
        ),
    )


def build_field_columns(content_json: bytes) -> dict[str, Any]:
    field = FieldContent.model_validate_json(content_json)
    return {
        "name": field.name,
        "customer": get_first_line(field.customer),
        "area_m2": field.area_m2,
        "shape": build_map_shape(field.outline),
    }
