from alembic import context
from alembic.runtime.migration import MigrationInfo
from sqlalchemy import create_engine

from swathline.database import CONNECT_TIMEOUT_S, parse_database_url
from swathline.listings.backfill import backfill_field_listings, backfill_job_listings
from swathline.models import metadata
from swathline.settings import DatabaseSettings


def backfill_listings(step: MigrationInfo, **_: object) -> None:
    """The application's code runs only on the schema that it is written for, the latest."""
    if step.is_upgrade and step.is_migration and step.up_revision_id == context.get_head_revision():
        backfill_job_listings(context.get_bind())
        backfill_field_listings(context.get_bind())


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
# A migration may run for longer than the timeouts of `create_database_engine`.
engine = create_engine(
    parse_database_url(database_url), connect_args={"connect_timeout": CONNECT_TIMEOUT_S}
)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=metadata, on_version_apply=backfill_listings
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
