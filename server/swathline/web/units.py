"""Unit conversion and number formatting, matching the app's `utils/format.js`."""

from dataclasses import dataclass

from swathline.jobs.job_schemas import ProductTotal, WidthUnit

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

    area: Unit
    length: Unit
    distance: Unit
    wind: Unit
    temperature: Unit

    def format_area(self, area_m2: float) -> Quantity:
        area = self.area.convert_from_base(area_m2)
        decimal_count = 2 if area < AREA_TWO_DECIMAL_LIMIT else 1
        return Quantity(f"{area:z,.{decimal_count}f}", self.area.symbol)

    def format_distance(self, distance_m: float) -> Quantity:
        distance = self.distance.convert_from_base(distance_m)
        if distance < MINIMUM_LONG_DISTANCE:
            return self.length.format_value(distance_m)
        return Quantity(f"{distance:,.1f}", self.distance.symbol)


UNIT_SYSTEMS: dict[WidthUnit, UnitSystem] = {
    "ft": UnitSystem(
        area=Unit("ac", SQUARE_METERS_PER_ACRE),
        length=Unit("ft", METERS_PER_FOOT),
        distance=Unit("mi", METERS_PER_MILE),
        wind=Unit("mph"),
        temperature=Unit("°F"),
    ),
    "m": UnitSystem(
        area=Unit("ha", SQUARE_METERS_PER_HECTARE),
        length=Unit("m"),
        distance=Unit("km", 1000),
        wind=Unit("km/h", 1000 / METERS_PER_MILE),
        temperature=Unit("°C", 9 / 5, base_value_at_zero=32),
    ),
}


def format_number(value: float, maximum_decimal_count: int = 2) -> str:
    text = f"{value:z,.{maximum_decimal_count}f}"
    return text.rstrip("0").rstrip(".") if "." in text else text


def format_rate(rate: float, unit: str | None) -> str:
    return f"{format_number(rate, RATE_DECIMAL_COUNT)} {unit or ''}".strip()


def format_total(total: ProductTotal) -> str:
    decimal_count = max(0, TOTAL_DIGIT_COUNT - len(str(int(total.amount))))
    text = f"{format_number(total.amount, decimal_count)} {total.unit}"
    for unit, size in LARGER_UNITS.get(total.unit, {}).items():
        amount = total.amount / size
        if amount >= 1:
            larger_total = Quantity(f"{amount:,.{2 if amount < 10 else 1}f}", unit)
            return f"{text} ({larger_total})"
    return text


def format_duration(duration_s: float) -> Quantity:
    if round(duration_s) < 60:
        return Quantity(str(round(duration_s)), "s")
    # Halves round up as in the app; `round` would round them to even.
    hours, minutes = divmod(int(duration_s / 60 + 0.5), 60)
    return Quantity(f"{hours}:{minutes:02}", "h") if hours else Quantity(str(minutes), "min")
