from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font

from console.spreadsheets import BYTE_ORDER_MARK, encode_rows

# There are no sample rows, because a forgotten one would be invited.
HEADER = ["Unit", "E-mail", "Name", "Role", "Entrances"]
COLUMN_WIDTHS = {"A": 14, "B": 34, "C": 26, "D": 14, "E": 40}
TEXT_FORMAT = "@"


def build_csv_template() -> bytes:
    return BYTE_ORDER_MARK + encode_rows([HEADER])


def build_xlsx_template() -> bytes:
    """The columns are formatted as text, so that the spreadsheet keeps 007 and 1-2 as typed."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title, sheet.freeze_panes = "Roster", "A2"
    sheet.append(HEADER)
    for letter, width in COLUMN_WIDTHS.items():
        column = sheet.column_dimensions[letter]
        column.width, column.number_format = width, TEXT_FORMAT
        sheet[f"{letter}1"].font = Font(bold=True)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
