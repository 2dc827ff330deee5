"""Generates fields and jobs for the web pages. As a script, it prints a farm's uploads as JSON."""

import json
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from dev.sample_jobs import STARTED_AT, UTC_OFFSET_MINUTES, convert_position, generate_upload
from swathline.schemas import FORMAT_VERSION, serialize_time
from swathline.web.local_times import get_time_zone
from swathline.web.units import SQUARE_METERS_PER_ACRE

Document = dict[str, Any]

FIELD_SPACING_M = 805
FSA_NUMBERS = {"fsaFarmNumber": "1234", "fsaTractNumber": "5678", "fsaFieldNumber": "1"}
WORK_DURATION = timedelta(hours=1)


def create_product(
    name: str, rate: float | None = 32, unit: str = "fl oz", reentry_hours: float | None = 12
) -> Document:
    return {
        "name": name,
        "rate": rate,
        "rateUnit": f"{unit}/ac",
        "registrationNumber": None,
        "activeIngredient": None,
        "reentryHours": reentry_hours,
    }


def generate_field(
    name: str, customer: str | None = None, column: int = 0, row: int = 0
) -> Document:
    """Generate a field in a cell of a grid, with one corner cut off."""
    x, y = column * FIELD_SPACING_M, row * FIELD_SPACING_M
    width, height, cut = 760 - 160 * (row % 3), 760 - 110 * (column % 3), 60 + 70 * (column % 4)
    corners = [(0, 0), (width - cut, 0), (width, cut), (width, height), (0, height), (0, 0)]
    boundary = [[[convert_position(x + dx, y + dy) for dx, dy in corners]]]
    (west, south), (east, north) = convert_position(x, y), convert_position(x + width, y + height)
    return {
        "id": str(uuid4()),
        "name": name,
        "customer": customer,
        **FSA_NUMBERS,
        "notes": None,
        "createdAt": None,
        "updatedAt": None,
        "areaM2": width * height - cut * cut / 2,
        "bounds": {"west": west, "south": south, "east": east, "north": north},
        "outline": boundary,
        "boundary": boundary,
    }


def build_field_write(field: Document) -> Document:
    key = {"kind": "field", "id": field["id"]}
    return {**key, "baseRevision": None, "formatVersion": FORMAT_VERSION, "content": field}


def generate_day(started_at: datetime, acres: float) -> Document:
    return {
        "date": started_at.astimezone(get_time_zone(UTC_OFFSET_MINUTES)).date().isoformat(),
        "startedAt": serialize_time(started_at),
        "endedAt": serialize_time(started_at + WORK_DURATION),
        "utcOffsetMinutes": UTC_OFFSET_MINUTES,
        "areaM2": acres * SQUARE_METERS_PER_ACRE,
        "overlapM2": 0,
        "durationS": WORK_DURATION.total_seconds(),
    }


def generate_job(
    name: str,
    acres: float = 10,
    *,
    field: Document | None = None,
    start_times: Sequence[datetime] = (STARTED_AT,),
    products: Sequence[Document] = (),
    is_entered: bool = False,
    **job_members: object,
) -> Document:
    """Generate an upload whose `acres` are split evenly among one day for each start time."""
    days = [generate_day(time, acres / len(start_times)) for time in start_times]
    upload = generate_upload(1, name=name, products=list(products), overlapM2=0, notes=None)
    job, outline = upload["job"], upload["outline"]
    job |= {"areaM2": acres * SQUARE_METERS_PER_ACRE, "customer": field and field["customer"]}
    if field:
        field_copy = {"name": field["name"], "areaM2": field["areaM2"], **FSA_NUMBERS}
        job |= {"fieldId": field["id"], "field": field_copy}
        outline |= dict.fromkeys(("covered", "boundary"), field["boundary"])
    if is_entered:
        members = ("startedAt", "endedAt", "utcOffsetMinutes", "areaM2")
        job["enteredWork"] = {member: days[0][member] for member in members}
        outline |= {"covered": [], "overlap": [], "missed": []}
        upload["passes"] = []
    job |= job_members
    intervals = [item["reentryHours"] for item in products if item["reentryHours"] is not None]
    ended_at = start_times[-1] + WORK_DURATION
    upload["summary"] = {
        "productTotals": [
            {"amount": item["rate"] * acres, "unit": item["rateUnit"].removesuffix("/ac")}
            if item["rate"] and not job.get("hasCoverageFailed")
            else None
            for item in products
        ],
        "reentryAt": serialize_time(ended_at + timedelta(hours=max(intervals)))
        if intervals
        else None,
        "days": days,
    }
    return upload


SPRAY_MIX = (
    create_product("Glyphosate 41%", reentry_hours=4)
    | {"registrationNumber": "00000-123", "activeIngredient": "Glyphosate"},
    create_product("AMS", 2.5, "lb", 0),
    create_product("2,4-D Amine", 1, "pt", 48),
)
UREA = (create_product("Urea", 150, "lb", None),)
LONG_NAME = "North half of the southeast quarter, behind the old Vandenberghe-Lindqvist place"


def generate_farm(now: datetime) -> Document:
    """Generate a season with every kind of job and field that the pages distinguish."""
    names = ("Home 80", "Creek", "Hill", "West", "Airport", "Section 12", "Peña", LONG_NAME)
    customers = ("Pine Farms", "Creekside Farms\n100 County Road 7")
    fields = [
        generate_field(name, customers[index // 5], index % 5, index // 5)
        for index, name in enumerate(names)
    ]
    jobs = [
        generate_job(
            name,
            field["areaM2"] / SQUARE_METERS_PER_ACRE * 0.99,
            field=field,
            start_times=[now - timedelta(days=age_days + index * 3, hours=3)],
            products=products,
            implementType=implement_type,
            operator=f"Operator {index % 2 + 1}",
        )
        for name, age_days, products, implement_type in (
            ("Post-emergence", 0, SPRAY_MIX, "spray"),
            ("Burndown", 45, SPRAY_MIX, "spray"),
            ("Spring urea", 70, UREA, "spread"),
            ("Chisel", 160, (), "tillage"),
        )
        for index, field in enumerate(fields[:-2] + fields[-1:])
    ]
    yesterday = [now - timedelta(days=1)]
    mix = (*SPRAY_MIX, create_product(f"Adjuvant for the {LONG_NAME.lower()}", None, "pt", None))
    ditch = generate_job(LONG_NAME, 4.2, start_times=yesterday, products=mix, customer=LONG_NAME)
    ditch["outline"]["covered"] = generate_field("", column=4, row=1)["boundary"]
    jobs += [
        ditch,
        generate_job("Spot spray", field=fields[2], start_times=yesterday, is_entered=True),
        generate_job(
            "Rented ground",
            field=generate_field("Miller", column=3, row=1),
            start_times=[now - timedelta(days=4), now - timedelta(days=3)],
            products=SPRAY_MIX,
            hasCoverageFailed=True,
        ),
    ]
    return {"writes": [build_field_write(field) for field in fields], "uploads": jobs}


if __name__ == "__main__":
    print(json.dumps(generate_farm(datetime.now(UTC))))
