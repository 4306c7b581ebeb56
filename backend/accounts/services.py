import secrets
from datetime import timedelta

from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import F, QuerySet
from django.dispatch import Signal
from django.utils import timezone
from django.utils.translation import gettext as _

from accounts.authentication import PhoneAuthentication
from accounts.models import Session, SignInCode, User
from common.errors import ApiError, ErrorCode
from common.events import Audience, Resource, publish_data_change, request_stream_recheck
from common.mail import Mail
from common.tasks import enqueue_mail
from common.tokens import generate_token, hash_short_code, hash_token

SIGN_IN_CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
MAX_SESSIONS_PER_USER = 10

# Sent with `session_id`, inside the transaction that deletes the session.
session_revoked = Signal()


def create_sign_in_code(user: User) -> str:
    """Returns a new code, which replaces the user's previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    fields = {
        "code_hash": hash_short_code(f"{user.email}:{code}"),
        "expires_at": timezone.now() + SIGN_IN_CODE_LIFETIME,
        "attempt_count": 0,
    }
    SignInCode.objects.update_or_create(user=user, defaults=fields)
    return code


def verify_sign_in_code(email: str, code: str) -> User:
    user = User.objects.filter(email=email, is_active=True).first()
    codes = SignInCode.objects.filter(user=user, expires_at__gt=timezone.now())
    # The row counts of both statements decide between simultaneous attempts.
    has_attempt = codes.filter(attempt_count__lt=MAX_CODE_ATTEMPTS).update(
        attempt_count=F("attempt_count") + 1
    )
    matching_codes = codes.filter(code_hash=hash_short_code(f"{email}:{code}"))
    if user is None or not has_attempt or not matching_codes.delete()[0]:
        raise ApiError(400, ErrorCode.INVALID_CODE, "The code is wrong, used or expired.")
    return user


def verify_password(email: str, password: str) -> User:
    user = authenticate(username=email, password=password)
    if user is None:
        raise ApiError(400, ErrorCode.INVALID_CREDENTIALS, "The email or password is wrong.")
    return user


def change_password(user: User, password: str) -> None:
    if user.is_staff:
        # Otherwise a manager's unlocked phone would be enough to enter the console.
        raise ApiError(
            403, ErrorCode.MANAGER_PASSWORD, "A manager sets the password in the console."
        )
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise ApiError(400, ErrorCode.WEAK_PASSWORD, " ".join(error.messages)) from error
    user.set_password(password)
    user.save(update_fields=["password"])
    enqueue_mail(user.email, user.get_language(), build_password_change_notice)


def build_password_change_notice() -> Mail:
    title = _("Your Lintel password was changed")
    paragraph = _(
        "If this wasn't you, sign in with an e-mailed code. Then, in Settings, "
        "sign out your other phones and choose a new password."
    )
    return Mail(subject=title, heading=title, paragraphs=[paragraph])


@transaction.atomic
def create_session(user: User, device_name: str = "", platform: str = "") -> str:
    """Returns the bearer token. Past the session limit, the least recently used one ends."""
    revoke_sessions(user.sessions.order_by("-last_seen_at")[MAX_SESSIONS_PER_USER - 1 :])
    token = generate_token(PhoneAuthentication.scope)
    user.sessions.create(token_hash=hash_token(token), device_name=device_name, platform=platform)
    publish_data_change(Audience.USER, user.id, Resource.SESSIONS)
    return token


@transaction.atomic
def revoke_sessions(sessions: QuerySet[Session]) -> None:
    """Ends the sessions with their push registrations, streams and calls."""
    for session in sessions:
        session_revoked.send(Session, session_id=session.id)
        request_stream_recheck(Audience.CREDENTIAL, session.id)
        publish_data_change(Audience.USER, session.user_id, Resource.SESSIONS)
        session.delete()
