"""Extensions of the OpenAPI generator."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.errors import ErrorCode
from common.views import ApiView


class BearerScheme(OpenApiAuthenticationExtension):
    target_class = "common.authentication.BearerAuthentication"
    match_subclasses = True

    def __init__(self, target: Any) -> None:
        super().__init__(target)
        self.name = f"{target.scope}Token"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer"}


@extend_schema_field({"type": "object", "additionalProperties": True})
class DetailsField(serializers.DictField):
    pass


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="Technical English. Never shown to users.")
    details = DetailsField()


class ErrorSerializer(serializers.Serializer[Any]):
    error = ErrorDetailSerializer()


def list_undocumented_classes() -> list[type]:
    return [*get_lib_doc_excludes(), ApiView]


def list_operations(result: dict[str, Any]) -> list[dict[str, Any]]:
    return [operation for path in result["paths"].values() for operation in path.values()]


def add_error_responses(result: dict[str, Any], generator: Any, **_: Any) -> dict[str, Any]:
    auto_schema = AutoSchema()
    auto_schema.registry = generator.registry
    auto_schema.view = ApiView(request=None)
    content = {"schema": auto_schema.resolve_serializer(ErrorSerializer, "response").ref}
    for operation in list_operations(result):
        operation["responses"]["default"] = {
            "description": "Error",
            "content": {"application/json": content},
        }
    result["components"] = generator.registry.build({})
    return result
