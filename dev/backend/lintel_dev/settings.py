"""Development settings. dev/stack/backend.ts supplies the environment variables."""

from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, PUBLIC_URL, env
from lintel_dev.wallet_keys import load_wallet_settings

STATE_DIRECTORY = Path(env.str("LINTEL_STATE_DIRECTORY", default="../dev/.state/dev"))

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["localhost", "127.0.0.1", urlsplit(PUBLIC_URL).hostname or ""]
INSTALLED_APPS = [*INSTALLED_APPS, "lintel_dev"]
MEDIA_ROOT = str(STATE_DIRECTORY / "media")
ROOT_URLCONF = "lintel_dev.urls"
WHITENOISE_AUTOREFRESH = True

globals().update(load_wallet_settings(STATE_DIRECTORY))

# Readable lines and tracebacks instead of JSON.
_logging: dict[str, Any] = base.LOGGING
_logging["formatters"]["json"] = {"format": "%(levelname)s %(name)s: %(message)s"}
_logging["loggers"]["lintel.request"] = {"level": "WARNING"}
_logging["loggers"]["celery.worker.request"] = {"level": "WARNING"}
