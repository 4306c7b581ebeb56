"""Generates the secrets of a pass with the operating system's random generator."""

import secrets
from itertools import pairwise

from passes.models import PassKind

PIN_LENGTH = 6
TOKEN_BYTES = 16


def is_trivial_pin(pin: str) -> bool:
    """Matches the patterns of 111211, 123456, 864208, 123123 and 112233."""
    steps = {(int(second) - int(first)) % 10 for first, second in pairwise(pin)}
    return len(set(pin)) <= 2 or len(steps) == 1 or pin[:3] == pin[3:] or pin[::2] == pin[1::2]


def generate_pin() -> str:
    while True:
        pin = str(secrets.randbelow(10**PIN_LENGTH)).zfill(PIN_LENGTH)
        if not is_trivial_pin(pin):
            return pin


def generate_url_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def generate_code(kind: str) -> str:
    return generate_pin() if kind == PassKind.PIN else generate_url_token()
