from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response, WebSocket, status
from sqlalchemy.orm import undefer

from swathline.auth.models import User
from swathline.context import AppContext
from swathline.errors import ApiError
from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.models import StoredJob
from swathline.jobs.pagination import Cursor, list_stored_jobs
from swathline.jobs.serialization import find_share_url
from swathline.jobs.service import read_stored_job
from swathline.live.stream import Page, stream_versions
from swathline.web.cookies import (
    ACCESS_COOKIE,
    BrowserIdentity,
    find_browser_identity,
    read_cookie,
    render_form_page,
)
from swathline.web.job_view import (
    JOB_VIEW_COLUMNS,
    JOB_VIEW_LIMIT,
    build_geojson_response,
    build_page_values,
)
from swathline.web.sign_in_state import build_sign_in_url

JOBS_PER_PAGE = 50

router = APIRouter(prefix="/backups")


async def require_owner(request: Request, identity: BrowserIdentity) -> User:
    if identity is None:
        location = build_sign_in_url(request)
        raise ApiError(
            HTTPStatus.SEE_OTHER, "unauthorized", "Sign in first.", {"Location": location}
        )
    return identity.user


Owner = Annotated[User, Depends(require_owner)]


@router.get("")
def show_job_list(
    request: Request, context: AppContext, owner: Owner, cursor: Cursor = None
) -> Response:
    stored_jobs, next_cursor = list_stored_jobs(
        context,
        owner.id,
        cursor,
        JOBS_PER_PAGE,
        undefer(StoredJob.summary),
        time_column=StoredJob.worked_at,
    )
    values = {
        "owner": owner,
        "rows": [
            (Job.model_validate(item.details), Summary.model_validate(item.summary), item)
            for item in stored_jobs
        ],
        "cursor": cursor,
        "next_cursor": next_cursor,
    }
    return render_form_page(context, request, "job_list.html", values)


@router.get("/{job_id}", dependencies=[JOB_VIEW_LIMIT])
def show_owned_job(job_id: UUID, request: Request, context: AppContext, owner: Owner) -> Response:
    stored_job = read_stored_job(context, owner.id, job_id, *JOB_VIEW_COLUMNS)
    values = {
        **build_page_values(context.settings, stored_job, is_public=False),
        "owner": owner,
        "page_path": f"/backups/{job_id}",
        "share_url": find_share_url(context.settings, stored_job),
    }
    return render_form_page(context, request, "owned_job.html", values)


@router.get("/{job_id}/coverage.geojson", dependencies=[JOB_VIEW_LIMIT])
def download_owned_geojson(job_id: UUID, context: AppContext, owner: Owner) -> Response:
    return build_geojson_response(read_stored_job(context, owner.id, job_id, *JOB_VIEW_COLUMNS))


@router.websocket("/live")
async def watch_account(websocket: WebSocket, context: AppContext) -> None:
    # The same-origin policy does not cover WebSockets, and this one is authorized by a cookie.
    if websocket.headers.get("origin") != context.settings.build_url(""):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    def find_page() -> Page | None:
        identity = find_browser_identity(context, websocket)
        return Page(identity.user.id, str(identity.grant_id)) if identity else None

    access_token = read_cookie(context, websocket, ACCESS_COOKIE)
    await stream_versions(websocket, context, access_token, find_page)
