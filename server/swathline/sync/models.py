from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, synonym

from swathline.database import Base

JOB_KIND = "job"


class StoredItem(Base):
    """The columns that jobs and small documents share."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # The account's revision at the last change of the content.
    revision: Mapped[int]
    # The position in the change feed. Unlike `revision`, it also rises when a job's link changes.
    change_revision: Mapped[int]
    format_version: Mapped[int]
    content_hash: Mapped[bytes]
    size_bytes: Mapped[int]
    uploaded_at: Mapped[datetime]
    upload_id: Mapped[str | None]


class StoredTombstone(Base):
    """A deleted job or document. It holds none of the content."""

    __tablename__ = "tombstones"
    __table_args__ = (Index("ix_tombstones_feed_order", "user_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    change_revision: Mapped[int] = synonym("revision")
    deleted_at: Mapped[datetime]
