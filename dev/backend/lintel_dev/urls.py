"""Sends the console's pairing address to the development panel, which Vite serves."""

from django.urls import path
from django.views.generic import RedirectView

from config import urls
from config.settings.base import env
from config.urls import *  # noqa: F403

panel_redirect = RedirectView.as_view(url=env.str("LINTEL_PANEL_URL", default=""))

urlpatterns = [path("panel/", panel_redirect), *urls.urlpatterns]
