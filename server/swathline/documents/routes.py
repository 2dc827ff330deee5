from fastapi import APIRouter, Request, Response

from swathline.auth.access import BearerIdentity
from swathline.auth.unit_system import INITIALIZE_UNIT_SYSTEM
from swathline.context import AppContext
from swathline.documents import service
from swathline.documents.schemas import (
    BATCH_LIMITS,
    DocumentPage,
    ReadBatch,
    WriteBatch,
    WriteResults,
)
from swathline.errors import describe_errors
from swathline.transfers.downloads import DOWNLOAD_LIMIT
from swathline.transfers.json_body import EncodedBody, parse_json, read_within_limits
from swathline.transfers.uploads import describe_upload_body, process_upload

router = APIRouter(
    prefix="/documents", tags=["documents"], responses=describe_errors(400, 401, 413, 422)
)


@router.post("/read", response_model=DocumentPage, dependencies=[DOWNLOAD_LIMIT])
def read_documents(batch: ReadBatch, context: AppContext, identity: BearerIdentity) -> Response:
    """Returns the documents of as many leading keys as fit in 4 MiB."""
    page_json = service.serialize_document_page(context, identity.user.id, batch.keys)
    return Response(page_json, media_type="application/json")


@router.post(
    "/write",
    responses=describe_errors(408, 415),
    openapi_extra=describe_upload_body(WriteBatch),
    dependencies=[INITIALIZE_UNIT_SYSTEM],
)
async def write_documents(
    request: Request, context: AppContext, identity: BearerIdentity
) -> WriteResults:
    """Creates, replaces or deletes documents. Each write succeeds or fails on its own."""

    def store_batch(body: EncodedBody) -> WriteResults:
        batch = parse_json(WriteBatch, read_within_limits(body, BATCH_LIMITS))
        return WriteResults(
            results=service.write_documents(context, identity.user.id, batch.writes)
        )

    return await process_upload(context, identity.user.id, request, store_batch)
