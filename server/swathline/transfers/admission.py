"""Bounds the requests of one kind that a worker holds at a time."""

from collections.abc import Hashable, Iterator
from contextlib import contextmanager
from http import HTTPStatus

from anyio import Lock

from swathline.errors import ApiError

RETRY_AFTER_S = 5


class ServerBusyError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "server_busy",
            f"Too many requests of this kind are in progress; retry after {RETRY_AFTER_S} s.",
            {"Retry-After": str(RETRY_AFTER_S)},
        )


class AdmissionLimit:
    """A key names an account or a link. For use on the event loop only."""

    def __init__(self, total_count: int, count_per_key: int) -> None:
        self.total_count = total_count
        self.count_per_key = count_per_key
        self._counts: dict[Hashable, int] = {}
        self._locks: dict[Hashable, Lock] = {}

    def count_requests(self) -> int:
        return sum(self._counts.values())

    @contextmanager
    def admit_request(self, key: Hashable) -> Iterator[Lock]:
        """Raise `ServerBusyError` at either bound, or yield the lock of `key`.

        A request that holds this lock while it waits for a shared resource puts at most one
        request of its key ahead of those of other keys.
        """
        count = self._counts.get(key, 0)
        if count >= self.count_per_key or self.count_requests() >= self.total_count:
            raise ServerBusyError
        self._counts[key] = count + 1
        try:
            yield self._locks.setdefault(key, Lock())
        finally:
            self._counts[key] -= 1
            if self._counts[key] == 0:
                del self._counts[key], self._locks[key]
