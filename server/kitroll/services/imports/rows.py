"""The non-empty rows of a file, as normalized text, whatever its format."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from kitroll.services.imports.errors import FileLimitError

MAX_ROW_NUMBER = 10_000
MAX_COLUMN_COUNT = 200
# Empty cells count too. Spreadsheets often format all of their 1,048,576 rows.
MAX_CELL_COUNT = 1_500_000

INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u202a-\u202e\ud800-\udfff\ufeff]")
# Exporters, Kitroll included, stop spreadsheets from evaluating text with an apostrophe or ="...".
SPREADSHEET_ESCAPE = re.compile(r"""'([=+\-@].*|\d+)|="([^"]*)\"""", re.DOTALL)


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]

    @property
    def values(self) -> list[str]:
        return [cell for cell in self.cells if cell]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class FileContent:
    rows: list[Row]
    worksheet: str | None
    worksheets: list[str]


def normalize_cell(cell: str) -> str:
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", cell)).strip()
    escape = SPREADSHEET_ESCAPE.fullmatch(text)
    return (escape[1] or escape[2]).strip() if escape else text


def check_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        raise FileLimitError("too_much_content", f"{MAX_CELL_COUNT} cells")


def collect_rows(raw_rows: Iterable[Sequence[str]]) -> list[Row]:
    """Consume a stream of rows, and stop at the first one that exceeds a limit."""
    rows = []
    cell_count = 0
    for number, raw_cells in enumerate(raw_rows, start=1):
        cell_count += len(raw_cells) or 1
        check_cell_count(cell_count)
        if not any(raw_cells):
            continue
        if number > MAX_ROW_NUMBER:
            raise FileLimitError("cell_out_of_range", f"{MAX_ROW_NUMBER} rows, empty ones included")
        if any(raw_cells[MAX_COLUMN_COUNT:]):
            raise FileLimitError("cell_out_of_range", f"{MAX_COLUMN_COUNT} columns in row {number}")
        cells = [cell and normalize_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(Row(number, cells))
    return rows
