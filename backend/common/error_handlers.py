"""Converts every failure of an API request to the one error shape."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, HttpResponse
from redis import RedisError
from rest_framework import exceptions

from common.error_pages import render_error_page
from common.errors import ApiError, ErrorCode
from common.parsers import render_json

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (OperationalError, InterfaceError, RedisError)

ERROR_CODE_BY_STATUS = {
    400: ErrorCode.MALFORMED_REQUEST,
    401: ErrorCode.UNAUTHENTICATED,
    403: ErrorCode.FORBIDDEN,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        fields = exception.get_full_details()
        return ApiError(400, ErrorCode.VALIDATION_ERROR, "Invalid fields.", fields=fields)
    if isinstance(exception, Http404):
        return ApiError(404, ErrorCode.NOT_FOUND, "The resource does not exist.")
    if isinstance(exception, exceptions.APIException):
        status = exception.status_code
        return ApiError(status, ERROR_CODE_BY_STATUS[status], str(exception.detail))
    if isinstance(exception, OUTAGE_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable: %r", exception)
        return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable.")
    logger.error("Unhandled exception", exc_info=exception)
    return ApiError(500, ErrorCode.INTERNAL_ERROR, "Unhandled exception.")


def build_error_response(error: ApiError) -> HttpResponse:
    body = render_json(error.build_body())
    response = HttpResponse(body, status=error.status, content_type="application/json")
    if error.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    if "retry_after_seconds" in error.details:
        response["Retry-After"] = error.details["retry_after_seconds"]
    return response


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> HttpResponse:
    return build_error_response(convert_exception(exception))


def is_api_request(request: HttpRequest) -> bool:
    return request.path.startswith("/api/")


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if not is_api_request(request):
        return render_error_page(request, 400)
    return build_error_response(ApiError(400, ErrorCode.MALFORMED_REQUEST, "Malformed request."))


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if not is_api_request(request):
        return render_error_page(request, 404)
    return build_error_response(convert_exception(Http404()))


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if not is_api_request(request):
        return render_error_page(request, 500)
    return build_error_response(ApiError(500, ErrorCode.INTERNAL_ERROR, "Unhandled exception."))
