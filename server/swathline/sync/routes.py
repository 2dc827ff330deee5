from typing import Annotated

from fastapi import APIRouter, Query

from swathline.auth.access import BearerIdentity
from swathline.context import AppContext
from swathline.errors import describe_errors
from swathline.sync.feed import ChangePage, read_change_page

router = APIRouter(tags=["sync"], responses=describe_errors(401, 409, 422))


@router.get("/changes")
def list_changes(
    context: AppContext,
    identity: BearerIdentity,
    since: Annotated[int, Query(ge=0)] = 0,
    limit: Annotated[int, Query(ge=1, le=1000)] = 500,
) -> ChangePage:
    """Lists the jobs, documents and tombstones that changed after `since`, oldest first.

    A 409 means that the account has not reached `since`; the client starts again at 0.
    """
    return read_change_page(context, identity.user, since, limit)
