from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from swathline.database import Base


class StoredJob(Base):
    """One row a job. The JSON columns hold the API's representation."""

    __tablename__ = "jobs"
    __table_args__ = (Index("ix_jobs_list_order", "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int]
    content_hash: Mapped[bytes]
    created_at: Mapped[datetime]
    uploaded_at: Mapped[datetime]
    upload_id: Mapped[str | None]
    share_token: Mapped[str | None] = mapped_column(unique=True)
    details: Mapped[dict[str, Any]] = mapped_column(JSON)
    thumbnail_path: Mapped[str]

    # Loaded only on request, so that lists and ownership checks stay small.
    summary: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    pass_details: Mapped[list[dict[str, Any]]] = mapped_column(JSON, deferred=True)
    outline_gzip: Mapped[bytes] = mapped_column(deferred=True)
    passes_gzip: Mapped[bytes] = mapped_column(deferred=True)
