import gc
from importlib import import_module

from django.conf import settings
from django.core.asgi import get_asgi_application

# Django must load its apps before the imports below import models.
django_application = get_asgi_application()

from common.api_handler import ApiHandler  # noqa: E402
from common.asgi import Receive, Scope, Send, limit_body_size  # noqa: E402
from streams.consumer import EventStreamConsumer  # noqa: E402

api_application = ApiHandler()
stream_application = EventStreamConsumer.as_asgi()


async def route_request(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["type"] != "http" or not scope["path"].startswith("/api/"):
        await django_application(scope, receive, send)
    elif scope["method"] == "GET" and scope["path"] == "/api/v1/events":
        await stream_application(scope, receive, send)
    else:
        await api_application(scope, receive, send)


application = limit_body_size(route_request)

# A full garbage collection would otherwise scan every loaded module while requests wait.
import_module(settings.ROOT_URLCONF)
gc.freeze()
