"""Settings of the end-to-end tests, whose API listens only on loopback."""

from config.settings.api import RATE_LIMITS
from lintel_dev.settings import *  # noqa: F403

ROOT_URLCONF = "lintel_dev.e2e_urls"

# Every test connects from 127.0.0.1, so the limits per client address would be shared.
RATE_LIMITS = {
    name: "100000/minute" if name.endswith("_client") else limit
    for name, limit in RATE_LIMITS.items()
}
