from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from common.errors import ApiError, ErrorCode
from common.events import Audience, Resource, publish_data_change
from common.rate_limits import enforce_rate_limit
from entrances.grants import get_granted_entrance_ids
from entrances.models import Entrance
from passes.codes import generate_code, generate_url_token
from passes.models import Pass, PassKind
from passes.schedule import WeeklyWindow, get_end_of_day
from passes.selectors import count_live_pins
from properties.models import Membership
from properties.selectors import lock_unit

MAX_DURATION = timedelta(days=90)
MAX_LEAD_TIME = timedelta(days=366)
MAX_LIVE_PINS_PER_UNIT = 20
MAX_CODE_ATTEMPTS = 20


def validate_times(guest_pass: Pass) -> None:
    now = timezone.now()
    if guest_pass.valid_to - guest_pass.valid_from > MAX_DURATION:
        message = f"validTo is more than {MAX_DURATION.days} days after validFrom."
        raise ApiError(400, ErrorCode.PASS_WINDOW_TOO_LONG, message, limit=MAX_DURATION.days)
    if guest_pass.valid_from > now + MAX_LEAD_TIME:
        message = f"validFrom is more than {MAX_LEAD_TIME.days} days ahead."
    elif guest_pass.valid_to <= max(now, guest_pass.valid_from):
        message = "validTo must be after validFrom and in the future."
    elif guest_pass.find_opening_time(now) is None:
        message = "The weekly window does not occur between validFrom and validTo."
    else:
        return
    raise ApiError(400, ErrorCode.PASS_WINDOW_INVALID, message)


def load_entrances(
    guest_pass: Pass, membership: Membership, entrance_ids: Collection[UUID]
) -> list[Entrance]:
    """Raises unless each entrance is granted and can read the pass."""
    if not get_granted_entrance_ids(membership).issuperset(entrance_ids):
        message = "entranceIds contains an entrance outside the membership's grant."
        raise ApiError(403, ErrorCode.NOT_GRANTED, message)
    entrances = list(Entrance.objects.filter(id__in=entrance_ids))
    if not entrances or not all(map(guest_pass.is_supported_by, entrances)):
        message = "A PIN needs entrances with hasKeypad, and a QR pass entrances with hasCamera."
        raise ApiError(400, ErrorCode.PASS_ENTRANCE_UNSUPPORTED, message)
    return entrances


def validate_pin_count(membership: Membership) -> None:
    if count_live_pins(membership.tenancy.passes.all()) >= MAX_LIVE_PINS_PER_UNIT:
        message = f"The unit already has {MAX_LIVE_PINS_PER_UNIT} live PINs."
        raise ApiError(409, ErrorCode.PIN_LIMIT_REACHED, message, limit=MAX_LIVE_PINS_PER_UNIT)


def insert_with_unique_code(guest_pass: Pass) -> None:
    for _ in range(MAX_CODE_ATTEMPTS):
        guest_pass.code = generate_code(guest_pass.kind)
        try:
            with transaction.atomic():
                guest_pass.save(force_insert=True)
        except IntegrityError as error:
            if "pass_code_unique" not in str(error):
                raise
        else:
            return
    message = f"No unused code was found in {MAX_CODE_ATTEMPTS} attempts."
    raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)


def find_repeated_pass(idempotency_key: str, membership: Membership) -> Pass | None:
    guest_pass = Pass.objects.filter(idempotency_key=idempotency_key).first()
    if guest_pass and guest_pass.membership_id != membership.id:
        message = "The Idempotency-Key was used for another membership."
        raise ApiError(409, ErrorCode.IDEMPOTENCY_CONFLICT, message)
    return guest_pass


@transaction.atomic
def create_pass(
    membership: Membership,
    idempotency_key: str,
    *,
    label: str,
    kind: str,
    entrance_ids: Collection[UUID],
    valid_from: datetime,
    valid_to: datetime,
    max_uses: int | None = None,
    weekly: WeeklyWindow | None = None,
    is_delivery: bool = False,
) -> Pass:
    """A repeated `idempotency_key` returns the first request's pass."""
    unit = lock_unit(membership.tenancy.unit_id)
    if repeated_pass := find_repeated_pass(idempotency_key, membership):
        return repeated_pass
    guest_pass = Pass(
        property=unit.property,
        tenancy=membership.tenancy,
        membership=membership,
        label=label,
        kind=kind,
        guest_token=generate_url_token(),
        valid_from=valid_from,
        valid_to=valid_to,
        max_uses=max_uses,
        weekly_days=sorted(set(weekly.days)) if weekly else [],
        weekly_start_time=weekly.start_time if weekly else None,
        weekly_end_time=weekly.end_time if weekly else None,
        is_delivery=is_delivery,
        idempotency_key=idempotency_key,
    )
    validate_times(guest_pass)
    entrances = load_entrances(guest_pass, membership, entrance_ids)
    if kind == PassKind.PIN:
        validate_pin_count(membership)
    enforce_rate_limit("pass_creation_user", membership.user_id)
    insert_with_unique_code(guest_pass)
    guest_pass.entrances.add(*entrances)
    publish_data_change(Audience.TENANCY, membership.tenancy_id, Resource.PASSES)
    return guest_pass


def create_delivery_pass(
    membership: Membership,
    idempotency_key: str,
    *,
    label: str,
    entrance_ids: Collection[UUID] = (),
) -> Pass:
    """Without `entrance_ids`, the PIN opens every keypad entrance of the grant."""
    if not entrance_ids:
        granted_entrances = Entrance.objects.filter(id__in=get_granted_entrance_ids(membership))
        entrance_ids = list(granted_entrances.filter(has_keypad=True).values_list("id", flat=True))
    now = timezone.now()
    return create_pass(
        membership,
        idempotency_key,
        label=label,
        kind=PassKind.PIN,
        entrance_ids=entrance_ids,
        valid_from=now,
        valid_to=get_end_of_day(now, membership.tenancy.unit.property.get_zone()),
        max_uses=len(set(entrance_ids)),
        is_delivery=True,
    )
