"""Turns an uploaded file into the rows that the app shows for confirmation."""

from collections.abc import Callable, Hashable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from kitroll import limits
from kitroll.schemas.imports import (
    AttendeeImportPreview,
    ColumnMapping,
    ImportColumn,
    ImportField,
    ImportPreview,
    ItemImportPreview,
    SkippedRow,
    SkipReason,
)
from kitroll.services.imports import attendees, items
from kitroll.services.imports.errors import FileLimitError
from kitroll.services.imports.file_reader import read_file
from kitroll.services.imports.headers import Vocabulary
from kitroll.services.imports.records import Record, SkippedRowError
from kitroll.services.imports.table import Column, Table, build_table
from kitroll.services.imports.vocabularies import ATTENDEE_VOCABULARY, ITEM_VOCABULARY

EXCERPT_LENGTH = 160
COLUMN_SAMPLE_COUNT = 3

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class ImportRequest:
    """A file, and the user's corrections to what was guessed about it."""

    content: bytes
    mapping: ColumnMapping = field(default_factory=dict)
    worksheet: str | None = None
    has_header: bool | None = None


@dataclass(frozen=True)
class Importer(Generic[ResultT]):
    vocabulary: Vocabulary
    guess_mapping: Callable[[Table], ColumnMapping]
    parse_record: Callable[[Record], ResultT]
    get_identity: Callable[[ResultT], Hashable]
    max_row_count: int


ATTENDEE_IMPORTER = Importer(
    ATTENDEE_VOCABULARY,
    attendees.guess_mapping,
    attendees.parse_record,
    attendees.get_identity,
    limits.MAX_ATTENDEES_PER_EVENT,
)
ITEM_IMPORTER = Importer(
    ITEM_VOCABULARY,
    items.guess_mapping,
    items.parse_record,
    items.get_identity,
    limits.MAX_ITEMS_PER_EVENT,
)


def create_excerpt(text: str) -> str:
    ellipsis = "…" if len(text) > EXCERPT_LENGTH else ""
    return " ".join(text[:EXCERPT_LENGTH].split()) + ellipsis


def describe_column(column: Column) -> ImportColumn:
    samples = [create_excerpt(value) for value in column.values[:COLUMN_SAMPLE_COUNT]]
    return ImportColumn(index=column.index, header=create_excerpt(column.header), samples=samples)


def describe_skipped_row(row_number: int, values: list[str], error: SkippedRowError) -> SkippedRow:
    excerpt = create_excerpt(" · ".join(values))
    return SkippedRow(
        row_number=row_number, reason=error.reason, field=error.field, excerpt=excerpt
    )


def parse_records(
    table: Table, mapping: ColumnMapping, importer: Importer[ResultT]
) -> tuple[dict[int, ResultT], list[SkippedRow]]:
    """Return the results by row number, and every other row except the header."""
    results: dict[int, ResultT] = {}
    identities = set()
    heading_error = SkippedRowError(SkipReason.HEADING)
    skipped = [
        describe_skipped_row(row.number, row.values, heading_error) for row in table.headings
    ]
    for row in table.records:
        record = Record(row, table.header, mapping)
        try:
            record.check_structure()
            result = importer.parse_record(record)
            identity = importer.get_identity(result)
            if identity is not None and identity in identities:
                raise SkippedRowError(SkipReason.DUPLICATE)
        except SkippedRowError as error:
            name = " ".join(record.get_values(ImportField.NAME))
            values = [name] if name else row.values
            skipped.append(describe_skipped_row(row.number, values, error))
            continue
        identities.add(identity)
        results[row.number] = result
        if len(results) > importer.max_row_count:
            raise FileLimitError("too_many_rows", f"{importer.max_row_count} rows")
    return results, skipped


def run_importer(
    request: ImportRequest, importer: Importer[ResultT]
) -> tuple[list[ResultT], ImportPreview]:
    file = read_file(request.content, request.worksheet, importer.vocabulary)
    table = build_table(file.rows, importer.vocabulary, request.has_header)
    mapping = {
        import_field: request.mapping.get(import_field, guessed_indexes)
        for import_field, guessed_indexes in importer.guess_mapping(table).items()
    }
    results, skipped = parse_records(table, mapping, importer)
    return list(results.values()), ImportPreview(
        row_numbers=list(results),
        skipped=skipped,
        columns=[describe_column(column) for column in table.columns],
        mapping=mapping,
        has_header=table.header is not None,
        worksheets=file.worksheets,
        worksheet=file.worksheet,
    )


def preview_attendees(request: ImportRequest) -> AttendeeImportPreview:
    rows, preview = run_importer(request, ATTENDEE_IMPORTER)
    return AttendeeImportPreview(rows=rows, **dict(preview))


def preview_items(request: ImportRequest) -> ItemImportPreview:
    parsed_items, preview = run_importer(request, ITEM_IMPORTER)
    return ItemImportPreview(
        rows=[item.row for item in parsed_items],
        details=[item.details for item in parsed_items],
        **dict(preview),
    )
