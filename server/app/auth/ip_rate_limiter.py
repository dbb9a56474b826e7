"""The per-IP limit. Counters stay in the worker's memory, so no IP address is stored."""

import time
from ipaddress import IPv6Address, IPv6Network

import limits
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from app.errors import RateLimitedError

# One IPv6 subscriber controls a whole network of this prefix length.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_rate_limit_key(client_host: str) -> str:
    try:
        address = IPv6Address(client_host)
    except ValueError:
        return client_host
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


class IpRateLimiter:
    def __init__(self, rate_limit: str) -> None:
        self._rate_limit = limits.parse(rate_limit)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_request(self, client_host: str) -> None:
        """Raise RateLimitedError when `client_host` exceeds the limit."""
        key = get_rate_limit_key(client_host)
        if not await self._limiter.hit(self._rate_limit, key):
            window = await self._limiter.get_window_stats(self._rate_limit, key)
            raise RateLimitedError(window.reset_time - time.time())
