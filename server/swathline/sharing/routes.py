from uuid import UUID

from fastapi import APIRouter

from swathline.auth.access import BearerIdentity
from swathline.context import AppContext
from swathline.errors import describe_errors
from swathline.jobs.serialization import build_share_url
from swathline.schemas import ApiModel
from swathline.sharing import service

router = APIRouter(tags=["sharing"], responses=describe_errors(401, 404, 422))


class ShareLink(ApiModel):
    token: str
    url: str


@router.post("/jobs/{id}/share")
def share_job(id: UUID, context: AppContext, identity: BearerIdentity) -> ShareLink:
    """Returns the job's read-only link, which stays the same until it is revoked."""
    token = service.share_job(context, identity.user.id, id)
    return ShareLink(token=token, url=build_share_url(context.settings, token))


@router.delete("/jobs/{id}/share", status_code=204)
def revoke_share_link(id: UUID, context: AppContext, identity: BearerIdentity) -> None:
    """Revokes the job's link; succeeds too when the job has none."""
    service.revoke_share_token(context, identity.user.id, id)
