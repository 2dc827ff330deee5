"""What sign-in carries across its redirects: the requested page and the typed address."""

import re
from datetime import timedelta
from typing import Annotated
from urllib.parse import quote, unquote, urlencode

from fastapi import Depends, Query, Request, Response

from swathline.context import Context
from swathline.web.cookies import read_cookie, write_cookie

DEFAULT_RETURN_PATH = "/backups"
# Browsers read "//host" and "/\host" as another site, also with a tab or newline in between.
RETURN_PATH_PATTERN = re.compile(r"(/[\w-][\w.-]*)+(\?[\w.~%=&+*,:-]*)?", re.ASCII)
MAXIMUM_RETURN_PATH_LENGTH = 1000

# A cookie keeps the address out of the browser's history and the proxy's log.
EMAIL_COOKIE = "swathline_email"
EMAIL_COOKIE_LIFETIME = timedelta(hours=1)
MAXIMUM_EMAIL_LENGTH = 254


def check_return_path(path: Annotated[str, Query(alias="next")] = "") -> str:
    """Return `path` if it is on this site, and the job list otherwise."""
    is_valid = len(path) <= MAXIMUM_RETURN_PATH_LENGTH and RETURN_PATH_PATTERN.fullmatch(path)
    return path if is_valid else DEFAULT_RETURN_PATH


ReturnPath = Annotated[str, Depends(check_return_path)]


def build_step_url(step_path: str, return_path: str, error_code: str | None = None) -> str:
    query = {} if return_path == DEFAULT_RETURN_PATH else {"next": return_path}
    if error_code:
        query["error"] = error_code
    return f"{step_path}?{urlencode(query)}" if query else step_path


def get_requested_path(request: Request) -> str:
    query = urlencode(request.query_params.multi_items())
    return check_return_path(f"{request.url.path}?{query}" if query else request.url.path)


def build_sign_in_url(request: Request) -> str:
    """Return the URL of a sign-in that ends at the page of `request`."""
    return build_step_url("/", get_requested_path(request))


def read_typed_email(context: Context, request: Request) -> str:
    return unquote(read_cookie(context, request, EMAIL_COOKIE))


def write_typed_email(context: Context, response: Response, email: str) -> None:
    """An empty `email` removes the cookie."""
    value = quote(email[:MAXIMUM_EMAIL_LENGTH], safe="")
    lifetime = EMAIL_COOKIE_LIFETIME if email else timedelta(0)
    write_cookie(context, response, EMAIL_COOKIE, value, lifetime)
