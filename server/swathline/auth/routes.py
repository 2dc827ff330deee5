from datetime import timedelta

from fastapi import APIRouter, Response

from swathline.auth import access, sign_in
from swathline.auth.access import BearerIdentity
from swathline.auth.schemas import CodeCredentials, EmailAddress, LinkCredentials, SignInResult
from swathline.context import AppContext
from swathline.errors import describe_errors
from swathline.rate_limits.service import ClientAddress

ACCESS_LIFETIME = timedelta(days=180)

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/request",
    status_code=202,
    response_class=Response,
    responses=describe_errors(400, 413, 422, 429),
)
def request_sign_in(body: EmailAddress, context: AppContext, client_address: ClientAddress) -> None:
    """Mails a sign-in link and a six-digit code, valid once for 15 minutes."""
    sign_in.request_sign_in(context, body.email, client_address)


@router.post("/auth/inspect", responses=describe_errors(400, 413, 422))
def inspect_link(credentials: LinkCredentials, context: AppContext) -> EmailAddress:
    """Returns the address that a link signs in, without consuming the link."""
    return EmailAddress(email=sign_in.inspect_link(context, credentials))


@router.post("/auth/verify", responses=describe_errors(400, 413, 422, 429))
def verify_sign_in(
    credentials: LinkCredentials | CodeCredentials,
    context: AppContext,
    client_address: ClientAddress,
) -> SignInResult:
    """Exchanges a link token or a code for an access token that lasts 180 days."""
    return sign_in.complete_sign_in(context, credentials, client_address, ACCESS_LIFETIME)


@router.post("/auth/logout", status_code=204, responses=describe_errors(401))
def sign_out(context: AppContext, identity: BearerIdentity) -> None:
    """Revokes the access token of this request."""
    access.revoke_access(context, identity)


@router.delete("/account", status_code=204, responses=describe_errors(401))
def delete_account(context: AppContext, identity: BearerIdentity) -> None:
    """Deletes the account with its jobs, documents, share links and access tokens."""
    access.delete_user(context, identity.user)
