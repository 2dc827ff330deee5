from uuid import UUID

from fastapi import APIRouter, Request, Response, WebSocket, status

from swathline.context import AppContext
from swathline.jobs.serialization import find_share_url
from swathline.jobs.service import read_stored_job
from swathline.live.stream import Page, stream_versions
from swathline.web.cookies import (
    ACCESS_COOKIE,
    find_browser_identity,
    read_cookie,
)
from swathline.web.job_view import (
    JOB_VIEW_COLUMNS,
    JOB_VIEW_LIMIT,
    build_geojson_response,
    build_page_values,
)
from swathline.web.owner import Owner, render_owner_page

router = APIRouter(prefix="/backups")


@router.get("/{job_id}", dependencies=[JOB_VIEW_LIMIT])
def show_owned_job(job_id: UUID, request: Request, context: AppContext, owner: Owner) -> Response:
    stored_job = read_stored_job(context, owner.id, job_id, *JOB_VIEW_COLUMNS)
    values = {
        **build_page_values(context, stored_job, is_public=False),
        "page_path": f"/backups/{job_id}",
        "share_url": find_share_url(context.settings, stored_job),
    }
    return render_owner_page(context, request, owner, "owned_job.html", values)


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
