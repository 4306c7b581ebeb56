from contextlib import closing
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from whitenoise.middleware import WhiteNoiseMiddleware


class StaticFilesMiddleware(WhiteNoiseMiddleware):
    """Serves Django's static files, and the built panel under /panel/."""

    def __init__(self, get_response: Any) -> None:
        super().__init__(get_response)
        if settings.PANEL_DIST_DIR.is_dir():
            self.add_files(settings.PANEL_DIST_DIR, prefix="panel/")

    @staticmethod
    def serve(static_file: Any, request: HttpRequest) -> HttpResponse:  # type: ignore[override]
        """Under ASGI, Django buffers WhiteNoise's synchronous stream anyway, with a warning."""
        response = static_file.get_response(request.method, request.META)
        content = b""
        if response.file:
            with closing(response.file):
                content = response.file.read()
        return HttpResponse(content, status=response.status, headers=response.headers)
