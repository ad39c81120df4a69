"""Reads delimited text, or a plain list with one name on each line."""

import csv
import re
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO
from itertools import islice

import chardet

from kitroll.limits import MAX_FILE_BYTES
from kitroll.services.imports.errors import FileLimitError, UnreadableFileError
from kitroll.services.imports.headers import Vocabulary, has_contact
from kitroll.services.imports.rows import MAX_COLUMN_COUNT, Row, check_cell_count, collect_rows
from kitroll.services.imports.values import is_category

ENCODINGS = ("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252")
DELIMITERS = ("\t", ";", ",", "|")
# The unit separator, which no typed text holds, makes the parser keep each line in one cell.
NO_DELIMITER = "\x1f"
SAMPLE_LENGTH = 64_000
SAMPLE_ROW_COUNT = 200

DELIMITER_DECLARATION = re.compile(r'"?sep=(?P<delimiter>[^"\r\n])[^\r\n]*', re.IGNORECASE)
LIST_MARKER = re.compile(r"^(\d{1,4}[.)]|[-*•]) +")
RECIPIENT_LIST = re.compile(r"(?:[^<>\n]*+<[^<>\s@]++@[^<>\s]++>[,;\s]*+)++")
RECIPIENT_SEPARATOR = re.compile(r"(?<=>)[,;] *\r?\n?")
COMMA_WITHOUT_SPACE = re.compile(r",[^\s,]")


def decode_text(content: bytes) -> str:
    detection = chardet.detect(content, max_bytes=MAX_FILE_BYTES, include_encodings=ENCODINGS)
    if detection["encoding"]:
        with suppress(UnicodeDecodeError):
            return content.decode(detection["encoding"])
    message = "file is neither an XLSX workbook nor text in UTF-8, UTF-16 or Windows-1252"
    raise UnreadableFileError("unsupported_format", message)


def split_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    return csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)


def split_sample(sample: str, delimiter: str) -> list[Row]:
    raw_rows = islice(filter(any, split_rows(sample, delimiter)), SAMPLE_ROW_COUNT)
    return [Row(number, cells[:MAX_COLUMN_COUNT]) for number, cells in enumerate(raw_rows, 1)]


def count_aligned_rows(rows: list[Row]) -> int:
    widths = Counter(len(row.cells) for row in rows if len(row.cells) > 1)
    return max(widths.values(), default=0)


def has_several_columns(sample: str, delimiter: str, vocabulary: Vocabulary) -> bool:
    """Tell a table from a list of names such as `Hart, Zoe`."""
    rows = split_sample(sample, delimiter)
    if header := vocabulary.find_header(rows):
        return len(header.cells) > 1
    wide_rows = [row for row in rows if len(row.values) > 1]
    if any(map(has_contact, wide_rows)):
        return True
    if count_aligned_rows(rows) * 2 <= len(rows):
        return False
    has_categories = sum(any(map(is_category, row.values)) for row in wide_rows) * 2 > len(rows)
    return delimiter != "," or has_categories or bool(COMMA_WITHOUT_SPACE.search(sample))


def detect_delimiter(sample: str, vocabulary: Vocabulary) -> str:
    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = split_sample(sample, delimiter)
        return vocabulary.score_best_header(rows), count_aligned_rows(rows)

    delimiter = max(DELIMITERS, key=score_delimiter)
    return delimiter if has_several_columns(sample, delimiter, vocabulary) else NO_DELIMITER


def trim_list_line(line: str) -> str:
    return LIST_MARKER.sub("", line).rstrip(", ")


def parse_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    row_count = 0
    cells: list[str] = []
    # The appended blank line is the last row, unless an unclosed quote consumes it. The parser's
    # strict mode would also refuse harmless text such as `"Bud" Smith`.
    for cells in split_rows(text + "\n\n\n", delimiter):
        row_count += 1
        yield list(map(trim_list_line, cells)) if delimiter == NO_DELIMITER else cells
    if cells:
        message = f"row {row_count} opens a quote that is never closed"
        raise UnreadableFileError("unclosed_quote", message, row_count)


def split_recipients(text: str) -> str:
    """Give each recipient a line, if `text` holds only a mail's `Name <address>` recipients."""
    return RECIPIENT_SEPARATOR.sub("\n", text) if RECIPIENT_LIST.fullmatch(text) else text


def read_csv(content: bytes, vocabulary: Vocabulary) -> list[Row]:
    text = split_recipients(decode_text(content))
    if declaration := DELIMITER_DECLARATION.match(text):
        text, delimiter = text[declaration.end() :], declaration["delimiter"]
    else:
        delimiter = detect_delimiter(text[:SAMPLE_LENGTH], vocabulary)
    # The parser builds a whole line's cells before any limit on rows can apply.
    check_cell_count(text.count(delimiter) + text.count("\n"))
    try:
        return collect_rows(parse_rows(text, delimiter))
    except csv.Error as error:
        limit_description = f"{csv.field_size_limit()} characters in a cell"
        raise FileLimitError("too_much_content", limit_description) from error
