"""A selection as GeoJSON: one feature for each job, so that every total can be summed."""

import io
from collections.abc import Iterator
from http import HTTPStatus
from uuid import UUID

import orjson
from sqlalchemy import select

from swathline.database import begin_snapshot
from swathline.errors import ApiError
from swathline.jobs.limits import UPLOAD_LIMITS
from swathline.jobs.models import StoredJob
from swathline.listings.jobs import JobRow, read_job_rows
from swathline.transfers.isolation import run_isolated
from swathline.transfers.json_body import EncodedBody, read_within_limits
from swathline.web.downloads.source import DownloadSource
from swathline.web.local_times import get_reentry_time
from swathline.web.units import SQUARE_METERS_PER_ACRE, SQUARE_METERS_PER_HECTARE

# Smaller features are sent together, since each chunk costs a switch of threads.
MINIMUM_CHUNK_BYTES = 256 * 1024


def stream_geojson(source: DownloadSource) -> Iterator[bytes]:
    chunk = bytearray(b'{"type":"FeatureCollection","features":[')
    separator = b"\n"
    for job_ids in source.batches:
        for row, outline_gzip in read_batch(source, job_ids):
            feature = {
                "type": "Feature",
                "properties": describe_job(source, row),
                "geometry": orjson.Fragment(read_geometry(outline_gzip)),
            }
            chunk += separator + orjson.dumps(feature)
            separator = b",\n"
            if len(chunk) >= MINIMUM_CHUNK_BYTES:
                yield bytes(chunk)
                chunk.clear()
    yield bytes(chunk + b"\n]}\n")


def read_batch(source: DownloadSource, job_ids: list[UUID]) -> list[tuple[JobRow, bytes]]:
    statement = select(StoredJob.id, StoredJob.outline_gzip).where(
        StoredJob.user_id == source.catalog.user_id, StoredJob.id.in_(job_ids)
    )
    with begin_snapshot(source.context.database) as session:
        rows = read_job_rows(session, source.catalog, source.selection, job_ids)
        outlines_by_id = dict(session.execute(statement).all())
    return [(row, outlines_by_id[row.job.id]) for row in rows]


def read_geometry(outline_gzip: bytes) -> bytes:
    """An outline over the upload limits, which release 1.0.0 could store, gives a null geometry."""
    body = EncodedBody(io.BytesIO(outline_gzip), is_gzipped=True)
    try:
        outline_json = read_within_limits(body, UPLOAD_LIMITS)
    except ApiError as error:
        if error.status_code != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            raise
        return b"null"
    return run_isolated(serialize_covered_ground, outline_json)


def serialize_covered_ground(outline_json: bytes) -> bytes:
    polygons = orjson.loads(outline_json)["covered"]
    return orjson.dumps({"type": "MultiPolygon", "coordinates": polygons} if polygons else None)


def describe_job(source: DownloadSource, row: JobRow) -> dict[str, object]:
    job, area_m2 = row.job, row.area_m2
    days = source.list_days(row)
    properties: dict[str, object] = {
        "job_id": job.id,
        "name": job.name,
        "start_date": days[0].date if days else None,
        "end_date": days[-1].date if days else None,
        "customer": source.get_customer(job),
        "field": source.catalog.get_field_name(job),
        "work": job.implement_type,
        "crop": job.crop,
        "operator": source.get_operator(job),
        "source": "entered" if job.entered_work else "measured",
        "area_m2": area_m2,
        "area_ac": None if area_m2 is None else area_m2 / SQUARE_METERS_PER_ACRE,
        "area_ha": None if area_m2 is None else area_m2 / SQUARE_METERS_PER_HECTARE,
        "is_whole_job": row.is_whole_job,
        "reentry_at": get_reentry_time(job, row.summary),
    }
    # Flat members, since GIS programs do not read nested ones.
    for index, product in enumerate(job.products):
        total = source.get_product_total(row, index)
        prefix = f"product_{index + 1}"
        properties |= {
            prefix: source.get_product_name(product.name),
            f"{prefix}_rate": product.rate,
            f"{prefix}_rate_unit": product.rate_unit,
            f"{prefix}_total": total.amount if total else None,
            f"{prefix}_total_unit": total.unit if total else None,
        }
    return properties
