from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from swathline.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
