"""Notifies every worker that an account changed, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import URL, func, select
from sqlalchemy.orm import Session

from swathline.database import CONNECT_TIMEOUT_S
from swathline.live.channel import AccountChannel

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
        self._channels_by_user_id: dict[str, AccountChannel] = {}

    @contextmanager
    def subscribe_to_page(
        self, user_id: UUID, page_key: str
    ) -> Iterator[tuple[AccountChannel, asyncio.Event]]:
        """Yield the account's channel, and an event that is set whenever it may have changed."""
        channel = self._channels_by_user_id.setdefault(str(user_id), AccountChannel())
        event = channel.add_subscriber(page_key)
        try:
            yield channel, event
        finally:
            del channel.page_keys_by_event[event]
            if not channel.page_keys_by_event:
                del self._channels_by_user_id[str(user_id)]

    async def run_listener(self) -> None:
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
            for account_channel in self._channels_by_user_id.values():
                account_channel.notify_subscribers()
            async for notification in connection.notifies():
                if channel := self._channels_by_user_id.get(notification.payload):
                    channel.notify_subscribers()
