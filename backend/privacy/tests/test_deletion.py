import pytest

from accounts.models import User
from entrances.models import UnlockEvent
from passes.models import Pass
from privacy.deletion import request_deletion
from privacy.models import DeletionRequest
from privacy.tasks import complete_deletion_requests
from testing.factories import create_pass, create_user
from testing.history import create_unlock_event


def test_access_ends_before_job_runs(member):
    create_pass(member.membership)

    request_deletion(member.user)

    assert member.get("/me").status_code == 401
    assert Pass.objects.get().revoked_at is not None


def test_pending_deletion_gets_no_sign_in_code(member, anonymous, mailoutbox):
    request_deletion(member.user)

    anonymous.post("/auth/code", {"email": member.user.email})

    assert mailoutbox == []


def test_holders_deletion_ends_household(holder, member):
    holder.post("/deletion-requests")

    assert member.get("/memberships").json() == []


def test_job_erases_account_and_marks_request_done(member):
    create_pass(member.membership)

    assert member.post("/deletion-requests").status_code == 202

    assert not User.objects.filter(id=member.user.id).exists()
    assert Pass.objects.get().label == ""
    assert DeletionRequest.objects.get().status == "done"


def test_history_is_anonymized(holder, member, door):
    create_unlock_event(member.membership, door)

    member.post("/deletion-requests")

    [entry] = holder.get("/history").json()["results"]
    assert (entry["actorId"], entry["actorName"]) == (None, None)


@pytest.mark.parametrize("extra_run_count", [0, 1])
def test_user_and_manager_are_mailed_once(building, holder, mailoutbox, extra_run_count):
    building.managers.add(create_user("manager@example.com"))

    holder.post("/deletion-requests")
    for _ in range(extra_run_count):
        complete_deletion_requests()

    assert [mail.to for mail in mailoutbox] == [[holder.user.email], ["manager@example.com"]]


def test_history_keeps_no_user_id(member, door, fake_gateway):
    member.post(f"/entrances/{door.id}/unlock")

    member.post("/deletion-requests")

    assert str(member.user.id) not in str(UnlockEvent.objects.values().get())


@pytest.mark.parametrize(("other_manager_count", "expected_status"), [(0, 409), (1, 202)])
def test_property_keeps_a_manager(building, holder, other_manager_count, expected_status):
    building.managers.add(holder.user, *(create_user() for _ in range(other_manager_count)))

    assert holder.post("/deletion-requests").status_code == expected_status
