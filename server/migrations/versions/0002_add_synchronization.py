"""Add the change feed, tombstones, small documents and the quota"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# Each new column of `jobs`, with the SQL expression that fills it.
JOB_COLUMNS: dict[str, tuple[sa.types.TypeEngine[Any], str]] = {
    "change_revision": (sa.Integer(), "revision"),
    "format_version": (sa.Integer(), "1"),
    "size_bytes": (
        sa.Integer(),
        "octet_length(details::text) + octet_length(summary::text)"
        " + octet_length(pass_details::text)"
        " + octet_length(outline_gzip) + octet_length(passes_gzip)",
    ),
    "name": (sa.String(), "details ->> 'name'"),
    "area_m2": (sa.Double(), "(details ->> 'areaM2')::double precision"),
    "point_count": (sa.Integer(), "(details ->> 'pointCount')::integer"),
    "updated_at": (sa.DateTime(timezone=True), "(details ->> 'updatedAt')::timestamptz"),
    "finished_at": (sa.DateTime(timezone=True), "(details ->> 'finishedAt')::timestamptz"),
}


def create_item_table(table_name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f(f"fk_{table_name}_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "kind", name=op.f(f"pk_{table_name}")),
    )


def upgrade() -> None:
    for name, (column_type, _) in JOB_COLUMNS.items():
        op.add_column("jobs", sa.Column(name, column_type))
    assignments = ", ".join(f"{name} = {value}" for name, (_, value) in JOB_COLUMNS.items())
    op.execute(f"UPDATE jobs SET {assignments}")
    for name in JOB_COLUMNS:
        op.alter_column("jobs", name, nullable=False)
    op.create_index("ix_jobs_feed_order", "jobs", ["user_id", "change_revision"])

    op.drop_column("users", "change_count")
    op.add_column("users", sa.Column("used_bytes", sa.BigInteger()))
    op.execute(
        "UPDATE users SET used_bytes ="
        " (SELECT coalesce(sum(size_bytes + 512), 0) FROM jobs WHERE user_id = users.id)"
    )
    op.alter_column("users", "used_bytes", nullable=False)

    create_item_table(
        "tombstones", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False)
    )
    op.create_index("ix_tombstones_feed_order", "tombstones", ["user_id", "revision"])
    create_item_table(
        "documents",
        sa.Column("change_revision", sa.Integer(), nullable=False),
        sa.Column("format_version", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("upload_id", sa.String(), nullable=True),
        sa.Column("content_json", sa.LargeBinary(), nullable=False),
    )
    op.create_index("ix_documents_feed_order", "documents", ["user_id", "change_revision"])


def downgrade() -> None:
    op.drop_table("documents")
    op.drop_table("tombstones")
    op.drop_column("users", "used_bytes")
    op.add_column(
        "users", sa.Column("change_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.drop_index("ix_jobs_feed_order", table_name="jobs")
    for name in JOB_COLUMNS:
        op.drop_column("jobs", name)
