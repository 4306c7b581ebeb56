import re
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from common.errors import ApiError, ErrorCode
from common.events import Audience, request_stream_recheck
from common.tokens import generate_token, hash_short_code, hash_token
from entrances.models import SiteDevice

PAIRING_CODE_LIFETIME = timedelta(minutes=15)
# Without 0, 1, I, L and O, which people confuse.
PAIRING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def create_pairing_code(device: SiteDevice) -> str:
    """Returns a one-time code. The device's current token works until the code is used."""
    code = get_random_string(8, PAIRING_CODE_ALPHABET)
    device.pairing_code_hash = hash_short_code(code)
    device.pairing_expires_at = timezone.now() + PAIRING_CODE_LIFETIME
    device.save(update_fields=["pairing_code_hash", "pairing_expires_at"])
    return f"{code[:4]}-{code[4:]}"


@transaction.atomic
def pair_site_device(code: str, kind: str) -> str:
    """Returns the device's new bearer token."""
    devices = SiteDevice.objects.select_for_update().filter(
        kind=kind,
        pairing_code_hash=hash_short_code(re.sub(r"[\s-]", "", code).upper()),
        pairing_expires_at__gt=timezone.now(),
    )
    device = devices.first()
    if device is None:
        message = f"The code is wrong, used, expired or not for a {kind}."
        raise ApiError(400, ErrorCode.INVALID_PAIRING_CODE, message)
    token = generate_token(kind)
    replace_token(device, token)
    return token


@transaction.atomic
def revoke_site_device(device: SiteDevice) -> None:
    replace_token(device, None)
    device.driven_entrances.filter(online_until__gt=timezone.now()).update(
        online_until=timezone.now()
    )


def replace_token(device: SiteDevice, token: str | None) -> None:
    device.token_hash = hash_token(token) if token else None
    device.paired_at = timezone.now() if token else None
    device.pairing_code_hash = device.pairing_expires_at = None
    device.save()
    request_stream_recheck(Audience.CREDENTIAL, device.id)
