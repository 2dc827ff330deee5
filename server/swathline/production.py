import ctypes
import gc
import platform

import httpx
from fastapi import FastAPI

from swathline.app import create_app
from swathline.clock import SystemClock
from swathline.mail.queue import QueueMailer
from swathline.settings import ProductionSettings
from swathline.weather.met_norway import MetNorwayClient

# The `mallopt` parameter of glibc's <malloc.h>.
M_ARENA_MAX = -8


def limit_malloc_arenas() -> None:
    """By default each request thread gets an arena that keeps the largest job it has held."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_ARENA_MAX, 2)


def create_production_app() -> FastAPI:
    limit_malloc_arenas()
    settings = ProductionSettings()
    clock = SystemClock()
    # MET Norway's terms require a User-Agent that names the application and its site.
    http_client = httpx.AsyncClient(headers={"User-Agent": f"Swathline/2.0 {settings.public_url}"})
    app = create_app(
        settings,
        mailer=QueueMailer(settings.redis_url),
        forecast_client=MetNorwayClient(http_client, clock),
        clock=clock,
    )
    # An upload allocates enough objects to trigger full collections, which would otherwise
    # traverse every imported module while the event loop waits.
    gc.freeze()
    return app
