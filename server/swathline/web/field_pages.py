"""The farm's fields, each field's history, and the notice of restricted entry."""

from collections.abc import Iterable
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from swathline.context import AppContext
from swathline.database import begin_snapshot
from swathline.errors import ApiError
from swathline.listings.catalog import FarmField, get_catalog
from swathline.listings.fields import JobShape, find_field_content, read_activity_by_field
from swathline.listings.restrictions import (
    index_by_field,
    list_restrictions,
    list_unknown_restrictions,
)
from swathline.listings.selection import JobSelection, Search
from swathline.listings.text import (
    build_customer_key,
    build_search_text,
    build_sort_key,
    split_search_terms,
)
from swathline.web.farm_map import build_farm_map, list_map_features
from swathline.web.job_table import read_job_table
from swathline.web.owner import Owner, read_owner_units, render_owner_page

router = APIRouter()


@router.get("/fields")
def show_field_list(
    request: Request,
    context: AppContext,
    owner: Owner,
    search: Annotated[Search, Query(alias="q")] = "",
) -> Response:
    catalog = get_catalog(context, owner)
    with begin_snapshot(context.database) as session:
        restrictions = list_restrictions(session, owner.id, context.clock.get_time())
        activity_by_field = read_activity_by_field(session, owner.id)
    restrictions_by_field = index_by_field(restrictions)
    # The app uploads a job's field with it, so one without a document is no longer on the device.
    all_fields = [
        field
        for field in catalog.fields_by_id.values()
        if field.status == "backed_up" or field.id in restrictions_by_field
    ]
    fields = filter_fields(all_fields, search)
    restricted_jobs = [
        JobShape(item.job.id, item.job.name, item.shape)
        for item in restrictions
        if item.shape and item.job.field_id is None and not search
    ]
    features = list_map_features(fields, restricted_jobs, restrictions)
    values = {
        "units": read_owner_units(context, owner),
        "search": search,
        "has_fields": bool(all_fields),
        "fields": fields,
        "field_groups": group_by_customer(fields),
        "activity_by_field": activity_by_field,
        "restrictions": restrictions,
        "restrictions_by_field": restrictions_by_field,
        "map": build_farm_map(features, context.settings.tile_url),
    }
    return render_owner_page(context, request, owner, "field_list.html", values)


def filter_fields(fields: list[FarmField], search: str) -> list[FarmField]:
    terms = split_search_terms(search)
    return [
        field
        for field in fields
        if all(term in build_search_text(field.name, field.customer) for term in terms)
    ]


def group_by_customer(fields: Iterable[FarmField]) -> list[list[FarmField]]:
    """The fields without a customer come last."""
    fields_by_key: dict[str, list[FarmField]] = {}
    for field in fields:
        fields_by_key.setdefault(build_customer_key(field.customer), []).append(field)
    keys = sorted(fields_by_key, key=lambda key: (not key, build_sort_key(key)))
    return [fields_by_key[key] for key in keys]


@router.get("/fields/{field_id}")
def show_field(
    field_id: UUID,
    request: Request,
    context: AppContext,
    owner: Owner,
    query: Annotated[JobSelection, Query()],
) -> Response:
    catalog = get_catalog(context, owner)
    field = catalog.fields_by_id.get(field_id)
    if field is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"Field {field_id} does not exist.")
    units = read_owner_units(context, owner)
    now = context.clock.get_time()
    paging = JobSelection(sort=query.sort, order=query.order, page=query.page)
    selection = paging.model_copy(update={"field_id": field_id})
    with begin_snapshot(context.database) as session:
        table = read_job_table(session, catalog, selection, units)
        content = find_field_content(session, owner.id, field_id)
        restrictions = list_restrictions(session, owner.id, now)
    features = list_map_features([field], [], restrictions)
    values = {
        "units": units,
        "catalog": catalog,
        "field": field,
        "content": content,
        "selection": paging,
        "table": table,
        "restriction": index_by_field(restrictions).get(field_id),
        "now": now,
        "map": build_farm_map(features, context.settings.tile_url),
    }
    return render_owner_page(context, request, owner, "field.html", values)


@router.get("/no-entry")
def show_no_entry_notice(request: Request, context: AppContext, owner: Owner) -> Response:
    """Takes no filter, since a posted notice must be complete."""
    now = context.clock.get_time()
    with begin_snapshot(context.database) as session:
        restrictions = list_restrictions(session, owner.id, now)
        unknown_restrictions = list_unknown_restrictions(session, owner.id, now)
    values = {
        "units": read_owner_units(context, owner),
        "catalog": get_catalog(context, owner),
        "restrictions": restrictions,
        "unknown_restrictions": unknown_restrictions,
        "now": now,
    }
    return render_owner_page(context, request, owner, "no_entry.html", values)
