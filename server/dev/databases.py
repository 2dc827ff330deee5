"""Creates the databases of the dev server, the tests and the benchmark."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from swathline.database import CONNECT_TIMEOUT_S

DEFAULT_DATABASE_URL = "postgresql://localhost/swathline_dev"
SERVER_DIRECTORY = Path(__file__).parent.parent


class DatabaseSetupError(Exception):
    def __init__(self, database_url: str, cause: psycopg.Error) -> None:
        super().__init__(
            f"Cannot use PostgreSQL at {make_url(database_url)}: {str(cause).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server and role that may create databases."
        )


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        with psycopg.connect(
            maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
        ) as connection:
            yield connection
    except psycopg.Error as error:
        raise DatabaseSetupError(database_url, error) from error


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, then drop it."""
    name = f"swathline_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
