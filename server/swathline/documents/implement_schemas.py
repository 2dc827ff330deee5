"""The content of implement and mix documents."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from swathline.jobs import limits
from swathline.jobs.job_schemas import (
    ImplementCopy,
    ImplementType,
    Product,
    Rate,
    ShortText,
    SprayVolumeUnit,
    Width,
    WidthUnit,
)
from swathline.schemas import ApiModel, Timestamp

Name = Annotated[ShortText, Field(min_length=1)]


class ImplementContent(ImplementCopy):
    """An implement. Its lengths are shown in `widthUnit`."""

    id: UUID
    name: Name
    type: ImplementType
    width_m: Width
    width_unit: WidthUnit
    has_auto_shutoff: bool
    created_at: Timestamp


class MixContent(ApiModel):
    """Named products with their rates and label data."""

    id: UUID
    name: Name
    products: Annotated[
        list[Product], Field(min_length=1, max_length=limits.MAXIMUM_PRODUCT_COUNT, fail_fast=True)
    ]
    spray_volume: Rate | None
    spray_volume_unit: SprayVolumeUnit | None
    created_at: Timestamp
