from http import HTTPStatus
from typing import Literal, Protocol

from swathline.errors import ApiError
from swathline.schemas import ApiModel, Timestamp

CompassPoint = Literal[
    "N", "NNE", "NE", "ENE", "E", "ESE", "SE", "SSE",
    "S", "SSW", "SW", "WSW", "W", "WNW", "NW", "NNW",
]  # fmt: skip


class Forecast(ApiModel):
    wind_mph: float
    wind_dir: CompassPoint
    temp_f: float
    forecast_at: Timestamp


class ForecastUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "weather_unavailable",
            "The forecast source returned no current forecast.",
        )


class ForecastClient(Protocol):
    async def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        """Return the forecast for the present, or raise `ForecastUnavailableError`."""
