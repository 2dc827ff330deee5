"""The browser's sign-in cookie and its protection against cross-site requests."""

import secrets
from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Form, Request, Response
from fastapi.requests import HTTPConnection

from swathline.auth.access import Identity, find_identity
from swathline.context import AppContext, Context
from swathline.errors import ApiError
from swathline.web.rendering import render_page

ACCESS_COOKIE = "swathline_access"
CSRF_COOKIE = "swathline_csrf"
BROWSER_ACCESS_LIFETIME = timedelta(days=30)


def is_https(context: Context) -> bool:
    return context.settings.public_url.scheme == "https"


def get_cookie_key(context: Context, name: str) -> str:
    # Browsers let no other host, such as a sibling subdomain, set a cookie with this prefix.
    return f"__Host-{name}" if is_https(context) else name


def read_cookie(context: Context, connection: HTTPConnection, name: str) -> str:
    return connection.cookies.get(get_cookie_key(context, name), "")


def write_cookie(
    context: Context,
    response: Response,
    name: str,
    value: str,
    lifetime: timedelta = BROWSER_ACCESS_LIFETIME,
) -> None:
    response.set_cookie(
        get_cookie_key(context, name),
        value,
        max_age=int(lifetime.total_seconds()),
        secure=is_https(context),
        httponly=True,
        samesite="lax",
    )


def render_form_page(
    context: Context,
    request: Request,
    template_name: str,
    values: Mapping[str, object],
    status: int = HTTPStatus.OK,
) -> Response:
    """Render a page whose forms carry the token of the CSRF cookie."""
    csrf_token = read_cookie(context, request, CSRF_COOKIE) or secrets.token_urlsafe(32)
    response = render_page(request, template_name, {**values, "csrf_token": csrf_token}, status)
    write_cookie(context, response, CSRF_COOKIE, csrf_token)
    return response


async def check_csrf_token(
    context: AppContext, request: Request, csrf_token: Annotated[str, Form()] = ""
) -> None:
    expected_token = read_cookie(context, request, CSRF_COOKIE)
    if not csrf_token or not secrets.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise ApiError(
            HTTPStatus.FORBIDDEN, "invalid_csrf_token", "csrf_token does not match its cookie."
        )


def find_browser_identity(context: AppContext, connection: HTTPConnection) -> Identity | None:
    return find_identity(context, read_cookie(context, connection, ACCESS_COOKIE))


BrowserIdentity = Annotated[Identity | None, Depends(find_browser_identity)]
