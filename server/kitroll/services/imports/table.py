"""Separates a file's headings, header and records, and describes its columns."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import takewhile

from kitroll.services.imports.headers import HeaderMatch, Vocabulary
from kitroll.services.imports.rows import Row
from kitroll.services.imports.values import is_contact, is_name

TYPE_SAMPLE_COUNT = 50

COMMENT = re.compile(r"#+ |```")
TITLE_WORD = re.compile(
    r"\b(list|report|export|roster|inventory|attendees|participants|workshop|tour|20\d\d)\b|:$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    match: HeaderMatch | None
    values: list[str]

    def has_mostly(self, predicate: Callable[[str], bool]) -> bool:
        samples = self.values[:TYPE_SAMPLE_COUNT]
        return sum(map(predicate, samples)) * 2 > len(samples)


@dataclass(frozen=True)
class Table:
    headings: list[Row]
    header: Row | None
    records: list[Row]
    columns: list[Column]

    @property
    def unknown_columns(self) -> list[Column]:
        return [column for column in self.columns if column.match is None]

    def find_by_role(self, role: str, excluded: Iterable[Column] = ()) -> Column | None:
        """Return the best-named column of the role, preferring one that has values."""
        candidates = (column for column in self.columns if column not in excluded)
        matches = (column for column in candidates if column.match and column.match.role == role)
        return min(matches, key=lambda column: (not column.values, column.match), default=None)

    def find_by_content(
        self, predicate: Callable[[str], bool], excluded: Iterable[Column | None] = ()
    ) -> Column | None:
        """Return the first column without a known name whose values mostly fit `predicate`."""
        candidates = (column for column in self.unknown_columns if column not in excluded)
        return next((column for column in candidates if column.has_mostly(predicate)), None)


def get_indexes(*columns: Column | None) -> list[int]:
    return [column.index for column in columns if column]


def is_comment(row: Row) -> bool:
    return len(row.values) == 1 and bool(COMMENT.match(row.values[0]))


def count_headings(rows: list[Row]) -> int:
    """Count the title or comments that open a file with no known header."""
    if len(rows) > 1 and len(rows[0].values) == 1:
        is_above_blank_row = rows[1].number > rows[0].number + 1
        is_above_table = len(rows[1].values) > 1
        if (is_above_blank_row or is_above_table) and TITLE_WORD.search(rows[0].values[0]):
            return 1
    return len(list(takewhile(is_comment, rows)))


def has_unknown_header(rows: list[Row]) -> bool:
    """Detect a header in any language: a word above a column of emails or phone numbers."""
    return len(rows) > 2 and any(
        is_name(cell) and all(is_contact(row.get_cell(index)) for row in rows[1:TYPE_SAMPLE_COUNT])
        for index, cell in enumerate(rows[0].cells)
    )


def build_columns(header: Row | None, records: list[Row], vocabulary: Vocabulary) -> list[Column]:
    rows = [header] if header else records
    columns = []
    for index in range(max((len(row.cells) for row in rows), default=0)):
        name = header.get_cell(index) if header else ""
        values = [value for row in records if (value := row.get_cell(index))]
        if name or values:
            columns.append(Column(index, name, vocabulary.match_header(name), values))
    return columns


def build_table(rows: list[Row], vocabulary: Vocabulary, has_header: bool | None) -> Table:
    """`has_header` overrides the detection of a header, unless it is None."""
    known_header = None if has_header is False else vocabulary.find_header(rows)
    heading_count = rows.index(known_header) if known_header else count_headings(rows)
    headings, records = rows[:heading_count], rows[heading_count:]
    if has_header is None:
        has_header = known_header is not None or has_unknown_header(records)
    header = records.pop(0) if has_header and records else None
    return Table(headings, header, records, build_columns(header, records, vocabulary))
