from collections.abc import Iterable, Mapping
from functools import lru_cache
from typing import IO, Any

from djangorestframework_camel_case.util import camelize, underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import BaseParser, JSONParser
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request


@lru_cache(maxsize=1024)
def camelize_key(key: Any) -> Any:
    return next(iter(camelize({key: None})))


def camelize_keys(value: Any) -> Any:
    """The library's `camelize` runs a regular expression for every key of every row."""
    if isinstance(value, dict):
        return {camelize_key(key): camelize_keys(item) for key, item in value.items()}
    return [camelize_keys(item) for item in value] if isinstance(value, list | tuple) else value


class JsonRenderer(JSONRenderer):
    """Converts snake_case keys to camelCase."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        body: bytes = super().render(camelize_keys(data), *args, **kwargs)
        return body


def render_json(value: Any) -> bytes:
    return JsonRenderer().render(value)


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
