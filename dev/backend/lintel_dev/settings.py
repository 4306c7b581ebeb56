"""Development settings. dev/stack/backend.ts supplies the environment variables."""

from pathlib import Path
from urllib.parse import urlsplit

from corsheaders.defaults import default_headers

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, LOGGING, MIDDLEWARE, PUBLIC_URL, env

STATE_DIRECTORY = Path(env.str("LINTEL_STATE_DIRECTORY", default="../dev/.state/dev"))

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["localhost", "127.0.0.1", urlsplit(PUBLIC_URL).hostname or ""]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "lintel_dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
MEDIA_ROOT = str(STATE_DIRECTORY / "media")
STATIC_ROOT = None
WHITENOISE_AUTOREFRESH = True

# The browser preview runs on another loopback port. Phones and the panel need no CORS.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "cache-control", "idempotency-key"]

# Readable lines and tracebacks instead of JSON.
LOGGING["formatters"]["json"] = {"format": "%(levelname)s %(name)s: %(message)s"}
LOGGING["loggers"]["lintel.request"] = {"level": "WARNING"}
