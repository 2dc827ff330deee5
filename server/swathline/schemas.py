"""The base model and value types that all API schemas share."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

MINIMUM_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAXIMUM_TIME = datetime(3000, 1, 1, tzinfo=UTC)
# The newest format of jobs and small documents that this server supports.
FORMAT_VERSION = 2
NO_NUL_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """Unknown members are refused, since dropping them would lose part of a backup."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        extra="forbid",
    )


def check_time_range(time: datetime) -> datetime:
    if not MINIMUM_TIME <= time < MAXIMUM_TIME:
        raise ValueError(f"year must be from {MINIMUM_TIME.year} to {MAXIMUM_TIME.year - 1}")
    return time


def serialize_time(time: datetime) -> str:
    """Match JavaScript's `toISOString`, so that a restored job equals the uploaded one."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(check_time_range),
    PlainSerializer(serialize_time, when_used="json"),
]
UploadId = Annotated[
    Annotated[str, Field(max_length=64, pattern=NO_NUL_PATTERN)] | None,
    Field(
        description="Returned in summaries, so that a client whose response was lost "
        "can recognize its own upload."
    ),
]
UnitSystemName = Literal["acres", "hectares"]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
