from celery import shared_task
from django.utils import translation
from django.utils.translation import gettext as _

from accounts.models import User
from accounts.services import create_sign_in_code
from common.mail import Mail, deliver_mail


@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=3, expires=600)
def send_sign_in_code(email: str, language: str | None) -> None:
    """Looks up the account and creates the code here, not in the request.

    The request then takes the same time for unknown addresses, and no code enters the broker.
    """
    user = User.objects.filter(email=email, is_active=True).first()
    if user is None:
        return
    code = create_sign_in_code(user)
    with translation.override(language or user.get_language()):
        mail = Mail(
            subject=_("%(code)s is your Lintel code") % {"code": code},
            heading=_("Your sign-in code"),
            paragraphs=[_("Enter this code in the Lintel app. It works once, for 10 minutes.")],
            code=code,
            footnote=_("Didn't ask for it? Ignore this e-mail, and don't share the code."),
        )
        deliver_mail(user.email, mail)
