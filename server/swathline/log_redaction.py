"""Keeps tokens and coordinates out of uvicorn's request logs."""

import logging
import re

SENSITIVE_URL_PART = re.compile(r"(?<=/s/)[^/?]+|(?<=\?).+")
# uvicorn logs HTTP requests to the first and WebSocket handshakes to the second.
REQUEST_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def redact_url_arguments(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_PART.sub("[redacted]", argument)
            if isinstance(argument, str) and argument.startswith("/")
            else argument
            for argument in record.args
        )
    return True


def install_log_redaction() -> None:
    for logger_name in REQUEST_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(redact_url_arguments)
