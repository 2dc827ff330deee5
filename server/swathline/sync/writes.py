"""The rules for writing and deleting, which jobs and small documents share."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from swathline.auth.access import AccountDeletedError
from swathline.auth.models import User
from swathline.context import Context
from swathline.live.notifications import publish_change
from swathline.sync.models import StoredItem, StoredTombstone

# Charged for each item and kept for its tombstone, so that the quota also bounds the row count.
ROW_OVERHEAD_BYTES = 512

WriteStatus = Literal["saved", "conflict", "deleted", "appOutdated", "quotaExceeded"]


@dataclass(frozen=True)
class AccountWriter:
    """A transaction that holds the account's row lock."""

    context: Context
    session: Session
    user: User

    def allocate_revision(self) -> int:
        self.user.last_revision += 1
        return self.user.last_revision

    def find_tombstone(self, kind: str, item_id: UUID) -> StoredTombstone | None:
        return self.session.get(StoredTombstone, (self.user.id, item_id, kind))

    def save_item(
        self, kind: str, item: StoredItem, current: StoredItem | None, base_revision: int | None
    ) -> WriteStatus:
        """Store `item` in place of `current`. Equal content is "saved" without a new revision."""
        tombstone = None if current else self.find_tombstone(kind, item.id)
        if current is None:
            if not can_create(item, tombstone, base_revision):
                return "deleted"
            added_bytes = item.size_bytes + (0 if tombstone else ROW_OVERHEAD_BYTES)
        else:
            if has_equal_content(item, current):
                return "saved"
            if error_status := find_replacement_error(current, item.format_version, base_revision):
                return error_status
            added_bytes = item.size_bytes - current.size_bytes

        quota_bytes = self.context.settings.account_quota_bytes
        if added_bytes > 0 and self.user.used_bytes + added_bytes > quota_bytes:
            return "quotaExceeded"
        self.user.used_bytes += added_bytes
        item.revision = item.change_revision = self.allocate_revision()
        item.uploaded_at = self.context.clock.get_time()
        self.session.merge(item)
        if tombstone:
            self.session.delete(tombstone)
        self.session.flush()
        return "saved"

    def delete_item(self, kind: str, item: StoredItem) -> None:
        self.user.used_bytes -= item.size_bytes
        self.session.delete(item)
        self.session.add(
            StoredTombstone(
                user_id=self.user.id,
                id=item.id,
                kind=kind,
                revision=self.allocate_revision(),
                deleted_at=self.context.clock.get_time(),
            )
        )
        self.session.flush()


@contextmanager
def lock_account(context: Context, user_id: UUID) -> Iterator[AccountWriter]:
    """Serialize an account's writes, so that its revisions commit in ascending order."""
    with context.database.begin() as session:
        user = session.get(User, user_id, with_for_update=True)
        if user is None:
            raise AccountDeletedError
        initial_revision = user.last_revision
        yield AccountWriter(context, session, user)
        if user.last_revision != initial_revision:
            publish_change(session, user_id)


def has_equal_content(item: StoredItem, other: StoredItem) -> bool:
    return (item.content_hash, item.format_version) == (other.content_hash, other.format_version)


def can_create(
    item: StoredItem, tombstone: StoredTombstone | None, base_revision: int | None
) -> bool:
    """A deleted item returns only by a write that names its tombstone."""
    # Apps of format version 1 do not support tombstones, and upload a deleted job without a base.
    if base_revision is None and item.format_version == 1:
        return True
    return base_revision == (tombstone.revision if tombstone else None)


def find_replacement_error(
    current: StoredItem, format_version: int, base_revision: int | None
) -> WriteStatus | None:
    if format_version < current.format_version:
        return "appOutdated"
    return None if base_revision == current.revision else "conflict"
