from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone

from passes.models import Pass, PassUse


def filter_live_passes(passes: QuerySet[Pass]) -> QuerySet[Pass]:
    """Keeps the passes that are scheduled or active."""
    uses = PassUse.objects.counted().filter(guest_pass=OuterRef("id"))
    use_count = Subquery(uses.values("guest_pass").annotate(count=Count("id")).values("count"))
    return passes.alias(use_count=Coalesce(use_count, 0)).filter(
        Q(max_uses=None) | Q(use_count__lt=F("max_uses")),
        revoked_at=None,
        valid_to__gt=timezone.now(),
    )
