from functools import partial
from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import undefer

from swathline.auth.access import BearerIdentity
from swathline.auth.unit_system import INITIALIZE_UNIT_SYSTEM
from swathline.context import AppContext
from swathline.errors import describe_errors
from swathline.jobs import service
from swathline.jobs.pagination import Cursor, list_stored_jobs
from swathline.jobs.schemas import (
    JobDownload,
    JobPage,
    JobSummary,
    JobUpload,
    QuotaExcess,
    RevisionConflict,
)
from swathline.jobs.serialization import build_job_summary, stream_download
from swathline.transfers.downloads import DOWNLOAD_LIMIT
from swathline.transfers.uploads import describe_upload_body, process_upload

router = APIRouter(prefix="/jobs", tags=["jobs"], responses=describe_errors(401, 422))


@router.get("")
def list_jobs(
    context: AppContext,
    identity: BearerIdentity,
    cursor: Cursor = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> JobPage:
    """Lists the account's jobs, newest first, without points."""
    stored_jobs, next_cursor = list_stored_jobs(context, identity.user.id, cursor, limit)
    items = [build_job_summary(context.settings, stored_job) for stored_job in stored_jobs]
    return JobPage(items=items, next_cursor=next_cursor)


@router.put(
    "/{id}",
    responses={
        409: {"model": RevisionConflict},
        507: {"model": QuotaExcess},
        **describe_errors(400, 408, 413, 415),
    },
    openapi_extra=describe_upload_body(JobUpload),
    dependencies=[INITIALIZE_UNIT_SYSTEM],
)
async def upload_job(
    id: UUID, request: Request, context: AppContext, identity: BearerIdentity
) -> JobSummary:
    """Creates or replaces a job atomically.

    The JSON may be gzipped and sent with `Content-Encoding: gzip` or as `application/gzip`.
    Repeating the stored content succeeds whatever `baseRevision` is.
    A 409 has the code `revision_conflict`, `revision_deleted` or `format_outdated`.
    """
    store_upload = partial(service.save_job, context, identity.user.id, id)
    return await process_upload(context, identity.user.id, request, store_upload)


@router.get(
    "/{id}",
    response_model=JobDownload,
    responses=describe_errors(404),
    dependencies=[DOWNLOAD_LIMIT],
)
async def download_job(id: UUID, context: AppContext, identity: BearerIdentity) -> Response:
    """Returns a job with all its points."""
    read_job = partial(service.read_stored_job, context, identity.user.id, id, undefer("*"))
    stored_job = await to_thread.run_sync(read_job, limiter=context.job_reader_limiter)
    chunks = stream_download(context.settings, stored_job)
    return StreamingResponse(chunks, media_type="application/json")


@router.delete(
    "/{id}", status_code=204, responses={409: {"model": RevisionConflict}, **describe_errors(404)}
)
def delete_job(
    id: UUID,
    context: AppContext,
    identity: BearerIdentity,
    base_revision: Annotated[int | None, Query(alias="baseRevision")] = None,
) -> None:
    """Deletes a job and revokes its share link, unless `baseRevision` is given and is stale."""
    service.delete_job(context, identity.user.id, id, base_revision)
