from functools import cache
from typing import cast

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key


@cache
def load_private_key(pem: str) -> RSAPrivateKey:
    """Cached, because loading an RSA key validates it, which is slower than signing."""
    return cast(RSAPrivateKey, load_pem_private_key(pem.encode(), None))
