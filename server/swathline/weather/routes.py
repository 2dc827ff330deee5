from datetime import timedelta

from fastapi import APIRouter, Depends

from swathline.context import AppContext
from swathline.errors import describe_errors
from swathline.rate_limits.service import ClientAddress, RateLimit, enforce_rate_limit
from swathline.schemas import Latitude, Longitude
from swathline.weather.forecast import Forecast

router = APIRouter(tags=["weather"])


def enforce_forecast_limit(context: AppContext, client_address: ClientAddress) -> None:
    limit = RateLimit("forecast", context.settings.forecasts_per_client_hour, timedelta(hours=1))
    enforce_rate_limit(context, limit, client_address)


@router.get(
    "/weather", dependencies=[Depends(enforce_forecast_limit)], responses=describe_errors(422, 429)
)
async def get_weather(lat: Latitude, lon: Longitude, context: AppContext) -> Forecast:
    """Returns MET Norway's forecast for the hour nearest to now. Needs no sign-in."""
    return await context.forecast_client.fetch_forecast(lat, lon)
