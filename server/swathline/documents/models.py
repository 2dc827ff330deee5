from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from swathline.sync.models import StoredItem


class StoredDocument(StoredItem):
    """One row for each field, flag, guidance line, implement and mix."""

    __tablename__ = "documents"
    __table_args__ = (Index("ix_documents_feed_order", "user_id", "change_revision"),)

    kind: Mapped[str] = mapped_column(primary_key=True)
    content_json: Mapped[bytes] = mapped_column(deferred=True)
