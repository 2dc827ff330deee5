"""The content of guidance line documents."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from swathline.documents.field_schemas import ChildContent
from swathline.jobs.job_schemas import ShortText
from swathline.schemas import Latitude, Longitude, Timestamp

MAXIMUM_CURVE_POSITION_COUNT = 10_000
POSITION_COUNTS_BY_KIND = {
    "straight": (2, 2),
    "curve": (2, MAXIMUM_CURVE_POSITION_COUNT),
    "circle": (2, 2),
    "boundary": (0, 0),
}


class GuidanceLineContent(ChildContent):
    """`positions` are A and B, a curve's vertices, or a circle's center and a point on it."""

    name: Annotated[ShortText, Field(min_length=1)]
    kind: Literal["straight", "curve", "circle", "boundary"]
    positions: Annotated[list[tuple[Longitude, Latitude]], Field(fail_fast=True)]
    is_edge: bool
    created_at: Timestamp
    is_migrated: bool = False

    @model_validator(mode="after")
    def check_position_count(self) -> Self:
        minimum, maximum = POSITION_COUNTS_BY_KIND[self.kind]
        if not minimum <= len(self.positions) <= maximum:
            raise ValueError(f"a {self.kind} line must have {minimum} to {maximum} positions")
        return self
