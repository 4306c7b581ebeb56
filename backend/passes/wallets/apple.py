"""Builds a signed .pkpass file."""

import hashlib
import json
from functools import cache
from io import BytesIO
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.serialization import pkcs7
from cryptography.x509.oid import NameOID
from django.conf import settings
from django.utils.translation import gettext as _
from PIL import ImageColor

from common.design import load_design_tokens
from passes import formatting
from passes.images import draw_icon, encode_png, load_logo
from passes.links import build_guest_url
from passes.models import Pass, PassKind
from passes.wallets.keys import load_private_key

CONTENT_TYPE = "application/vnd.apple.pkpass"
ICON_POINTS = 29
LOGO_POINTS = 30
SCALE_BY_SUFFIX = {"": 1, "@2x": 2, "@3x": 3}


@cache
def render_artwork() -> dict[str, bytes]:
    files = {}
    for suffix, scale in SCALE_BY_SUFFIX.items():
        files[f"icon{suffix}.png"] = encode_png(draw_icon(ICON_POINTS * scale))
        files[f"logo{suffix}.png"] = encode_png(load_logo(LOGO_POINTS * scale))
    return files


def format_color(name: str) -> str:
    return f"rgb{ImageColor.getrgb(load_design_tokens()['colors']['dark'][name])}"


def build_fields(**fields: tuple[str, str]) -> list[dict[str, str]]:
    """Takes a label and a value for each key, and omits a field without a value."""
    return [
        {"key": key, "label": label, "value": value}
        for key, (label, value) in fields.items()
        if value
    ]


def build_layout(guest_pass: Pass) -> dict[str, Any]:
    property, kind = guest_pass.property, formatting.format_kind(guest_pass)
    if guest_pass.kind == PassKind.PIN:
        primary_field = (guest_pass.label, formatting.format_pin(guest_pass))
    else:
        primary_field = (kind, guest_pass.label)
    # Times are text, because Wallet would show a date value in the phone's time zone.
    return {
        "headerFields": build_fields(unit=(_("Visiting"), formatting.format_unit(guest_pass))),
        "primaryFields": build_fields(primary=primary_field),
        "secondaryFields": build_fields(
            start=(_("From"), formatting.format_instant(guest_pass.valid_from, property)),
            end=(_("Until"), formatting.format_instant(guest_pass.valid_to, property)),
        ),
        "auxiliaryFields": build_fields(
            entrances=(_("Entrances"), formatting.format_entrances(guest_pass)),
            weekly=(_("Hours"), formatting.format_weekly_window(guest_pass)),
        ),
        "backFields": build_fields(
            instruction=(kind, formatting.format_instruction(guest_pass)),
            zone=(_("Time zone"), formatting.format_zone(property)),
            link=(_("Check that it still works"), build_guest_url(guest_pass)),
        ),
    }


def get_subject_value(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> str:
    return str(certificate.subject.get_attributes_for_oid(oid)[0].value)


def build_pass_json(guest_pass: Pass, certificate: x509.Certificate) -> dict[str, Any]:
    start = guest_pass.valid_from.isoformat(timespec="seconds")
    end = guest_pass.valid_to.isoformat(timespec="seconds")
    content = {
        "formatVersion": 1,
        "passTypeIdentifier": get_subject_value(certificate, NameOID.USER_ID),
        "teamIdentifier": get_subject_value(certificate, NameOID.ORGANIZATIONAL_UNIT_NAME),
        "serialNumber": str(guest_pass.id),
        "organizationName": guest_pass.property.name,
        "description": f"{formatting.format_kind(guest_pass)} · {guest_pass.property.name}",
        "logoText": guest_pass.property.name,
        "backgroundColor": format_color("surface"),
        "foregroundColor": format_color("textPrimary"),
        "labelColor": format_color("accentText"),
        "expirationDate": end,
        "relevantDate": start,
        "relevantDates": [{"startDate": start, "endDate": end}],
        "locations": [{"latitude": guest_pass.property.lat, "longitude": guest_pass.property.lng}],
        "generic": build_layout(guest_pass),
    }
    if guest_pass.kind == PassKind.PASS:
        barcode = {"format": "PKBarcodeFormatQR", "messageEncoding": "iso-8859-1"}
        content["barcodes"] = [{**barcode, "message": guest_pass.code}]
    return content


def sign_manifest(manifest: bytes, certificate: x509.Certificate) -> bytes:
    intermediate = x509.load_pem_x509_certificate(settings.APPLE_WALLET_WWDR_CERTIFICATE.encode())
    # Without Binary, line endings are converted before signing and verification fails.
    options = [pkcs7.PKCS7Options.DetachedSignature, pkcs7.PKCS7Options.Binary]
    return (
        pkcs7.PKCS7SignatureBuilder()
        .set_data(manifest)
        .add_signer(
            certificate, load_private_key(settings.APPLE_WALLET_PRIVATE_KEY), hashes.SHA256()
        )
        .add_certificate(intermediate)
        .sign(serialization.Encoding.DER, options)
    )


def build_pkpass(guest_pass: Pass) -> bytes:
    certificate = x509.load_pem_x509_certificate(settings.APPLE_WALLET_CERTIFICATE.encode())
    pass_json = json.dumps(build_pass_json(guest_pass, certificate), ensure_ascii=False)
    files = {"pass.json": pass_json.encode(), **render_artwork()}
    digests = {name: hashlib.sha1(content).hexdigest() for name, content in files.items()}
    files["manifest.json"] = json.dumps(digests).encode()
    files["signature"] = sign_manifest(files["manifest.json"], certificate)
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return output.getvalue()
