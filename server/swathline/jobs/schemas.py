"""Request and response bodies of the backup routes."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from swathline.errors import ErrorBody
from swathline.jobs.job_schemas import Job, Summary, Text
from swathline.jobs.limits import MAXIMUM_PASS_COUNT, MAXIMUM_POINT_COUNT
from swathline.jobs.track_schemas import Outline, Pass
from swathline.schemas import ApiModel, Timestamp


class JobRecord(ApiModel):
    job: Job
    passes: Annotated[list[Pass], Field(max_length=MAXIMUM_PASS_COUNT, fail_fast=True)]
    outline: Outline
    summary: Summary

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        point_count = sum(len(job_pass.points.t) for job_pass in self.passes)
        if point_count > MAXIMUM_POINT_COUNT:
            raise ValueError(f"passes hold {point_count} points; limit is {MAXIMUM_POINT_COUNT}")
        if len({job_pass.id for job_pass in self.passes}) != len(self.passes):
            raise ValueError("pass ids must be unique")
        if len(self.summary.product_totals) != len(self.job.products):
            raise ValueError("summary.productTotals must have the length of job.products")
        return self


class JobUpload(JobRecord):
    base_revision: int | None = Field(
        description="The server revision that this upload replaces; null for a first upload."
    )
    upload_id: Annotated[Text, Field(max_length=64)] | None = Field(
        default=None,
        description="Returned in JobSummary, so that a client whose response was lost "
        "can recognize its own upload.",
    )


class JobDownload(JobRecord):
    revision: int
    share_token: str | None
    share_url: str | None


class JobSummary(ApiModel):
    id: UUID
    name: str
    revision: int
    area_m2: float
    finished_at: Timestamp
    updated_at: Timestamp
    uploaded_at: Timestamp
    upload_id: str | None
    point_count: int
    share_token: str | None
    share_url: str | None


class JobPage(ApiModel):
    items: list[JobSummary]
    next_cursor: str | None


class RevisionConflict(ErrorBody):
    current: JobSummary
