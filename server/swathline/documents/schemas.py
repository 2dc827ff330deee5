"""Request and response bodies of the document routes."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from swathline.schemas import ApiModel, Timestamp, UploadId
from swathline.transfers.json_body import JsonLimits

MAXIMUM_BATCH_COUNT = 100
# A boundary of about 50,000 vertices.
MAXIMUM_CONTENT_BYTES = 2 * 1024 * 1024
BATCH_LIMITS = JsonLimits(
    byte_count=4 * 1024 * 1024,
    string_count=250_000,
    array_count=250_000,
    object_count=100_000,
    value_count=750_000,
)

DocumentKind = Literal["field", "flag", "guidanceLine", "implement", "mix"]
WriteResultStatus = Literal[
    "saved", "conflict", "deleted", "appOutdated", "serverOutdated", "quotaExceeded", "rejected"
]


class DocumentKey(ApiModel):
    kind: DocumentKind
    id: UUID


class DocumentSummary(DocumentKey):
    revision: int
    format_version: int
    upload_id: str | None
    uploaded_at: Timestamp


class Document(DocumentSummary):
    content: dict[str, Any]


class ReadBatch(ApiModel):
    keys: Annotated[list[DocumentKey], Field(max_length=MAXIMUM_BATCH_COUNT)]


class DocumentPage(ApiModel):
    documents: list[Document]
    key_count: int = Field(
        description="The number of leading keys that this response covers. "
        "Those among them without a document do not exist."
    )


class DocumentWrite(DocumentKey):
    base_revision: int | None = Field(
        description="The revision of the stored document or its tombstone; null for a new one."
    )
    upload_id: UploadId = None
    format_version: Annotated[int, Field(ge=1)] = 1
    content: dict[str, Any] | None = Field(description="Null deletes the document.")


class WriteBatch(ApiModel):
    writes: Annotated[list[DocumentWrite], Field(max_length=MAXIMUM_BATCH_COUNT, fail_fast=True)]


class WriteResult(DocumentKey):
    """`revision` and `uploadId` describe the stored document or tombstone after the write."""

    status: WriteResultStatus
    revision: int | None = None
    upload_id: str | None = None
    detail: str | None = None


class WriteResults(ApiModel):
    results: list[WriteResult]
