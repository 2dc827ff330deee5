"""Order jobs by their last day of work"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("jobs", sa.Column("worked_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE jobs SET worked_at ="
        " coalesce((summary -> 'days' -> -1 ->> 'startedAt')::timestamptz, created_at)"
    )
    op.alter_column("jobs", "worked_at", nullable=False)
    op.create_index("ix_jobs_work_order", "jobs", ["user_id", "worked_at", "id"])


def downgrade() -> None:
    op.drop_index("ix_jobs_work_order", table_name="jobs")
    op.drop_column("jobs", "worked_at")
