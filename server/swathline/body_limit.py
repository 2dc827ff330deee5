from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from swathline.documents.schemas import BATCH_LIMITS
from swathline.errors import BodyTooLargeError
from swathline.jobs.limits import MAXIMUM_UPLOAD_BYTES

MAXIMUM_BODY_BYTES = 16 * 1024


def get_body_limit(scope: Scope) -> int:
    if scope["path"] == "/documents/write":
        return BATCH_LIMITS.byte_count
    # A job upload is the only PUT.
    return MAXIMUM_UPLOAD_BYTES if scope["method"] == "PUT" else MAXIMUM_BODY_BYTES


class BodyLimitMiddleware:
    """Unlike FastAPI's `max_body_size`, refuses in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_bytes = get_body_limit(scope)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit_bytes:
                raise BodyTooLargeError(limit_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise BodyTooLargeError(limit_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
