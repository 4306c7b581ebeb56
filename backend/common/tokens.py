import hashlib
import secrets
from datetime import datetime

from django.core import signing
from django.http import Http404
from django.utils import timezone
from django.utils.crypto import salted_hmac


def generate_token(scope: str) -> str:
    return f"{scope}_{secrets.token_urlsafe(32)}"


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def hash_short_code(code: str) -> str:
    """Hashes with SECRET_KEY, because an unkeyed hash of a short code can be enumerated."""
    return salted_hmac("short-code", code, algorithm="sha256").hexdigest()


def sign_url_token(purpose: str, value: str, expires_at: datetime) -> str:
    return signing.Signer(salt=purpose).sign(f"{value}.{int(expires_at.timestamp())}")


def unsign_url_token(purpose: str, token: str) -> str:
    """Returns the signed value. Raises Http404 if the token is forged or has expired."""
    try:
        value, expiry = signing.Signer(salt=purpose).unsign(token).rsplit(".", 1)
    except signing.BadSignature as error:
        raise Http404 from error
    if int(expiry) <= timezone.now().timestamp():
        raise Http404
    return value
