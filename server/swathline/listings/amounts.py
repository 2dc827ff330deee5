"""Product totals across jobs, matching the app's `utils/record/productTotals.js`."""

from collections import defaultdict
from dataclasses import dataclass

from swathline.jobs.job_schemas import ProductTotal
from swathline.schemas import UnitSystemName

LITERS_PER_GALLON = 3.785411784
KILOGRAMS_PER_POUND = 0.45359237
# The dimension of each unit, and its size in liters or kilograms. Any other unit is a dimension.
UNITS = {
    "L": ("volume", 1),
    "mL": ("volume", 0.001),
    "gal": ("volume", LITERS_PER_GALLON),
    "qt": ("volume", LITERS_PER_GALLON / 4),
    "pt": ("volume", LITERS_PER_GALLON / 8),
    "fl oz": ("volume", LITERS_PER_GALLON / 128),
    "kg": ("mass", 1),
    "g": ("mass", 0.001),
    "t": ("mass", 1000),
    "lb": ("mass", KILOGRAMS_PER_POUND),
    "oz": ("mass", KILOGRAMS_PER_POUND / 16),
    "ton": ("mass", KILOGRAMS_PER_POUND * 2000),
}
COMMON_UNITS: dict[UnitSystemName, dict[str, str]] = {
    "acres": {"volume": "gal", "mass": "lb"},
    "hectares": {"volume": "L", "mass": "kg"},
}
METRIC_UNITS = {"L", "mL", "kg", "g", "t"}


@dataclass(frozen=True)
class ProductAmount:
    """The sum of `job_count` jobs; `amount` is None for those that have none."""

    key: str
    amount: float | None
    unit: str
    job_count: int = 1


@dataclass(frozen=True)
class ProductSum:
    """One total for each dimension, and the number of jobs that they do not include."""

    key: str
    totals: list[ProductTotal]
    unknown_count: int


def convert_to_common_unit(amount: float, unit: str, system: UnitSystemName) -> ProductTotal:
    if unit not in UNITS:
        return ProductTotal(amount=amount, unit=unit)
    dimension, size = UNITS[unit]
    common_unit = COMMON_UNITS[system][dimension]
    return ProductTotal(amount=amount * size / UNITS[common_unit][1], unit=common_unit)


def convert_foreign_total(total: ProductTotal, system: UnitSystemName) -> ProductTotal | None:
    """Return `total` in `system` if its unit belongs to the other system, and otherwise None."""
    if total.unit not in UNITS or (total.unit in METRIC_UNITS) == (system == "hectares"):
        return None
    return convert_to_common_unit(total.amount, total.unit, system)


def sum_products(amounts: list[ProductAmount], system: UnitSystemName) -> list[ProductSum]:
    """Return the sums in the order of their keys."""
    amounts_by_key = defaultdict(list)
    for item in sorted(amounts, key=lambda item: (item.key, item.unit)):
        amounts_by_key[item.key].append(item)
    return [
        ProductSum(
            key,
            sum_dimensions(items, system),
            sum(item.job_count for item in items if item.amount is None),
        )
        for key, items in amounts_by_key.items()
    ]


def sum_dimensions(amounts: list[ProductAmount], system: UnitSystemName) -> list[ProductTotal]:
    """A dimension whose amounts all have one unit keeps it."""
    sums_by_dimension: defaultdict[str, defaultdict[str, float]] = defaultdict(
        lambda: defaultdict(float)
    )
    for item in amounts:
        if item.amount is not None:
            dimension = UNITS[item.unit][0] if item.unit in UNITS else item.unit
            sums_by_dimension[dimension][item.unit] += item.amount
    return [sum_units(sums_by_unit, system) for sums_by_unit in sums_by_dimension.values()]


def sum_units(amounts_by_unit: dict[str, float], system: UnitSystemName) -> ProductTotal:
    if len(amounts_by_unit) == 1:
        [(unit, amount)] = amounts_by_unit.items()
        return ProductTotal(amount=amount, unit=unit)
    totals = [
        convert_to_common_unit(amount, unit, system) for unit, amount in amounts_by_unit.items()
    ]
    return ProductTotal(amount=sum(total.amount for total in totals), unit=totals[0].unit)
