from collections.abc import Mapping
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined

from swathline.errors import ApiError
from swathline.listings.amounts import convert_foreign_total
from swathline.listings.selection import MAXIMUM_PAGE_SIZE
from swathline.listings.text import get_first_line
from swathline.maps.shapes import get_shape_center
from swathline.web import local_times, units
from swathline.web.selection_urls import build_selection_url, build_year_url
from swathline.web.tank_amounts import format_tank_amount

environment = Environment(
    loader=PackageLoader("swathline.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    date=local_times.format_date,
    time=local_times.format_time,
    date_time=local_times.format_date_time,
    utc_offset=local_times.format_utc_offset,
    offset_minutes=local_times.get_utc_offset_minutes,
    calendar_date=local_times.format_calendar_date,
    first_line=get_first_line,
    amount=units.format_amount,
    larger_amount=units.format_larger_amount,
    duration=units.format_duration,
    rate=units.format_rate,
    tank_amount=format_tank_amount,
    total=units.format_total,
    number=units.format_number,
)
environment.globals.update(
    MAXIMUM_PAGE_SIZE=MAXIMUM_PAGE_SIZE,
    UNIT_SYSTEMS=units.UNIT_SYSTEMS,
    format_work_dates=local_times.format_work_dates,
    format_date_range=local_times.format_date_range,
    convert_foreign_total=convert_foreign_total,
    get_reentry_time=local_times.get_reentry_time,
    build_selection_url=build_selection_url,
    build_year_url=build_year_url,
    get_shape_center=get_shape_center,
)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request, template_name: str, values: Mapping[str, object], status: int = HTTPStatus.OK
) -> Response:
    return templates.TemplateResponse(request, template_name, dict(values), status)


def render_error_page(request: Request, error: ApiError) -> Response:
    values = {"status": error.status_code}
    return templates.TemplateResponse(
        request, "error.html", values, error.status_code, error.headers
    )
