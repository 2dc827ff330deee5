"""Bounds the large responses that a worker holds in memory."""

from collections.abc import AsyncIterator

import anyio
from fastapi import Depends
from fastapi.responses import StreamingResponse
from starlette.types import Message, Send

from swathline.auth.access import BearerIdentity
from swathline.context import AppContext

SEND_TIMEOUT_S = 60


async def limit_downloads(context: AppContext, identity: BearerIdentity) -> AsyncIterator[None]:
    with context.download_limit.admit_request(identity.user.id):
        yield


# With this scope a download counts until its response has been sent.
DOWNLOAD_LIMIT = Depends(limit_downloads, scope="request")


class DownloadResponse(StreamingResponse):
    """Ends when the client stops reading, which would otherwise count as a download forever."""

    media_type = "application/json"

    async def stream_response(self, send: Send) -> None:
        with anyio.move_on_after(SEND_TIMEOUT_S) as timeout_scope:

            async def send_and_renew_timeout(message: Message) -> None:
                await send(message)
                timeout_scope.deadline = anyio.current_time() + SEND_TIMEOUT_S

            await super().stream_response(send_and_renew_timeout)
