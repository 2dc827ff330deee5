from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from swathline.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # Revisions are counted for the account, so that a job that is deleted and uploaded again
    # never repeats a revision that another device builds on.
    last_revision: Mapped[int] = mapped_column(default=0)
    # Rises with every upload, deletion and sharing change; open pages compare it with their own.
    change_count: Mapped[int] = mapped_column(default=0)


class SignInToken(Base):
    """The link and the code of one sign-in mail; using either deletes the row."""

    __tablename__ = "sign_in_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class AccessGrant(Base):
    """An access token is valid only while the row that its `jti` claim names exists."""

    __tablename__ = "access_grants"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
