"""The production server. Its settings are environment variables; see docs/deployment.md."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError

from swathline.body_limit import MAXIMUM_BODY_BYTES
from swathline.settings import KEEP_ALIVE_TIMEOUT_S, ProductionSettings

# A worker that parses the largest upload on a loaded host must not be treated as unresponsive.
WORKER_HEALTHCHECK_TIMEOUT_S = 30


def check_settings() -> None:
    """Exit before workers start, since uvicorn would restart a failing worker indefinitely."""
    try:
        ProductionSettings()
    except ValidationError as error:
        sys.exit(
            "\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m swathline", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=4)
    arguments = parser.parse_args()
    check_settings()
    uvicorn.run(
        "swathline.production:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_S,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        ws_max_size=MAXIMUM_BODY_BYTES,
        # Messages are a few bytes long, and a compressor takes memory for each socket.
        ws_per_message_deflate=False,
    )
