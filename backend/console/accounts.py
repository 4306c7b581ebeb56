"""Sign-in and password pages."""

import math
from typing import Any

from django import forms
from django.contrib import messages
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth import views
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse_lazy
from django.views.generic.edit import FormMixin

from accounts.models import normalize_email
from common.errors import ApiError
from common.jobs import enqueue_on_commit
from common.rate_limits import enforce_rate_limit, get_client_address
from console.pages import format_count, render_page
from console.site import site
from console.tasks import send_password_reset


def validate_attempt_rate(request: HttpRequest, address_limit_name: str, email: str) -> None:
    try:
        enforce_rate_limit("sign_in_client", get_client_address(request))
        enforce_rate_limit(address_limit_name, normalize_email(email))
    except ApiError as error:
        delay = format_count(math.ceil(error.details["retry_after_seconds"] / 60), "minute")
        raise ValidationError(f"Too many attempts. Try again in {delay}.") from error


class SignInForm(AdminAuthenticationForm):
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "That e-mail and password don't match a manager's account.",
    }

    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        email = self.cleaned_data.get("username", "")
        validate_attempt_rate(self.request, "console_sign_in_address", email)
        return super().clean()


class NormalizedEmailField(forms.EmailField):
    """Normalizes before it validates, because lowercasing can change the length and alphabet."""

    def to_python(self, value: Any) -> str:
        return normalize_email(super().to_python(value) or "")


class EmailForm(forms.Form):
    email = NormalizedEmailField(label="E-mail", max_length=254)


class AccountPageMixin(FormMixin[Any]):
    request: HttpRequest
    template_name: str | None = "console/account.html"
    button_label = "Save password"
    success_message = ""

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        page_context = {**site.each_context(self.request), "button_label": self.button_label}
        return {**page_context, **super().get_context_data(**kwargs)}

    def form_valid(self, form: Any) -> HttpResponse:
        messages.success(self.request, self.success_message)
        return super().form_valid(form)


class SignInView(AccountPageMixin, views.LoginView):
    form_class = SignInForm
    button_label = "Sign in"
    extra_context = {"title": "Sign in to the console", "is_sign_in": True}


class PasswordChoiceView(AccountPageMixin, views.PasswordResetConfirmView):
    title = "Choose a password"
    success_url = reverse_lazy("admin:login")
    success_message = "Your password is saved. Sign in with it."


class PasswordChangeView(AccountPageMixin, views.PasswordChangeView):
    template_name = "console/form.html"
    title = "Change your password"
    success_url = reverse_lazy("admin:index")
    success_message = "Your password is changed."


def request_password_reset(request: HttpRequest) -> HttpResponse:
    form = EmailForm(request.POST or None)
    if form.is_valid():
        email = form.cleaned_data["email"]
        try:
            validate_attempt_rate(request, "console_reset_address", email)
        except ValidationError as error:
            form.add_error(None, error)
        else:
            enqueue_on_commit(send_password_reset, email)
            messages.success(request, f"If {email} is a manager's address, a link is on its way.")
            return redirect("admin:login")
    return render_page(
        request,
        "account",
        title="Reset your password",
        description="We'll e-mail you a link to choose a new one.",
        form=form,
        button_label="Send the link",
    )
