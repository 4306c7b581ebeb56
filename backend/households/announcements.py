from common.events import Audience, Resource, publish_data_change, request_stream_recheck
from properties.models import Membership


def announce_membership_change(membership: Membership) -> None:
    request_stream_recheck(Audience.USER, membership.user_id)
    publish_data_change(Audience.USER, membership.user_id, Resource.MEMBERSHIPS)
    publish_data_change(Audience.USER, membership.user_id, Resource.ENTRANCES)
    publish_data_change(Audience.USER, membership.user_id, Resource.HISTORY)
    publish_data_change(Audience.TENANCY, membership.tenancy_id, Resource.HOUSEHOLD)
