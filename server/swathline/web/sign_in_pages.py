"""Every POST answers with a redirect, so that Reload and Back never submit a form again."""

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
from swathline.web.sign_in_state import (
    ReturnPath,
    build_step_url,
    read_typed_email,
    write_typed_email,
)

FormText = Annotated[str, Form()]

page_router = APIRouter()
form_router = APIRouter(dependencies=[Depends(check_csrf_token)])


@page_router.get("/")
def show_sign_in(
    request: Request,
    context: AppContext,
    identity: BrowserIdentity,
    return_path: ReturnPath,
    error: str = "",
) -> Response:
    if identity:
        return build_redirect(return_path)
    return render_step(context, request, "sign_in.html", return_path, error)


@form_router.post("/")
def submit_email(
    context: AppContext,
    client_address: ClientAddress,
    return_path: ReturnPath,
    email: FormText = "",
) -> Response:
    try:
        email = EmailAddress(email=email).email
        link_query = {"target": "browser", "next": return_path}
        sign_in.request_sign_in(context, email, client_address, link_query)
        response = build_redirect(build_step_url("/sign-in/code", return_path))
    except (ValidationError, ApiError) as error:
        response = build_redirect(build_step_url("/", return_path, get_error_code(error)))
    write_typed_email(context, response, email)
    return response


@page_router.get("/sign-in/code")
def show_code_form(
    request: Request,
    context: AppContext,
    identity: BrowserIdentity,
    return_path: ReturnPath,
    error: str = "",
) -> Response:
    if identity or not read_typed_email(context, request):
        return build_redirect(build_step_url("/", return_path))
    return render_step(context, request, "code.html", return_path, error)


@form_router.post("/sign-in/code")
def submit_code(
    context: AppContext,
    client_address: ClientAddress,
    return_path: ReturnPath,
    email: FormText = "",
    code: FormText = "",
) -> Response:
    try:
        credentials = CodeCredentials(email=email, code=code)
        return sign_in_browser(context, credentials, client_address, return_path)
    except (ValidationError, ApiError) as error:
        url = build_step_url("/sign-in/code", return_path, get_error_code(error))
    response = build_redirect(url)
    write_typed_email(context, response, email)
    return response


@page_router.get("/sign-in/link")
def show_link(
    request: Request,
    context: AppContext,
    return_path: ReturnPath,
    token: str = "",
    target: str = "",
) -> Response:
    """Consumes nothing, because mail scanners fetch links."""
    try:
        email = sign_in.inspect_link(context, LinkCredentials(token=token))
    except (ValidationError, sign_in.InvalidCredentialsError):
        values = {"sign_in_url": build_step_url("/", return_path)}
        return render_page(request, "expired_link.html", values, HTTPStatus.BAD_REQUEST)
    link_values = {
        "email": email,
        "token": token,
        "app_link": context.settings.app_link_prefix + token,
        "is_for_browser": target == "browser",
        "submit_url": build_step_url("/sign-in/link", return_path),
    }
    return render_form_page(context, request, "link.html", link_values)


@form_router.post("/sign-in/link")
def submit_link(
    context: AppContext,
    client_address: ClientAddress,
    return_path: ReturnPath,
    token: FormText = "",
) -> Response:
    try:
        return sign_in_browser(context, LinkCredentials(token=token), client_address, return_path)
    except (ValidationError, sign_in.InvalidCredentialsError):
        # Without a token, this page says that the link has expired.
        return build_redirect(build_step_url("/sign-in/link", return_path))


@form_router.post("/sign-out")
def sign_out_browser(context: AppContext, identity: BrowserIdentity) -> Response:
    if identity:
        revoke_access(context, identity)
    response = build_redirect("/")
    cookies.write_cookie(context, response, cookies.ACCESS_COOKIE, "", lifetime=timedelta(0))
    return response


def sign_in_browser(
    context: Context,
    credentials: LinkCredentials | CodeCredentials,
    client_address: str,
    return_path: str,
) -> Response:
    result = sign_in.complete_sign_in(
        context, credentials, client_address, cookies.BROWSER_ACCESS_LIFETIME
    )
    response = build_redirect(return_path)
    cookies.write_cookie(context, response, cookies.ACCESS_COOKIE, result.access_token)
    write_typed_email(context, response, "")
    return response


def render_step(
    context: Context, request: Request, template_name: str, return_path: str, error_code: str
) -> Response:
    values = {
        "email": read_typed_email(context, request),
        "error_code": error_code,
        "sign_in_url": build_step_url("/", return_path),
        "code_url": build_step_url("/sign-in/code", return_path),
    }
    return render_form_page(context, request, template_name, values)


def build_redirect(url: str) -> Response:
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def get_error_code(error: ValidationError | ApiError) -> str:
    return error.body.code if isinstance(error, ApiError) else "invalid_request"
