from datetime import timedelta
from uuid import UUID

from django.db.models import Case, Count, OuterRef, Prefetch, Q, QuerySet, Subquery, Value, When
from django.db.models.functions import Coalesce, Least
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from entrances.models import Entrance
from passes.models import LIVE_STATUSES, KeypadAlert, Pass, PassKind, PassStatus, PassUse
from properties.models import Membership, MembershipStatus, Role

DELIVERY_VISIT_DURATION = timedelta(minutes=10)
PAST_PASS_LIMIT = 50


def annotate_status(passes: QuerySet[Pass]) -> QuerySet[Pass]:
    """Adds `use_count` and `status` as of now, so neither depends on a job having run."""
    now = timezone.now()
    uses = PassUse.objects.counted().filter(guest_pass=OuterRef("id"))
    counts = uses.values("guest_pass").annotate(count=Count("id")).values("count")
    use_count = Coalesce(Subquery(counts), 0)
    is_delivery_window_expired = Q(
        is_delivery=True, first_used_at__lte=now - DELIVERY_VISIT_DURATION
    )
    status = Case(
        When(revoked_at__isnull=False, then=Value(PassStatus.REVOKED)),
        When(max_uses__isnull=False, max_uses__lte=use_count, then=Value(PassStatus.USED_UP)),
        When(is_delivery_window_expired, then=Value(PassStatus.USED_UP)),
        When(valid_to__lte=now, then=Value(PassStatus.EXPIRED)),
        When(valid_from__gt=now, then=Value(PassStatus.SCHEDULED)),
        default=Value(PassStatus.ACTIVE),
    )
    first_used_at = Subquery(uses.order_by("at").values("at")[:1])
    annotations = {"use_count": use_count, "status": status}
    return passes.alias(first_used_at=first_used_at).annotate(**annotations)


def filter_live_passes(passes: QuerySet[Pass]) -> QuerySet[Pass]:
    """Keeps the passes that are scheduled or active."""
    # The condition on valid_to is redundant, but it lets an index exclude the expired rows.
    unexpired_passes = passes.filter(valid_to__gt=timezone.now())
    return annotate_status(unexpired_passes).filter(Q(status__in=LIVE_STATUSES))


def count_live_pins(passes: QuerySet[Pass]) -> int:
    return filter_live_passes(passes.filter(kind=PassKind.PIN)).count()


def list_passes_with_details() -> QuerySet[Pass]:
    entrances = Prefetch("entrances", Entrance.objects.order_by("created_at", "name"))
    passes = Pass.objects.select_related("property", "tenancy__unit", "membership__user")
    return annotate_status(passes.prefetch_related(entrances))


def list_unit_passes(tenancy_id: UUID) -> list[Pass]:
    """Returns every live pass, newest first, and then the past ones that ended last."""
    passes = list_passes_with_details().filter(tenancy=tenancy_id)
    is_live = Q(status__in=LIVE_STATUSES)
    live_passes = passes.filter(is_live).order_by("-created_at")
    past_passes = passes.exclude(is_live).order_by(Least("valid_to", "revoked_at").desc())
    return [*live_passes, *past_passes[:PAST_PASS_LIMIT]]


def get_visible_pass(user: User, pass_id: UUID) -> tuple[Pass, Membership]:
    """Returns the pass and the user's membership in its unit. Raises Http404 without one."""
    guest_pass = get_object_or_404(list_passes_with_details(), id=pass_id)
    return guest_pass, get_object_or_404(user.memberships.active(), tenancy=guest_pass.tenancy_id)


def find_host(guest_pass: Pass) -> Membership | None:
    """Returns the member whose grant the pass uses: its creator, or else the holder."""
    creator = guest_pass.membership
    if creator and creator.status == MembershipStatus.ACTIVE:
        return creator
    return (
        Membership.objects.active().filter(tenancy=guest_pass.tenancy_id, role=Role.HOLDER).first()
    )


def is_managed_by(guest_pass: Pass, membership: Membership) -> bool:
    return membership.role == Role.HOLDER or guest_pass.membership_id == membership.id


def list_active_keypad_alerts() -> QuerySet[KeypadAlert]:
    return KeypadAlert.objects.filter(ends_at__gt=timezone.now())


def can_see_code(guest_pass: Pass, viewer: Membership, granted_entrance_ids: set[UUID]) -> bool:
    """Whoever knows the code can use it, so it must open nothing outside the viewer's grant."""
    if guest_pass.membership_id == viewer.id:
        return True
    entrance_ids = {entrance.id for entrance in guest_pass.entrances.all()}
    return viewer.role == Role.HOLDER and entrance_ids <= granted_entrance_ids
