"""Receives large bodies. FastAPI would parse them on the event loop and before authentication."""

from collections.abc import Callable
from http import HTTPStatus
from tempfile import SpooledTemporaryFile
from typing import IO, Any, TypeVar
from uuid import UUID

import anyio
from fastapi import Request
from pydantic import BaseModel
from starlette.requests import ClientDisconnect

from swathline.context import Context
from swathline.errors import ApiError
from swathline.transfers.json_body import EncodedBody

# A longer body waits for the parser in a temporary file.
MAXIMUM_BUFFER_BYTES = 1024 * 1024
# A phone that lost its signal must not count against its account's uploads for long.
RECEIVE_TIMEOUT_S = 60

Result = TypeVar("Result")


def describe_upload_body(model: type[BaseModel]) -> dict[str, Any]:
    """Build the `openapi_extra` argument of a route that calls `process_upload`."""
    content = {
        "application/json": {"schema": {"$ref": f"#/components/schemas/{model.__name__}"}},
        "application/gzip": {"schema": {"type": "string", "format": "binary"}},
    }
    return {"requestBody": {"required": True, "content": content}}


async def process_upload(
    context: Context, user_id: UUID, request: Request, handle_body: Callable[[EncodedBody], Result]
) -> Result:
    """Receive the body, and call `handle_body` in the worker's one parser thread."""
    is_gzipped = is_body_gzipped(request)
    with (
        context.upload_limit.admit_request(user_id) as account_lock,
        SpooledTemporaryFile(MAXIMUM_BUFFER_BYTES) as file,
    ):
        await receive_body(request, file)
        file.seek(0)
        async with account_lock:
            return await anyio.to_thread.run_sync(
                handle_body, EncodedBody(file, is_gzipped), limiter=context.parser_limiter
            )


def is_body_gzipped(request: Request) -> bool:
    # React Native on Android removes Content-Encoding from a binary request body.
    if request.headers.get("content-type", "").lower().startswith("application/gzip"):
        return True
    content_encoding = request.headers.get("content-encoding", "identity").lower()
    if content_encoding not in ("gzip", "identity"):
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            "unsupported_encoding",
            "Content-Encoding must be gzip or absent.",
        )
    return content_encoding == "gzip"


async def receive_body(request: Request, file: IO[bytes]) -> None:
    try:
        with anyio.fail_after(RECEIVE_TIMEOUT_S) as timeout_scope:
            async for chunk in request.stream():
                await anyio.to_thread.run_sync(file.write, chunk)
                timeout_scope.deadline = anyio.current_time() + RECEIVE_TIMEOUT_S
    except ClientDisconnect as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "bad_request", "The body is incomplete.") from error
    except TimeoutError as error:
        detail = f"No part of the body arrived for {RECEIVE_TIMEOUT_S} s."
        raise ApiError(HTTPStatus.REQUEST_TIMEOUT, "request_timeout", detail) from error
