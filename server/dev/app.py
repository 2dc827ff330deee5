from urllib.parse import quote

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import FixedForecastClient, OutboxMailer
from dev.outbox import create_outbox_router
from swathline.app import create_app
from swathline.clock import SystemClock
from swathline.settings import APP_LINK_PREFIX, USGS_TILE_URL, Settings

# Constant, so that a sign-in survives a restart of the dev server.
DEV_SECRET_KEY = "swathline-development-key-0123456789"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
# Every local client has the same address.
REQUESTS_PER_CLIENT_HOUR = 100_000


def create_dev_app(
    database_url: str, port: int, tile_url: str = USGS_TILE_URL, preview_url: str | None = None
) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        public_url=f"http://127.0.0.1:{port}",
        tile_url=tile_url,
        app_link_prefix=(
            f"{preview_url}?link={quote(APP_LINK_PREFIX, safe='')}"
            if preview_url
            else APP_LINK_PREFIX
        ),
        sign_ins_per_client_hour=REQUESTS_PER_CLIENT_HOUR,
        forecasts_per_client_hour=REQUESTS_PER_CLIENT_HOUR,
    )
    clock = SystemClock()
    mailer = OutboxMailer()
    app = create_app(
        settings, mailer=mailer, forecast_client=FixedForecastClient(clock), clock=clock
    )
    app.include_router(create_outbox_router(mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
