from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse

from common.error_handlers import OUTAGE_ERRORS, build_error_response, convert_exception
from common.redis import get_redis


def check_liveness(request: HttpRequest) -> HttpResponse:
    return JsonResponse({"status": "ok"})


def check_readiness(request: HttpRequest) -> HttpResponse:
    try:
        # The database backend checks each connection that it takes from the pool.
        connection.ensure_connection()
        get_redis().ping()
    except OUTAGE_ERRORS as error:
        return build_error_response(convert_exception(error))
    return JsonResponse({"status": "ok"})
