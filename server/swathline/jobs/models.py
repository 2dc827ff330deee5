from datetime import datetime
from typing import Any

from sqlalchemy import JSON, Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from swathline.sync.models import StoredItem


class StoredJob(StoredItem):
    """One row a job. The JSON columns hold the API's representation."""

    __tablename__ = "jobs"
    __table_args__ = (
        Index("ix_jobs_list_order", "user_id", "created_at", "id"),
        Index("ix_jobs_feed_order", "user_id", "change_revision"),
    )

    # Copies of members of `details`, which the change feed does not load.
    name: Mapped[str]
    area_m2: Mapped[float] = mapped_column(Double)
    point_count: Mapped[int]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    finished_at: Mapped[datetime]

    share_token: Mapped[str | None] = mapped_column(unique=True)
    details: Mapped[dict[str, Any]] = mapped_column(JSON)
    thumbnail_path: Mapped[str]

    # Loaded only on request, so that lists and ownership checks stay small.
    summary: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    pass_details: Mapped[list[dict[str, Any]]] = mapped_column(JSON, deferred=True)
    outline_gzip: Mapped[bytes] = mapped_column(deferred=True)
    passes_gzip: Mapped[bytes] = mapped_column(deferred=True)
