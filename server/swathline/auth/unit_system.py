"""The one unit system in which an account's web pages and shared links are shown."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import func, select, update

from swathline.auth.access import BearerIdentity
from swathline.auth.models import User
from swathline.context import AppContext, Context
from swathline.listings.models import JobListing
from swathline.schemas import UnitSystemName
from swathline.sync.writes import lock_account

UnitsParameter = Annotated[
    UnitSystemName | None,
    Query(description="The app's setting. It becomes the account's if the account has none."),
]


def initialize_unit_system(
    context: AppContext, identity: BearerIdentity, units: UnitsParameter = None
) -> None:
    if units and identity.user.unit_system is None:
        with context.database.begin() as session:
            session.execute(
                update(User)
                .where(User.id == identity.user.id, User.unit_system.is_(None))
                .values(unit_system=units)
            )


INITIALIZE_UNIT_SYSTEM = Depends(initialize_unit_system)


def set_unit_system(context: Context, user_id: UUID, name: UnitSystemName) -> None:
    with lock_account(context, user_id) as writer:
        writer.user.unit_system = name
        # Updates the account's open pages.
        writer.allocate_revision()


def read_unit_system(context: Context, user_id: UUID) -> UnitSystemName:
    """An account that has none yet follows the width unit of most of its jobs."""
    with context.database.begin() as session:
        if name := session.scalar(select(User.unit_system).where(User.id == user_id)):
            return name
        width_unit = session.scalar(
            select(func.mode().within_group(JobListing.width_unit)).where(
                JobListing.user_id == user_id
            )
        )
    return "hectares" if width_unit == "m" else "acres"
