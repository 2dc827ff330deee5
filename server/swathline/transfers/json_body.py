"""Parses a large JSON body, after bounding the memory and time that parsing can take."""

import io
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO, TypeVar

from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

from swathline.errors import BodyTooLargeError

CHUNK_BYTES = 1024 * 1024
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


def parse_json_body(model: type[Model], body: EncodedBody, limits: JsonLimits) -> Model:
    content = read_within_limits(body, limits)
    try:
        return model.model_validate_json(content, strict=True)
    except ValidationError as error:
        errors = error.errors(include_input=False, include_url=False, include_context=False)
    # Raised outside the handler, so that it does not keep the parsed input alive as its context.
    raise RequestValidationError(errors)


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
    """Accept one gzip member only; `gzip.open` would spend seconds on a million empty ones."""
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    try:
        while not decompressor.eof:
            compressed = decompressor.unconsumed_tail or file.read(CHUNK_BYTES)
            chunk = decompressor.decompress(compressed, CHUNK_BYTES)
            if not compressed and not chunk:
                raise InvalidBodyError("invalid gzip: the data is truncated")
            yield chunk
    except zlib.error as error:
        raise InvalidBodyError(f"invalid gzip: {error}") from error
    if decompressor.unused_data or file.read(1):
        raise InvalidBodyError("invalid gzip: data follows the first member")
