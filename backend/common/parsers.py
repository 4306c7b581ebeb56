from collections.abc import Iterable, Mapping
from typing import IO, Any

from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import BaseParser, JSONParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


def render_json(value: Any) -> bytes:
    body: bytes = CamelCaseJSONRenderer().render(value)
    return body


class JsonParser(JSONParser):
    """Parses strict JSON and converts its camelCase keys to snake_case."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return underscoreize(super().parse(stream, media_type, parser_context))
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error


class JpegParser(BaseParser):
    media_type = "image/jpeg"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        return stream.read()


class JsonNegotiation(DefaultContentNegotiation):
    """Ignores the Accept header, so that a client that asks for an image gets JSON errors."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
