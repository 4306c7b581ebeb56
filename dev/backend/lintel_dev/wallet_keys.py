"""Test wallet keys, so that the wallet buttons and files can be tried in development."""

import fcntl
import json
from pathlib import Path

from passes.tests.wallet_keys import generate_wallet_settings


def load_wallet_settings(state_directory: Path) -> dict[str, object]:
    """Generates the keys on first use. The lock makes simultaneous processes share one set."""
    state_directory.mkdir(parents=True, exist_ok=True)
    path = state_directory / "wallet-keys.json"
    with path.open("a") as file:
        fcntl.flock(file, fcntl.LOCK_EX)
        if path.stat().st_size == 0:
            json.dump(generate_wallet_settings(), file)
    wallet_settings: dict[str, object] = json.loads(path.read_text())
    return wallet_settings
