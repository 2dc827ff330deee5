from http import HTTPStatus

from fastapi import APIRouter, Request, Response, WebSocket

from swathline.context import AppContext
from swathline.live.stream import Page, stream_versions
from swathline.sharing.service import find_shared_job
from swathline.web.job_view import (
    JOB_VIEW_COLUMNS,
    JOB_VIEW_LIMIT,
    build_geojson_response,
    build_page_values,
)
from swathline.web.rendering import render_page

router = APIRouter(prefix="/s/{token}")


@router.get("", dependencies=[JOB_VIEW_LIMIT])
def show_shared_job(token: str, request: Request, context: AppContext) -> Response:
    stored_job = find_shared_job(context, token, *JOB_VIEW_COLUMNS)
    if stored_job is None:
        return render_revoked_link(request)
    values = {
        **build_page_values(context, stored_job, is_public=True),
        "page_path": f"/s/{token}",
        "version": stored_job.revision,
    }
    return render_page(request, "shared_job.html", values)


@router.get("/coverage.geojson", dependencies=[JOB_VIEW_LIMIT])
def download_shared_geojson(token: str, request: Request, context: AppContext) -> Response:
    stored_job = find_shared_job(context, token, *JOB_VIEW_COLUMNS)
    return build_geojson_response(stored_job) if stored_job else render_revoked_link(request)


@router.websocket("/live")
async def watch_shared_job(token: str, websocket: WebSocket, context: AppContext) -> None:
    def find_page() -> Page | None:
        stored_job = find_shared_job(context, token)
        return Page(stored_job.user_id, token) if stored_job else None

    await stream_versions(websocket, context, token, find_page)


def render_revoked_link(request: Request) -> Response:
    return render_page(request, "revoked_link.html", {}, HTTPStatus.NOT_FOUND)
