"""A job's details and totals, and the summary that the app derives from them."""

from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from swathline.jobs import limits
from swathline.schemas import NO_NUL_PATTERN, ApiModel, Latitude, Longitude, Timestamp
from swathline.weather.forecast import CompassPoint

# Far above any real total; it keeps unit conversions and sums finite.
MAXIMUM_QUANTITY = 1e15
MAXIMUM_CURVE_POSITION_COUNT = 10_000
POSITION_COUNTS_BY_LINE_KIND = {
    "straight": (2, 2),
    "curve": (2, MAXIMUM_CURVE_POSITION_COUNT),
    "circle": (2, 2),
    "boundary": (0, 0),
}

Text = Annotated[str, Field(pattern=NO_NUL_PATTERN)]
ShortText = Annotated[Text, Field(max_length=limits.MAXIMUM_SHORT_TEXT_LENGTH)]
Rate = Annotated[float, Field(gt=0, le=10_000_000)]
Quantity = Annotated[float, Field(ge=0, le=MAXIMUM_QUANTITY)]
SignedQuantity = Annotated[float, Field(ge=-MAXIMUM_QUANTITY, le=MAXIMUM_QUANTITY)]
PointCount = Annotated[int, Field(ge=0, le=limits.MAXIMUM_POINT_COUNT)]
UtcOffsetMinutes = Annotated[int, Field(ge=-18 * 60, le=18 * 60)]
ImplementType = Literal["spray", "spread", "tillage", "plant"]
SprayVolumeUnit = Literal["gal/ac", "L/ha"]
Width = Annotated[float, Field(ge=0.5, le=60)]
WidthUnit = Literal["ft", "m"]
SectionWidths = Annotated[
    list[Annotated[float, Field(gt=0, le=60)]], Field(max_length=16, fail_fast=True)
]
ImplementOffset = Annotated[float, Field(ge=-60, le=60)]
CapacityUnit = Literal["gal", "L", "lb", "kg", "ton", "t", "bu", "seeds"]
AmountUnit = Literal[CapacityUnit, "qt", "pt", "fl oz", "mL", "oz", "g"]


class Product(ApiModel):
    name: ShortText | None
    rate: Rate | None
    rate_unit: ShortText | None
    registration_number: ShortText | None
    active_ingredient: ShortText | None
    reentry_hours: Annotated[float, Field(ge=0, le=8760)] | None


class WeatherReading(ApiModel):
    phase: Literal["start", "end"]
    observed_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes
    source: Literal["typed", "forecast"]
    wind_mph: Annotated[float, Field(ge=0, le=200)] | None
    wind_dir: CompassPoint | None
    temp_f: Annotated[float, Field(ge=-80, le=160)] | None


class Position(ApiModel):
    lat: Latitude
    lon: Longitude


class GuidanceLine(ApiModel):
    """The A-B line of a job of release 1.0.0."""

    a: Position
    b: Position
    shift_m: SignedQuantity


class LineCopy(ApiModel):
    """`positions` are A and B, a curve's vertices, or a circle's center and a point on it."""

    id: UUID
    name: Annotated[ShortText, Field(min_length=1)]
    kind: Literal["straight", "curve", "circle", "boundary"]
    positions: Annotated[list[tuple[Longitude, Latitude]], Field(fail_fast=True)]
    is_edge: bool
    created_at: Timestamp

    @model_validator(mode="after")
    def check_position_count(self) -> Self:
        minimum, maximum = POSITION_COUNTS_BY_LINE_KIND[self.kind]
        if not minimum <= len(self.positions) <= maximum:
            raise ValueError(f"a {self.kind} line must have {minimum} to {maximum} positions")
        return self


class Guidance(ApiModel):
    """The job's own copy of the line that it steers by, and its shift to the right."""

    line: LineCopy
    shift_m: SignedQuantity


class FieldCopy(ApiModel):
    """The job's own copy of its field. The boundary is a member of the outline."""

    name: Annotated[ShortText, Field(min_length=1)]
    fsa_farm_number: ShortText | None
    fsa_tract_number: ShortText | None
    fsa_field_number: ShortText | None
    area_m2: Annotated[float, Field(gt=0, le=MAXIMUM_QUANTITY)]


class ImplementCopy(ApiModel):
    """The job's own copy of its implement. The type and the width are members of the job."""

    name: ShortText | None
    section_widths_m: SectionWidths
    rear_offset_m: ImplementOffset
    side_offset_m: ImplementOffset
    is_towed: bool
    planned_overlap_m: Annotated[float, Field(ge=0, le=60)]
    capacity: Annotated[float, Field(gt=0, le=10_000_000_000)] | None
    capacity_unit: CapacityUnit | None


