from uuid import UUID

from django.http import HttpRequest

from accounts.models import User
from console.models import ChangeRecord
from console.scope import get_current_property, get_manager


def record_change(
    request: HttpRequest,
    summary: str,
    *,
    detail: str = "",
    object_id: UUID | None = None,
    affected_user: User | None = None,
) -> None:
    """`summary` and `detail` must not name a person, because they outlive a deleted account."""
    ChangeRecord.objects.create(
        property=get_current_property(request),
        manager=get_manager(request),
        summary=summary,
        detail=detail,
        object_id=object_id,
        affected_user=affected_user,
    )
