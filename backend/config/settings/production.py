"""Production settings. The process does not start while a required variable is missing."""

from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import PUBLIC_URL, env

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "EMAIL_FROM",
    "TURN_URLS",
    "TURN_SECRET",
]

if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_variables)}.")
if urlsplit(PUBLIC_URL).scheme != "https":
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, but is {PUBLIC_URL}.")

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname or ""]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

# uvicorn takes the scheme and client address from the headers of its trusted proxy.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^healthz$", r"^readyz$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
