"""Decides which groups a stream belongs to."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from rest_framework.exceptions import NotAuthenticated

from accounts.authentication import PhoneAuthentication
from accounts.models import Session
from common.events import Audience
from common.rate_limits import enforce_rate_limit
from entrances.authentication import GatewayAuthentication, PanelAuthentication
from entrances.models import SiteDevice
from properties.models import Membership

AUTHENTICATION_CLASSES = [PhoneAuthentication, PanelAuthentication, GatewayAuthentication]


@dataclass(frozen=True)
class Subscriber:
    credential_id: UUID
    # The user's ID for a phone, and the device's own for a panel or gateway.
    account_id: UUID
    token_hash: str


def authenticate_subscriber(authorization: str) -> Subscriber:
    for authentication_class in AUTHENTICATION_CLASSES:
        credential = authentication_class().resolve_header(authorization)
        if isinstance(credential, Session | SiteDevice):
            enforce_rate_limit("credential", credential.id)
            account_id = credential.user_id if isinstance(credential, Session) else credential.id
            return Subscriber(credential.id, account_id, credential.token_hash or "")
    raise NotAuthenticated


def load_group_names(token_hashes: Collection[str]) -> dict[str, set[str]]:
    """Returns the group names for each token that is still valid."""
    sessions = Session.objects.filter(token_hash__in=token_hashes, user__is_active=True)
    memberships = Membership.objects.active().filter(user__in=sessions.values("user"))
    groups_by_user_id = defaultdict(set)
    for user_id, tenancy_id, property_id in memberships.values_list(
        "user", "tenancy", "tenancy__unit__property"
    ):
        groups_by_user_id[user_id].add(Audience.TENANCY.build_group_name(tenancy_id))
        groups_by_user_id[user_id].add(Audience.PROPERTY.build_group_name(property_id))

    group_names = {
        token_hash: {
            Audience.CREDENTIAL.build_group_name(session_id),
            Audience.USER.build_group_name(user_id),
            *groups_by_user_id[user_id],
        }
        for token_hash, session_id, user_id in sessions.values_list("token_hash", "id", "user")
    }
    for device in SiteDevice.objects.filter(token_hash__in=set(token_hashes) - set(group_names)):
        device_groups = {Audience.CREDENTIAL.build_group_name(device.id)}
        if device.entrance_id:
            device_groups.add(Audience.ENTRANCE.build_group_name(device.entrance_id))
        group_names[device.token_hash or ""] = device_groups
    return group_names
