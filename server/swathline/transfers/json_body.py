"""Parses a large JSON body, after bounding the memory and time that parsing can take."""

import io
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO, TypeVar

from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from pydantic_core import from_json

from swathline.errors import BodyTooLargeError

CHUNK_BYTES = 1024 * 1024
MAXIMUM_GZIP_MEMBER_COUNT = 100
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS

Model = TypeVar("Model", bound=BaseModel)


@dataclass(frozen=True)
class EncodedBody:
    file: IO[bytes]
    is_gzipped: bool


@dataclass(frozen=True)
class JsonLimits:
    """Limits of the decompressed text. They count delimiters, also those within strings."""

    byte_count: int
    string_count: int
    array_count: int
    object_count: int
    value_count: int


class InvalidBodyError(RequestValidationError):
    def __init__(self, message: str) -> None:
        super().__init__([{"loc": (), "msg": message}])


def decode_json(content: bytes) -> object:
    try:
        return from_json(content)
    except ValueError as error:
        raise RequestValidationError([{"loc": (), "msg": f"invalid JSON: {error}"}]) from None


def parse_json(model: type[Model], content: bytes) -> Model:
    try:
        # In JSON mode each error holds its own copy of the invalid object, so a few missing members
        # multiply the memory. Python mode shares the input; the strict pass then refuses coercions.
        model.model_validate(decode_json(content))
        return model.model_validate_json(content, strict=True)
    except ValidationError as error:
        errors = error.errors(include_input=False, include_url=False, include_context=False)
        # A child process would format the cause, whose text is built from the whole input.
        raise RequestValidationError(errors) from None


def read_within_limits(body: EncodedBody, limits: JsonLimits) -> bytes:
    budgets = {
        b'"': (2 * limits.string_count, f"{limits.string_count} strings"),
        b"[": (limits.array_count, f"{limits.array_count} arrays"),
        b"{": (limits.object_count, f"{limits.object_count} objects"),
        b",": (limits.value_count, f"{limits.value_count} values"),
    }
    counts = dict.fromkeys(budgets, 0)
    content = io.BytesIO()
    for chunk in decompress_chunks(body.file) if body.is_gzipped else read_chunks(body.file):
        content.write(chunk)
        if content.tell() > limits.byte_count:
            raise BodyTooLargeError(limits.byte_count)
        for delimiter, (maximum_count, description) in budgets.items():
            counts[delimiter] += chunk.count(delimiter)
            if counts[delimiter] > maximum_count:
                raise InvalidBodyError(f"holds more than {description}")
    return content.getvalue()


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    while chunk := file.read(CHUNK_BYTES):
        yield chunk


def decompress_chunks(file: IO[bytes]) -> Iterator[bytes]:
    """Unlike `gzip.open`, bounds the members: a million empty ones would take many seconds."""
    compressed = file.read(CHUNK_BYTES)
    for _ in range(MAXIMUM_GZIP_MEMBER_COUNT):
        decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
        while not decompressor.eof:
            try:
                chunk = decompressor.decompress(compressed, CHUNK_BYTES)
            except zlib.error as error:
                raise InvalidBodyError(f"invalid gzip: {error}") from error
            if not compressed and not chunk:
                raise InvalidBodyError("invalid gzip: the data is truncated")
            yield chunk
            compressed = (
                decompressor.unused_data or decompressor.unconsumed_tail or file.read(CHUNK_BYTES)
            )
        if not compressed:
            return
    raise InvalidBodyError(f"holds more than {MAXIMUM_GZIP_MEMBER_COUNT} gzip members")
