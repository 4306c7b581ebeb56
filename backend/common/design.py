import json
from functools import cache
from typing import Any

from django.conf import settings


@cache
def load_design_tokens() -> dict[str, Any]:
    tokens: dict[str, Any] = json.loads((settings.DESIGN_DIR / "tokens.json").read_bytes())
    return tokens
