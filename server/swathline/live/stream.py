"""Sends an open page the version of its data. Job data never crosses the WebSocket."""

import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import exc

from swathline.live.notifications import ChangeListener

# static/live.js reloads the page at this close code and reconnects at any other.
ACCESS_ENDED_CLOSE_CODE = 4404

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PageState:
    user_id: UUID
    version: int


PageStateReader = Callable[[], PageState | None]


async def stream_versions(
    websocket: WebSocket, listener: ChangeListener, read_page_state: PageStateReader
) -> None:
    """Send `{version}` now and at each change; close when `read_page_state` returns None."""
    await websocket.accept()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(cancel_on_disconnect, websocket, tasks.cancel_scope)
        try:
            await send_versions(websocket, listener, read_page_state)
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


async def send_versions(
    websocket: WebSocket, listener: ChangeListener, read_page_state: PageStateReader
) -> None:
    initial_state = await run_in_threadpool(read_page_state)
    if initial_state is None:
        return
    sent_version = None
    with listener.subscribe(initial_state.user_id) as changed:
        # The state is read again after subscribing, so that no change falls in between.
        while state := await run_in_threadpool(read_page_state):
            if state.version != sent_version:
                await websocket.send_json({"version": state.version})
                sent_version = state.version
            await changed.wait()
            changed.clear()
