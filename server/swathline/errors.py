"""Errors that reach a client as `{code, detail}`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import HTTPException

from swathline.schemas import ApiModel

MAXIMUM_REPORTED_ERRORS = 5
MAXIMUM_DETAIL_LENGTH = 1000


class ErrorBody(ApiModel):
    code: str
    detail: str


class ApiError(HTTPException):
    def __init__(
        self, status: HTTPStatus, code: str, detail: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status, detail, headers)
        self.body = ErrorBody(code=code, detail=detail)


class BodyTooLargeError(ApiError):
    def __init__(self, limit_bytes: int) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "body_too_large",
            f"The request body exceeds {limit_bytes} bytes.",
        )


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    # The input is left out: it can be megabytes long, or a value that JSON cannot express.
    return "; ".join(
        f"{'.'.join(map(str, item['loc'])) or 'body'}: {item['msg']}"
        for item in errors[:MAXIMUM_REPORTED_ERRORS]
    )[:MAXIMUM_DETAIL_LENGTH]


def describe_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents a route's error statuses."""
    return {status: {"model": ErrorBody} for status in statuses}
