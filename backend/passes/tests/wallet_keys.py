"""Generates test wallet keys in the format of Apple's and Google's. No wallet accepts them."""

from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

Identity = tuple[x509.Certificate, rsa.RSAPrivateKey]

PASS_SUBJECT = "CN=Throwaway pass type,OU=LINTELTEAM,UID=pass.app.lintel.dev"


def create_identity(subject: str, issuer: Identity | None, is_authority: bool) -> Identity:
    key = rsa.generate_private_key(65537, 2048)
    name, now = x509.Name.from_rfc4514_string(subject), datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer[0].subject if issuer else name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=3650))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .sign(issuer[1] if issuer else key, hashes.SHA256())
    )
    return certificate, key


def encode_key(key: rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def generate_wallet_settings() -> dict[str, object]:
    """Returns the wallet settings, and APPLE_WALLET_ROOT_CERTIFICATE to verify signatures with."""
    root = create_identity("CN=Throwaway root", None, is_authority=True)
    intermediate = create_identity("CN=Throwaway intermediate", root, is_authority=True)
    certificate, key = create_identity(PASS_SUBJECT, intermediate, is_authority=False)
    return {
        "APPLE_WALLET_ROOT_CERTIFICATE": root[0].public_bytes(Encoding.PEM).decode(),
        "APPLE_WALLET_WWDR_CERTIFICATE": intermediate[0].public_bytes(Encoding.PEM).decode(),
        "APPLE_WALLET_CERTIFICATE": certificate.public_bytes(Encoding.PEM).decode(),
        "APPLE_WALLET_PRIVATE_KEY": encode_key(key),
        "GOOGLE_WALLET_ISSUER_ID": "3388000000000000000",
        "GOOGLE_WALLET_SERVICE_ACCOUNT": {
            "client_email": "lintel-wallet@lintel-development.iam.gserviceaccount.com",
            "private_key": encode_key(rsa.generate_private_key(65537, 2048)),
        },
    }
