from accounts.models import User
from push.models import Device
from testing.client import get_error
from testing.factories import sign_in_phone


def test_sign_out_revokes_token(holder):
    holder.post("/auth/sign-out")

    assert get_error(holder.get("/me")) == (401, "unauthenticated")


def test_sign_out_removes_push_registration(holder):
    holder.post("/auth/sign-out")

    assert not Device.objects.exists()


def test_session_list_marks_current_phone(holder):
    other_phone = sign_in_phone(holder.user)

    sessions = holder.get("/sessions").json()

    assert {session["id"]: session["isCurrent"] for session in sessions} == {
        str(holder.credential.id): True,
        str(other_phone.credential.id): False,
    }


def test_remote_sign_out_ends_only_that_phone(holder):
    other_phone = sign_in_phone(holder.user)

    holder.delete(f"/sessions/{other_phone.credential.id}")

    assert (holder.get("/me").status_code, other_phone.get("/me").status_code) == (200, 401)


def test_eleventh_phone_signs_out_least_recently_used(holder):
    phones = [holder, *(sign_in_phone(holder.user) for _ in range(10))]

    assert [phone.get("/me").status_code for phone in phones] == [401] + [200] * 10


def test_profile_update_keeps_omitted_fields(holder):
    profile = holder.patch("/me", {"locale": "es"}).json()

    assert (profile["locale"], profile["displayName"]) == ("es", "Sam")


def test_new_password_signs_in(holder, anonymous):
    holder.put("/me/password", {"password": " a long passphrase "})

    body = {"email": holder.user.email, "password": " a long passphrase "}
    assert anonymous.post("/auth/verify", body).status_code == 200


def test_password_change_is_mailed(holder, mailoutbox):
    holder.put("/me/password", {"password": "a long passphrase"})

    assert [mail.to for mail in mailoutbox] == [[holder.user.email]]


def test_common_password_is_refused(holder):
    response = holder.put("/me/password", {"password": "password123"})

    assert get_error(response) == (400, "weak_password")


def test_manager_cannot_set_console_password_from_phone(holder):
    User.objects.update(is_staff=True)

    response = holder.put("/me/password", {"password": "a long passphrase"})

    assert get_error(response) == (403, "manager_password")
