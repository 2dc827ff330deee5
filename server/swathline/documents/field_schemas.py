"""The content of field and flag documents."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from swathline.jobs import limits
from swathline.jobs.job_schemas import MAXIMUM_QUANTITY, ShortText, Text
from swathline.jobs.track_schemas import MultiPolygon, OutlineLongitude
from swathline.schemas import ApiModel, Latitude, Longitude, Timestamp

Notes = Annotated[Text, Field(max_length=limits.MAXIMUM_NOTES_LENGTH)]
Boundary = Annotated[MultiPolygon, Field(min_length=1)]


class Bounds(ApiModel):
    """Across the antimeridian `east` exceeds 180."""

    west: OutlineLongitude
    south: Latitude
    east: OutlineLongitude
    north: Latitude


class FieldSource(ApiModel):
    """The name and the boundary that a field had in the file from which it was last imported."""

    name: ShortText
    boundary_id: UUID


class FieldContent(ApiModel):
    """A farm field. `areaM2`, `bounds` and the simplified `outline` derive from `boundary`."""

    id: UUID
    name: Annotated[ShortText, Field(min_length=1)]
    customer: Annotated[Text, Field(max_length=limits.MAXIMUM_CUSTOMER_LENGTH)] | None
    fsa_farm_number: ShortText | None
    fsa_tract_number: ShortText | None
    fsa_field_number: ShortText | None
    notes: Notes | None
    # Null for an imported field, so that two devices' imports of one file are equal.
    created_at: Timestamp | None
    updated_at: Timestamp | None
    source: FieldSource | None = None
    area_m2: Annotated[float, Field(gt=0, le=MAXIMUM_QUANTITY)]
    bounds: Bounds
    outline: Boundary
    boundary: Boundary


class ChildContent(ApiModel):
    """A document that belongs to a field, or to its job when that has none."""

    id: UUID
    field_id: UUID | None
    job_id: UUID | None

    @model_validator(mode="after")
    def check_parent(self) -> Self:
        if (self.field_id is None) == (self.job_id is None):
            raise ValueError("exactly one of fieldId and jobId must be set")
        return self


class FlagContent(ChildContent):
    """A marked spot."""

    type: Literal["rock", "wetSpot", "weeds", "other"]
    note: Notes | None
    lat: Latitude
    lon: Longitude
    created_at: Timestamp
