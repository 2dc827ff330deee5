"""A job's passes with their points, and its coverage outline."""

from itertools import pairwise
from typing import Annotated, Self, TypeVar
from uuid import UUID

from pydantic import Field, model_validator

from swathline.jobs.job_schemas import (
    PointCount,
    Quantity,
    SectionWidths,
    SignedQuantity,
    UtcOffsetMinutes,
)
from swathline.jobs.limits import MAXIMUM_POINT_COUNT
from swathline.schemas import ApiModel, Latitude, Longitude, Timestamp

Value = TypeVar("Value")
# Without `fail_fast`, a column of invalid values would allocate one error for each point.
Column = Annotated[list[Value], Field(max_length=MAXIMUM_POINT_COUNT, fail_fast=True)]

# The outline of a field on the antimeridian may continue past 180 degrees.
OutlineLongitude = Annotated[float, Field(ge=-360, le=360)]
Ring = Annotated[list[tuple[OutlineLongitude, Latitude]], Field(min_length=4, fail_fast=True)]
Polygon = Annotated[list[Ring], Field(min_length=1, fail_fast=True)]
MultiPolygon = Annotated[list[Polygon], Field(fail_fast=True)]


class IndexRange(ApiModel):
    """The points from `startIndex` up to, and not including, `endIndex`."""

    start_index: PointCount
    end_index: PointCount


class SectionRun(IndexRange):
    """Points recorded with a section off. `states` has a digit for each of `widthsM`, 1 for on."""

    states: Annotated[str, Field(pattern=r"^[01]{1,16}$")]
    widths_m: SectionWidths

    @model_validator(mode="after")
    def check_run(self) -> Self:
        if len(self.states) != len(self.widths_m):
            raise ValueError(f"states must have the length of widthsM, {len(self.widths_m)}")
        return self


class PointColumns(ApiModel):
    """Columns of equal length, except `segmentStarts` and `sectionRuns`, which index them."""

    t: Column[float]
    lat: Column[Latitude]
    lon: Column[Longitude]
    accuracy_m: Column[float | None]
    speed_mps: Column[float | None]
    heading_deg: Column[float | None]
    segment_starts: Column[PointCount]
    section_runs: Column[SectionRun] = Field(default_factory=list)

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        point_count = len(self.t)
        columns = (self.lat, self.lon, self.accuracy_m, self.speed_mps, self.heading_deg)
        if any(len(column) != point_count for column in columns):
            raise ValueError(f"every point column must have the length of t, {point_count}")
        if max(self.segment_starts, default=-1) >= point_count:
            raise ValueError(f"segmentStarts must be below the length of t, {point_count}")
        bounds = [index for run in self.section_runs for index in (run.start_index, run.end_index)]
        if any(first > second for first, second in pairwise([*bounds, point_count])):
            raise ValueError(
                f"sectionRuns must be ascending and within the length of t, {point_count}"
            )
        return self


class PassDetails(ApiModel):
    """Format 1 has `trimIndex` and `trimmedAt`; later ones have the three members after them."""

    id: UUID
    index: Annotated[int, Field(ge=0, le=2**31)]
    started_at: Timestamp
    ended_at: Timestamp | None
    utc_offset_minutes: UtcOffsetMinutes
    is_excluded: bool
    trim_index: PointCount | None = None
    trimmed_at: Timestamp | None = None
    removed_ranges: Column[IndexRange] = Field(default_factory=list)
    counted_started_at: Timestamp | None = None
    counted_ended_at: Timestamp | None = None
    point_count: PointCount
    area_m2: SignedQuantity
    overlap_m2: SignedQuantity
    distance_m: Quantity
    duration_s: Quantity

    @property
    def has_removed_points(self) -> bool:
        return self.trim_index is not None or bool(self.removed_ranges)


class Pass(PassDetails):
    points: PointColumns

    @model_validator(mode="after")
    def check_removed_ranges(self) -> Self:
        if len({"trim_index", "removed_ranges"} & self.model_fields_set) != 1:
            raise ValueError("a pass must have either removedRanges or trimIndex")
        point_count = len(self.points.t)
        bounds = [
            index for item in self.removed_ranges for index in (item.start_index, item.end_index)
        ]
        if any(first >= second for first, second in pairwise([*bounds, point_count + 1])):
            raise ValueError(
                f"removedRanges must be ascending, apart and within the length of t, {point_count}"
            )
        return self


class Outline(ApiModel):
    """Each member holds the coordinates of a GeoJSON MultiPolygon."""

    covered: MultiPolygon
    overlap: MultiPolygon
    missed: MultiPolygon
    # Only a job with a field has these.
    outside: MultiPolygon | None = None
    boundary: MultiPolygon | None = None
