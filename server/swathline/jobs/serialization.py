"""Converts between request and response bodies and the columns of a stored job."""

import gzip
import hashlib
import io
from collections.abc import Iterator
from http import HTTPStatus
from uuid import UUID

import orjson
from fastapi.exceptions import RequestValidationError
from pydantic import TypeAdapter

from swathline.errors import ApiError
from swathline.jobs.limits import GZIP_LEVEL
from swathline.jobs.models import StoredJob
from swathline.jobs.schemas import JobSummary, JobUpload
from swathline.jobs.track_schemas import Pass
from swathline.listings.builders import build_job_columns
from swathline.listings.models import JobListing
from swathline.maps.thumbnail import build_thumbnail_path
from swathline.schemas import FORMAT_VERSION
from swathline.settings import Settings
from swathline.transfers.json_body import parse_json

DOWNLOAD_CHUNK_BYTES = 256 * 1024

passes_adapter = TypeAdapter(list[Pass])


def prepare_upload(
    user_id: UUID, job_id: UUID, content: bytes
) -> tuple[StoredJob, JobListing, int | None]:
    """Return the rows to store and the upload's base revision."""
    upload = parse_upload(job_id, content)
    polygons = upload.outline.boundary or upload.outline.covered
    listing = JobListing(user_id=user_id, **build_job_columns(upload.job, upload.summary, polygons))
    return build_stored_job(user_id, upload), listing, upload.base_revision


def parse_upload(job_id: UUID, content: bytes) -> JobUpload:
    try:
        upload = parse_json(JobUpload, content)
    except RequestValidationError as error:
        # The unknown members of a newer format are a consequence, so its version is reported.
        if any(
            (item["loc"], item.get("type")) == (("formatVersion",), "less_than_equal")
            for item in error.errors()
        ):
            detail = f"formatVersion must be at most {FORMAT_VERSION}."
            raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "format_unsupported", detail) from error
        raise
    if upload.job.id != job_id:
        raise RequestValidationError([{"loc": ("job", "id"), "msg": f"must be {job_id}"}])
    return upload


def build_stored_job(user_id: UUID, upload: JobUpload) -> StoredJob:
    """Build the content columns; the revision and upload time are set when it is saved."""
    # With `exclude_unset`, a job of an older format keeps its members and its content hash.
    text_json = upload.model_dump_json(include={"job", "summary"}, exclude_unset=True).encode()
    passes_json = passes_adapter.dump_json(upload.passes, exclude_unset=True)
    outline_json = upload.outline.model_dump_json(exclude_unset=True).encode()
    content_hash = hashlib.sha256(text_json)
    content_hash.update(passes_json)
    content_hash.update(outline_json)
    pass_details = passes_adapter.dump_python(
        upload.passes, mode="json", exclude={"__all__": {"points"}}, exclude_unset=True
    )
    outline_gzip = gzip.compress(outline_json, GZIP_LEVEL)
    passes_gzip = gzip.compress(passes_json, GZIP_LEVEL)
    job = upload.job
    return StoredJob(
        user_id=user_id,
        id=job.id,
        format_version=upload.format_version,
        upload_id=upload.upload_id,
        content_hash=content_hash.digest(),
        size_bytes=sum(
            map(len, (text_json, orjson.dumps(pass_details), outline_gzip, passes_gzip))
        ),
        name=job.name,
        area_m2=job.area_m2,
        point_count=job.point_count,
        created_at=job.created_at,
        updated_at=job.updated_at,
        finished_at=job.finished_at,
        details=job.model_dump(mode="json", exclude_unset=True),
        thumbnail_path=build_thumbnail_path(upload.outline.covered),
        summary=upload.summary.model_dump(mode="json", exclude_unset=True),
        pass_details=pass_details,
        outline_gzip=outline_gzip,
        passes_gzip=passes_gzip,
    )


def stream_download(settings: Settings, stored_job: StoredJob) -> Iterator[bytes]:
    """Yield a `JobDownload`, decompressing the points and the outline one chunk at a time."""
    small_members = {
        "revision": stored_job.revision,
        "formatVersion": stored_job.format_version,
        "shareToken": stored_job.share_token,
        "shareUrl": find_share_url(settings, stored_job),
        "job": stored_job.details,
        "summary": stored_job.summary,
    }
    yield orjson.dumps(small_members).removesuffix(b"}")
    for name, content in (("passes", stored_job.passes_gzip), ("outline", stored_job.outline_gzip)):
        yield f',"{name}":'.encode()
        with gzip.open(io.BytesIO(content)) as stream:
            while chunk := stream.read(DOWNLOAD_CHUNK_BYTES):
                yield chunk
    yield b"}"


def build_job_summary(settings: Settings, stored_job: StoredJob) -> JobSummary:
    return JobSummary(
        id=stored_job.id,
        name=stored_job.name,
        revision=stored_job.revision,
        format_version=stored_job.format_version,
        area_m2=stored_job.area_m2,
        finished_at=stored_job.finished_at,
        updated_at=stored_job.updated_at,
        uploaded_at=stored_job.uploaded_at,
        upload_id=stored_job.upload_id,
        point_count=stored_job.point_count,
        share_token=stored_job.share_token,
        share_url=find_share_url(settings, stored_job),
    )


def build_share_url(settings: Settings, share_token: str) -> str:
    return settings.build_url(f"/s/{share_token}")


def find_share_url(settings: Settings, stored_job: StoredJob) -> str | None:
    return build_share_url(settings, stored_job.share_token) if stored_job.share_token else None
