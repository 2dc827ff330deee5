"""The app's tests check the app against the same vectors."""

import json
from datetime import datetime
from pathlib import Path
from types import SimpleNamespace

import pytest

from swathline.jobs.job_schemas import ProductTotal
from swathline.listings.amounts import ProductAmount, sum_products
from swathline.listings.text import build_name_key, fold_text
from swathline.web import local_times, units
from swathline.web.job_view import get_covered_percent
from swathline.web.tank_amounts import format_tank_amount
from swathline.web.units import UNIT_SYSTEMS

FIXTURE_DIRECTORY = Path(__file__).parents[2] / "__tests__" / "fixtures"
FORMATTERS = {
    "area": lambda value, system: UNIT_SYSTEMS[system].format_area(value),
    "distance": lambda value, system: UNIT_SYSTEMS[system].format_distance(value),
    "duration": units.format_duration,
    "wind": lambda value, system: UNIT_SYSTEMS[system].wind.format_value(value, 1),
    "temperature": lambda value, system: UNIT_SYSTEMS[system].temperature.format_value(value, 1),
    "rate": units.format_rate,
    "amount": lambda amount, unit: units.format_amount(ProductTotal(amount=amount, unit=unit)),
    "largerAmount": lambda amount, unit: units.format_larger_amount(
        ProductTotal(amount=amount, unit=unit)
    ),
    "tankAmount": format_tank_amount,
    "coveredPercent": lambda area_m2, field_m2: get_covered_percent(
        SimpleNamespace(area_m2=area_m2, field=SimpleNamespace(area_m2=field_m2))
    ),
    "dateTime": lambda time, offset: local_times.format_date_time(
        datetime.fromisoformat(time), offset
    ),
    "utcOffset": local_times.format_utc_offset,
    "foldedText": fold_text,
    "nameKey": build_name_key,
}


def read_vectors(name):
    return json.loads((FIXTURE_DIRECTORY / f"{name}.json").read_text("utf-8"))


def normalize_spaces(value):
    return str(value).replace("\N{NO-BREAK SPACE}", " ")


@pytest.mark.parametrize(("name", "vectors"), read_vectors("formatting").items())
def test_formatter_matches_its_vectors(name, vectors):
    results = [normalize_spaces(FORMATTERS[name](*vector[:-1])) for vector in vectors]
    assert results == [normalize_spaces(vector[-1]) for vector in vectors]


@pytest.mark.parametrize("vector", read_vectors("productTotals"), ids=lambda item: item["title"])
def test_product_sums_match_their_vectors(vector):
    amounts = [
        ProductAmount(build_name_key(item["name"]), item["amount"], item["unit"])
        for item in vector["amounts"]
    ]
    sums = sum_products(amounts, vector["units"])
    assert {
        (item.key, total.unit): total.amount for item in sums for total in item.totals
    } == pytest.approx(
        {
            (build_name_key(item["name"]), item["unit"]): item["amount"]
            for item in vector["expected"]
        }
    )
