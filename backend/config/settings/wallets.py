"""Settings of Apple Wallet and Google Wallet. A wallet without its keys is not offered."""

import environ

_env = environ.FileAwareEnv()

# PEM. The pass type identifier and the team identifier are read from the certificate.
APPLE_WALLET_CERTIFICATE: str = _env.str("APPLE_WALLET_CERTIFICATE", default="")
APPLE_WALLET_PRIVATE_KEY: str = _env.str("APPLE_WALLET_PRIVATE_KEY", default="")
APPLE_WALLET_WWDR_CERTIFICATE: str = _env.str("APPLE_WALLET_WWDR_CERTIFICATE", default="")

GOOGLE_WALLET_ISSUER_ID: str = _env.str("GOOGLE_WALLET_ISSUER_ID", default="")
GOOGLE_WALLET_SERVICE_ACCOUNT: dict[str, str] = _env.json(
    "GOOGLE_WALLET_SERVICE_ACCOUNT", default={}
)
