"""Recognizes column names, however they are spelled."""

import re
import unicodedata
from collections.abc import Sequence
from enum import IntEnum
from typing import NamedTuple

from kitroll.services.imports.rows import Row
from kitroll.services.imports.values import is_contact

HEADER_SEARCH_ROW_COUNT = 30
LIKELY_HEADER_ROW_COUNT = 3
MAX_HEADER_LENGTH = 120

# Shelf appends a custom field's type to its name: `cf:Serial,type:text`.
ANNOTATION = re.compile(r"\(.*?\)|\[.*?\]|, ?type:.*")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
WORD = re.compile(r"[^\W\d_]+")
NAME_WORD = re.compile(r"name\b", re.IGNORECASE)

# Forms ask questions. Homebox prefixes `HB.` and `HB.field.`, and Shelf prefixes `cf:`.
FILLER_WORDS = re.compile(
    r"what|whats|is|your|please|enter|provide|the|of|and|or|best|required|optional|hb|field|cf"
)


class Priority(IntEnum):
    """Of several columns with one role, the lowest value wins."""

    SUBJECT = 0
    UNQUALIFIED = 1
    SECONDARY = 2


class HeaderMatch(NamedTuple):
    priority: Priority
    spelling_index: int
    role: str


def split_words(header: str) -> list[str]:
    text = CAMEL_CASE_BOUNDARY.sub(" ", header.replace("#", " number"))
    decomposed = unicodedata.normalize("NFKD", re.sub(r"['\u2019]s\b", "", text.casefold()))
    unaccented = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return [word for word in WORD.findall(unaccented) if not FILLER_WORDS.fullmatch(word)]


def has_contact(row: Row) -> bool:
    return any(is_contact(value.strip()) for value in row.values)


def mentions_name(row: Row) -> bool:
    return any(NAME_WORD.search(value) for value in row.values)


class Vocabulary:
    """The column names of one kind of record.

    `spellings` gives each role's comma-separated names, best first. A qualifier is a word that may
    accompany a name: "Attendee email" is the subject's, and "Buyer email" is secondary.
    """

    def __init__(
        self, spellings: dict[str, str], subject_qualifiers: str, secondary_qualifiers: str
    ) -> None:
        self.matches = {
            "".join(split_words(spelling)): HeaderMatch(Priority.UNQUALIFIED, index, role)
            for role, role_spellings in spellings.items()
            for index, spelling in enumerate(role_spellings.split(","))
        }
        self.qualifiers = {
            Priority.SUBJECT: set(subject_qualifiers.split()),
            Priority.SECONDARY: set(secondary_qualifiers.split()),
        }

    def match_header(self, header: str) -> HeaderMatch | None:
        if not header or len(header) > MAX_HEADER_LENGTH:
            return None
        bare_words = split_words(ANNOTATION.sub(" ", header))
        return self.match_words(split_words(header)) or self.match_words(bare_words)

    def match_words(self, words: list[str]) -> HeaderMatch | None:
        if match := self.matches.get("".join(words)):
            return match
        for priority, qualifiers in self.qualifiers.items():
            if match := self.matches.get("".join(word for word in words if word not in qualifiers)):
                return match._replace(priority=priority)
        return None

    def score_header(self, row: Row) -> int:
        """Count the distinct roles that the row names. `Guest 1` is a value, not a header."""
        if has_contact(row):
            return 0
        matches = (self.match_header(cell) for cell in row.values if not re.search(r"\d", cell))
        return len({match.role for match in matches if match})

    def score_best_header(self, rows: Sequence[Row]) -> int:
        return max(map(self.score_header, rows[:HEADER_SEARCH_ROW_COUNT]), default=0)

    def rank_header(self, row: Row) -> tuple[int, bool, int]:
        return self.score_header(row), mentions_name(row), len(row.values)

    def is_likely_header(self, row: Row, rows: Sequence[Row]) -> bool:
        """Judge a row with a single known word, which may also be a title or a value."""
        index = rows.index(row)
        later_rows = [later_row for later_row in rows[index:] if later_row.cells != row.cells]
        word = next(value for value in row.values if self.match_header(value))
        is_value = any(word in later_row.values for later_row in later_rows)
        is_title = len(row.values) == 1 and any(map(has_contact, later_rows))
        return mentions_name(row) or (
            index < LIKELY_HEADER_ROW_COUNT and not (is_value or is_title)
        )

    def find_header(self, rows: Sequence[Row]) -> Row | None:
        candidates = rows[:HEADER_SEARCH_ROW_COUNT]
        header = max(candidates, key=self.rank_header, default=None)
        if header is None or (score := self.score_header(header)) == 0:
            return None
        return header if score > 1 or self.is_likely_header(header, candidates) else None
