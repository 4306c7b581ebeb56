"""Builds a Google Wallet save link: a JWT that carries the pass's class and object."""

import json
from typing import Any

from django.conf import settings
from django.templatetags.static import static
from django.utils import timezone
from django.utils.translation import get_language
from jwt import Key, PyJWS

from common.design import load_design_tokens
from passes import formatting
from passes.models import Pass, PassKind
from passes.wallets.keys import load_private_key

SAVE_URL = "https://pay.google.com/gp/v/save/"
MAX_URL_LENGTH = 1800
MAX_PROPERTY_NAME_BYTES = 40
MAX_UNIT_BYTES = 48


def truncate_utf8(text: str, max_bytes: int) -> str:
    encoded = text.encode()
    if len(encoded) <= max_bytes:
        return text
    return encoded[: max_bytes - len("…".encode())].decode(errors="ignore") + "…"


def localize_text(value: str) -> dict[str, Any]:
    return {"defaultValue": {"language": get_language(), "value": value}}


def build_required_fields(guest_pass: Pass) -> dict[str, Any]:
    issuer_id = settings.GOOGLE_WALLET_ISSUER_ID
    property_name = truncate_utf8(guest_pass.property.name, MAX_PROPERTY_NAME_BYTES)
    unit = truncate_utf8(formatting.format_unit(guest_pass), MAX_UNIT_BYTES)
    fields = {
        "id": f"{issuer_id}.{guest_pass.id.hex}",
        "classId": f"{issuer_id}.guest",
        "state": "ACTIVE",
        "cardTitle": localize_text(f"{property_name} · {unit}"),
        "header": localize_text(guest_pass.label),
        "validTimeInterval": {
            "start": {"date": f"{guest_pass.valid_from:%Y-%m-%dT%H:%M:%SZ}"},
            "end": {"date": f"{guest_pass.valid_to:%Y-%m-%dT%H:%M:%SZ}"},
        },
    }
    if guest_pass.kind == PassKind.PASS:
        return {**fields, "barcode": {"type": "QR_CODE", "value": guest_pass.code}}
    pin = localize_text(formatting.format_pin(guest_pass))
    return {**fields, "subheader": fields["header"], "header": pin}


def build_optional_fields(guest_pass: Pass) -> dict[str, Any]:
    """In descending order of importance."""
    details = [formatting.format_entrances(guest_pass), formatting.format_weekly_window(guest_pass)]
    return {
        "hexBackgroundColor": load_design_tokens()["colors"]["dark"]["surface"],
        "logo": {"sourceUri": {"uri": settings.PUBLIC_URL + static("passes/logo.png")}},
        "textModulesData": [{"body": "\n".join(filter(None, details))}],
    }


def sign_save_url(fields: dict[str, Any]) -> str:
    account = settings.GOOGLE_WALLET_SERVICE_ACCOUNT
    claims = {
        "iss": account["client_email"],
        "aud": "google",
        "typ": "savetowallet",
        "iat": int(timezone.now().timestamp()),
        "origins": [settings.PUBLIC_URL],
        "payload": {"genericClasses": [{"id": fields["classId"]}], "genericObjects": [fields]},
    }
    # jwt.encode would escape each accented character to six bytes.
    payload = json.dumps(claims, ensure_ascii=False, separators=(",", ":")).encode()
    key = Key.load(load_private_key(account["private_key"]), "RS256")
    return SAVE_URL + PyJWS().encode(payload, key, "RS256")


def build_save_url(guest_pass: Pass) -> str:
    """Omits optional fields, the least important first, until the URL fits MAX_URL_LENGTH."""
    required_fields = build_required_fields(guest_pass)
    optional_fields = build_optional_fields(guest_pass)
    while True:
        url = sign_save_url({**required_fields, **optional_fields})
        if len(url) < MAX_URL_LENGTH or not optional_fields:
            return url
        optional_fields.popitem()
