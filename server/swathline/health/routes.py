from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from swathline.context import AppContext
from swathline.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(context: AppContext) -> Health:
    """Succeeds when this worker can query the database."""
    with context.database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
