import re
from datetime import timedelta

import pytest

from accounts.models import SignInCode
from accounts.services import create_sign_in_code
from testing.client import ContractClient, get_error
from testing.concurrency import run_simultaneously
from testing.factories import create_user

EMAIL = "sam@example.com"
PASSWORD = "correct horse battery"


@pytest.fixture
def user():
    return create_user(EMAIL, password=PASSWORD)


def post_verification(**fields):
    return ContractClient().post("/auth/verify", {"email": EMAIL, **fields})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_signs_in(anonymous, user, mailoutbox):
    anonymous.post("/auth/code", {"email": EMAIL})

    token = post_verification(code=re.search(r"\d{6}", mailoutbox[0].body)[0]).json()["token"]

    assert ContractClient(token).get("/me").json()["email"] == EMAIL


def test_address_is_trimmed_and_case_insensitive(anonymous, user, mailoutbox):
    anonymous.post("/auth/code", {"email": "  Sam@Example.COM "})

    assert mailoutbox[0].to == [EMAIL]


def test_code_mail_uses_requested_language(anonymous, user, mailoutbox):
    anonymous.post("/auth/code", {"email": EMAIL, "language": "fr"})

    assert "est votre code Lintel" in mailoutbox[0].subject


def test_unknown_address_gets_same_response_and_no_mail(anonymous, mailoutbox):
    response = anonymous.post("/auth/code", {"email": EMAIL})

    assert (response.status_code, mailoutbox) == (204, [])


def test_code_is_stored_hashed(user):
    code = create_sign_in_code(user)

    assert re.fullmatch(r"[0-9a-f]{64}", SignInCode.objects.get().code_hash)
    assert SignInCode.objects.get().code_hash != code


def test_code_works_once_under_simultaneous_attempts(user):
    code = create_sign_in_code(user)

    responses = run_simultaneously([lambda: post_verification(code=code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_10_minutes(user, time_machine):
    time_machine.move_to(user.created_at)
    code = create_sign_in_code(user)
    time_machine.shift(timedelta(minutes=10))

    assert get_error(post_verification(code=code)) == (400, "invalid_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(user, wrong_attempt_count, expected_status):
    code = create_sign_in_code(user)
    for _ in range(wrong_attempt_count):
        post_verification(code=get_wrong_code(code))

    assert post_verification(code=code).status_code == expected_status


def test_code_of_another_account_is_refused(user):
    code = create_sign_in_code(create_user())

    assert get_error(post_verification(code=code)) == (400, "invalid_code")


def test_sixth_code_request_for_an_address_is_rate_limited(anonymous):
    responses = [anonymous.post("/auth/code", {"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert int(responses[-1]["Retry-After"]) > 0


def test_code_requests_are_rate_limited_per_client(anonymous, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_client": "1/minute"}
    anonymous.post("/auth/code", {"email": "first@example.com"})

    response = anonymous.post("/auth/code", {"email": "second@example.com"})

    assert get_error(response) == (429, "rate_limited")


def test_password_signs_in(user):
    assert post_verification(password=PASSWORD).json()["user"]["id"] == str(user.id)


def test_wrong_password_is_not_a_401(user):
    assert get_error(post_verification(password="wrong")) == (400, "invalid_credentials")


@pytest.mark.parametrize("fields", [{}, {"code": "123456", "password": PASSWORD}])
def test_verify_requires_exactly_one_secret(user, fields):
    assert get_error(post_verification(**fields)) == (400, "validation_error")


def test_one_client_cannot_lock_another_out(user, anonymous):
    for _ in range(20):
        post_verification(password="wrong")

    body = {"email": EMAIL, "code": create_sign_in_code(user)}
    assert anonymous.post("/auth/verify", body, REMOTE_ADDR="127.0.0.2").status_code == 200
