"""The settings and services that route handlers receive."""

from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter, Semaphore
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from swathline.clock import Clock
from swathline.live.notifications import ChangeListener
from swathline.mail.message import Mailer
from swathline.settings import Settings
from swathline.transfers.admission import AdmissionLimit
from swathline.weather.forecast import ForecastClient


@dataclass(frozen=True)
class Context:
    settings: Settings
    mailer: Mailer
    forecast_client: ForecastClient
    clock: Clock
    # A transaction begins and ends within one worker thread call, so that no connection is
    # held while a request waits for a client or for another thread.
    database: sessionmaker[Session]
    change_listener: ChangeListener
    upload_limit: AdmissionLimit
    download_limit: AdmissionLimit
    job_view_limit: AdmissionLimit
    socket_limit: AdmissionLimit
    parser_limiter: CapacityLimiter
    job_reader_limiter: CapacityLimiter
    job_view_semaphore: Semaphore


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
