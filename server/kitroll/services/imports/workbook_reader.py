"""Reads one worksheet of an XLSX file as a stream.

openpyxl parses through defusedxml when it is installed, which refuses XML entities.
"""

import re
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.cell import Cell, MergedCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from kitroll.errors import ErrorCode, RequestError
from kitroll.limits import MEGABYTE
from kitroll.services.imports.errors import FileLimitError, UnreadableFileError
from kitroll.services.imports.headers import HEADER_SEARCH_ROW_COUNT, Vocabulary
from kitroll.services.imports.rows import MAX_COLUMN_COUNT, FileContent, Row, collect_rows

MAX_EXPANDED_BYTES = 20 * MEGABYTE
MAX_WORKSHEET_COUNT = 50
MAX_ELEMENT_COUNT = 500_000
# Styles and shared strings are held in memory, whereas worksheets are streamed.
MAX_RESIDENT_ELEMENT_COUNT = 150_000
# Spreadsheets round numbers to 15 significant digits.
MAX_EXACT_NUMBER = 10**15 - 1

WORKSHEET_ELEMENT = re.compile(rb"[<:]sheet\s")
ZERO_PADDED_FORMAT = re.compile(r'[0\\" -]+')


def check_archive(archive: ZipFile) -> None:
    """Refuse a workbook that openpyxl could not read in bounded time and memory."""
    if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
        raise FileLimitError("too_much_content", f"{MAX_EXPANDED_BYTES // MEGABYTE} MB expanded")
    element_count = resident_element_count = worksheet_count = 0
    for member in archive.infolist():
        with archive.open(member) as member_file:
            # The size argument bounds decompression, even if the declared size is wrong.
            content = member_file.read(member.file_size)
        member_element_count = content.count(b"<") - content.count(b"</")
        element_count += member_element_count
        worksheet_count += len(WORKSHEET_ELEMENT.findall(content))
        if not member.filename.startswith("xl/worksheets/"):
            resident_element_count += member_element_count
    for count, limit, unit in (
        (element_count, MAX_ELEMENT_COUNT, "XML elements"),
        (resident_element_count, MAX_RESIDENT_ELEMENT_COUNT, "XML elements outside worksheets"),
        (worksheet_count, MAX_WORKSHEET_COUNT, "worksheets"),
    ):
        if count > limit:
            raise FileLimitError("too_much_content", f"{limit} {unit}")


def format_number(number: float, number_format: str) -> str:
    if abs(number) > MAX_EXACT_NUMBER:
        return f"{number:E}"
    width = number_format.count("0") if ZERO_PADDED_FORMAT.fullmatch(number_format) else 0
    return f"{number:.15g}".zfill(width)


def format_cell(cell: Cell | MergedCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, int | float) and not isinstance(value, bool):
        return format_number(value, cell.number_format)
    if isinstance(value, datetime):
        return str(value).removesuffix(" 00:00:00")
    return unescape(str(value))


def format_rows(cell_rows: Iterable[Iterable[Cell | MergedCell]]) -> Iterator[list[str]]:
    return ([format_cell(cell) for cell in cells] for cells in cell_rows)


def score_worksheet(worksheet: Worksheet, vocabulary: Vocabulary) -> tuple[int, int]:
    cell_rows = worksheet.iter_rows(max_row=HEADER_SEARCH_ROW_COUNT, max_col=MAX_COLUMN_COUNT)
    rows = collect_rows(format_rows(cell_rows))
    header_score = vocabulary.score_best_header(rows)
    return header_score, 0 if header_score else len(rows)


def read_worksheet(worksheet: Worksheet) -> list[Row]:
    # Some exporters declare a range smaller than their data. The stubs omit read-only worksheets.
    worksheet.reset_dimensions()  # type: ignore[attr-defined]
    rows = collect_rows(format_rows(worksheet.iter_rows()))
    width = max((len(row.cells) for row in rows), default=0)
    return [Row(row.number, row.cells + [""] * (width - len(row.cells))) for row in rows]


def parse_workbook(content: bytes, name: str | None, vocabulary: Vocabulary) -> FileContent:
    with ZipFile(BytesIO(content)) as archive:
        check_archive(archive)
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        worksheets = {
            worksheet.title: worksheet
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        }
        if name is None:
            name = max(worksheets, key=lambda title: score_worksheet(worksheets[title], vocabulary))
        if name not in worksheets:
            raise RequestError(ErrorCode.VALIDATION_ERROR, f"worksheet {name!r} is not in the file")
        return FileContent(read_worksheet(worksheets[name]), name, list(worksheets))


def read_workbook(content: bytes, name: str | None, vocabulary: Vocabulary) -> FileContent:
    """Read the worksheet called `name`, or else the one whose header fits `vocabulary` best."""
    try:
        return parse_workbook(content, name, vocabulary)
    except RequestError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged part raises whatever its parser meets.
        message = f"file is not a valid XLSX workbook ({type(error).__name__})"
        raise UnreadableFileError("unsupported_format", message) from error
