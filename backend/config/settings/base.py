"""Settings of every environment. Each environment adds SECRET_KEY and ALLOWED_HOSTS."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from csp.constants import NONCE, NONE, SELF

from config.settings.api import *  # noqa: F403
from config.settings.console import *  # noqa: F403
from config.settings.jobs import *  # noqa: F403
from config.settings.wallets import *  # noqa: F403

django_stubs_ext.monkeypatch()

env = environ.FileAwareEnv()

BASE_DIR = Path(__file__).resolve().parents[2]
DESIGN_DIR = BASE_DIR.parent / "design"
PANEL_DIST_DIR = BASE_DIR.parent / "panel" / "dist"

PUBLIC_URL: str = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")

INSTALLED_APPS = [
    "unfold.apps.BasicAppConfig",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "unfold.contrib.import_export",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "import_export",
    "csp",
    "common",
    "accounts",
    "push",
    "properties",
    "entrances",
    "calls",
    "passes",
    "history",
    "households",
    "privacy",
    "streams",
    "console",
]

MIDDLEWARE = [
    "common.logs.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "csp.middleware.CSPMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "common.static.StaticFilesMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
CSRF_FAILURE_VIEW = "common.error_pages.handle_csrf_failure"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": [BASE_DIR / "console" / "templates"],
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# The timeouts make a request fail within the 8 s unlock timeout while a server is down.
DATABASES = {"default": env.db_url("DATABASE_URL", default="postgres://localhost:5432/lintel")}
DATABASES["default"]["ENGINE"] = "common.postgresql"
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=2,
    tcp_user_timeout=4000,
    # JIT compilation takes hundreds of milliseconds for plans that then run in a few.
    options="-c jit=off",
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # The next request then starts a new attempt. By default the delay doubles for 5 minutes,
        # which would extend an outage by up to its own length.
        "reconnect_timeout": 1,
    },
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL", default="redis://localhost:6379/0")
REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}
REDIS_KEY_PREFIX = "lintel"
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_OPTIONS}]},
    }
}

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español"), ("fr", "Français")]
TIME_ZONE = "UTC"

STATIC_URL = "/static/"
STATICFILES_DIRS = [("brand", DESIGN_DIR)]
WHITENOISE_INDEX_FILE = True
# Serving from the apps' own directories needs no collectstatic step.
WHITENOISE_USE_FINDERS = True

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if bucket_name := env.str("STORAGE_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": bucket_name, "endpoint_url": env.str("STORAGE_ENDPOINT_URL")},
    }

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:1025"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default="Lintel <lintel@localhost>")

CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": [SELF],
        # The panel's QR decoder is WebAssembly.
        "script-src": [SELF, "'wasm-unsafe-eval'"],
        "style-src": [SELF, NONCE],
        "img-src": [SELF, "data:", "blob:"],
        "object-src": [NONE],
        "base-uri": [NONE],
        "form-action": [SELF],
        "frame-ancestors": [NONE],
    }
}

TURN_URLS: list[str] = env.list("TURN_URLS", default=[])
TURN_SECRET: str = env.str("TURN_SECRET", default="")
ICE_TRANSPORT_POLICY: str = env.str("ICE_TRANSPORT_POLICY", default="all")

APP_BUNDLE_ID: str = env.str("APP_BUNDLE_ID", default="app.lintel.mobile")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = env.list(
    "ANDROID_CERTIFICATE_FINGERPRINTS", default=[]
)
APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")

APNS_KEY_ID: str = env.str("APNS_KEY_ID", default="")
APNS_PRIVATE_KEY: str = env.str("APNS_PRIVATE_KEY", default="")
APNS_URLS: dict[str, str] = {
    "production": env.str("APNS_URL", default="https://api.push.apple.com"),
    "sandbox": env.str("APNS_SANDBOX_URL", default="https://api.sandbox.push.apple.com"),
}
FCM_SERVICE_ACCOUNT: dict[str, str] = env.json("FCM_SERVICE_ACCOUNT", default={})
FCM_URL: str = env.str("FCM_URL", default="https://fcm.googleapis.com")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "common.logs.RequestIdFilter"}},
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": "%(levelname)s %(name)s %(message)s",
            "timestamp": True,
        }
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "filters": ["request_id"],
        },
        "discard": {"class": "logging.NullHandler"},
    },
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": []},
        # These log URLs, which can contain tokens. RequestLogMiddleware logs the route instead.
        "django.request": {"handlers": ["discard"], "propagate": False},
        "django.security.csrf": {"handlers": ["discard"], "propagate": False},
        "httpx": {"level": "WARNING"},
        "httpcore": {"level": "WARNING"},
        "hpack": {"level": "WARNING"},
        # These log every task with its arguments.
        "celery.app.trace": {"level": "WARNING"},
        "celery.worker.strategy": {"level": "WARNING"},
        "celery.beat": {"level": "WARNING"},
    },
}
