"""A client for MET Norway's Locationforecast 2.0, with the caching that its terms ask for."""

import asyncio
import logging
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from typing import get_args

import httpx
from pydantic import AliasPath, AwareDatetime, BaseModel, Field, FiniteFloat, ValidationError

from swathline.clock import Clock
from swathline.weather.forecast import CompassPoint, Forecast, ForecastUnavailableError

FORECAST_URL = "https://api.met.no/weatherapi/locationforecast/2.0/compact"
TIMEOUT_S = 8.0
# About 1 km: neighboring requests share a cache entry, and the source receives no exact position.
COORDINATE_DECIMALS = 2
MAXIMUM_CACHE_SIZE = 200
DEFAULT_CACHE_LIFETIME = timedelta(minutes=30)
MAXIMUM_FORECAST_OFFSET = timedelta(hours=3)
MPH_PER_MPS = 3600 / 1609.344
COMPASS_POINTS: tuple[CompassPoint, ...] = get_args(CompassPoint)

logger = logging.getLogger(__name__)


class InstantDetails(BaseModel):
    air_temperature: FiniteFloat | None = None
    wind_from_direction: FiniteFloat | None = None
    wind_speed: FiniteFloat | None = None


class TimeStep(BaseModel):
    time: AwareDatetime
    details: InstantDetails = Field(validation_alias=AliasPath("data", "instant", "details"))


class LocationForecast(BaseModel):
    steps: list[TimeStep] = Field(
        validation_alias=AliasPath("properties", "timeseries"), min_length=1
    )


@dataclass(frozen=True)
class CacheEntry:
    steps: list[TimeStep]
    expires_at: datetime
    last_modified: str | None


class MetNorwayClient:
    def __init__(self, http_client: httpx.AsyncClient, clock: Clock) -> None:
        self._http_client = http_client
        self._clock = clock
        self._cache: dict[tuple[float, float], CacheEntry] = {}

    async def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        position = (round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS))
        entry = self._cache.get(position)
        if entry is None or entry.expires_at <= self._clock.get_time():
            try:
                entry = await self._request_entry(position, entry)
            except (httpx.HTTPError, TimeoutError, ValidationError) as error:
                # The exception's text would add the coordinates to the log.
                logger.warning("Forecast request failed: %s", type(error).__name__)
                raise ForecastUnavailableError from error
            self._store_entry(position, entry)
        return select_forecast(entry.steps, self._clock.get_time())

    async def _request_entry(
        self, position: tuple[float, float], expired_entry: CacheEntry | None
    ) -> CacheEntry:
        last_modified = expired_entry.last_modified if expired_entry else None
        # httpx's timeouts apply to each read; this one bounds the whole request.
        async with asyncio.timeout(TIMEOUT_S):
            response = await self._http_client.get(
                FORECAST_URL,
                params={"lat": position[0], "lon": position[1]},
                headers={"If-Modified-Since": last_modified} if last_modified else {},
                follow_redirects=True,
            )
        # MET Norway answers 203 for a deprecated version of its API, and 429 when it throttles.
        if response.status_code not in (httpx.codes.OK, httpx.codes.NOT_MODIFIED):
            logger.warning("MET Norway answered with status %d", response.status_code)
        expires_at = get_expiry(response, self._clock.get_time())
        if expired_entry and response.status_code == httpx.codes.NOT_MODIFIED:
            return CacheEntry(expired_entry.steps, expires_at, last_modified)
        steps = LocationForecast.model_validate_json(response.raise_for_status().content).steps
        return CacheEntry(steps, expires_at, response.headers.get("last-modified"))

    def _store_entry(self, position: tuple[float, float], entry: CacheEntry) -> None:
        self._cache.pop(position, None)
        self._cache[position] = entry
        if len(self._cache) > MAXIMUM_CACHE_SIZE:
            oldest_position = next(iter(self._cache))
            del self._cache[oldest_position]


def get_expiry(response: httpx.Response, now: datetime) -> datetime:
    with suppress(KeyError, ValueError):
        return parsedate_to_datetime(response.headers["expires"]).astimezone(UTC)
    return now + DEFAULT_CACHE_LIFETIME


def select_forecast(steps: list[TimeStep], now: datetime) -> Forecast:
    step = min(steps, key=lambda step: abs(step.time - now))
    details = step.details
    if (
        abs(step.time - now) > MAXIMUM_FORECAST_OFFSET
        or details.wind_speed is None
        or details.wind_from_direction is None
        or details.air_temperature is None
    ):
        raise ForecastUnavailableError
    sector_index = round(details.wind_from_direction / 360 * len(COMPASS_POINTS))
    return Forecast(
        wind_mph=round(details.wind_speed * MPH_PER_MPS, 1),
        wind_dir=COMPASS_POINTS[sector_index % len(COMPASS_POINTS)],
        temp_f=round(details.air_temperature * 9 / 5 + 32, 1),
        forecast_at=step.time,
    )
