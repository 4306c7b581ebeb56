"""Adds CORS for the browser preview, which runs on another loopback port.

It wraps the ASGI application, because the event stream bypasses Django's middleware.
"""

from typing import cast

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from config.asgi import application as product_application

application = CORSMiddleware(
    cast(ASGIApp, product_application),
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)
