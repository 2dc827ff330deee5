"""Converts between request and response bodies and the columns of a stored job."""

import gzip
import hashlib
import io
import zlib
from http import HTTPStatus
from uuid import UUID

import orjson
from fastapi.exceptions import RequestValidationError
from pydantic import TypeAdapter, ValidationError

from swathline.body_limit import BodyTooLargeError
from swathline.errors import ApiError
from swathline.jobs.limits import GZIP_LEVEL, MAXIMUM_DECOMPRESSED_BYTES, MAXIMUM_STRING_COUNT
from swathline.jobs.models import StoredJob
from swathline.jobs.schemas import JobRecord, JobSummary, JobUpload
from swathline.jobs.track_schemas import Pass
from swathline.maps.thumbnail import build_thumbnail_path
from swathline.settings import Settings

DECOMPRESSION_CHUNK_BYTES = 1024 * 1024

passes_adapter = TypeAdapter(list[Pass])


def parse_upload(job_id: UUID, body: bytes, content_encoding: str) -> JobUpload:
    content = decode_body(body, content_encoding)
    check_string_count(content)
    try:
        upload = JobUpload.model_validate_json(content, strict=True)
    except ValidationError as error:
        raise RequestValidationError(error.errors(include_input=False)) from error
    if upload.job.id != job_id:
        raise RequestValidationError([{"loc": ("job", "id"), "msg": f"must be {job_id}"}])
    return upload


def check_string_count(content: bytes) -> None:
    """Bound the number of unknown members, for each of which validation allocates an error."""
    if content.count(b'"') > 2 * MAXIMUM_STRING_COUNT:
        message = f"holds more than {MAXIMUM_STRING_COUNT} strings"
        raise RequestValidationError([{"loc": (), "msg": message}])


def decode_body(body: bytes, content_encoding: str) -> bytes:
    if content_encoding == "identity":
        return body
    if content_encoding != "gzip":
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            "unsupported_encoding",
            "Content-Encoding must be gzip or absent.",
        )
    try:
        return decompress_within_limit(body)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise RequestValidationError([{"loc": (), "msg": f"invalid gzip: {error}"}]) from error


def decompress_within_limit(body: bytes) -> bytes:
    content = io.BytesIO()
    with gzip.open(io.BytesIO(body)) as stream:
        while chunk := stream.read(DECOMPRESSION_CHUNK_BYTES):
            content.write(chunk)
            if content.tell() > MAXIMUM_DECOMPRESSED_BYTES:
                raise BodyTooLargeError(MAXIMUM_DECOMPRESSED_BYTES)
    return content.getvalue()


def build_stored_job(user_id: UUID, record: JobRecord) -> StoredJob:
    """Build the content columns; the revision and upload time are set when it is saved."""
    passes_json = passes_adapter.dump_json(record.passes)
    outline_json = record.outline.model_dump_json().encode()
    content_hash = hashlib.sha256(record.model_dump_json(include={"job", "summary"}).encode())
    content_hash.update(passes_json)
    content_hash.update(outline_json)
    return StoredJob(
        user_id=user_id,
        id=record.job.id,
        content_hash=content_hash.digest(),
        created_at=record.job.created_at,
        details=record.job.model_dump(mode="json"),
        thumbnail_path=build_thumbnail_path(record.outline.covered),
        summary=record.summary.model_dump(mode="json"),
        pass_details=[item.model_dump(mode="json", exclude={"points"}) for item in record.passes],
        outline_gzip=gzip.compress(outline_json, GZIP_LEVEL),
        passes_gzip=gzip.compress(passes_json, GZIP_LEVEL),
    )


def serialize_download(settings: Settings, stored_job: StoredJob) -> bytes:
    """Serialize a `JobDownload` without parsing the stored points and outline."""
    return orjson.dumps(
        {
            "revision": stored_job.revision,
            "shareToken": stored_job.share_token,
            "shareUrl": find_share_url(settings, stored_job),
            "job": stored_job.details,
            "summary": stored_job.summary,
            "passes": orjson.Fragment(gzip.decompress(stored_job.passes_gzip)),
            "outline": orjson.Fragment(gzip.decompress(stored_job.outline_gzip)),
        }
    )


def build_job_summary(settings: Settings, stored_job: StoredJob) -> JobSummary:
    details = stored_job.details
    return JobSummary(
        id=stored_job.id,
        name=details["name"],
        revision=stored_job.revision,
        area_m2=details["areaM2"],
        finished_at=details["finishedAt"],
        updated_at=details["updatedAt"],
        uploaded_at=stored_job.uploaded_at,
        upload_id=stored_job.upload_id,
        point_count=details["pointCount"],
        share_token=stored_job.share_token,
        share_url=find_share_url(settings, stored_job),
    )


def build_share_url(settings: Settings, share_token: str) -> str:
    return settings.build_url(f"/s/{share_token}")


def find_share_url(settings: Settings, stored_job: StoredJob) -> str | None:
    return build_share_url(settings, stored_job.share_token) if stored_job.share_token else None
