"""Issues and consumes the single-use link and code of a sign-in mail."""

import secrets
from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import urlencode

from sqlalchemy import ColumnElement, delete, select

from swathline.auth.access import grant_access
from swathline.auth.models import SignInToken
from swathline.auth.schemas import CodeCredentials, LinkCredentials, SignInResult
from swathline.context import Context
from swathline.errors import ApiError
from swathline.hashing import compute_keyed_hash
from swathline.mail.message import SIGN_IN_LIFETIME, SignInMail
from swathline.rate_limits.service import RateLimit, enforce_rate_limit

CODE_LENGTH = 6
EMAIL_REQUEST_LIMITS = (
    RateLimit("mail", 5, timedelta(minutes=15)),
    RateLimit("daily_mail", 20, timedelta(days=1)),
)
EMAIL_CODE_LIMITS = (
    RateLimit("code_attempt", 5, timedelta(minutes=15)),
    RateLimit("daily_code_attempt", 20, timedelta(days=1)),
)


class InvalidCredentialsError(ApiError):
    """Not a 401, which the app takes as the end of its current session."""

    def __init__(self, credentials: LinkCredentials | CodeCredentials) -> None:
        kind = "link" if isinstance(credentials, LinkCredentials) else "code"
        super().__init__(
            HTTPStatus.BAD_REQUEST, f"invalid_{kind}", f"The {kind} is unknown, used or expired."
        )


def request_sign_in(
    context: Context, email: str, client_address: str, link_query: Mapping[str, str] | None = None
) -> None:
    """Mail a link and a code. Accounts are not read, so the response cannot reveal one."""
    enforce_client_limit(context, "client_mail", client_address)
    for limit in EMAIL_REQUEST_LIMITS:
        enforce_rate_limit(context, limit, email)

    token = secrets.token_urlsafe(32)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    with context.database.begin() as session:
        session.add(
            SignInToken(
                token_hash=hash_token(context, token),
                code_hash=hash_code(context, email, code),
                email=email,
                expires_at=context.clock.get_time() + SIGN_IN_LIFETIME,
            )
        )
    query = {"token": token, **(link_query or {})}
    link = context.settings.build_url(f"/sign-in/link?{urlencode(query)}")
    context.mailer.send_sign_in_mail(SignInMail(recipient=email, link=link, code=code))


def inspect_link(context: Context, credentials: LinkCredentials) -> str:
    """Return the address that a link signs in, without consuming the link."""
    with context.database.begin() as session:
        email = session.scalar(select(SignInToken.email).where(match_token(context, credentials)))
    if email is None:
        raise InvalidCredentialsError(credentials)
    return email


def complete_sign_in(
    context: Context,
    credentials: LinkCredentials | CodeCredentials,
    client_address: str,
    access_lifetime: timedelta,
) -> SignInResult:
    # A link token cannot be guessed, so an owner whose code attempts are used up can still
    # sign in with the link.
    if isinstance(credentials, CodeCredentials):
        enforce_client_limit(context, "client_code_attempt", client_address)
        for limit in EMAIL_CODE_LIMITS:
            enforce_rate_limit(context, limit, credentials.email)

    with context.database.begin() as session:
        email = session.scalar(
            delete(SignInToken)
            .where(match_token(context, credentials))
            .returning(SignInToken.email)
        )
        if email is None:
            raise InvalidCredentialsError(credentials)
        return grant_access(context, session, email, access_lifetime)


def match_token(
    context: Context, credentials: LinkCredentials | CodeCredentials
) -> ColumnElement[bool]:
    is_current = SignInToken.expires_at > context.clock.get_time()
    if isinstance(credentials, LinkCredentials):
        return is_current & (SignInToken.token_hash == hash_token(context, credentials.token))
    code_hash = hash_code(context, credentials.email, credentials.code)
    return (
        is_current & (SignInToken.email == credentials.email) & (SignInToken.code_hash == code_hash)
    )


def enforce_client_limit(context: Context, name: str, client_address: str) -> None:
    limit = RateLimit(name, context.settings.sign_ins_per_client_hour, timedelta(hours=1))
    enforce_rate_limit(context, limit, client_address)


def hash_token(context: Context, token: str) -> bytes:
    return compute_keyed_hash(context.settings.secret_key, "sign_in_token", token)


def hash_code(context: Context, email: str, code: str) -> bytes:
    return compute_keyed_hash(context.settings.secret_key, "sign_in_code", f"{email}:{code}")
