"""What every page of a signed-in browser shares."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request, Response

from swathline.auth.models import User
from swathline.auth.unit_system import read_unit_system
from swathline.context import Context
from swathline.errors import ApiError
from swathline.web.cookies import BrowserIdentity, render_form_page
from swathline.web.sign_in_state import build_sign_in_url, build_step_url, get_requested_path
from swathline.web.units import UNIT_SYSTEMS, UnitSystem


async def require_owner(request: Request, identity: BrowserIdentity) -> User:
    if identity is None:
        location = build_sign_in_url(request)
        raise ApiError(
            HTTPStatus.SEE_OTHER, "unauthorized", "Sign in first.", {"Location": location}
        )
    return identity.user


Owner = Annotated[User, Depends(require_owner)]


def read_owner_units(context: Context, owner: User) -> UnitSystem:
    return UNIT_SYSTEMS[owner.unit_system or read_unit_system(context, owner.id)]


def render_owner_page(
    context: Context,
    request: Request,
    owner: User,
    template_name: str,
    values: Mapping[str, object],
) -> Response:
    """Render a template that extends `owner_layout.html`; `values` includes `units`."""
    units_url = build_step_url("/units", get_requested_path(request))
    page_values = {**values, "owner": owner, "units_url": units_url}
    return render_form_page(context, request, template_name, page_values)
