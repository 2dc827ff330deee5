import asyncio
from collections.abc import Callable, Collection

from fastapi.concurrency import run_in_threadpool

VersionReader = Callable[[Collection[str]], dict[str, int]]


class AccountChannel:
    """The sockets of one account in this worker. They share one query for each change."""

    def __init__(self) -> None:
        self.page_keys_by_event: dict[asyncio.Event, str] = {}
        self._query: asyncio.Task[dict[str, int]] | None = None
        self._is_stale = True

    def add_subscriber(self, page_key: str) -> asyncio.Event:
        event = asyncio.Event()
        self.page_keys_by_event[event] = page_key
        self._is_stale = True
        return event

    def notify_subscribers(self) -> None:
        self._is_stale = True
        for event in self.page_keys_by_event:
            event.set()

    async def get_versions(self, read_versions: VersionReader) -> dict[str, int]:
        """Return the result of a query that began after the last change or subscription."""
        if self._is_stale and self._query and not self._query.done():
            # One query runs at a time; the changes made meanwhile share the next one.
            await asyncio.wait([self._query])
        if self._is_stale or self._query is None:
            self._is_stale = False
            page_keys = set(self.page_keys_by_event.values())
            self._query = asyncio.create_task(run_in_threadpool(read_versions, page_keys))
        # A socket that closes must not cancel the query of the others.
        return await asyncio.shield(self._query)
