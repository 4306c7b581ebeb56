"""The page that lists, adds and removes a property's managers."""

from uuid import UUID

from django.contrib import messages
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect

from accounts.models import User
from common.errors import ApiError
from common.jobs import enqueue_on_commit
from common.rate_limits import enforce_rate_limit
from console.accounts import EmailForm
from console.changes import record_change
from console.navigation import get_url
from console.pages import Confirmation, render_confirmation, render_page
from console.scope import get_current_property, get_manager
from console.tasks import send_manager_invitation
from properties.models import Property


@transaction.atomic
def add_manager(property: Property, email: str) -> User:
    defaults = {"system_language": property.language, "password": make_password(None)}
    user, _ = User.objects.get_or_create(email=email, defaults=defaults)
    User.objects.filter(id=user.id).update(is_staff=True)
    property.managers.add(user)
    enqueue_on_commit(send_manager_invitation, str(user.id), str(property.id))
    return user


@transaction.atomic
def remove_manager(property: Property, user: User, remover: User) -> None:
    """The lock stops two managers from removing each other. Console access needs a property."""
    Property.objects.select_for_update(no_key=True).get(id=property.id)
    get_object_or_404(property.managers, id=remover.id)
    property.managers.remove(user)
    User.objects.filter(id=user.id, managed_properties=None).update(is_staff=False)


def show_managers(request: HttpRequest) -> HttpResponse:
    property = get_current_property(request)
    form = EmailForm(request.POST or None)
    if form.is_valid():
        try:
            enforce_rate_limit("invitation_user", get_manager(request).id)
        except ApiError:
            form.add_error(None, "You've added many managers today. Try again tomorrow.")
        else:
            user = add_manager(property, form.cleaned_data["email"])
            record_change(request, "Added a manager", affected_user=user)
            messages.success(request, f"{user.email} now manages {property}. We've e-mailed them.")
            return redirect("admin:managers")
    return render_page(
        request,
        "managers",
        title="Managers",
        description="Every manager can do everything in this property, and gets its alerts.",
        managers=property.managers.order_by("email"),
        form=form,
    )


def confirm_manager_removal(request: HttpRequest, object_id: UUID) -> HttpResponse:
    property, remover = get_current_property(request), get_manager(request)
    user = get_object_or_404(property.managers.exclude(id=remover.id), id=object_id)
    if request.method == "POST":
        remove_manager(property, user, remover)
        record_change(request, "Removed a manager", affected_user=user)
        messages.success(request, f"{user.email} no longer manages {property}.")
        return redirect("admin:managers")
    confirmation = Confirmation(
        title=f"Remove {user.email}?",
        message=f"They can no longer see or change {property} in the console. "
        "If they also live or work here, their app keeps working.",
        button_label="Remove manager",
        cancel_url=get_url("managers"),
    )
    return render_confirmation(request, confirmation)
