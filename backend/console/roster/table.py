"""Finds the roster in a file: its header row, its columns and its non-empty rows."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import zip_longest

from console.roster.files import (
    MAX_HEADER_ROW_NUMBER,
    MAX_ROW_COUNT,
    TOO_MANY_ROWS_MESSAGE,
    RosterError,
    Sheet,
    read_sheets,
)

# Each key is in the form that `fold_text` returns.
HEADER_KEYS_BY_COLUMN = {
    "unit": "unit unitname unitnumber unitno apartment apt flat suite unidad apartamento "
    "unite logement appartement",
    "email": "email emailaddress mail correo correoelectronico courriel adresseemail",
    "name": "name fullname resident residentname nombre nom",
    "first_name": "firstname givenname prenom",
    "last_name": "lastname surname familyname apellido apellidos",
    "role": "role rol",
    "entrances": "entrances entrance entradas entrees",
}
COLUMNS_BY_HEADER_KEY = {
    key: column for column, keys in HEADER_KEYS_BY_COLUMN.items() for key in keys.split()
}
# The order of the values in a row of a RosterTable.
ROW_FIELDS = ["row_number", "unit", "email", "name", "role", "entrances", "unmapped_cell"]


@dataclass(frozen=True)
class RosterTable:
    rows: list[list[str]]
    ignored_headers: list[str]


def fold_text(text: str) -> str:
    """Drops case, accents, spaces and punctuation."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text)).casefold()


def list_columns(cells: list[str]) -> list[str | None]:
    return [COLUMNS_BY_HEADER_KEY.get(fold_text(cell)) for cell in cells]


def is_header(cells: list[str]) -> bool:
    return {"unit", "email"} <= set(list_columns(cells))


def find_header_index(sheet: Sheet) -> int | None:
    for index, cells in enumerate(sheet[:MAX_HEADER_ROW_NUMBER]):
        if is_header(cells):
            return index
    return None


def validate_header(header: list[str]) -> None:
    headers_by_column: dict[str | None, str] = {}
    for text, column in zip(header, list_columns(header), strict=True):
        if column and column in headers_by_column:
            raise RosterError(
                f"The columns “{headers_by_column[column]}” and “{text}” mean the same thing. "
                "Delete or rename one of them."
            )
        headers_by_column[column] = text


def build_row(
    row_number: int, cells: list[str], header: list[str], columns: list[str | None]
) -> list[str]:
    values = dict(zip(columns, cells, strict=False))
    name_parts = [values.get("first_name"), values.get("name"), values.get("last_name")]
    if all(name_parts):
        name_parts = [values["name"]]
    unmapped_cells = [cell for cell, text in zip_longest(cells, header) if cell and not text]
    return [
        str(row_number),
        values.get("unit", ""),
        values.get("email", ""),
        " ".join(filter(None, name_parts)),
        values.get("role", ""),
        values.get("entrances", ""),
        unmapped_cells[0] if unmapped_cells else "",
    ]


def read_roster(content: bytes) -> RosterTable:
    candidates = [
        (sheet, header_index)
        for sheet in read_sheets(content, is_header)
        if (header_index := find_header_index(sheet)) is not None
    ]
    if not candidates:
        raise RosterError("No row has both a “Unit” and an “E-mail” heading. Use the template's.")
    if len(candidates) > 1:
        raise RosterError("More than one sheet looks like a roster. Keep only the one to import.")
    sheet, header_index = candidates[0]
    header = sheet[header_index]
    validate_header(header)
    columns = list_columns(header)
    rows = [
        build_row(index + 1, cells, header, columns)
        for index, cells in enumerate(sheet)
        if index > header_index and any(cells) and cells != header
    ]
    if not rows:
        raise RosterError("The file has headings, but no rows below them.")
    if len(rows) > MAX_ROW_COUNT:
        raise RosterError(TOO_MANY_ROWS_MESSAGE)
    pairs = zip(header, columns, strict=True)
    return RosterTable(rows, [text for text, column in pairs if text and column is None])
