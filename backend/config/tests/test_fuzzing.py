"""Sends valid and invalid requests, generated from openapi.yaml, through Django's WSGI handler."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.tests.routes import ROUTES

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()
schema.config.generation.update(
    modes=list(schemathesis.GenerationMode), with_security_parameters=False
)
schema.config.phases.coverage.enabled = False


def find_route(operation):
    """Returns the route's entry, whose path names real objects."""
    segments = operation.path.removeprefix("/api/v1").split("/")
    for route in ROUTES:
        route_segments = route.path.partition("?")[0].split("/")
        if route.method == operation.method.upper() and len(segments) == len(route_segments):
            pairs = list(zip(segments, route_segments, strict=True))
            if all(
                spec_part == route_part
                or (spec_part.startswith("{") and route_part.startswith("<"))
                for spec_part, route_part in pairs
            ):
                return route, {
                    spec_part[1:-1]: route_part[1:-1]
                    for spec_part, route_part in pairs
                    if spec_part != route_part
                }
    raise LookupError(f"ROUTES has no entry for {operation.label}.")


@pytest.fixture(autouse=True)
def raise_rate_limits(settings, short_unlock_timeout):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, "1000/minute")


def insert_real_ids(container, ids):
    """A generated ID would stop nearly every request at the 404."""
    id_names = {"membershipId": "membership", "unitId": "unit", "peerId": "session"}
    if isinstance(container, dict):
        container.update(
            {key: str(ids[name]) for key, name in id_names.items() if key in container}
        )
        if isinstance(container.get("entranceIds"), list):
            container["entranceIds"][:1] = [str(ids["door"])]


@schema.exclude(path="/api/v1/events").parametrize()
@settings(max_examples=15, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_no_server_error_and_no_response_outside_schema(case, ids, holder, panel, gateway):
    route, id_name_by_parameter = find_route(case.operation)
    case.path_parameters = {key: str(ids[name]) for key, name in id_name_by_parameter.items()}
    insert_real_ids(case.body, ids)
    insert_real_ids(case.query, ids)
    token = {"panel": panel, "gateway": gateway}.get(route.scope, holder).token

    case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
