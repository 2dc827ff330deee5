"""Accounts and their revocable JWT access tokens."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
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


def find_identity(context: Context, access_token: str) -> Identity | None:
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(context),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
    except jwt.InvalidTokenError:
        return None
    grant_id = UUID(claims["jti"])
    with context.database.begin() as session:
        user = session.scalar(
            select(User)
            .join(AccessGrant)
            .where(AccessGrant.id == grant_id, AccessGrant.expires_at > context.clock.get_time())
        )
    return Identity(user, grant_id) if user else None


def revoke_access(context: Context, identity: Identity) -> None:
    with context.database.begin() as session:
        session.execute(delete(AccessGrant).where(AccessGrant.id == identity.grant_id))
        publish_change(session, identity.user.id)


def delete_user(context: Context, user: User) -> None:
    """Delete the account and its unused links; foreign keys cascade to jobs and grants."""
    with context.database.begin() as session:
        session.execute(delete(SignInToken).where(SignInToken.email == user.email))
        session.execute(delete(User).where(User.id == user.id))
        publish_change(session, user.id)


def require_identity(
    context: AppContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Identity:
    identity = find_identity(context, credentials.credentials) if credentials else None
    if identity is None:
        raise UnauthorizedError
    return identity


BearerIdentity = Annotated[Identity, Depends(require_identity)]
