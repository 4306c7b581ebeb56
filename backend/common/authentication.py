from typing import Any

from django.db.models import Model
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from common.tokens import hash_token


class BearerAuthentication(BaseAuthentication):
    """Accepts the bearer tokens of one scope and sets `request.auth` to their database row."""

    scope: str

    def find_credential(self, token_hash: str) -> Model | None:
        raise NotImplementedError

    def resolve_header(self, authorization: str) -> Model | None:
        """Returns None for a token of another scope. Raises for an unknown token of this one."""
        if not authorization.startswith(f"Bearer {self.scope}_"):
            return None
        credential = self.find_credential(hash_token(authorization.removeprefix("Bearer ")))
        if credential is None:
            raise AuthenticationFailed("The bearer token is unknown or revoked.")
        return credential

    def authenticate(self, request: Request) -> tuple[Any, Model] | None:
        credential = self.resolve_header(request.META.get("HTTP_AUTHORIZATION", ""))
        return None if credential is None else (None, credential)

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class HasCredential(BasePermission):
    def has_permission(self, request: Request, view: Any) -> bool:
        return request.auth is not None
