import hashlib
import json
import subprocess
from io import BytesIO
from zipfile import ZipFile

import jwt
import pytest
from django.conf import settings as django_settings

from passes.tests.helpers import MARKUP_LABEL, get_pass, issue_pass, revoke_pass
from passes.wallets.google import SAVE_URL
from passes.wallets.keys import load_private_key

WALLET_URL_FIELDS = ["appleWalletUrl", "googleWalletUrl"]


def download_pkpass(client, guest_pass):
    response = client.get(guest_pass["appleWalletUrl"])
    assert response["Content-Type"] == "application/vnd.apple.pkpass"
    archive = ZipFile(BytesIO(response.content))
    return {name: archive.read(name) for name in archive.namelist()}


def verify_signature(directory, manifest, signature):
    (directory / "root.pem").write_text(django_settings.APPLE_WALLET_ROOT_CERTIFICATE)
    (directory / "manifest.json").write_bytes(manifest)
    (directory / "signature").write_bytes(signature)
    command = (
        "openssl cms -verify -binary -inform DER -in signature -content manifest.json"
        " -CAfile root.pem -purpose any"
    )
    return subprocess.run(command.split(), cwd=directory, capture_output=True, text=True).stderr


def decode_google_object(url):
    key = load_private_key(django_settings.GOOGLE_WALLET_SERVICE_ACCOUNT["private_key"])
    public_key = jwt.Key.load(key.public_key(), "RS256")
    claims = jwt.decode(url.removeprefix(SAVE_URL), public_key, ["RS256"], audience="google")
    return claims["payload"]["genericObjects"][0]


def test_openssl_accepts_signature(client, holder, door, wallet_keys, tmp_path):
    files = download_pkpass(client, issue_pass(holder, [door]))

    output = verify_signature(tmp_path, files["manifest.json"], files["signature"])

    assert "Verification successful" in output
    assert files["manifest.json"] not in files["signature"]


def test_openssl_rejects_changed_manifest(client, holder, door, wallet_keys, tmp_path):
    files = download_pkpass(client, issue_pass(holder, [door]))

    output = verify_signature(tmp_path, files["manifest.json"] + b" ", files["signature"])

    assert "Verification failure" in output


def test_manifest_has_digest_of_every_other_file(client, holder, door, wallet_keys):
    files = download_pkpass(client, issue_pass(holder, [door]))

    manifest = json.loads(files.pop("manifest.json"))
    del files["signature"]
    assert manifest == {name: hashlib.sha1(data).hexdigest() for name, data in files.items()}
    assert {"pass.json", "icon.png", "icon@2x.png", "icon@3x.png"} <= set(manifest)


def test_apple_pass_has_code_unit_and_unchanged_label(client, holder, door, wallet_keys):
    guest_pass = issue_pass(holder, [door], label=MARKUP_LABEL)

    content = json.loads(download_pkpass(client, guest_pass)["pass.json"])

    assert content["barcodes"][0]["message"] == guest_pass["code"]
    assert content["generic"]["headerFields"][0]["value"] == "Unit 4B"
    assert content["generic"]["primaryFields"][0]["value"] == MARKUP_LABEL


def test_apple_pass_takes_identifiers_from_certificate(client, holder, door, wallet_keys):
    content = json.loads(download_pkpass(client, issue_pass(holder, [door]))["pass.json"])

    assert content["passTypeIdentifier"] == "pass.app.lintel.dev"
    assert content["teamIdentifier"] == "LINTELTEAM"


def test_wallet_passes_of_pin_show_digits_and_no_barcode(client, holder, door, wallet_keys):
    pin = issue_pass(holder, [door], kind="pin")

    content = json.loads(download_pkpass(client, pin)["pass.json"])
    google_object = decode_google_object(client.get(pin["googleWalletUrl"]).url)

    assert content["generic"]["primaryFields"][0]["value"].replace(" ", "") == pin["code"]
    assert google_object["header"]["defaultValue"]["value"].replace(" ", "") == pin["code"]
    assert "barcodes" not in content
    assert "barcode" not in google_object


def test_google_pass_has_code_unit_and_unchanged_label(client, holder, door, wallet_keys):
    guest_pass = issue_pass(holder, [door], label=MARKUP_LABEL)

    google_object = decode_google_object(client.get(guest_pass["googleWalletUrl"]).url)

    assert google_object["barcode"]["value"] == guest_pass["code"]
    assert google_object["cardTitle"]["defaultValue"]["value"] == "Cedar Court · Unit 4B"
    assert google_object["header"]["defaultValue"]["value"] == MARKUP_LABEL


def test_google_pass_with_ordinary_names_keeps_optional_fields(client, holder, door, wallet_keys):
    google_object = decode_google_object(
        client.get(issue_pass(holder, [door])["googleWalletUrl"]).url
    )

    assert google_object["logo"]["sourceUri"]["uri"].endswith("/static/passes/logo.png")
    assert google_object["textModulesData"] == [{"body": "Lobby door"}]


@pytest.mark.parametrize("kind", ["pass", "pin"])
@pytest.mark.parametrize("character", ["é", "🎉"])
def test_google_link_is_under_1800_characters_with_longest_names(
    client, holder, building, unit, door, wallet_keys, settings, kind, character
):
    settings.PUBLIC_URL = "https://intercom.cedar-court-residences.example.com"
    building.name, unit.name, door.name = character * 80, character * 40, character * 60
    for row in (building, unit, door):
        row.save()
    guest_pass = issue_pass(holder, [door], label=character * 40, kind=kind)

    assert len(client.get(guest_pass["googleWalletUrl"]).url) < 1800


@pytest.mark.parametrize("field", WALLET_URL_FIELDS)
def test_download_sets_wallet_saved(client, holder, door, wallet_keys, field):
    guest_pass = issue_pass(holder, [door])

    client.get(guest_pass[field])

    assert (guest_pass["walletSaved"], get_pass(holder, guest_pass)["walletSaved"]) == (False, True)


@pytest.mark.parametrize("field", WALLET_URL_FIELDS)
def test_wallet_url_of_revoked_pass_redirects_to_page(client, holder, door, wallet_keys, field):
    guest_pass = issue_pass(holder, [door])
    revoke_pass(holder, guest_pass)

    assert client.get(guest_pass[field]).url == f"{guest_pass['guestUrl']}?lang=en"


def test_wallets_are_not_offered_without_keys(client, holder, door):
    guest_pass = issue_pass(holder, [door])

    assert [guest_pass[field] for field in WALLET_URL_FIELDS] == [None, None]
    assert "Wallet" not in client.get(guest_pass["guestUrl"]).text
