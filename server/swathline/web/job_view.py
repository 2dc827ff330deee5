"""A stored job's page values and GeoJSON, for its owner and for the public."""

import io
import math
from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated

import orjson
from anyio import Lock
from fastapi import Depends, Request, Response
from sqlalchemy.orm import undefer

from swathline.auth.unit_system import read_unit_system
from swathline.context import AppContext, Context
from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.limits import UPLOAD_LIMITS
from swathline.jobs.models import StoredJob
from swathline.jobs.track_schemas import Outline, PassDetails
from swathline.transfers.isolation import run_isolated
from swathline.transfers.json_body import EncodedBody, read_within_limits
from swathline.web.cookies import ACCESS_COOKIE, read_cookie
from swathline.web.coverage_map import CoverageMap, build_coverage_map, find_line_shape
from swathline.web.units import (
    SQUARE_METERS_PER_ACRE,
    SQUARE_METERS_PER_HECTARE,
    UNIT_SYSTEMS,
    UnitSystem,
)

# Every deferred column but the points.
JOB_VIEW_COLUMNS = (
    undefer(StoredJob.summary),
    undefer(StoredJob.pass_details),
    undefer(StoredJob.outline_gzip),
)
PRIVATE_MEMBERS = ("customer", "license_number")
# These identify the customer's farm.
PRIVATE_FIELD_MEMBERS = ("fsa_farm_number", "fsa_tract_number", "fsa_field_number")
# As in the app, a tolerance for the rounding of a field that is covered whole.
SHARE_TOLERANCE = 0.0005


async def admit_view(request: Request, context: AppContext) -> AsyncIterator[Lock]:
    """Count a view against its link or its browser until the response has been sent."""
    credential = request.path_params.get("token") or read_cookie(context, request, ACCESS_COOKIE)
    with context.job_view_limit.admit_request(credential) as credential_lock:
        yield credential_lock


async def limit_concurrent_views(
    context: AppContext, credential_lock: Annotated[Lock, Depends(admit_view, scope="request")]
) -> AsyncIterator[None]:
    """Queue views on the event loop, so that large outlines cannot occupy every request thread."""
    async with credential_lock, context.job_view_semaphore:
        yield


# With this scope the semaphore is released before the response is sent to a slow client.
JOB_VIEW_LIMIT = Depends(limit_concurrent_views, scope="function")


def omit_private_members(job: Job) -> Job:
    field = job.field and job.field.model_copy(update=dict.fromkeys(PRIVATE_FIELD_MEMBERS))
    return job.model_copy(update={**dict.fromkeys(PRIVATE_MEMBERS), "field": field})


def get_covered_percent(job: Job) -> int | None:
    """Round down, so that 100 means that nothing of the field is left."""
    if job.field is None:
        return None
    return math.floor(100 * (min(1, job.area_m2 / job.field.area_m2) + SHARE_TOLERANCE))


def build_page_values(
    context: Context, stored_job: StoredJob, *, is_public: bool
) -> dict[str, object]:
    job = Job.model_validate(stored_job.details)
    if is_public:
        job = omit_private_members(job)
    units = UNIT_SYSTEMS[read_unit_system(context, stored_job.user_id)]
    return {
        "job": job,
        "covered_percent": get_covered_percent(job),
        "summary": Summary.model_validate(stored_job.summary),
        "passes": [PassDetails.model_validate(details) for details in stored_job.pass_details],
        "units": units,
        "other_units": UNIT_SYSTEMS["hectares" if units.name == "acres" else "acres"],
        "map": run_isolated(
            partial(draw_outline, job, units, context.settings.tile_url),
            read_outline_json(stored_job),
        ),
    }


def draw_outline(
    job: Job, units: UnitSystem, tile_url: str, outline_json: bytes
) -> CoverageMap | None:
    outline = Outline.model_validate_json(outline_json)
    return build_coverage_map(outline, find_line_shape(job), units, tile_url)


def build_geojson_response(stored_job: StoredJob) -> Response:
    """Respond with the outline and totals alone: no track and none of the job's text."""
    job = Job.model_validate(stored_job.details)
    return Response(
        run_isolated(partial(serialize_geojson, job), read_outline_json(stored_job)),
        media_type="application/geo+json",
        headers={"Content-Disposition": 'attachment; filename="coverage.geojson"'},
    )


def serialize_geojson(job: Job, outline_json: bytes) -> bytes:
    areas_m2 = {"covered": job.area_m2, "overlap": job.overlap_m2, "missed": job.missed_m2}
    if job.field:
        areas_m2 |= {"outside": job.outside_m2, "boundary": job.field.area_m2}
    features = [
        {
            "type": "Feature",
            "properties": {
                "layer": layer,
                "areaM2": areas_m2[layer],
                "acres": areas_m2[layer] / SQUARE_METERS_PER_ACRE,
                "hectares": areas_m2[layer] / SQUARE_METERS_PER_HECTARE,
                "distanceM": job.distance_m if layer == "covered" else None,
                "durationS": job.duration_s if layer == "covered" else None,
            },
            "geometry": {"type": "MultiPolygon", "coordinates": polygons} if polygons else None,
        }
        for layer, polygons in Outline.model_validate_json(outline_json)
        if layer in areas_m2 and not job.has_coverage_failed and not job.entered_work
    ]
    return orjson.dumps({"type": "FeatureCollection", "features": features})


def read_outline_json(stored_job: StoredJob) -> bytes:
    """Refuse an outline over the upload limits, which release 1.0.0 could store."""
    body = EncodedBody(io.BytesIO(stored_job.outline_gzip), is_gzipped=True)
    return read_within_limits(body, UPLOAD_LIMITS)
