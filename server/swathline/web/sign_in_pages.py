from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from swathline.auth import sign_in
from swathline.auth.access import revoke_access
from swathline.auth.schemas import CodeCredentials, EmailAddress, LinkCredentials
from swathline.context import AppContext, Context
from swathline.errors import ApiError
from swathline.rate_limits.service import ClientAddress
from swathline.web import cookies
from swathline.web.cookies import BrowserIdentity, check_csrf_token, render_form_page
from swathline.web.rendering import render_page

FormText = Annotated[str, Form()]

page_router = APIRouter()
form_router = APIRouter(dependencies=[Depends(check_csrf_token)])


@page_router.get("/")
def show_sign_in(request: Request, context: AppContext, identity: BrowserIdentity) -> Response:
    if identity:
        return RedirectResponse("/backups", HTTPStatus.SEE_OTHER)
    return render_form_page(context, request, "sign_in.html", {"email": "", "error_code": None})


@form_router.post("/")
def submit_email(
    request: Request, context: AppContext, client_address: ClientAddress, email: FormText = ""
) -> Response:
    try:
        address = EmailAddress(email=email).email
        sign_in.request_sign_in(context, address, client_address, is_for_browser=True)
    except (ValidationError, ApiError) as error:
        return render_form_error(context, request, "sign_in.html", email, error)
    return render_form_page(context, request, "code.html", {"email": address, "error_code": None})


@form_router.post("/sign-in/code")
def submit_code(
    request: Request,
    context: AppContext,
    client_address: ClientAddress,
    email: FormText = "",
    code: FormText = "",
) -> Response:
    try:
        return sign_in_browser(context, CodeCredentials(email=email, code=code), client_address)
    except (ValidationError, ApiError) as error:
        return render_form_error(context, request, "code.html", email, error)


@page_router.get("/sign-in/link")
def show_link(request: Request, context: AppContext, token: str = "", target: str = "") -> Response:
    """Consumes nothing, because mail scanners fetch links."""
    try:
        email = sign_in.inspect_link(context, LinkCredentials(token=token))
    except (ValidationError, sign_in.InvalidCredentialsError):
        return render_expired_link(request)
    values = {
        "email": email,
        "token": token,
        "app_link": context.settings.app_link_prefix + token,
        "is_for_browser": target == "browser",
    }
    return render_form_page(context, request, "link.html", values)


@form_router.post("/sign-in/link")
def submit_link(
    request: Request, context: AppContext, client_address: ClientAddress, token: FormText = ""
) -> Response:
    try:
        return sign_in_browser(context, LinkCredentials(token=token), client_address)
    except (ValidationError, sign_in.InvalidCredentialsError):
        return render_expired_link(request)


@form_router.post("/sign-out")
def sign_out_browser(context: AppContext, identity: BrowserIdentity) -> Response:
    if identity:
        revoke_access(context, identity)
    response = RedirectResponse("/", HTTPStatus.SEE_OTHER)
    cookies.write_cookie(context, response, cookies.ACCESS_COOKIE, "", lifetime=timedelta(0))
    return response


def sign_in_browser(
    context: Context, credentials: LinkCredentials | CodeCredentials, client_address: str
) -> Response:
    result = sign_in.complete_sign_in(
        context, credentials, client_address, cookies.BROWSER_ACCESS_LIFETIME
    )
    response = RedirectResponse("/backups", HTTPStatus.SEE_OTHER)
    cookies.write_cookie(context, response, cookies.ACCESS_COOKIE, result.access_token)
    return response


def render_form_error(
    context: Context,
    request: Request,
    template_name: str,
    email: str,
    error: ValidationError | ApiError,
) -> Response:
    error_code, status = (
        (error.body.code, error.status_code)
        if isinstance(error, ApiError)
        else ("invalid_request", HTTPStatus.UNPROCESSABLE_ENTITY)
    )
    values = {"email": email, "error_code": error_code}
    return render_form_page(context, request, template_name, values, status)


def render_expired_link(request: Request) -> Response:
    return render_page(request, "expired_link.html", {}, HTTPStatus.BAD_REQUEST)
