"""Add the listings of jobs and fields, and the account's unit system"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"

JOB_TEXT_COLUMNS = (
    "name",
    "implement_type",
    "width_unit",
    "field_name",
    "customer",
    "customer_key",
    "operator",
    "operator_key",
)


def create_job_listings() -> None:
    op.create_table(
        "job_listings",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reentry_at", sa.DateTime(timezone=True)),
        sa.Column("has_missing_interval", sa.Boolean(), nullable=False),
        sa.Column("is_entered", sa.Boolean(), nullable=False),
        sa.Column("field_id", sa.Uuid()),
        sa.Column("field_area_m2", sa.Double()),
        sa.Column("area_m2", sa.Double()),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        *(sa.Column(name, sa.String(), nullable=False) for name in JOB_TEXT_COLUMNS),
        sa.Column("day_dates", ARRAY(sa.Date()), nullable=False),
        sa.Column("day_areas_m2", ARRAY(sa.Double()), nullable=False),
        sa.Column("day_shares", ARRAY(sa.Double()), nullable=False),
        sa.Column("product_names", ARRAY(sa.String()), nullable=False),
        sa.Column("product_keys", ARRAY(sa.String()), nullable=False),
        sa.Column("product_amounts", ARRAY(sa.Double()), nullable=False),
        sa.Column("product_units", ARRAY(sa.String()), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("shape", sa.JSON(none_as_null=True)),
        sa.ForeignKeyConstraint(["user_id", "id"], ["jobs.user_id", "jobs.id"], ondelete="CASCADE"),
    )
    op.create_index(
        "ix_job_listings_date_order", "job_listings", ["user_id", "last_date", "ended_at", "id"]
    )
    op.create_index("ix_job_listings_field", "job_listings", ["user_id", "field_id"])
    op.create_index("ix_job_listings_customer", "job_listings", ["user_id", "customer_key"])
    op.create_index("ix_job_listings_reentry", "job_listings", ["user_id", "reentry_at"])


def create_field_listings() -> None:
    op.create_table(
        "field_listings",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(), server_default="field", nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("customer", sa.String(), nullable=False),
        sa.Column("area_m2", sa.Double(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("shape", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "id", "kind"],
            ["documents.user_id", "documents.id", "documents.kind"],
            ondelete="CASCADE",
        ),
    )


def upgrade() -> None:
    op.add_column("users", sa.Column("unit_system", sa.String()))
    # env.py fills both tables after the last migration.
    create_job_listings()
    create_field_listings()
    op.drop_index("ix_jobs_work_order", table_name="jobs")
    op.drop_column("jobs", "worked_at")


def downgrade() -> None:
    op.add_column("jobs", sa.Column("worked_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE jobs SET worked_at ="
        " coalesce((summary -> 'days' -> -1 ->> 'startedAt')::timestamptz, created_at)"
    )
    op.alter_column("jobs", "worked_at", nullable=False)
    op.create_index("ix_jobs_work_order", "jobs", ["user_id", "worked_at", "id"])
    op.drop_table("field_listings")
    op.drop_table("job_listings")
    op.drop_column("users", "unit_system")
