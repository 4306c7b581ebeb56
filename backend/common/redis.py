from functools import cache

from django.conf import settings
from redis import Redis


@cache
def get_redis() -> Redis:
    return Redis.from_url(settings.REDIS_URL, max_connections=1000, **settings.REDIS_OPTIONS)


def build_key(*parts: object) -> str:
    return ":".join(map(str, (settings.REDIS_KEY_PREFIX, *parts)))
