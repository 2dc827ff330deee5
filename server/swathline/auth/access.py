"""Accounts and their revocable JWT access tokens."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from swathline.auth.models import AccessGrant, SignInToken, User
from swathline.auth.schemas import SignInResult
from swathline.context import AppContext, Context
from swathline.errors import ApiError
from swathline.live.notifications import publish_change

JWT_ALGORITHM = "HS256"

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


@dataclass(frozen=True)
class Identity:
    user: User
    grant_id: UUID


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The access token is missing, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


class AccountDeletedError(ApiError):
    """Reports to a device that the account's jobs, documents and links no longer exist."""

    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "account_deleted",
            "The account of the access token was deleted.",
            {"WWW-Authenticate": "Bearer"},
        )


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def grant_access(
    context: Context, session: Session, email: str, lifetime: timedelta
) -> SignInResult:
    """Issue an access token, creating the account at its first sign-in."""
    now = context.clock.get_time()
    user_id = session.scalars(
        insert(User)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).one()
    grant = AccessGrant(user_id=user_id, expires_at=now + lifetime)
    session.add(grant)
    session.flush()
    claims = {"sub": str(user_id), "jti": str(grant.id), "exp": grant.expires_at}
    access_token = jwt.encode(claims, load_signing_key(context), JWT_ALGORITHM)
    return SignInResult(user_id=user_id, email=email, access_token=access_token)


def decode_claims(context: Context, access_token: str) -> dict[str, Any] | None:
    try:
        return jwt.decode(
            access_token,
            load_signing_key(context),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti", "sub"]},
        )
    except jwt.InvalidTokenError:
        return None


def find_identity(context: Context, access_token: str) -> Identity | None:
    claims = decode_claims(context, access_token)
    if claims is None:
        return None
    grant_id = UUID(claims["jti"])
    with context.database.begin() as session:
        user = session.scalar(
            select(User)
            .join(AccessGrant)
            .where(AccessGrant.id == grant_id, AccessGrant.expires_at > context.clock.get_time())
        )
    return Identity(user, grant_id) if user else None


def is_account_deleted(context: Context, access_token: str) -> bool:
    claims = decode_claims(context, access_token)
    if claims is None:
        return False
    with context.database.begin() as session:
        return session.get(User, UUID(claims["sub"])) is None


def revoke_access(context: Context, identity: Identity) -> None:
    with context.database.begin() as session:
        session.execute(delete(AccessGrant).where(AccessGrant.id == identity.grant_id))
        publish_change(session, identity.user.id)


def delete_user(context: Context, user: User) -> None:
    """Delete the account and its unused links; foreign keys cascade to all its other rows."""
    with context.database.begin() as session:
        session.execute(delete(SignInToken).where(SignInToken.email == user.email))
        session.execute(delete(User).where(User.id == user.id))
        publish_change(session, user.id)


def require_identity(
    context: AppContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Identity:
    access_token = credentials.credentials if credentials else ""
    if identity := find_identity(context, access_token):
        return identity
    raise AccountDeletedError if is_account_deleted(context, access_token) else UnauthorizedError


BearerIdentity = Annotated[Identity, Depends(require_identity)]
