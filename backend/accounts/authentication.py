from datetime import timedelta
from typing import cast

from django.utils import timezone

from accounts.models import Session, User
from common.authentication import BearerAuthentication
from common.views import ApiView

LAST_SEEN_RESOLUTION = timedelta(minutes=10)


class PhoneAuthentication(BearerAuthentication):
    scope = "phone"

    def find_credential(self, token_hash: str) -> Session | None:
        sessions = Session.objects.select_related("user")
        session = sessions.filter(token_hash=token_hash, user__is_active=True).first()
        if session and timezone.now() - session.last_seen_at > LAST_SEEN_RESOLUTION:
            Session.objects.filter(id=session.id).update(last_seen_at=timezone.now())
        return session


class PhoneView(ApiView):
    authentication_classes = [PhoneAuthentication]

    @property
    def session(self) -> Session:
        return cast(Session, self.request.auth)

    @property
    def user(self) -> User:
        return self.session.user
