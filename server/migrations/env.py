from alembic import context
from sqlalchemy import create_engine

from swathline.database import CONNECT_TIMEOUT_S, parse_database_url
from swathline.models import metadata
from swathline.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
# A migration may run for longer than the timeouts of `create_database_engine`.
engine = create_engine(
    parse_database_url(database_url), connect_args={"connect_timeout": CONNECT_TIMEOUT_S}
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
