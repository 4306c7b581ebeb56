from collections.abc import AsyncIterator
from zoneinfo import ZoneInfo

from asgiref.sync import sync_to_async

from console.entry_log.queries import EntryFilter, get_entry_page
from console.entry_log.rows import EntryRow, build_entry_row
from console.spreadsheets import BYTE_ORDER_MARK, encode_rows, escape_cell
from history.selectors import Cursor

EXPORT_PAGE_SIZE = 1000
HEADER = ["Time", "Type", "Entrance", "Unit", "Person", "Pass", "Result", "Reason"]


def list_cells(row: EntryRow, zone: ZoneInfo) -> list[str]:
    texts = [row.entrance, row.unit, row.person, row.pass_label, row.status.label, row.reason]
    local_time = row.at.astimezone(zone).isoformat(timespec="seconds")
    return [local_time, row.method, *map(escape_cell, texts)]


def encode_page(entry_filter: EntryFilter, cursor: Cursor | None) -> tuple[bytes, Cursor | None]:
    entries, next_cursor = get_entry_page(entry_filter, EXPORT_PAGE_SIZE, cursor)
    zone = entry_filter.property.get_zone()
    return encode_rows(list_cells(build_entry_row(entry), zone) for entry in entries), next_cursor


async def stream_csv(entry_filter: EntryFilter) -> AsyncIterator[bytes]:
    """Is asynchronous because under ASGI Django buffers the whole of a synchronous iterator."""
    content, cursor = await sync_to_async(encode_page)(entry_filter, None)
    yield BYTE_ORDER_MARK + encode_rows([HEADER]) + content
    while cursor:
        content, cursor = await sync_to_async(encode_page)(entry_filter, cursor)
        yield content
