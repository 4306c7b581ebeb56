"""Mails managers when entrances go offline and come back.

Inserting or deleting the outage row claims the mail, so concurrent runs send it once.
"""

from collections import defaultdict
from collections.abc import Callable
from datetime import timedelta
from functools import partial

from django.db import transaction
from django.utils import timezone

from common.mail import Mail
from common.tasks import enqueue_mail
from console.mails import build_offline_mail, build_recovery_mail
from console.models import EntranceOutage
from entrances.models import Entrance
from properties.models import Property

OFFLINE_ALERT_DELAY = timedelta(minutes=5)


def mail_managers(
    entrances: list[Entrance], build_mail: Callable[[Property, list[Entrance]], Mail]
) -> None:
    """Sends one mail per property, because a gateway takes all its entrances offline at once."""
    entrances_by_property = defaultdict(list)
    for entrance in entrances:
        entrances_by_property[entrance.property].append(entrance)
    for property, property_entrances in entrances_by_property.items():
        build_property_mail = partial(build_mail, property, property_entrances)
        for manager in property.managers.filter(is_active=True):
            enqueue_mail(manager.email, manager.get_language(), build_property_mail)


@transaction.atomic
def report_new_outages() -> None:
    cutoff = timezone.now() - OFFLINE_ALERT_DELAY
    entrances = Entrance.objects.filter(
        online_until__lte=cutoff, outage=None, gateway__isnull=False
    )
    claimed_entrances = [
        entrance
        for entrance in entrances.select_related("property").order_by("created_at", "id")
        if EntranceOutage.objects.get_or_create(entrance=entrance)[1]
    ]
    mail_managers(claimed_entrances, build_offline_mail)


@transaction.atomic
def report_ended_outages() -> None:
    entrances = Entrance.objects.filter(online_until__gt=timezone.now(), outage__isnull=False)
    claimed_entrances = [
        entrance
        for entrance in entrances.select_related("property").order_by("created_at", "id")
        if EntranceOutage.objects.filter(entrance=entrance).delete()[0]
    ]
    mail_managers(claimed_entrances, build_recovery_mail)
