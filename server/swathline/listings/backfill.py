"""Builds the listings that are missing after a migration. It needs the latest schema."""

import gzip

import orjson
from sqlalchemy import Connection, insert, select, update

from swathline.documents.models import StoredDocument
from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.models import StoredJob
from swathline.listings.builders import build_field_columns, build_job_columns
from swathline.listings.models import FieldListing, JobListing
from swathline.maps.thumbnail import build_thumbnail_path


def backfill_job_listings(connection: Connection) -> None:
    """Also redraws those jobs' thumbnails. Reads one outline at a time: each can take megabytes."""
    keys = select(StoredJob.user_id, StoredJob.id).outerjoin(JobListing)
    for key in connection.execute(keys.where(JobListing.id.is_(None))).mappings().all():
        details, summary, outline_gzip = connection.execute(
            select(StoredJob.details, StoredJob.summary, StoredJob.outline_gzip).filter_by(**key)
        ).one()
        outline = orjson.loads(gzip.decompress(outline_gzip))
        columns = build_job_columns(
            Job.model_validate(details),
            Summary.model_validate(summary),
            outline.get("boundary") or outline["covered"],
        )
        connection.execute(insert(JobListing), {**columns, **key})
        thumbnail_path = build_thumbnail_path(outline["covered"])
        connection.execute(update(StoredJob).filter_by(**key).values(thumbnail_path=thumbnail_path))


def backfill_field_listings(connection: Connection) -> None:
    keys = (
        select(StoredDocument.user_id, StoredDocument.id, StoredDocument.kind)
        .outerjoin(FieldListing)
        .where(StoredDocument.kind == "field", FieldListing.id.is_(None))
    )
    for key in connection.execute(keys).mappings().all():
        content_json = connection.execute(
            select(StoredDocument.content_json).filter_by(**key)
        ).scalar_one()
        connection.execute(insert(FieldListing), {**build_field_columns(content_json), **key})
