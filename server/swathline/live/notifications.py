"""Tells every worker that an account changed, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import URL, func, select
from sqlalchemy.orm import Session

from swathline.database import CONNECT_TIMEOUT_S

CHANNEL = "account_changes"
RECONNECT_DELAY_S = 2
KEEPALIVE_IDLE_S = 60

logger = logging.getLogger(__name__)


def publish_change(session: Session, user_id: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers only if the transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url.set(drivername="postgresql")
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.OperationalError as error:
                logger.warning("Change listener reconnects in %s s: %s", RECONNECT_DELAY_S, error)
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
            keepalives_idle=KEEPALIVE_IDLE_S,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent before this connection existed were not received.
            for user_id in self._events_by_user_id:
                self._notify_subscribers(user_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
