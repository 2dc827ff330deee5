"""Sends an open page the version of its data. Job data never crosses the WebSocket."""

import logging
from collections.abc import Callable, Collection
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import JSONResponse
from sqlalchemy import CompoundSelect, String, cast, exc, select, union_all

from swathline.auth.models import AccessGrant, User
from swathline.context import Context
from swathline.jobs.models import StoredJob
from swathline.transfers.admission import ServerBusyError

# static/live.js reloads the page at this close code and reconnects at any other.
ACCESS_ENDED_CLOSE_CODE = 4404

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Page:
    """`key` is the share token of a shared page, or the access grant's id for an owner's page."""

    user_id: UUID
    key: str


PageFinder = Callable[[], Page | None]


async def stream_versions(
    websocket: WebSocket, context: Context, credential: str, find_page: PageFinder
) -> None:
    """Send `{version}` now and at each change, until the access that `credential` gives ends."""
    try:
        with context.socket_limit.admit_request(credential):
            await serve_socket(websocket, context, find_page)
    except ServerBusyError as error:
        await websocket.send_denial_response(
            JSONResponse(error.body.model_dump(), error.status_code, error.headers)
        )


async def serve_socket(websocket: WebSocket, context: Context, find_page: PageFinder) -> None:
    await websocket.accept()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(cancel_on_disconnect, websocket, tasks.cancel_scope)
        try:
            if page := await run_in_threadpool(find_page):
                await send_versions(websocket, context, page)
            close_code = ACCESS_ENDED_CLOSE_CODE
        except WebSocketDisconnect:
            return
        except (exc.OperationalError, exc.TimeoutError) as error:
            logger.warning("Closing a WebSocket, database unavailable: %s", error)
            close_code = status.WS_1013_TRY_AGAIN_LATER
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
        tasks.cancel_scope.cancel()


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()


async def send_versions(websocket: WebSocket, context: Context, page: Page) -> None:
    read_versions = partial(read_page_versions, context, page.user_id)
    sent_version = None
    with context.change_listener.subscribe_to_page(page.user_id, page.key) as (channel, changed):
        while (version := (await channel.get_versions(read_versions)).get(page.key)) is not None:
            if version != sent_version:
                await websocket.send_json({"version": version})
                sent_version = version
            await changed.wait()
            changed.clear()


def read_page_versions(context: Context, user_id: UUID, keys: Collection[str]) -> dict[str, int]:
    """Return the version of each page among `keys` whose access has not ended."""
    grant_key = cast(AccessGrant.id, String)
    statement: CompoundSelect[str, int] = union_all(
        select(grant_key, User.last_revision)
        .join_from(AccessGrant, User)
        .where(
            User.id == user_id,
            grant_key.in_(keys),
            AccessGrant.expires_at > context.clock.get_time(),
        ),
        select(StoredJob.share_token, StoredJob.revision).where(
            StoredJob.user_id == user_id, StoredJob.share_token.in_(keys)
        ),
    )
    with context.database.begin() as session:
        return dict(session.execute(statement).all())
