"""Reads the fields of one row through the column mapping."""

import re
from dataclasses import dataclass

from kitroll import limits
from kitroll.schemas.imports import ColumnMapping, ImportField, SkipReason
from kitroll.services.imports.rows import Row
from kitroll.services.imports.table import is_comment

MAX_LENGTHS = {
    ImportField.NAME: limits.MAX_NAME_LENGTH,
    ImportField.CONTACT: limits.MAX_CONTACT_LENGTH,
    ImportField.MAKE_MODEL: limits.MAX_MAKE_MODEL_LENGTH,
    ImportField.SERIAL: limits.MAX_SERIAL_LENGTH,
}

TOTAL_LABEL = re.compile(
    r"((grand |sub-?)?totals?( value| items| attendees| sum| insured| replacement| cost)*"
    r"|summe|gesamt)[:\d ]*",
    re.IGNORECASE,
)
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
FORMULA_ERROR = re.compile(r"#(N/A|NAME\?|(REF|VALUE|DIV/0|NUM|NULL|SPILL|ERROR)!)")
TRUE_VALUES = {"1", "true", "yes", "y", "x"}
FALSE_VALUES = {"0", "false", "no", "n"}


class SkippedRowError(Exception):
    def __init__(self, reason: SkipReason, field: ImportField | None = None) -> None:
        super().__init__(reason)
        self.reason = reason
        self.field = field


def join_words(parts: list[str]) -> str:
    """Join with spaces, without repeating a prefix: `Canon` and `Canon R6` give `Canon R6`."""
    text = ""
    for part in parts:
        text = part if part.casefold().startswith(f"{text.casefold()} ") else f"{text} {part}"
        text = text.strip()
    return text


def join_values(field: ImportField, values: list[str]) -> str:
    if field is ImportField.NOTES:
        return "\n".join(dict.fromkeys(values))
    lines = [" ".join(value.split()) for value in values]
    return ", ".join(dict.fromkeys(lines)) if field is ImportField.CONTACT else join_words(lines)


@dataclass(frozen=True)
class Record:
    """Its methods raise SkippedRowError where the row cannot be imported as it stands."""

    row: Row
    header: Row | None
    mapping: ColumnMapping

    def check_structure(self) -> None:
        if is_comment(self.row) or (self.header and self.row.values == self.header.values):
            raise SkippedRowError(SkipReason.HEADING)
        labels = self.get_values(ImportField.NAME) or self.row.values[:1]
        if TOTAL_LABEL.fullmatch(" ".join(labels)):
            raise SkippedRowError(SkipReason.TOTAL)
        # An unquoted delimiter inside a value shifts every later cell into the wrong column.
        if self.header and any(self.row.cells[len(self.header.cells) :]):
            raise SkippedRowError(SkipReason.EXTRA_CELLS)

    def get_values(self, field: ImportField) -> list[str]:
        return [value for index in self.mapping[field] if (value := self.row.get_cell(index))]

    def read_text(self, field: ImportField) -> str:
        values = self.get_values(field)
        if any(map(ROUNDED_NUMBER.fullmatch, values)):
            raise SkippedRowError(SkipReason.ROUNDED_NUMBER, field)
        if any(map(FORMULA_ERROR.fullmatch, values)):
            raise SkippedRowError(SkipReason.INVALID_VALUE, field)
        text = join_values(field, values)
        if len(text) > MAX_LENGTHS.get(field, limits.MAX_NOTES_LENGTH):
            raise SkippedRowError(SkipReason.TOO_LONG, field)
        return text

    def has_status(self, pattern: re.Pattern[str]) -> bool:
        """Match a status cell, or the header of a yes/no column such as `Order cancelled`."""
        for index in self.mapping[ImportField.STATUS]:
            status = self.row.get_cell(index)
            if self.header and status.casefold() in TRUE_VALUES:
                status = self.header.get_cell(index)
            if pattern.search(status):
                return True
        return False

    def has_negative_answer(self, question: re.Pattern[str]) -> bool:
        """Find `No` in a status column whose header starts with `question`."""
        return self.header is not None and any(
            question.match(self.header.get_cell(index))
            and self.row.get_cell(index).casefold() in FALSE_VALUES
            for index in self.mapping[ImportField.STATUS]
        )
