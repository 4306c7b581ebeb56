from io import BytesIO

import pytest
import segno
from django.utils.html import escape
from PIL import Image
from redis import RedisError

from passes.images import CARD_WIDTH, QR_SIZE, QR_TOP
from passes.tests.helpers import (
    MARKUP_LABEL,
    get_relative_time,
    issue_pass,
    present_pass,
    revoke_pass,
)


def get_page_text(client, guest_pass, **options):
    return client.get(guest_pass["guestUrl"], **options).text


def test_page_shows_pin_with_unit_and_entrance(client, holder, door):
    pin = issue_pass(holder, [door], kind="pin")

    text = get_page_text(client, pin)

    for expected in (f"{pin['code'][:3]} {pin['code'][3:]}", "Unit 4B", "Lobby door", "Works now"):
        assert expected in text


def test_page_shows_times_in_zone_of_property(client, holder, door, time_machine):
    time_machine.move_to("2027-02-01T12:00:00+00:00")
    guest_pass = issue_pass(holder, [door], validTo="2027-02-02T04:59:00Z")

    assert "lun. 1 févr.<br>23:59" in get_page_text(client, guest_pass, data={"lang": "fr"})


def test_page_follows_language_of_browser(client, holder, door):
    text = get_page_text(client, issue_pass(holder, [door]), headers={"Accept-Language": "es-MX"})

    assert "Pase de invitado" in text


def test_label_stays_text_in_page(client, holder, door):
    text = get_page_text(client, issue_pass(holder, [door], label=MARKUP_LABEL))

    assert escape(MARKUP_LABEL) in text
    assert "<b>Zoë" not in text


def test_page_of_scheduled_pass_says_when_it_works(client, holder, door):
    guest_pass = issue_pass(
        holder, [door], validFrom=get_relative_time(days=1), validTo=get_relative_time(days=2)
    )

    assert "Works from" in get_page_text(client, guest_pass)


def test_page_of_revoked_pass_has_no_code(client, holder, door):
    guest_pass = issue_pass(holder, [door])
    revoke_pass(holder, guest_pass)

    text = get_page_text(client, guest_pass)

    assert "This pass was revoked" in text
    assert 'class="qr"' not in text


def test_page_of_expired_pass_says_so(client, holder, door, time_machine):
    guest_pass = issue_pass(holder, [door])
    time_machine.move_to(get_relative_time(hours=2))

    assert "This pass has expired" in get_page_text(client, guest_pass)


def test_page_of_used_up_pass_says_so(client, holder, door, panel, fake_gateway):
    guest_pass = issue_pass(holder, [door], maxUses=1)
    present_pass(panel, guest_pass)

    assert "This pass is used up" in get_page_text(client, guest_pass)


def test_code_of_pass_is_not_its_link(client, holder, door):
    assert client.get(f"/p/{issue_pass(holder, [door])['code']}").status_code == 404


@pytest.mark.parametrize("field", ["guestUrl", "qrImageUrl", "appleWalletUrl", "googleWalletUrl"])
def test_guest_url_is_not_indexed_cached_or_referred(client, holder, door, wallet_keys, field):
    headers = client.get(issue_pass(holder, [door])[field]).headers

    assert "noindex" in headers["X-Robots-Tag"]
    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_page_is_rate_limited(client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "anonymous_client": "1/minute"}

    assert [client.get("/p/unknown").status_code for _ in range(2)] == [404, 429]


def test_share_image_contains_qr_code_of_pass(client, holder, door):
    guest_pass = issue_pass(holder, [door])
    matrix = segno.make_qr(guest_pass["code"], error="m").matrix

    image = Image.open(BytesIO(client.get(guest_pass["qrImageUrl"]).content)).convert("L")

    left, inset = (CARD_WIDTH - QR_SIZE) // 2, 40
    tile = image.crop(
        (left + inset, QR_TOP + inset, left + QR_SIZE - inset, QR_TOP + QR_SIZE - inset)
    )
    dark_pixels = tile.point(lambda value: int(value < 128))
    size = (len(matrix), len(matrix))
    modules = dark_pixels.crop(dark_pixels.getbbox()).resize(size, Image.Resampling.NEAREST)
    assert modules.tobytes() == b"".join(matrix)


def test_pin_has_no_qr_image(client, holder, door):
    pin = issue_pass(holder, [door], kind="pin")

    assert client.get(f"{pin['guestUrl']}/qr.png").status_code == 404


def test_outage_shows_translated_page(client, monkeypatch):
    def raise_redis_error(*args):
        raise RedisError

    monkeypatch.setattr("passes.pages.enforce_rate_limit", raise_redis_error)

    response = client.get("/p/token?lang=fr")

    assert response.status_code == 503
    assert "Réessayez dans une minute" in response.text


def test_image_of_revoked_pass_is_404(client, holder, door):
    guest_pass = issue_pass(holder, [door])
    revoke_pass(holder, guest_pass)

    assert client.get(guest_pass["qrImageUrl"]).status_code == 404
