"""A stored job's page values and GeoJSON, for its owner and for the public."""

import gzip
from collections.abc import AsyncIterator

import orjson
from fastapi import Depends, Response
from sqlalchemy.orm import undefer

from swathline.context import AppContext
from swathline.jobs.job_schemas import Job, Summary
from swathline.jobs.models import StoredJob
from swathline.jobs.track_schemas import Outline, PassDetails
from swathline.settings import Settings
from swathline.web.coverage_map import build_coverage_map
from swathline.web.units import SQUARE_METERS_PER_ACRE, SQUARE_METERS_PER_HECTARE, UNIT_SYSTEMS

# Every deferred column but the points.
JOB_VIEW_COLUMNS = (
    undefer(StoredJob.summary),
    undefer(StoredJob.pass_details),
    undefer(StoredJob.outline_gzip),
)
PRIVATE_MEMBERS = ("customer", "license_number")


async def limit_concurrent_views(context: AppContext) -> AsyncIterator[None]:
    """Queue views on the event loop, so that large outlines cannot occupy every request thread."""
    async with context.job_view_semaphore:
        yield


# With this scope the semaphore is released before the response is sent to a slow client.
JOB_VIEW_LIMIT = Depends(limit_concurrent_views, scope="function")


def build_page_values(
    settings: Settings, stored_job: StoredJob, *, is_public: bool
) -> dict[str, object]:
    job = Job.model_validate(stored_job.details)
    if is_public:
        job = job.model_copy(update=dict.fromkeys(PRIVATE_MEMBERS))
    units = UNIT_SYSTEMS[job.width_unit]
    return {
        "job": job,
        "summary": Summary.model_validate(stored_job.summary),
        "passes": [PassDetails.model_validate(details) for details in stored_job.pass_details],
        "units": units,
        "other_units": UNIT_SYSTEMS["m" if job.width_unit == "ft" else "ft"],
        "map": build_coverage_map(
            read_outline(stored_job), job.guidance_line, units, settings.tile_url
        ),
    }


def build_geojson_response(stored_job: StoredJob) -> Response:
    """Respond with the outline and totals alone: no track and none of the job's text."""
    job = Job.model_validate(stored_job.details)
    areas_m2 = {"covered": job.area_m2, "overlap": job.overlap_m2, "missed": job.missed_m2}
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
        for layer, polygons in read_outline(stored_job)
        if not job.has_coverage_failed
    ]
    return Response(
        orjson.dumps({"type": "FeatureCollection", "features": features}),
        media_type="application/geo+json",
        headers={"Content-Disposition": 'attachment; filename="coverage.geojson"'},
    )


def read_outline(stored_job: StoredJob) -> Outline:
    return Outline.model_validate_json(gzip.decompress(stored_job.outline_gzip))
