"""Serves API requests with one switch between the event loop and a thread.

Django's own ASGI handler starts a thread for each request, and switches to it for each signal,
the middleware, the view and the rendering.
"""

from concurrent.futures import ThreadPoolExecutor
from typing import IO

from asgiref.sync import sync_to_async
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.core.signals import request_started
from django.http import HttpResponseBase

from common.asgi import Receive, Scope, Send

# Threads start on demand and are reused. An unlock holds one while it waits for its gateway, so
# this is above entrances.unlocks.MAX_WAITING_UNLOCKS.
MAX_THREAD_COUNT = 1000


class ApiHandler(ASGIHandler):
    """For synchronous views whose responses do not stream."""

    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="api")
        self.respond_in_thread = sync_to_async(
            self.build_response, thread_sensitive=False, executor=executor
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        with body_file:
            await self.send_response(await self.respond_in_thread(scope, body_file), send)

    def build_response(self, scope: Scope, body_file: IO[bytes]) -> HttpResponseBase:
        request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response = self.get_response(request) if request else error_response
        assert response is not None
        # Sends request_finished, which returns this thread's database connection to the pool.
        response.close()
        return response
