from datetime import datetime

from sqlalchemy import Engine, delete

from swathline.auth.models import AccessGrant, SignInToken
from swathline.rate_limits.models import RateLimitWindow


def purge_expired_rows(engine: Engine, now: datetime) -> None:
    for model in (SignInToken, AccessGrant, RateLimitWindow):
        with engine.begin() as connection:
            connection.execute(delete(model).where(model.expires_at <= now))
