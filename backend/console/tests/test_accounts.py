from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from accounts.models import User
from console.tests.helpers import PASSWORD, find_link, read_text, sign_in_manager
from testing import factories

NEW_PASSWORD = {"new_password1": "a brand new phrase", "new_password2": "a brand new phrase"}


def sign_in(browser, email="manager@example.com", password=PASSWORD):
    return browser.post("/console/login/", {"username": email, "password": password})


def choose_password(browser, link):
    return browser.post(browser.get(link).url, NEW_PASSWORD)


def run_create_manager(monkeypatch, stdin, *arguments):
    monkeypatch.setattr("sys.stdin", StringIO(stdin))
    call_command("create_manager", *arguments, stdout=StringIO())


def test_created_manager_can_sign_in(monkeypatch, browser):
    run_create_manager(monkeypatch, f"{PASSWORD}\n", "Ada@Example.com", "--password-stdin")

    assert sign_in(browser, " ADA@example.com").url == "/console/"


def test_create_manager_takes_over_the_named_property(monkeypatch, building):
    arguments = ["ada@example.com", "--password-stdin", "--property", building.name]

    run_create_manager(monkeypatch, PASSWORD, *arguments)

    assert building.managers.get().email == "ada@example.com"


@pytest.mark.parametrize(
    ("stdin", "arguments", "message"),
    [
        ("", ["ada@example.com"], "--password-stdin"),
        ("", ["ada@example.com", "--password-stdin"], "too short"),
        ("password123", ["ada@example.com", "--password-stdin"], "too common"),
        (PASSWORD, ["ada", "--password-stdin"], "valid email"),
    ],
)
def test_create_manager_refuses_bad_input(monkeypatch, stdin, arguments, message):
    with pytest.raises(CommandError, match=message):
        run_create_manager(monkeypatch, stdin, *arguments)

    assert not User.objects.exists()


def test_resident_cannot_sign_in(browser):
    factories.create_user("resident@example.com", password=PASSWORD)

    assert "don't match" in read_text(sign_in(browser, "resident@example.com"))


@pytest.mark.parametrize("limit_name", ["console_sign_in_address", "sign_in_client"])
def test_right_password_is_refused_past_the_rate_limit(manager, browser, settings, limit_name):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, limit_name: "1/hour"}
    sign_in(browser, "MANAGER@example.com", "wrong")

    assert "Too many attempts" in read_text(sign_in(browser))


def test_mailed_link_resets_the_password(manager, browser, mailoutbox):
    browser.post("/console/password/reset/", {"email": "manager@example.com"})

    choose_password(browser, find_link(mailoutbox[0]))

    assert sign_in(browser, password=NEW_PASSWORD["new_password1"]).status_code == 302


def test_reset_link_works_once(manager, browser, mailoutbox):
    browser.post("/console/password/reset/", {"email": "manager@example.com"})
    link = find_link(mailoutbox[0])

    choose_password(browser, link)

    assert "This link has expired" in read_text(browser.get(link))


def test_reset_for_a_resident_looks_the_same_and_sends_nothing(holder, browser, mailoutbox):
    response = browser.post("/console/password/reset/", {"email": holder.user.email})

    assert (response.url, mailoutbox) == ("/console/login/", [])


def test_manager_changes_their_own_password(manager, browser):
    manager.post("/console/password/", {"old_password": PASSWORD, **NEW_PASSWORD})

    assert sign_in(browser, password=NEW_PASSWORD["new_password1"]).status_code == 302


def test_new_co_manager_chooses_a_password_and_sees_the_property(manager, browser, mailoutbox):
    manager.post("/console/managers/", {"email": "Co@example.com"})

    choose_password(browser, find_link(mailoutbox[0]))
    sign_in(browser, "co@example.com", NEW_PASSWORD["new_password1"])

    assert "Cedar Court" in read_text(browser.get("/console/"))


def test_co_manager_with_an_account_keeps_their_password(manager, browser, mailoutbox):
    factories.create_user("co@example.com", password=PASSWORD)

    manager.post("/console/managers/", {"email": "co@example.com"})

    assert "/password/" not in mailoutbox[0].body
    assert sign_in(browser, "co@example.com").status_code == 302


def test_removed_manager_loses_the_console(manager, building):
    co_manager = sign_in_manager(building)

    manager.post(f"/console/managers/{co_manager.user.id}/remove/")

    assert co_manager.get("/console/").url.startswith("/console/login/")


def test_removed_manager_keeps_their_other_property(manager, building):
    co_manager = sign_in_manager(building)
    factories.create_property("Elm House").managers.add(co_manager.user)

    manager.post(f"/console/managers/{co_manager.user.id}/remove/")

    assert co_manager.get("/console/").context["current_property"].name == "Elm House"


def test_manager_cannot_remove_themselves(manager):
    assert manager.post(f"/console/managers/{manager.user.id}/remove/").status_code == 404


@pytest.mark.parametrize("url", ["/console/login/", "/console/", "/console/members/add/"])
def test_policy_allows_eval_but_no_inline_code(manager, url):
    policy = manager.get(url)["Content-Security-Policy"]

    assert "'unsafe-eval'" in policy
    assert "'unsafe-inline'" not in policy


def test_policy_outside_the_console_forbids_eval(browser):
    assert "'unsafe-eval'" not in browser.get("/invite/")["Content-Security-Policy"]
