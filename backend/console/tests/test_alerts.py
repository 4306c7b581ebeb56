from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from console.tasks import send_entrance_alerts
from console.tests.helpers import sign_in_manager
from entrances.models import Entrance
from testing import factories

pytestmark = pytest.mark.usefixtures("manager", "door")


def run_alerts(offline_seconds):
    Entrance.objects.update(online_until=timezone.now() - timedelta(seconds=offline_seconds))
    send_entrance_alerts()


def test_short_outage_sends_nothing(mailoutbox):
    run_alerts(offline_seconds=290)
    run_alerts(offline_seconds=-30)

    assert mailoutbox == []


def test_each_outage_and_recovery_is_mailed_once(mailoutbox):
    for offline_seconds in (300, 360, -30, -30, 300):
        run_alerts(offline_seconds)

    assert [mail.subject for mail in mailoutbox] == [
        "Offline at Cedar Court: Lobby door",
        "Back online at Cedar Court: Lobby door",
        "Offline at Cedar Court: Lobby door",
    ]


def test_entrance_that_never_connected_sends_nothing(mailoutbox):
    Entrance.objects.update(online_until=None)

    send_entrance_alerts()

    assert mailoutbox == []


def test_simultaneous_outages_share_a_mail(building, gateway, mailoutbox):
    factories.create_entrance(building, "Gate", gateway=gateway.credential)

    run_alerts(offline_seconds=300)

    assert [mail.subject for mail in mailoutbox] == ["Offline at Cedar Court: Lobby door, Gate"]


def test_only_the_property_managers_are_mailed(mailoutbox):
    sign_in_manager(factories.create_property("Elsewhere"))

    run_alerts(offline_seconds=300)

    assert [mail.to for mail in mailoutbox] == [["manager@example.com"]]


@pytest.mark.parametrize(("locale", "prefix"), [("es", "Sin conexión"), ("fr", "Hors ligne")])
def test_alert_is_in_the_manager_language(mailoutbox, locale, prefix):
    User.objects.update(locale=locale)

    run_alerts(offline_seconds=300)

    assert mailoutbox[0].subject.startswith(prefix)


def test_entrance_without_gateway_sends_nothing(mailoutbox):
    Entrance.objects.update(gateway=None)

    run_alerts(offline_seconds=300)

    assert mailoutbox == []
