import time

from cryptography.hazmat.primitives import serialization

from push.messages import Push

ALERT = {"type": "message", "kind": "pass_used", "title": "T", "body": "B", "isSilent": "false"}


def build_test_push(**fields):
    defaults = {
        "device_id": "00000000-0000-0000-0000-000000000000",
        "platform": "ios",
        "apns_environment": "production",
        "token": "abc123",
        "is_voip": False,
        "payload": ALERT,
        "expires_at": time.time() + 45,
        "collapse_id": "",
    }
    return Push(**{**defaults, **fields})


def encode_private_key(key):
    encoding, format = serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8
    return key.private_bytes(encoding, format, serialization.NoEncryption()).decode()
