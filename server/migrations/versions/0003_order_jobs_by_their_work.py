"""Order jobs by their last day of work, and redraw their thumbnails with holes"""

import gzip

import orjson
import sqlalchemy as sa
from alembic import op

from swathline.maps.thumbnail import build_thumbnail_path

revision = "0003"
down_revision = "0002"


def redraw_thumbnails() -> None:
    """Read one outline at a time, since each can take megabytes."""
    connection = op.get_bind()
    for key in connection.execute(sa.text("SELECT user_id, id FROM jobs")).mappings().all():
        outline_gzip = connection.scalar(
            sa.text("SELECT outline_gzip FROM jobs WHERE user_id = :user_id AND id = :id"),
            dict(key),
        )
        path = build_thumbnail_path(orjson.loads(gzip.decompress(outline_gzip))["covered"])
        connection.execute(
            sa.text("UPDATE jobs SET thumbnail_path = :path WHERE user_id = :user_id AND id = :id"),
            {**key, "path": path},
        )


def upgrade() -> None:
    op.add_column("jobs", sa.Column("worked_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE jobs SET worked_at ="
        " coalesce((summary -> 'days' -> -1 ->> 'startedAt')::timestamptz, created_at)"
    )
    op.alter_column("jobs", "worked_at", nullable=False)
    op.create_index("ix_jobs_work_order", "jobs", ["user_id", "worked_at", "id"])
    redraw_thumbnails()


def downgrade() -> None:
    op.drop_index("ix_jobs_work_order", table_name="jobs")
    op.drop_column("jobs", "worked_at")
