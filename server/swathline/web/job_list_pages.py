"""The job list, and the downloads of its selection."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.responses import StreamingResponse

from swathline.context import AppContext
from swathline.database import begin_snapshot
from swathline.listings.catalog import get_catalog
from swathline.listings.fields import (
    MAXIMUM_UNASSIGNED_JOB_COUNT,
    list_unassigned_shapes,
)
from swathline.listings.restrictions import list_restrictions
from swathline.listings.selection import JobSelection
from swathline.web.downloads.job_csv import stream_csv
from swathline.web.downloads.job_geojson import stream_geojson
from swathline.web.downloads.source import DownloadSource, list_batches
from swathline.web.farm_map import build_farm_map, list_map_features
from swathline.web.job_table import read_job_table
from swathline.web.owner import Owner, read_owner_units, render_owner_page

Selection = Annotated[JobSelection, Query()]

router = APIRouter(prefix="/backups")


@router.get("")
def show_job_list(
    request: Request, context: AppContext, owner: Owner, selection: Selection
) -> Response:
    units = read_owner_units(context, owner)
    catalog = get_catalog(context, owner)
    now = context.clock.get_time()
    with begin_snapshot(context.database) as session:
        table = read_job_table(session, catalog, selection, units)
        restrictions = list_restrictions(session, owner.id, now)
        field_ids = table.totals.field_ids
        jobs = list_unassigned_shapes(session, catalog, selection) if None in field_ids else []
    features = list_map_features(
        (field for field in catalog.fields_by_id.values() if field.id in field_ids),
        jobs,
        restrictions,
    )
    values = {
        "units": units,
        "catalog": catalog,
        "selection": selection,
        "table": table,
        "restrictions": restrictions,
        "now": now,
        "map": build_farm_map(features, context.settings.tile_url),
        "mapped_job_limit": len(jobs) if len(jobs) == MAXIMUM_UNASSIGNED_JOB_COUNT else None,
    }
    return render_owner_page(context, request, owner, "job_list.html", values)


async def limit_downloads(context: AppContext, owner: Owner) -> AsyncIterator[None]:
    with context.download_limit.admit_request(owner.id):
        yield


def prepare_download(context: AppContext, owner: Owner, selection: Selection) -> DownloadSource:
    catalog = get_catalog(context, owner)
    return DownloadSource(
        context=context,
        selection=selection,
        units=read_owner_units(context, owner),
        catalog=catalog,
        batches=list_batches(context, catalog, selection),
    )


Source = Annotated[DownloadSource, Depends(prepare_download)]
# With this scope a download counts until its response has been sent.
DOWNLOAD_LIMIT = Depends(limit_downloads, scope="request")


@router.get("/jobs.csv", dependencies=[DOWNLOAD_LIMIT])
def download_csv(source: Source) -> Response:
    return build_download(source, stream_csv(source), "csv", "text/csv")


@router.get("/jobs.geojson", dependencies=[DOWNLOAD_LIMIT])
def download_geojson(source: Source) -> Response:
    return build_download(source, stream_geojson(source), "geojson", "application/geo+json")


def build_download(
    source: DownloadSource, chunks: Iterator[bytes], extension: str, media_type: str
) -> Response:
    disposition = f'attachment; filename="{source.build_file_name()}.{extension}"'
    return StreamingResponse(
        chunks, media_type=media_type, headers={"Content-Disposition": disposition}
    )
