"""Checks the compiled catalogs, which the server reads, against the messages in the source."""

import gettext
from io import BytesIO

import pytest
from babel.messages.extract import extract
from django.conf import settings
from django.utils.translation import templatize

APP_DIRECTORIES = sorted(path.parent for path in settings.BASE_DIR.glob("*/__init__.py"))


def extract_messages(source):
    return {message for _, message, *_ in extract("python", BytesIO(source.encode()))}


def list_messages(app_directory):
    sources = [path.read_text() for path in app_directory.rglob("*.py")]
    # The console's pages are in English only.
    if app_directory.name != "console":
        for path in app_directory.rglob("*.html"):
            sources += [line.strip() for line in templatize(path.read_text()).splitlines()]
    return set().union(*(extract_messages(source) for source in sources if "gettext" in source))


@pytest.mark.parametrize("language", ["es", "fr"])
@pytest.mark.parametrize("app_directory", APP_DIRECTORIES, ids=lambda path: path.name)
def test_every_message_is_translated(app_directory, language):
    catalog = gettext.translation("django", app_directory / "locale", [language], fallback=True)
    translated_ids = getattr(catalog, "_catalog", {})

    missing_messages = [
        message
        for message in list_messages(app_directory)
        if (message if isinstance(message, str) else (message[0], 0)) not in translated_ids
    ]

    assert missing_messages == []
