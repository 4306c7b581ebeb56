"""Reads a CSV or XLSX file as sheets of text cells."""

import csv
import re
import unicodedata
from collections.abc import Callable, Iterable
from datetime import date, time, timedelta
from io import BytesIO, StringIO
from itertools import product
from typing import Any
from zipfile import ZipFile

import openpyxl
from charset_normalizer import from_bytes

MAX_FILE_MEGABYTES = 2
MAX_UNCOMPRESSED_BYTES = 16 * 1024 * 1024
MAX_ROW_COUNT = 5000
# Spreadsheets save formatted rows that have no values, so more are read than are imported.
MAX_SCANNED_ROW_COUNT = 30_000
MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 30
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
INVISIBLE_PATTERN = re.compile("[\x00-\x08\u200b\u200e\u200f\u2060\ufeff]")

UNREADABLE_MESSAGE = "This file can't be read. Save it as .xlsx or .csv, without a password."
TOO_MANY_ROWS_MESSAGE = f"A roster can have up to {MAX_ROW_COUNT:,} rows. Split the file."

Sheet = list[list[str]]
HeaderPredicate = Callable[[list[str]], bool]


class RosterError(Exception):
    """A problem with the whole file. The message is for the manager."""


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).split())


def format_cell(cell: Any) -> str:
    """Returns what the spreadsheet shows: 7 in the format 000 is 007."""
    value = cell.value
    if isinstance(value, date | time | timedelta):
        return "#DATE"
    if isinstance(value, int | float) and re.fullmatch(r"0+(\.0+)?", cell.number_format):
        decimal_count = len(cell.number_format.partition(".")[2])
        return f"{value:0{len(cell.number_format)}.{decimal_count}f}"
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


def collect_rows(rows: Iterable[Iterable[str]], row_limit: int) -> Sheet:
    sheet: Sheet = []
    try:
        for row in rows:
            if len(sheet) == row_limit:
                raise RosterError(f"{TOO_MANY_ROWS_MESSAGE} Delete any empty rows at its end.")
            sheet.append([cell and normalize_text(cell) for cell in row])
    except csv.Error as error:
        raise RosterError(f"Row {len(sheet) + 1} has a stray quotation mark.") from error
    return sheet


def read_workbook(content: bytes) -> list[Sheet]:
    """Returns the visible sheets. zipfile never inflates a member past its declared size."""
    if (
        sum(info.file_size for info in ZipFile(BytesIO(content)).infolist())
        > MAX_UNCOMPRESSED_BYTES
    ):
        raise RosterError("This workbook holds too much data. Save just the roster as .csv.")
    workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
    sheets: list[Sheet] = []
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state == "visible":
            # Some programs declare wrong dimensions, which would hide rows.
            worksheet.reset_dimensions()
            rows = (map(format_cell, row) for row in worksheet.iter_rows(max_col=MAX_COLUMN_COUNT))
            sheets.append(collect_rows(rows, MAX_SCANNED_ROW_COUNT - sum(map(len, sheets))))
    return sheets


def read_delimited_text(content: bytes, is_header: HeaderPredicate) -> list[Sheet]:
    """Uses the delimiter that gives a header row. Returns no sheet if none does."""
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise RosterError("The text of this file can't be read. Save it as CSV UTF-8 or .xlsx.")
    lines = list(StringIO(str(match), newline=""))
    for line, delimiter in product(lines[:MAX_HEADER_ROW_NUMBER], DELIMITERS):
        if is_header(line.split(delimiter)):
            # Without strict, an unclosed quotation mark would consume the rows after it.
            reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
            return [collect_rows(reader, MAX_SCANNED_ROW_COUNT)]
    return []


def read_sheets(content: bytes, is_header: HeaderPredicate) -> list[Sheet]:
    if content.startswith(OLE_SIGNATURE):
        raise RosterError(UNREADABLE_MESSAGE)
    try:
        if content.startswith(ZIP_SIGNATURE):
            return read_workbook(content)
        return read_delimited_text(content, is_header)
    except RosterError:
        raise
    # For a damaged workbook, openpyxl passes on any error of zipfile, zlib or the XML parser.
    except Exception as error:
        raise RosterError(UNREADABLE_MESSAGE) from error
