"""Fixed-window counters, kept in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from swathline.context import Context
from swathline.errors import ApiError
from swathline.hashing import compute_keyed_hash
from swathline.rate_limits.models import RateLimitWindow

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window: timedelta


def enforce_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    """Count a request in its own transaction, so that a failed request counts too."""
    now = context.clock.get_time()
    key_hash = compute_keyed_hash(context.settings.secret_key, limit.name, subject)
    is_expired = RateLimitWindow.expires_at <= now
    statement = (
        insert(RateLimitWindow)
        .values(key_hash=key_hash, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitWindow.expires_at
                ),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    )
    with context.database.begin() as session:
        request_count, expires_at = session.execute(statement).one()
    if request_count > limit.request_count:
        retry_after_s = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"Too many requests; retry after {retry_after_s} s.",
            {"Retry-After": str(retry_after_s)},
        )


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 prefix, since a subscriber controls all of it."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)


ClientAddress = Annotated[str, Depends(get_client_address)]
