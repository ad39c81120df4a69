"""Guesses the columns of a gear list, and reads its rows."""

import re
from collections.abc import Hashable
from typing import NamedTuple

from kitroll import limits
from kitroll.enums import ItemCategory
from kitroll.schemas.imports import ColumnMapping, ImportField, ItemRow, ItemRowDetails, SkipReason
from kitroll.services.imports.records import Record, SkippedRowError
from kitroll.services.imports.table import Table, get_indexes
from kitroll.services.imports.values import find_category, is_category, is_name, is_serial

RETIRED_STATUS = re.compile(
    r"(?<!not )\b(retired|archived|sold|lost|stolen|broken)\b", re.IGNORECASE
)
INCLUDED_ACCESSORIES = re.compile(r" (with|w/|incl\.?|including|\+) .*", re.IGNORECASE)
QUANTITY = re.compile(r"x? ?(\d{1,4})([.,]00?)? ?(x|pcs?\.?)?", re.IGNORECASE)


def guess_mapping_from_content(table: Table) -> ColumnMapping:
    category = table.find_by_content(is_category)
    name = table.find_by_content(is_name, excluded=[category])
    make_model = table.find_by_content(is_name, excluded=[category, name])
    return {
        ImportField.NAME: get_indexes(name or category) or get_indexes(*table.columns[:1]),
        ImportField.CATEGORY: get_indexes(category),
        ImportField.MAKE_MODEL: get_indexes(make_model),
        ImportField.SERIAL: get_indexes((name or category) and table.find_by_content(is_serial)),
    }


def normalize_label_code(text: str) -> str:
    return text.replace(" ", "").upper()


def is_label_code(text: str) -> bool:
    return bool(re.fullmatch(limits.LABEL_CODE_PATTERN, normalize_label_code(text)))


def guess_label_code(table: Table) -> list[int]:
    """Ignore a column that holds another tool's codes."""
    column = table.find_by_role("label_code")
    return get_indexes(column) if column and column.has_mostly(is_label_code) else []


def guess_mapping(table: Table) -> ColumnMapping:
    def find_indexes(*roles: str) -> list[int]:
        return get_indexes(*map(table.find_by_role, roles))

    name_column = table.find_by_role("name")
    # Insurance schedules number their lines in a column called "Item".
    name = [] if name_column and name_column.has_mostly(str.isdigit) else get_indexes(name_column)
    make_model = find_indexes("make_model") or find_indexes("make", "model")
    mapping = {
        ImportField.NAME: name or find_indexes("description") or make_model or find_indexes("name"),
        ImportField.CATEGORY: find_indexes("category"),
        ImportField.MAKE_MODEL: make_model,
        ImportField.SERIAL: find_indexes("serial"),
        ImportField.NOTES: find_indexes("description", "notes") if name else find_indexes("notes"),
        ImportField.QUANTITY: find_indexes("quantity"),
        ImportField.LABEL_CODE: guess_label_code(table),
        ImportField.STATUS: find_indexes("status", "archived"),
    }
    if not mapping[ImportField.NAME]:
        for field, indexes in guess_mapping_from_content(table).items():
            mapping[field] = mapping[field] or indexes
    return mapping


def read_quantity(record: Record) -> int:
    match = QUANTITY.fullmatch(record.read_text(ImportField.QUANTITY) or "1")
    if match is None or int(match[1]) > limits.MAX_ITEMS_PER_EVENT:
        raise SkippedRowError(SkipReason.INVALID_VALUE, ImportField.QUANTITY)
    # Inventory tools export 0 where no quantity was entered.
    return max(int(match[1]), 1)


def read_label_code(record: Record) -> str | None:
    text = record.read_text(ImportField.LABEL_CODE)
    if text and not is_label_code(text):
        raise SkippedRowError(SkipReason.INVALID_VALUE, ImportField.LABEL_CODE)
    return normalize_label_code(text) or None


def read_category(record: Record, name: str) -> ItemCategory:
    return (
        find_category(record.read_text(ImportField.CATEGORY))
        or find_category(INCLUDED_ACCESSORIES.sub("", name))
        or ItemCategory.OTHER
    )


def is_section_heading(record: Record) -> bool:
    """Recognize `Lighting:`, or `LENSES` in a table, when it is the only value of its row."""
    text, *other_values = record.row.values
    is_in_table = record.header is not None and len(record.header.values) > 1
    is_category_title = is_in_table and text.isupper() and text.endswith("S") and is_category(text)
    return not other_values and (text.endswith(":") or is_category_title)


class ParsedItem(NamedTuple):
    row: ItemRow
    details: ItemRowDetails


def parse_record(record: Record) -> ParsedItem:
    if is_section_heading(record):
        raise SkippedRowError(SkipReason.HEADING)
    make_model = record.read_text(ImportField.MAKE_MODEL)
    # An asset's name is optional in Snipe-IT, which shows its model instead.
    name = record.read_text(ImportField.NAME) or make_model
    if not name:
        raise SkippedRowError(SkipReason.MISSING_NAME)
    quantity = read_quantity(record)
    # The app appends a number to the name of each copy.
    last_copy_name = f"{name} #{quantity}" if quantity > 1 else name
    if len(last_copy_name) > limits.MAX_NAME_LENGTH:
        raise SkippedRowError(SkipReason.TOO_LONG, ImportField.NAME)
    row = ItemRow(
        name=name,
        category=read_category(record, name),
        make_model=make_model,
        serial=record.read_text(ImportField.SERIAL),
    )
    details = ItemRowDetails(
        notes=record.read_text(ImportField.NOTES),
        quantity=quantity,
        label_code=read_label_code(record),
        is_retired=record.has_status(RETIRED_STATUS),
    )
    return ParsedItem(row, details)


def get_identity(item: ParsedItem) -> Hashable:
    """Return None for an item without a code or serial, since identical gear is common."""
    if item.details.label_code:
        return item.details.label_code
    has_serial = any(character.isdigit() for character in item.row.serial)
    return (item.row.name.casefold(), item.row.serial.casefold()) if has_serial else None
