from django.core.asgi import get_asgi_application

# Django must load its apps before the imports below import models.
django_application = get_asgi_application()

from common.asgi import Receive, Scope, Send, limit_body_size  # noqa: E402
from streams.consumer import EventStreamConsumer  # noqa: E402

stream_application = EventStreamConsumer.as_asgi()


async def route_request(scope: Scope, receive: Receive, send: Send) -> None:
    is_stream = scope.get("method") == "GET" and scope["path"] == "/api/v1/events"
    await (stream_application if is_stream else django_application)(scope, receive, send)


application = limit_body_size(route_request)
