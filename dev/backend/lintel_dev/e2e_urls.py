"""The product's routes, plus those with which each end-to-end test creates its own data."""

import json
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from djangorestframework_camel_case.util import camelize, underscoreize

from accounts.services import create_session
from config import urls as product_urls
from entrances.models import SiteDevice, SiteDeviceKind
from entrances.pairing import create_pairing_code
from lintel_dev.factories import create_property, describe_property, get_or_create_user


def parse_body(request: HttpRequest) -> Any:
    return underscoreize(json.loads(request.body))


@csrf_exempt
@require_POST
def post_property(request: HttpRequest) -> JsonResponse:
    return JsonResponse(camelize(describe_property(create_property(parse_body(request)))))


@csrf_exempt
@require_POST
def post_session(request: HttpRequest) -> JsonResponse:
    user = get_or_create_user(parse_body(request)["email"])
    return JsonResponse({"token": create_session(user, "Test phone"), "userId": user.id})


@csrf_exempt
@require_POST
def post_pairing_code(request: HttpRequest) -> JsonResponse:
    entrance_id = parse_body(request)["entrance_id"]
    panel = SiteDevice.objects.get(kind=SiteDeviceKind.PANEL, entrance_id=entrance_id)
    return JsonResponse({"code": create_pairing_code(panel)})


urlpatterns = [
    path("fixtures/properties", post_property),
    path("fixtures/sessions", post_session),
    path("fixtures/pairing-codes", post_pairing_code),
    *product_urls.urlpatterns,
]

handler400 = product_urls.handler400
handler403 = product_urls.handler403
handler404 = product_urls.handler404
handler500 = product_urls.handler500
