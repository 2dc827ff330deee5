"""Bounds the large responses that a worker holds in memory."""

from collections.abc import AsyncIterator

from fastapi import Depends

from swathline.auth.access import BearerIdentity
from swathline.context import AppContext


async def limit_downloads(context: AppContext, identity: BearerIdentity) -> AsyncIterator[None]:
    with context.download_limit.admit_request(identity.user.id):
        yield


# With this scope a download counts until its response has been sent.
DOWNLOAD_LIMIT = Depends(limit_downloads, scope="request")
