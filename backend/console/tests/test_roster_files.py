from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from console.roster.files import RosterError
from console.roster.table import read_roster
from console.tests.helpers import build_workbook

CSV = 'Unit,E-mail,Name\n007,ana@example.com,Ana Muñoz\n4B,zoe@example.com,"O’Neil, Zoé"\n'
ROWS = [["007", "ana@example.com", "Ana Muñoz"], ["4B", "zoe@example.com", "O’Neil, Zoé"]]
HEADER = ["Unit", "E-mail", "Name"]


def join_rows(delimiter):
    return "\r\n".join(delimiter.join(row) for row in [HEADER, *ROWS])


def format_unit_with_zeros(workbook):
    workbook.active["A2"].number_format = "000"


def build_compressed_zeros():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(17 * 1024 * 1024))
    return output.getvalue()


EQUIVALENT_FILES = {
    "utf-8": CSV.encode(),
    "byte order mark": CSV.encode("utf-8-sig"),
    "windows": CSV.encode("cp1252"),
    "unicode text": join_rows("\t").encode("utf-16"),
    "semicolons": join_rows(";").encode("cp1252"),
    "header case": CSV.replace("Unit,E-mail,Name", " UNIT , Email Address,name ").encode(),
    "french header": CSV.replace("Unit,E-mail,Name", "Unité,Courriel,Nom").encode(),
    "title row": f"Cedar Court; residents, 2026\n\n{CSV}".encode(),
    "empty rows": CSV.replace("\n", "\n,,\n\n").encode(),
    "no-break spaces": CSV.replace("Ana ", "\xa0Ana\xa0").encode(),
    "workbook": build_workbook([["Roster"], [], HEADER, *ROWS]),
    "padded number": build_workbook([HEADER, [7, *ROWS[0][1:]], ROWS[1]], format_unit_with_zeros),
    "second sheet": build_workbook(
        [HEADER, *ROWS], lambda workbook: workbook.create_sheet("Notes", 0)
    ),
}

REFUSED_FILES = {
    "No row has both": b"Flat,Phone\n1,2",
    "no rows below": b"Unit,E-mail\n",
    "mean the same thing": b"Unit,E-mail,Email address\n1,a@example.com,b@example.com",
    "up to 5,000 rows": b"Unit,E-mail\n" + b"1,\n" * 5001,
    "Row 2 has a stray quotation mark": b'Unit,E-mail,Notes\n1,,"dog\n2,,\n',
    "can't be read": b"PK\x03\x04 truncated",
    "without a password": b"\xd0\xcf\x11\xe0 legacy workbook",
    "too much data": build_compressed_zeros(),
    "empty rows at its end": build_workbook(
        [HEADER], lambda workbook: workbook.active.cell(10**6, 1, "x")
    ),
    "More than one sheet": build_workbook(
        [HEADER], lambda workbook: workbook.copy_worksheet(workbook.active)
    ),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_saved_variant_gives_the_same_rows(name):
    assert [row[1:4] for row in read_roster(EQUIVALENT_FILES[name]).rows] == ROWS


@pytest.mark.parametrize("message", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(message):
    with pytest.raises(RosterError, match=message):
        read_roster(REFUSED_FILES[message])


def test_row_numbers_match_the_spreadsheet():
    assert [row[0] for row in read_roster(EQUIVALENT_FILES["title row"]).rows] == ["4", "5"]


def test_first_and_last_name_are_joined():
    table = read_roster(b"Last name,First name,Unit,E-mail\nLee,Sam,1,a@example.com")

    assert table.rows[0][3] == "Sam Lee"


def test_unknown_columns_are_reported():
    assert read_roster(b"Unit,E-mail,Phone\n1,,555").ignored_headers == ["Phone"]


def test_date_cell_is_marked():
    assert read_roster(build_workbook([HEADER, [date(2026, 1, 2)]])).rows[0][1] == "#DATE"


@given(
    name=st.text("abeilnorsAMáéíóúñçèêüöÉÑœ’", min_size=1, max_size=20),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]),
)
def test_any_western_name_survives_a_unicode_encoding(name, encoding):
    content = f"Unit,E-mail,Name\n1,a@example.com,{name}".encode(encoding)

    assert read_roster(content).rows[0][3] == name
