"""A test client that checks every API response against openapi.yaml."""

import re
from functools import cache

import yaml
from django.conf import settings
from jsonschema import Draft202012Validator
from rest_framework.test import APIClient

API_PREFIX = "/api/v1"


@cache
def load_openapi():
    return yaml.load((settings.BASE_DIR / "openapi.yaml").read_bytes(), yaml.CSafeLoader)


def validate_schema(value, schema):
    Draft202012Validator({**schema, "components": load_openapi()["components"]}).validate(value)


def validate_response(response, method, route):
    path = "/" + re.sub(r"<\w+:(\w+)>", r"{\1}", route)
    operation = load_openapi()["paths"][path].get(method.lower())
    if response.status_code >= 400:
        schema = {"$ref": "#/components/schemas/Error"}
    else:
        content = operation["responses"][str(response.status_code)].get("content", {})
        schema = content.get("application/json", {}).get("schema")
    if schema:
        validate_schema(response.json(), schema)


class ContractClient(APIClient):
    """Takes paths relative to /api/v1, or whole API paths and URLs, and sends JSON."""

    default_format = "json"

    def __init__(self, token=None, credential=None):
        super().__init__(headers={"Authorization": f"Bearer {token}"} if token else {})
        self.token = token
        self.credential = credential

    def request(self, **environ):
        if not environ["PATH_INFO"].startswith(API_PREFIX):
            environ["PATH_INFO"] = API_PREFIX + environ["PATH_INFO"]
        response = super().request(**environ)
        if match := response.wsgi_request.resolver_match:
            validate_response(response, environ["REQUEST_METHOD"], match.route)
        return response


def get_error(response):
    """Returns the status and the error code."""
    return response.status_code, response.json()["error"]["code"]
