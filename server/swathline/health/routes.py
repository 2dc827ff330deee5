from typing import Literal

from fastapi import APIRouter

from swathline.context import AppContext
from swathline.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(context: AppContext) -> Health:
    """Succeeds when this worker can reach the database."""
    with context.database.begin() as session:
        # Checking out a connection pings the database, or connects to it, in one round trip.
        session.connection()
    return Health(status="ok")
