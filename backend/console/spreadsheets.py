import codecs
import csv
import re
from collections.abc import Iterable
from io import StringIO

# Excel reads a CSV file as UTF-8 only after a byte order mark.
BYTE_ORDER_MARK = codecs.BOM_UTF8
CSV_CONTENT_TYPE = "text/csv; charset=utf-8"

FORMULA_PATTERN = re.compile(r"\s*[=+\-@＝＋－＠]|[\t\r\n]")
NUMBER_OR_DATE_PATTERN = re.compile(r"[\d\s.,:/%-]+|\d+e[+-]?\d+|\d+ [ap]m?", re.IGNORECASE)
PLAIN_INTEGER_PATTERN = re.compile(r"0|[1-9]\d{0,10}")


def escape_cell(text: str) -> str:
    """Prefixes an apostrophe where a spreadsheet would evaluate or convert: =1+1, 007, 1-2, 4E2."""
    is_converted = NUMBER_OR_DATE_PATTERN.fullmatch(text) and not PLAIN_INTEGER_PATTERN.fullmatch(
        text
    )
    return f"'{text}" if is_converted or FORMULA_PATTERN.match(text) else text


def encode_rows(rows: Iterable[Iterable[str]]) -> bytes:
    """Quotes every cell, because a spreadsheet may also split at semicolons."""
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(rows)
    return output.getvalue().encode()
