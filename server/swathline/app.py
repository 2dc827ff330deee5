import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from anyio import CapacityLimiter, Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from sqlalchemy.orm import sessionmaker

from swathline.api import api_router
from swathline.body_limit import BodyLimitMiddleware
from swathline.clock import Clock
from swathline.context import Context
from swathline.database import create_database_engine
from swathline.error_handlers import add_error_handlers
from swathline.jobs.limits import GZIP_LEVEL
from swathline.live.notifications import ChangeListener
from swathline.log_redaction import install_log_redaction
from swathline.mail.message import Mailer
from swathline.response_headers import ResponseHeadersMiddleware
from swathline.settings import Settings
from swathline.transfers.admission import AdmissionLimit
from swathline.transfers.isolation import start_fork_server
from swathline.transfers.pacing import ResponsePacingMiddleware
from swathline.weather.forecast import ForecastClient
from swathline.web.routes import web_router

# Parsing holds the interpreter lock, so more threads would only add memory and latency.
CONCURRENT_PARSER_COUNT = 1
CONCURRENT_JOB_VIEW_COUNT = 1
# While a job is read, the driver holds several copies of it.
CONCURRENT_JOB_READER_COUNT = 2


def create_app(
    settings: Settings, *, mailer: Mailer, forecast_client: ForecastClient, clock: Clock
) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    change_listener = ChangeListener(engine.url)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        start_fork_server()
        listener_task = asyncio.create_task(change_listener.run_listener())
        yield
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
        engine.dispose()

    app = FastAPI(lifespan=manage_lifespan, openapi_url=None)
    app.state.context = Context(
        settings=settings,
        mailer=mailer,
        forecast_client=forecast_client,
        clock=clock,
        database=sessionmaker(engine, expire_on_commit=False),
        change_listener=change_listener,
        upload_limit=AdmissionLimit(total_count=32, count_per_key=4),
        download_limit=AdmissionLimit(total_count=16, count_per_key=4),
        job_view_limit=AdmissionLimit(total_count=16, count_per_key=8),
        socket_limit=AdmissionLimit(total_count=1000, count_per_key=100),
        parser_limiter=CapacityLimiter(CONCURRENT_PARSER_COUNT),
        job_reader_limiter=CapacityLimiter(CONCURRENT_JOB_READER_COUNT),
        job_view_semaphore=Semaphore(CONCURRENT_JOB_VIEW_COUNT),
    )
    app.include_router(api_router)
    app.include_router(web_router)
    app.mount("/static", StaticFiles(packages=[("swathline.web", "static")]))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponsePacingMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(ResponseHeadersMiddleware, tile_url=settings.tile_url)
    add_error_handlers(app)
    install_log_redaction()
    return app
