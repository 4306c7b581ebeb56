"""The invitation link: the files that make it open the app, and its page for a browser."""

from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.http import require_safe

from common.pages import render_page


@require_safe
def show_invitation(request: HttpRequest) -> HttpResponse:
    context = {
        "app_url": f"lintel://invite?{urlencode({'email': request.GET.get('email', '')})}",
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    return render_page(request, "households/invitation.html", context)


@require_safe
def get_apple_site_association(request: HttpRequest) -> HttpResponse:
    details = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_BUNDLE_ID}"],
        "components": [{"/": "/invite/*"}],
    }
    return JsonResponse({"applinks": {"details": [details]}})


@require_safe
def get_android_asset_links(request: HttpRequest) -> HttpResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_BUNDLE_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
