import pytest
from django.test import Client

from common.error_handlers import handle_server_error


@pytest.mark.django_db
def test_unknown_page_is_in_the_browser_language(client):
    response = client.get("/unknown", headers={"Accept-Language": "es"})

    assert (response.status_code, "Aquí no hay nada" in response.text) == (404, True)


@pytest.mark.django_db
def test_form_without_csrf_token_links_to_the_console():
    response = Client(enforce_csrf_checks=True).post("/console/login/")

    assert response.status_code == 403
    assert "This form has expired" in response.text
    assert 'href="/console/"' in response.text


def test_server_error_page_renders_without_the_database(rf):
    response = handle_server_error(rf.get("/invite/"))

    assert (response.status_code, "Something went wrong" in response.text) == (500, True)
