from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response

from swathline.auth.unit_system import set_unit_system
from swathline.context import AppContext
from swathline.schemas import UnitSystemName
from swathline.web.cookies import BrowserIdentity, check_csrf_token
from swathline.web.sign_in_pages import build_redirect
from swathline.web.sign_in_state import ReturnPath

router = APIRouter(dependencies=[Depends(check_csrf_token)])


@router.post("/units")
def change_unit_system(
    context: AppContext,
    identity: BrowserIdentity,
    return_path: ReturnPath,
    units: Annotated[UnitSystemName, Form()],
) -> Response:
    """A browser that is signed out changes nothing, and `return_path` sends it to sign-in."""
    if identity:
        set_unit_system(context, identity.user.id, units)
    return build_redirect(return_path)
