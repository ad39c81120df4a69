"""Guesses the columns of an attendee list, and reads its rows."""

import re
from collections.abc import Hashable

from kitroll.schemas.imports import AttendeeRow, ColumnMapping, ImportField, SkipReason
from kitroll.services.imports.headers import Priority
from kitroll.services.imports.records import Record, SkippedRowError
from kitroll.services.imports.table import Column, Table, get_indexes
from kitroll.services.imports.values import is_contact, is_email, is_name

NOT_ATTENDING_STATUS = re.compile(
    r"(?<!not.)(cancel|(?<!partially.)refunded|void)|declined|denied|not.(attending|going)"
    r"|wait(ing)?.?list|^invited$",
    re.IGNORECASE,
)
ATTENDANCE_QUESTION = re.compile(r"rsvp|attending", re.IGNORECASE)
NAME_WITH_ADDRESS = re.compile(r"(?P<name>.+?) ?<(?P<address>[^<>\s]+@[^<>\s]+)>")
PHONE_QUESTION = re.compile(r"phone|mobile|reach|contact", re.IGNORECASE)
THIRD_PARTY_QUESTION = re.compile(r"emergency|next of kin|organi[sz]er", re.IGNORECASE)


def rank_name_column(column: Column) -> tuple[bool, bool, int]:
    is_secondary = column.match is not None and column.match.priority is Priority.SECONDARY
    return not column.values, is_secondary, -len(column.values)


def is_name_part(value: str) -> bool:
    return is_name(value) and " " not in value and value[0].isupper()


def guess_name_from_content(table: Table) -> list[int]:
    name = table.find_by_content(is_name)
    if name is None or not name.has_mostly(is_name_part):
        return get_indexes(name)
    last_name = table.find_by_content(is_name_part, excluded=[name])
    is_adjacent = last_name is not None and last_name.index == name.index + 1
    return get_indexes(name, last_name if is_adjacent else None)


def guess_name(table: Table) -> list[int]:
    full_name, first_name, middle_name, last_name = map(
        table.find_by_role, ("full_name", "first_name", "middle_name", "last_name")
    )
    if full_name and first_name and last_name:
        if rank_name_column(full_name) <= rank_name_column(first_name):
            return get_indexes(full_name)
        return get_indexes(first_name, middle_name, last_name)
    if first_name or last_name:
        # "Name" is the missing half in "Name, Surname" and in "Vorname, Name".
        return get_indexes(first_name or full_name, middle_name, last_name or full_name)
    return get_indexes(full_name) or guess_name_from_content(table)


def is_contact_column(column: Column) -> bool:
    if THIRD_PARTY_QUESTION.search(column.header):
        return False
    # Order and ticket numbers look like phone numbers, so digits alone prove nothing.
    has_emails = any(map(is_email, column.values))
    accepts_phone = has_emails or not column.header or PHONE_QUESTION.search(column.header)
    return bool(accepts_phone) and column.has_mostly(is_contact)


def guess_contact(table: Table) -> list[int]:
    # Microsoft Forms fills its own Email column with this word unless respondents sign in.
    placeholders = [column for column in table.columns if set(column.values) == {"anonymous"}]
    named_indexes = get_indexes(
        *(table.find_by_role(role, placeholders) for role in ("contact", "email", "phone"))
    )
    return named_indexes or get_indexes(*filter(is_contact_column, table.unknown_columns))[:2]


def guess_mapping(table: Table) -> ColumnMapping:
    return {
        ImportField.NAME: guess_name(table),
        ImportField.CONTACT: guess_contact(table),
        ImportField.STATUS: get_indexes(*map(table.find_by_role, ("status", "cancelled"))),
    }


def parse_record(record: Record) -> AttendeeRow:
    name = record.read_text(ImportField.NAME)
    if not name:
        raise SkippedRowError(SkipReason.MISSING_NAME)
    if record.has_status(NOT_ATTENDING_STATUS) or record.has_negative_answer(ATTENDANCE_QUESTION):
        raise SkippedRowError(SkipReason.NOT_ATTENDING)
    contact = record.read_text(ImportField.CONTACT)
    if recipient := NAME_WITH_ADDRESS.fullmatch(name):
        return AttendeeRow(name=recipient["name"], contact=contact or recipient["address"])
    return AttendeeRow(name=name, contact=contact)


def get_identity(attendee: AttendeeRow) -> Hashable:
    return attendee.name.casefold(), attendee.contact.casefold()
