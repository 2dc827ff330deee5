import math

import anyio
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CHUNK_BYTES = 256 * 1024
SEND_TIMEOUT_S = 60


class ResponsePacingMiddleware:
    """Sends a body only as fast as its client reads, and abandons a client that stops reading.

    A large response thus counts against its admission limit for as long as it takes memory,
    and never forever.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        async def send_within_timeout(message: Message) -> None:
            request_scope.deadline = anyio.current_time() + SEND_TIMEOUT_S
            await send(message)
            request_scope.deadline = math.inf

        async def send_in_chunks(message: Message) -> None:
            body = message.get("body", b"")
            if len(body) <= CHUNK_BYTES:
                await send_within_timeout(message)
                return
            for start in range(0, len(body), CHUNK_BYTES):
                chunk = body[start : start + CHUNK_BYTES]
                await send_within_timeout({**message, "body": chunk, "more_body": True})
                # `send` need not yield to the event loop, which would then serve no other request.
                await anyio.lowlevel.checkpoint()
            await send_within_timeout({**message, "body": b""})

        with anyio.CancelScope() as request_scope:
            await self.app(scope, receive, send_in_chunks)
