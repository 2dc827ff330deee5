"""Generates upload bodies for the tests and the benchmark."""

import random
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from swathline.schemas import serialize_time

STARTED_AT = datetime(2026, 5, 14, 14, 5, tzinfo=UTC)
UTC_OFFSET_MINUTES = -300
ORIGIN_LON, ORIGIN_LAT = -93.62, 42.03
METERS_PER_DEGREE_LON, METERS_PER_DEGREE_LAT = 82_800, 111_070
WIDTH_M = 27.432
SPEED_MPS = 5
POINTS_PER_ROW = 160
OUTLINE_VERTICES_PER_POINT = 0.5


def convert_position(x_m: float, y_m: float) -> list[float]:
    return [
        round(ORIGIN_LON + x_m / METERS_PER_DEGREE_LON, 8),
        round(ORIGIN_LAT + y_m / METERS_PER_DEGREE_LAT, 8),
    ]


def generate_points(point_count: int, rng: random.Random) -> dict[str, Any]:
    """Generate rows driven back and forth at 1 Hz, with noise in every column."""
    rows = []
    for index in range(point_count):
        row_index, step = divmod(index, POINTS_PER_ROW)
        is_southbound = row_index % 2 == 1
        y_m = (POINTS_PER_ROW - step if is_southbound else step) * SPEED_MPS
        lon, lat = convert_position(rng.gauss(row_index * WIDTH_M, 0.5), rng.gauss(y_m, 0.5))
        time_ms = int(STARTED_AT.timestamp() + index) * 1000 + rng.randrange(40)
        accuracy_m, speed_mps = round(rng.uniform(2, 6), 2), round(rng.gauss(SPEED_MPS, 0.2), 2)
        heading_deg = round(rng.gauss(180 * is_southbound, 2) % 360, 1)
        rows.append((time_ms, lat, lon, accuracy_m, speed_mps, heading_deg))
    names = ("t", "lat", "lon", "accuracyM", "speedMps", "headingDeg")
    columns = {name: [row[index] for row in rows] for index, name in enumerate(names)}
    return {**columns, "segmentStarts": [0] if rows else []}


def generate_strip(
    x_m: float, width_m: float, vertex_count: int, rng: random.Random
) -> list[list[list[float]]]:
    """Generate a polygon of the field's length whose long edges have noise."""
    length_m = POINTS_PER_ROW * SPEED_MPS
    step_count = max(1, vertex_count // 2)
    y_values = [length_m * step / step_count for step in range(step_count + 1)]
    east = [convert_position(rng.gauss(x_m + width_m, 0.2), y_m) for y_m in y_values]
    west = [convert_position(rng.gauss(x_m, 0.2), y_m) for y_m in reversed(y_values)]
    return [[*east, *west, east[0]]]


def generate_outline(point_count: int, rng: random.Random) -> dict[str, Any]:
    row_count = max(2, point_count // POINTS_PER_ROW)
    vertex_count = int(POINTS_PER_ROW * OUTLINE_VERTICES_PER_POINT)
    return {
        "covered": [generate_strip(0, row_count * WIDTH_M, vertex_count, rng)],
        "overlap": [
            generate_strip(index * WIDTH_M, 2, vertex_count, rng) for index in range(1, row_count)
        ],
        "missed": [generate_strip(-2, 2, vertex_count, rng)],
    }


def generate_job_details() -> dict[str, Any]:
    return {
        "name": "North quarter",
        "implementType": "spray",
        "widthM": WIDTH_M,
        "widthUnit": "ft",
        "crop": "Soybeans",
        "operator": "Sprayer operator",
        "licenseNumber": "IA-0048213",
        "customer": "Creekside Farms\n100 County Road 7",
        "targetPest": "Waterhemp",
        "sprayVolume": 15,
        "sprayVolumeUnit": "gal/ac",
        "notes": "Left a buffer along the creek.",
        "products": [
            {
                "name": "Glufosinate 280 SL",
                "rate": 32,
                "rateUnit": "fl oz/ac",
                "registrationNumber": "00000-123",
                "activeIngredient": "Glufosinate-ammonium",
                "reentryHours": 12,
            }
        ],
        "weatherReadings": [
            {
                "phase": "start",
                "observedAt": serialize_time(STARTED_AT),
                "utcOffsetMinutes": UTC_OFFSET_MINUTES,
                "source": "forecast",
                "windMph": 6,
                "windDir": "NW",
                "tempF": 68,
            }
        ],
        "guidanceLine": {
            "a": {"lat": ORIGIN_LAT, "lon": ORIGIN_LON},
            "b": {"lat": ORIGIN_LAT + 0.005, "lon": ORIGIN_LON},
            "shiftM": 0.4,
        },
    }


def generate_upload(point_count: int = 10, **job_members: object) -> dict[str, Any]:
    """Generate a first upload of 80 covered acres; `job_members` replace members of `job`."""
    rng = random.Random(point_count)
    ended_at = STARTED_AT + timedelta(seconds=point_count)
    totals = {"areaM2": 323_748.48, "overlapM2": 16_187.424, "durationS": point_count}
    period = {
        "startedAt": serialize_time(STARTED_AT),
        "endedAt": serialize_time(ended_at),
        "utcOffsetMinutes": UTC_OFFSET_MINUTES,
    }
    track_totals = {**totals, "distanceM": point_count * SPEED_MPS, "pointCount": point_count}
    job = {
        **generate_job_details(),
        **track_totals,
        "id": str(uuid4()),
        "createdAt": serialize_time(STARTED_AT),
        "updatedAt": serialize_time(ended_at),
        "finishedAt": serialize_time(ended_at),
        "utcOffsetMinutes": UTC_OFFSET_MINUTES,
        "missedM2": 1_600,
        **job_members,
    }
    job_pass = {
        **period,
        **track_totals,
        "id": str(uuid4()),
        "index": 0,
        "isExcluded": False,
        "trimIndex": None,
        "trimmedAt": None,
        "points": generate_points(point_count, rng),
    }
    summary = {
        "productTotals": [{"amount": 2688, "unit": "fl oz"}],
        "reentryAt": serialize_time(ended_at + timedelta(hours=12)),
        "days": [{**period, **totals, "date": "2026-05-14"}],
    }
    return {
        "baseRevision": None,
        "job": job,
        "passes": [job_pass],
        "outline": generate_outline(point_count, rng),
        "summary": summary,
    }
