from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Query, Request, Response
from sqlalchemy.orm import undefer
from starlette.requests import ClientDisconnect

from swathline.auth.access import BearerIdentity
from swathline.context import AppContext
from swathline.errors import ApiError, describe_errors
from swathline.jobs import service
from swathline.jobs.pagination import Cursor, list_stored_jobs
from swathline.jobs.schemas import JobDownload, JobPage, JobSummary, RevisionConflict
from swathline.jobs.serialization import build_job_summary, parse_upload, serialize_download

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": {"$ref": "#/components/schemas/JobUpload"}},
        "application/gzip": {"schema": {"type": "string", "format": "binary"}},
    },
}

router = APIRouter(prefix="/jobs", tags=["jobs"], responses=describe_errors(401, 422))


def get_content_encoding(request: Request) -> str:
    # React Native on Android removes Content-Encoding from a binary request body.
    if request.headers.get("content-type", "").lower().startswith("application/gzip"):
        return "gzip"
    return request.headers.get("content-encoding", "identity").lower()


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


# FastAPI would parse a declared body on the event loop and before authentication.
@router.put(
    "/{id}",
    responses={409: {"model": RevisionConflict}, **describe_errors(400, 413, 415)},
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_job(
    id: UUID, request: Request, context: AppContext, identity: BearerIdentity
) -> JobSummary:
    """Creates or replaces a job atomically.

    The JSON may be gzipped and sent with `Content-Encoding: gzip` or as `application/gzip`.
    Repeating the stored content succeeds whatever `baseRevision` is.
    """
    try:
        body = await request.body()
    except ClientDisconnect as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "bad_request", "The body is incomplete.") from error
    content_encoding = get_content_encoding(request)

    def store_upload() -> JobSummary:
        return service.save_job(context, identity.user.id, parse_upload(id, body, content_encoding))

    return await to_thread.run_sync(store_upload, limiter=context.upload_limiter)


@router.get("/{id}", response_model=JobDownload, responses=describe_errors(404))
def download_job(id: UUID, context: AppContext, identity: BearerIdentity) -> Response:
    """Returns a job with all its points."""
    stored_job = service.read_stored_job(context, identity.user.id, id, undefer("*"))
    return Response(serialize_download(context.settings, stored_job), media_type="application/json")


@router.delete("/{id}", status_code=204, responses=describe_errors(404))
def delete_job(id: UUID, context: AppContext, identity: BearerIdentity) -> None:
    """Deletes a job and revokes its share link."""
    service.delete_job(context, identity.user.id, id)
