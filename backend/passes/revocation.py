from django.db.models import QuerySet
from django.utils import timezone

from common.events import Audience, Resource, publish_data_change
from passes.models import Pass


def revoke_passes(passes: QuerySet[Pass]) -> None:
    now = timezone.now()
    revocable_passes = passes.filter(revoked_at=None, valid_to__gt=now)
    tenancy_ids = set(revocable_passes.values_list("tenancy", flat=True))
    revocable_passes.update(revoked_at=now)
    for tenancy_id in tenancy_ids:
        publish_data_change(Audience.TENANCY, tenancy_id, Resource.PASSES)
