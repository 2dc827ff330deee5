"""Narrow rows, derived from each job and field when it is stored, that lists filter and sum."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import JSON, Date, Double, ForeignKeyConstraint, Index, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from swathline.database import Base
from swathline.maps.shapes import MapShape


class JobListing(Base):
    """Absent text is empty. A `_key` column holds the form in which names are compared."""

    __tablename__ = "job_listings"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "id"], ["jobs.user_id", "jobs.id"], ondelete="CASCADE"),
        Index("ix_job_listings_date_order", "user_id", "last_date", "ended_at", "id"),
        Index("ix_job_listings_field", "user_id", "field_id"),
        Index("ix_job_listings_customer", "user_id", "customer_key"),
        Index("ix_job_listings_reentry", "user_id", "reentry_at"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The end of the work or, without any, the job's creation.
    ended_at: Mapped[datetime]
    reentry_at: Mapped[datetime | None]
    has_missing_interval: Mapped[bool]
    is_entered: Mapped[bool]
    field_id: Mapped[UUID | None]
    field_area_m2: Mapped[float | None] = mapped_column(Double)
    # Null when it could not be calculated.
    area_m2: Mapped[float | None] = mapped_column(Double)
    first_date: Mapped[date]
    last_date: Mapped[date]

    name: Mapped[str]
    # Compared by code point, whatever the database's locale.
    name_sort_key: Mapped[str] = mapped_column(String(collation="C"))
    implement_type: Mapped[str]
    width_unit: Mapped[str]
    field_name: Mapped[str]
    customer: Mapped[str]
    customer_key: Mapped[str]
    operator: Mapped[str]
    operator_key: Mapped[str]

    # One element for each local day of work. With arrays, no list query needs a join.
    day_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    day_areas_m2: Mapped[list[float]] = mapped_column(ARRAY(Double))
    # Each day's share of the applied area, and thus of the product amounts.
    day_shares: Mapped[list[float]] = mapped_column(ARRAY(Double))

    # One element for each product. An unknown amount is null, and has an empty unit.
    product_names: Mapped[list[str]] = mapped_column(ARRAY(String))
    product_keys: Mapped[list[str]] = mapped_column(ARRAY(String))
    product_amounts: Mapped[list[float | None]] = mapped_column(ARRAY(Double))
    product_units: Mapped[list[str]] = mapped_column(ARRAY(String))

    search_text: Mapped[str]
    # The job's copy of its field's boundary or, without one, its covered ground.
    shape: Mapped[MapShape | None] = mapped_column(JSON(none_as_null=True))


class FieldListing(Base):
    __tablename__ = "field_listings"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "id", "kind"],
            ["documents.user_id", "documents.id", "documents.kind"],
            ondelete="CASCADE",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(server_default="field")
    name: Mapped[str]
    customer: Mapped[str]
    area_m2: Mapped[float] = mapped_column(Double)
    shape: Mapped[MapShape] = mapped_column(JSON)
