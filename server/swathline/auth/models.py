from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from swathline.database import Base
from swathline.schemas import UnitSystemName


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # Rises with every upload, deletion and sharing change. It orders the change feed, and open
    # pages compare it with their own.
    last_revision: Mapped[int] = mapped_column(default=0)
    used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # Null until an app sends its setting, or the owner chooses one on the web.
    unit_system: Mapped[UnitSystemName | None] = mapped_column(String)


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