class EnteredWork(ApiModel):
    """The times and area of a job that was entered without a drive."""

    started_at: Timestamp
    ended_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes
    area_m2: Annotated[float, Field(gt=0, le=100_000_000)]


class Load(ApiModel):
    """An amount added to the tank. It is null for an unlogged opening."""

    id: UUID
    kind: Literal["load", "opening", "adjustment"]
    loaded_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes
    amount: SignedQuantity | None
    unit: AmountUnit


class TankLevel(ApiModel):
    """The last level that the user confirmed, and where in the job that was."""

    amount: Quantity
    unit: AmountUnit
    load_id: UUID | None
    read_at: Timestamp
    pass_index: Annotated[int, Field(ge=0)]
    row_index: PointCount
    applied_m2: SignedQuantity
    outside_m2: SignedQuantity = 0


class Usage(ApiModel):
    """What was left, or really used, at Finish."""

    kind: Literal["left", "used"]
    amount: Quantity
    unit: AmountUnit
    is_spray_mix: bool
    point_count: PointCount


class Job(ApiModel):
    id: UUID
    name: Annotated[ShortText, Field(min_length=1)]
    implement_type: ImplementType
    width_m: Width
    width_unit: WidthUnit
    crop: ShortText | None
    operator: ShortText | None
    license_number: ShortText | None
    customer: Annotated[Text, Field(max_length=limits.MAXIMUM_CUSTOMER_LENGTH)] | None
    target_pest: ShortText | None
    spray_volume: Rate | None
    spray_volume_unit: SprayVolumeUnit | None
    notes: Annotated[Text, Field(max_length=limits.MAXIMUM_NOTES_LENGTH)] | None
    products: Annotated[
        list[Product], Field(max_length=limits.MAXIMUM_PRODUCT_COUNT, fail_fast=True)
    ]
    weather_readings: Annotated[
        list[WeatherReading], Field(max_length=limits.MAXIMUM_WEATHER_READING_COUNT, fail_fast=True)
    ]
    guidance_line: GuidanceLine | None
    created_at: Timestamp
    updated_at: Timestamp
    finished_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes
    area_m2: Quantity
    overlap_m2: Quantity
    missed_m2: Quantity
    distance_m: Quantity
    duration_s: Quantity
    point_count: PointCount
    has_coverage_failed: bool = False
    field_id: UUID | None = None
    field: FieldCopy | None = None
    outside_m2: Quantity = 0
    entered_work: EnteredWork | None = None
    implement_id: UUID | None = None
    implement: ImplementCopy | None = None
    has_auto_shutoff: bool = False
    is_shutoff_answered: bool = False
    mix_id: UUID | None = None
    loads: list[Load] = Field(default=[], max_length=limits.MAXIMUM_LOAD_COUNT, fail_fast=True)
    tank_level: TankLevel | None = None
    usage: Usage | None = None
    guidance: Guidance | None = None


class ProductTotal(ApiModel):
    amount: Annotated[float, Field(ge=0)]
    unit: ShortText


class ActualRate(ApiModel):
    rate: Annotated[float, Field(ge=0)]
    rate_unit: ShortText


class ProductUsage(ApiModel):
    calculated: ProductTotal
    actual_rate: Annotated[float, Field(ge=0)]
    ratio: Annotated[float, Field(ge=0, description="The amount used over the calculated one.")]


class UsageSummary(ApiModel):
    """Used beside calculated. A product with an entry here has a used amount as its total."""

    used: ProductTotal
    calculated: ProductTotal
    actual_rate: ActualRate
    loaded: ProductTotal | None
    left: ProductTotal | None
    products: Annotated[
        list[ProductUsage | None], Field(max_length=limits.MAXIMUM_PRODUCT_COUNT, fail_fast=True)
    ]


class WorkDay(ApiModel):
    date: date
    started_at: Timestamp
    ended_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes
    area_m2: SignedQuantity
    overlap_m2: SignedQuantity
    duration_s: Quantity


class Summary(ApiModel):
    product_totals: Annotated[
        list[ProductTotal | None], Field(max_length=limits.MAXIMUM_PRODUCT_COUNT, fail_fast=True)
    ]
    usage: UsageSummary | None = None
    reentry_at: Timestamp | None
    reentry_utc_offset_minutes: UtcOffsetMinutes | None = None
    days: Annotated[list[WorkDay], Field(max_length=limits.MAXIMUM_PASS_COUNT, fail_fast=True)]
