"""The URLs that open without a bearer token. Each contains the pass's guest token."""

from django.conf import settings

from passes.models import Pass, PassKind


def build_guest_url(guest_pass: Pass) -> str:
    return f"{settings.PUBLIC_URL}/p/{guest_pass.guest_token}"


def build_qr_image_url(guest_pass: Pass) -> str | None:
    return f"{build_guest_url(guest_pass)}/qr.png" if guest_pass.kind == PassKind.PASS else None


def build_apple_wallet_url(guest_pass: Pass) -> str | None:
    is_offered = (
        guest_pass.is_live()
        and settings.APPLE_WALLET_CERTIFICATE
        and settings.APPLE_WALLET_PRIVATE_KEY
        and settings.APPLE_WALLET_WWDR_CERTIFICATE
    )
    return f"{build_guest_url(guest_pass)}/pass.pkpass" if is_offered else None


def build_google_wallet_url(guest_pass: Pass) -> str | None:
    is_offered = (
        guest_pass.is_live()
        and settings.GOOGLE_WALLET_ISSUER_ID
        and settings.GOOGLE_WALLET_SERVICE_ACCOUNT
    )
    return f"{build_guest_url(guest_pass)}/google-wallet" if is_offered else None
