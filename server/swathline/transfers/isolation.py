"""Processes large JSON in a child process.

Parsing it holds the interpreter lock for seconds and takes up to a gigabyte, which the allocator
keeps afterwards. In a child it delays no other request, and cannot end the worker.
"""

import gc
import logging
import multiprocessing
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from multiprocessing import forkserver
from typing import TypeVar

from swathline.transfers.admission import ServerBusyError

MAXIMUM_IN_PROCESS_BYTES = 1024 * 1024

Result = TypeVar("Result")

logger = logging.getLogger(__name__)

process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload(["swathline.app"])


def start_fork_server() -> None:
    """Import the application in the background, so that the first large upload need not wait."""
    forkserver.ensure_running()


def run_isolated(function: Callable[[bytes], Result], content: bytes) -> Result:
    """Block until `function(content)` returns. `function` and its outcome must be picklable."""
    if len(content) <= MAXIMUM_IN_PROCESS_BYTES:
        return function(content)
    # The child exits after one call, so collecting its garbage would only take time.
    with ProcessPoolExecutor(1, process_context, initializer=gc.disable) as executor:
        try:
            return executor.submit(function, content).result()
        except (BrokenProcessPool, MemoryError) as error:
            logger.error("A child process failed on %d bytes: %r", len(content), error)
            raise ServerBusyError from error
