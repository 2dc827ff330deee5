"""Add the sort key of a job's name, and drop the search text of fields"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # env.py builds the listings again after the last migration.
    op.execute("DELETE FROM job_listings")
    op.add_column(
        "job_listings", sa.Column("name_sort_key", sa.String(collation="C"), nullable=False)
    )
    op.drop_column("field_listings", "search_text")


def downgrade() -> None:
    op.add_column("field_listings", sa.Column("search_text", sa.String()))
    op.execute("UPDATE field_listings SET search_text = lower(name)")
    op.alter_column("field_listings", "search_text", nullable=False)
    op.drop_column("job_listings", "name_sort_key")
