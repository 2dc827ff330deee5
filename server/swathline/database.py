from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any

import psycopg
from psycopg.pq import TransactionStatus
from sqlalchemy import URL, DateTime, Engine, MetaData, create_engine, event, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

CONNECT_TIMEOUT_S = 3
STATEMENT_TIMEOUT_MS = 10_000
# Longer than the statement timeout, so that it expires only when PostgreSQL does not respond.
RESPONSE_TIMEOUT_S = 12
POOL_SIZE = 10
POOL_TIMEOUT_S = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True)}  # noqa: RUF012


class TimeoutConnection(psycopg.Connection):
    """Limits each wait for a response; libpq has no such timeout for a server that is frozen."""

    def wait(self, *arguments: Any, **options: Any) -> Any:  # noqa: ANN401
        try:
            return super().wait(*arguments, **{"timeout": RESPONSE_TIMEOUT_S, **options})
        except psycopg.OperationalError:
            # A connection whose response is outstanding must not return to the pool.
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                self.close()
            raise


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    """Create an engine that raises `OperationalError` instead of waiting indefinitely."""
    engine = create_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        # Statement parameters hold addresses, tokens and job data, and errors are logged.
        hide_parameters=True,
    )
    event.listen(engine, "do_connect", connect_with_timeouts, named=True)
    return engine


@contextmanager
def begin_snapshot(database: sessionmaker[Session]) -> Iterator[Session]:
    """Begin a transaction whose queries all see the database at one instant."""
    with database.begin() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


def connect_with_timeouts(
    cargs: list[str], cparams: dict[str, Any], **_: object
) -> TimeoutConnection:
    connection = TimeoutConnection.connect(*cargs, **cparams)
    connection.execute(
        "SELECT set_config('statement_timeout', %s, false)", [str(STATEMENT_TIMEOUT_MS)]
    )
    connection.commit()
    return connection
