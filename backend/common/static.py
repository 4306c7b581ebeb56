from typing import Any

from django.conf import settings
from whitenoise.middleware import WhiteNoiseMiddleware


class StaticFilesMiddleware(WhiteNoiseMiddleware):
    """Serves Django's static files, and the built panel under /panel/."""

    def __init__(self, get_response: Any) -> None:
        super().__init__(get_response)
        if settings.PANEL_DIST_DIR.is_dir():
            self.add_files(settings.PANEL_DIST_DIR, prefix="panel/")
