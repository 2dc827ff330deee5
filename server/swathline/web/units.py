"""Unit conversion and number formatting, matching the app's `utils/format.js`."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal, localcontext

from swathline.jobs.job_schemas import ProductTotal
from swathline.schemas import UnitSystemName

METERS_PER_FOOT = 0.3048
METERS_PER_MILE = 1609.344
SQUARE_METERS_PER_ACRE = 4046.856
SQUARE_METERS_PER_HECTARE = 10_000
AREA_TWO_DECIMAL_LIMIT = 99.995
MINIMUM_LONG_DISTANCE = 0.5
RATE_DECIMAL_COUNT = 6
TOTAL_DIGIT_COUNT = 4
# The larger units of each unit of an amount, largest first, with their sizes in it.
LARGER_UNITS = {
    "fl oz": {"gal": 128},
    "pt": {"gal": 8},
    "qt": {"gal": 4},
    "oz": {"ton": 32_000, "lb": 16},
    "lb": {"ton": 2000},
    "mL": {"L": 1000},
    "g": {"t": 1_000_000, "kg": 1000},
    "kg": {"t": 1000},
}


@dataclass(frozen=True)
class Quantity:
    value: str
    unit: str

    def __str__(self) -> str:
        return f"{self.value}\N{NO-BREAK SPACE}{self.unit}"


@dataclass(frozen=True)
class Unit:
    symbol: str
    base_units_per_unit: float = 1
    base_value_at_zero: float = 0

    def convert_from_base(self, base_value: float) -> float:
        return (base_value - self.base_value_at_zero) / self.base_units_per_unit

    def format_value(self, base_value: float, maximum_decimal_count: int = 0) -> Quantity:
        value = format_number(self.convert_from_base(base_value), maximum_decimal_count)
        return Quantity(value, self.symbol)


@dataclass(frozen=True)
class UnitSystem:
    """Base units are those that a job stores: m², m, mph and °F."""

    name: UnitSystemName
    area: Unit
    length: Unit
    distance: Unit
    wind: Unit
    temperature: Unit

    def format_area(self, area_m2: float) -> Quantity:
        area = self.area.convert_from_base(area_m2)
        decimal_count = 2 if area < AREA_TWO_DECIMAL_LIMIT else 1
        return Quantity(format_fixed(area, decimal_count), self.area.symbol)

    def format_distance(self, distance_m: float) -> Quantity:
        distance = self.distance.convert_from_base(distance_m)
        if distance < MINIMUM_LONG_DISTANCE:
            return self.length.format_value(distance_m)
        return Quantity(format_fixed(distance, 1), self.distance.symbol)


UNIT_SYSTEMS: dict[UnitSystemName, UnitSystem] = {
    "acres": UnitSystem(
        name="acres",
        area=Unit("ac", SQUARE_METERS_PER_ACRE),
        length=Unit("ft", METERS_PER_FOOT),
        distance=Unit("mi", METERS_PER_MILE),
        wind=Unit("mph"),
        temperature=Unit("°F"),
    ),
    "hectares": UnitSystem(
        name="hectares",
        area=Unit("ha", SQUARE_METERS_PER_HECTARE),
        length=Unit("m"),
        distance=Unit("km", 1000),
        wind=Unit("km/h", 1000 / METERS_PER_MILE),
        temperature=Unit("°C", 9 / 5, base_value_at_zero=32),
    ),
}


def format_fixed(value: float, decimal_count: int) -> str:
    """Halves round up as in the app; a float's own format would round them to even."""
    with localcontext(rounding=ROUND_HALF_UP):
        return f"{Decimal(value):z,.{decimal_count}f}"


def format_number(value: float, maximum_decimal_count: int = 2) -> str:
    text = format_fixed(value, maximum_decimal_count)
    return text.rstrip("0").rstrip(".") if "." in text else text


def format_rate(rate: float, unit: str | None) -> str:
    return f"{format_number(rate, RATE_DECIMAL_COUNT)} {unit or ''}".strip()


def format_amount(total: ProductTotal) -> str:
    decimal_count = max(0, TOTAL_DIGIT_COUNT - len(str(int(total.amount))))
    return f"{format_number(total.amount, decimal_count)} {total.unit}"


def format_larger_amount(total: ProductTotal) -> Quantity | None:
    """Return `total` in the largest unit that it fills, or None when that is its own."""
    for unit, size in LARGER_UNITS.get(total.unit, {}).items():
        amount = total.amount / size
        if amount >= 1:
            return Quantity(format_fixed(amount, 2 if amount < 10 else 1), unit)
    return None


def format_total(total: ProductTotal) -> str:
    larger_amount = format_larger_amount(total)
    return f"{format_amount(total)} ({larger_amount})" if larger_amount else format_amount(total)


def format_duration(duration_s: float) -> Quantity:
    # Halves round up as in the app; `round` would round them to even.
    if (seconds := int(duration_s + 0.5)) < 60:
        return Quantity(str(seconds), "s")
    hours, minutes = divmod(int(duration_s / 60 + 0.5), 60)
    return Quantity(f"{hours}:{minutes:02}", "h") if hours else Quantity(str(minutes), "min")
