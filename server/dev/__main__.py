"""The development server, with a fake forecast and a mail outbox at /dev/outbox."""

import argparse
import signal
import sys
from contextlib import nullcontext

import uvicorn

from dev import databases
from dev.app import create_dev_app
from swathline.settings import KEEP_ALIVE_TIMEOUT_S, USGS_TILE_URL


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    parser.add_argument("--tile-url", default=USGS_TILE_URL, help="imagery URL with {z}, {x}, {y}")
    parser.add_argument("--app-link-url", help="browser preview that sign-in links open")
    return parser.parse_args()


def run_server(arguments: argparse.Namespace) -> None:
    with (
        databases.create_temporary_database()
        if arguments.temporary_database
        else nullcontext(databases.get_database_url())
    ) as database_url:
        databases.create_database(database_url)
        databases.migrate_database(database_url)
        app = create_dev_app(
            database_url, arguments.port, arguments.tile_url, arguments.app_link_url
        )
        uvicorn.run(
            app,
            host="127.0.0.1",
            port=arguments.port,
            timeout_graceful_shutdown=2,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        )


if __name__ == "__main__":
    # uvicorn raises SIGTERM again after shutdown; the default action would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda signal_number, frame: sys.exit())
    try:
        run_server(parse_arguments())
    except databases.DatabaseSetupError as error:
        sys.exit(str(error))
