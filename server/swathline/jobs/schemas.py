"""Request and response bodies of the backup routes."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from swathline.errors import ErrorBody
from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.limits import MAXIMUM_PASS_COUNT, MAXIMUM_POINT_COUNT
from swathline.jobs.track_schemas import Outline, Pass
from swathline.schemas import FORMAT_VERSION, ApiModel, Timestamp, UploadId


class JobSnapshot(ApiModel):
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
        if self.summary.usage and len(self.summary.usage.products) != len(self.job.products):
            raise ValueError("summary.usage.products must have the length of job.products")
        return self


class JobUpload(JobSnapshot):
    base_revision: int | None = Field(
        description="The revision of the stored job or its tombstone; null for a first upload."
    )
    upload_id: UploadId = None
    format_version: Annotated[int, Field(ge=1, le=FORMAT_VERSION)] = 1


class JobDownload(JobSnapshot):
    revision: int
    format_version: int
    share_token: str | None
    share_url: str | None


class JobSummary(ApiModel):
    id: UUID
    name: str
    revision: int
    format_version: int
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


class DeletedJob(ApiModel):
    id: UUID
    revision: int | None = Field(description="The `baseRevision` that creates the job again.")


class RevisionConflict(ErrorBody):
    current: JobSummary | DeletedJob


class QuotaExcess(ErrorBody):
    used_bytes: int
    quota_bytes: int
