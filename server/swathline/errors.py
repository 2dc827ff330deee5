"""Errors that reach a client as `{code, detail}`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import HTTPException

from swathline.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    detail: str


class ApiError(HTTPException):
    def __init__(
        self, status: HTTPStatus, code: str, detail: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status, detail, headers)
        self.body = ErrorBody(code=code, detail=detail)


def describe_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents a route's error statuses."""
    return {status: {"model": ErrorBody} for status in statuses}
