import asyncio
from datetime import UTC, datetime

import httpx
import pytest

from swathline.weather import met_norway
from swathline.weather.met_norway import MetNorwayClient
from tests.support.clock import ManualClock

WEATHER_PATH = "/weather?lat=42.031234&lon=-93.619876"
LAST_MODIFIED = "Thu, 14 May 2026 14:31:07 GMT"
CACHE_HEADERS = {"Expires": "Thu, 14 May 2026 15:00:00 GMT", "Last-Modified": LAST_MODIFIED}


def build_step(hour, **overrides):
    details = {
        "air_pressure_at_sea_level": 1014.2,
        "air_temperature": 20.0,
        "cloud_area_fraction": 12.5,
        "relative_humidity": 55.1,
        "wind_from_direction": 310.4,
        "wind_speed": 5.0,
    }
    return {
        "time": f"2026-05-14T{hour:02}:00:00Z",
        "data": {
            "instant": {"details": details | overrides},
            "next_1_hours": {
                "summary": {"symbol_code": "clearsky_day"},
                "details": {"precipitation_amount": 0.0},
            },
        },
    }


def build_response(*steps):
    body = {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [-93.62, 42.03, 287]},
        "properties": {
            "meta": {
                "updated_at": "2026-05-14T13:27:11Z",
                "units": {"air_temperature": "celsius", "wind_speed": "m/s"},
            },
            "timeseries": steps,
        },
    }
    return httpx.Response(200, json=body, headers=CACHE_HEADERS)


class ForecastSource:
    def __init__(self):
        self.requests = []
        self.result = build_response(build_step(14, wind_speed=1), build_step(15), build_step(16))

    async def handle_request(self, request):
        self.requests.append(request)
        if self.result == "stall":
            await asyncio.Event().wait()
        if isinstance(self.result, Exception):
            raise self.result
        return self.result


@pytest.fixture
def clock():
    return ManualClock(datetime(2026, 5, 14, 14, 40, tzinfo=UTC))


@pytest.fixture
def source():
    return ForecastSource()


@pytest.fixture
def client(create_client, source, clock):
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(source.handle_request))
    return create_client(forecast_client=MetNorwayClient(http_client, clock))


def test_nearest_hour_is_converted_without_sign_in(client):
    assert client.get(WEATHER_PATH).json() == {
        "windMph": 11.2,
        "windDir": "NW",
        "tempF": 68,
        "forecastAt": "2026-05-14T15:00:00.000Z",
    }


@pytest.mark.parametrize(
    ("degrees", "expected"), [(0, "N"), (11.3, "NNE"), (180, "S"), (348.7, "NNW"), (359, "N")]
)
def test_wind_direction_is_the_nearest_compass_point(client, source, degrees, expected):
    source.result = build_response(build_step(15, wind_from_direction=degrees))
    assert client.get(WEATHER_PATH).json()["windDir"] == expected


def test_source_receives_rounded_coordinates(client, source):
    client.get(WEATHER_PATH)
    expected_url = "https://api.met.no/weatherapi/locationforecast/2.0/compact?lat=42.03&lon=-93.62"
    assert source.requests[0].url == expected_url


def test_response_is_cached_until_it_expires(client, source, clock):
    client.get(WEATHER_PATH)
    clock.advance_time(minutes=19)
    client.get("/weather?lat=42.0299&lon=-93.6201")
    assert len(source.requests) == 1


def test_expired_response_is_revalidated(client, source, clock):
    client.get(WEATHER_PATH)
    clock.advance_time(hours=1)
    source.result = httpx.Response(304)
    assert client.get(WEATHER_PATH).json()["forecastAt"] == "2026-05-14T16:00:00.000Z"
    assert source.requests[1].headers["If-Modified-Since"] == LAST_MODIFIED


@pytest.mark.parametrize(
    "result",
    [
        httpx.ConnectError("Connection refused"),
        httpx.Response(429),
        httpx.Response(500),
        httpx.Response(304),
        httpx.Response(200, text="<html>"),
        build_response(),
        build_response(build_step(15, wind_speed=None)),
        build_response(build_step(3)),
    ],
)
def test_source_failure_is_a_503(client, source, result):
    source.result = result
    response = client.get(WEATHER_PATH)
    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")


def test_stalled_source_is_a_503(client, source, monkeypatch):
    monkeypatch.setattr(met_norway, "TIMEOUT_S", 0.01)
    source.result = "stall"
    response = client.get(WEATHER_PATH)
    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")


def test_failed_request_is_not_cached(client, source):
    source.result = httpx.Response(500)
    client.get(WEATHER_PATH)
    source.result = build_response(build_step(15))
    assert client.get(WEATHER_PATH).status_code == 200


@pytest.mark.parametrize("query", ["lat=1", "lat=91&lon=0", "lat=nan&lon=0", "lat=0&lon=inf"])
def test_invalid_position_is_refused(client, query):
    assert client.get(f"/weather?{query}").status_code == 422


def test_requests_are_rate_limited(create_client):
    client = create_client(forecasts_per_client_hour=2)
    assert [client.get(WEATHER_PATH).status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize(("status", "expected_status"), [(203, 200), (403, 503), (429, 503)])
def test_unusual_status_is_logged_without_the_position(
    client, source, caplog, status, expected_status
):
    source.result.status_code = status
    assert client.get(WEATHER_PATH).status_code == expected_status
    assert f"status {status}" in caplog.text
    assert "42.03" not in caplog.text
