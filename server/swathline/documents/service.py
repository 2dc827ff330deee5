import hashlib
from itertools import accumulate
from uuid import UUID

import orjson
from pydantic import ValidationError
from sqlalchemy import select, tuple_
from sqlalchemy.orm import undefer

from swathline.context import Context
from swathline.database import begin_snapshot
from swathline.documents.contents import encode_content
from swathline.documents.models import StoredDocument
from swathline.documents.schemas import (
    BATCH_LIMITS,
    DocumentKey,
    DocumentSummary,
    DocumentWrite,
    WriteResult,
)
from swathline.errors import format_validation_errors
from swathline.listings.builders import build_field_columns
from swathline.listings.models import FieldListing
from swathline.schemas import FORMAT_VERSION
from swathline.sync.writes import (
    AccountWriter,
    WriteStatus,
    find_replacement_error,
    lock_account,
)


def write_documents(
    context: Context, user_id: UUID, writes: list[DocumentWrite]
) -> list[WriteResult]:
    with lock_account(context, user_id) as writer:
        return [write_document(writer, write) for write in writes]


def write_document(writer: AccountWriter, write: DocumentWrite) -> WriteResult:
    if write.format_version > FORMAT_VERSION:
        return WriteResult(kind=write.kind, id=write.id, status="serverOutdated")
    try:
        content_json = None if write.content is None else encode_content(write.kind, write.content)
    except ValidationError as error:
        detail = format_validation_errors(error.errors(include_input=False))
        return WriteResult(kind=write.kind, id=write.id, status="rejected", detail=detail)
    except ValueError as error:
        return WriteResult(kind=write.kind, id=write.id, status="rejected", detail=str(error))

    primary_key = {"user_id": writer.user.id, "id": write.id, "kind": write.kind}
    current = writer.session.get(StoredDocument, primary_key)
    if content_json is None:
        status = delete_document(writer, write, current)
    else:
        document = StoredDocument(
            **primary_key,
            format_version=write.format_version,
            upload_id=write.upload_id,
            content_hash=hashlib.sha256(content_json).digest(),
            size_bytes=len(content_json),
            content_json=content_json,
        )
        status = writer.save_item(write.kind, document, current, write.base_revision)
        if status == "saved" and write.kind == "field":
            writer.session.merge(FieldListing(**primary_key, **build_field_columns(content_json)))

    result = WriteResult(kind=write.kind, id=write.id, status=status)
    if stored := writer.session.get(StoredDocument, primary_key):
        result.revision, result.upload_id = stored.revision, stored.upload_id
    elif tombstone := writer.find_tombstone(write.kind, write.id):
        result.revision = tombstone.revision
    return result


def delete_document(
    writer: AccountWriter, write: DocumentWrite, current: StoredDocument | None
) -> WriteStatus:
    if current is None:
        return "saved"
    if error_status := find_replacement_error(current, write.format_version, write.base_revision):
        return error_status
    writer.delete_item(write.kind, current)
    return "saved"


def serialize_document_page(context: Context, user_id: UUID, keys: list[DocumentKey]) -> bytes:
    """Serialize a `DocumentPage` of the leading `keys` whose contents fit in one batch."""
    key_columns = tuple_(StoredDocument.kind, StoredDocument.id)
    owned = select(StoredDocument).where(StoredDocument.user_id == user_id)
    pairs: list[tuple[str, UUID]] = [(key.kind, key.id) for key in keys]
    with begin_snapshot(context.database) as session:
        by_pair = {
            (document.kind, document.id): document
            for document in session.scalars(owned.where(key_columns.in_(pairs)))
        }
        total_sizes = accumulate(
            by_pair[pair].size_bytes if pair in by_pair else 0 for pair in pairs
        )
        page_pairs = pairs[: sum(size <= BATCH_LIMITS.byte_count for size in total_sizes)]
        # Fills the deferred column of the objects in `by_pair`.
        session.scalars(
            owned.where(key_columns.in_(page_pairs)).options(undefer(StoredDocument.content_json))
        ).all()
        documents = [describe_document(by_pair[pair]) for pair in page_pairs if pair in by_pair]
    return orjson.dumps({"documents": documents, "keyCount": len(page_pairs)})


def describe_document(document: StoredDocument) -> dict[str, object]:
    summary = DocumentSummary.model_validate(document, from_attributes=True)
    return {**summary.model_dump(mode="json"), "content": orjson.Fragment(document.content_json)}
