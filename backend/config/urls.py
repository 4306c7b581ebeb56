from django.urls import include, path

from common import health

API_APPS = [
    "accounts",
    "push",
    "entrances",
    "calls",
    "passes",
    "history",
    "households",
    "privacy",
    "streams",
]

urlpatterns = [
    *(path("api/v1/", include(f"{app}.urls")) for app in API_APPS),
    path("", include("households.page_urls")),
    path("", include("passes.page_urls")),
    path("console/", include("console.urls")),
    path("healthz", health.check_liveness),
    path("readyz", health.check_readiness),
]

handler400 = "common.error_handlers.handle_bad_request"
handler403 = "common.error_pages.handle_forbidden"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
