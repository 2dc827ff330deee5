"""Runs the production entry points on loopback, for tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

from dev.databases import SERVER_DIRECTORY

TIMEOUT_S = 90
POLL_INTERVAL_S = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        return port


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Not within {TIMEOUT_S} s: {description}")
        time.sleep(POLL_INTERVAL_S)


@contextmanager
def run_module(
    arguments: list[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    with (
        log_path.open("ab") as log,
        subprocess.Popen(
            [sys.executable, "-u", "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log,
            stderr=log,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_production_server(
    environment: Mapping[str, str], worker_count: int, log_path: Path
) -> Iterator[str]:
    """Yield the URL of `python -m swathline` once all its workers have started."""
    port = find_free_port()
    arguments = ["swathline", "--port", str(port), "--workers", str(worker_count)]
    with run_module(arguments, environment, log_path) as process:

        def is_ready() -> bool:
            log = log_path.read_text()
            if process.poll() is not None:
                raise RuntimeError(f"The server exited with {process.returncode}:\n{log}")
            return log.count("startup complete") >= worker_count and "running on" in log

        wait_until(is_ready, f"{worker_count} workers start")
        yield f"http://127.0.0.1:{port}"
