import math
import time
from functools import cache

from django.conf import settings
from django.http import HttpRequest
from limits import parse_many
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from common.errors import ApiError, ErrorCode
from common.redis import build_key, get_redis
from common.tokens import hash_token


@cache
def get_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(settings.REDIS_URL, connection_pool=get_redis().connection_pool)
    return FixedWindowRateLimiter(storage)


def enforce_rate_limit(name: str, subject: object) -> None:
    """Counts one action of `subject`. Raises a 429 ApiError past `RATE_LIMITS[name]`."""
    key = build_key(name, hash_token(str(subject)))
    for limit in parse_many(settings.RATE_LIMITS[name]):
        if not get_limiter().hit(limit, key):
            reset_time = get_limiter().get_window_stats(limit, key).reset_time
            raise ApiError(
                429,
                ErrorCode.RATE_LIMITED,
                f"The rate limit {name} of {limit} is exceeded.",
                retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
            )


def get_client_address(request: HttpRequest) -> str:
    """Behind the proxy, uvicorn has already replaced this with the forwarded address."""
    return str(request.META.get("REMOTE_ADDR"))
