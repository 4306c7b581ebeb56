"""Cleans single cells. import-export reports a widget's ValueError as an error of that row."""

import re
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from import_export.widgets import Widget

from accounts.models import normalize_email
from console.roster.table import fold_text
from entrances.models import Entrance
from properties.models import Role

ROLE_KEYS = {
    Role.HOLDER: "holder accountholder primary titular titulaire",
    Role.HOUSEHOLD: "household householdmember member hogar foyer",
    Role.STAFF: "staff personal personnel",
}
ROLES_BY_KEY = {key: role for role, keys in ROLE_KEYS.items() for key in keys.split()}
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/A|[A-Z/0]+[!?])")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[.,]\d+E\+\d+")
TEXT_FORMAT_HINT = "Format the column as Text, and type it again."


def unquote_unit(text: str) -> str:
    """Accepts ="007" and '007, the two ways to keep a number as text in a CSV file."""
    return re.sub(r'^="(.+)"$|^\'(\d.*)$', r"\1\2", text)


class TextWidget(Widget):
    def __init__(self, label: str, max_length: int) -> None:
        super().__init__()
        self.label, self.max_length = label, max_length

    def clean(self, value: str, row: Any = None, **kwargs: Any) -> str:
        if value == "#DATE":
            raise ValueError(f"The spreadsheet made the {self.label} a date. {TEXT_FORMAT_HINT}")
        if SPREADSHEET_ERROR_PATTERN.fullmatch(value):
            raise ValueError(f"The {self.label} is the spreadsheet error {value}.")
        if len(value) > self.max_length:
            raise ValueError(f"The {self.label} is longer than {self.max_length} characters.")
        return value


class UnitWidget(TextWidget):
    def clean(self, value: str, row: Any = None, **kwargs: Any) -> str:
        if not value:
            raise ValueError("The unit is empty. Write it on every row.")
        if not fold_text(value):
            raise ValueError("The unit has no letter or digit. Delete this row, or name the unit.")
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(value):
            raise ValueError(
                f"The spreadsheet made the unit the number {value}. {TEXT_FORMAT_HINT}"
            )
        return super().clean(unquote_unit(value))


class EmailWidget(TextWidget):
    def clean(self, value: str, row: Any = None, **kwargs: Any) -> str:
        email = normalize_email(super().clean(value)).removeprefix("mailto:")
        if email.count("@") > 1:
            raise ValueError("There is more than one e-mail address. Give each person a row.")
        if email:
            try:
                validate_email(email)
            except ValidationError as error:
                raise ValueError(f"“{value}” is not an e-mail address.") from error
        return email


class RoleWidget(Widget):
    def clean(self, value: str, row: Any = None, **kwargs: Any) -> str:
        role = ROLES_BY_KEY.get(fold_text(value), "")
        if value and not role:
            raise ValueError(f"“{value[:40]}” is not a role. Use holder, household or staff.")
        return role


class EntrancesWidget(Widget):
    def __init__(self, entrances: list[Entrance]) -> None:
        super().__init__()
        self.entrances = entrances

    def find_matches(self, name: str) -> list[Entrance]:
        exact_matches = [entrance for entrance in self.entrances if entrance.name == name]
        key = name.casefold()
        return exact_matches or [entry for entry in self.entrances if entry.name.casefold() == key]

    def clean(self, value: str, row: Any = None, **kwargs: Any) -> list[Entrance] | None:
        """Returns None for an empty cell. Commas separate only if no entrance has that name."""
        if not value:
            return None
        names = [
            name.strip()
            for part in re.split(r"[;|]", value)
            for name in ([part] if self.find_matches(part.strip()) else part.split(","))
        ]
        entrances = set()
        for name in filter(None, names):
            matches = self.find_matches(name)
            if len(matches) != 1:
                known_names = ", ".join(map(str, self.entrances)) or "none yet"
                raise ValueError(f"“{name[:60]}” is not one of your entrances ({known_names}).")
            entrances.add(matches[0])
        return [entrance for entrance in self.entrances if entrance in entrances]


class UnmappedCellWidget(Widget):
    def clean(self, value: str, row: Any = None, **kwargs: Any) -> None:
        if value:
            raise ValueError(
                f"“{value[:40]}” is in a column with no heading. "
                "Look for a stray comma or semicolon in this row."
            )
