from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, NonNegativeInt

from kitroll.enums import ItemCategory
from kitroll.schemas.base import Schema

MAX_COLUMNS_PER_FIELD = 10


class ImportField(StrEnum):
    NAME = "name"
    CONTACT = "contact"
    CATEGORY = "category"
    MAKE_MODEL = "makeModel"
    SERIAL = "serial"
    NOTES = "notes"
    QUANTITY = "quantity"
    LABEL_CODE = "labelCode"
    STATUS = "status"


# The zero-based indexes of the columns whose values are joined into each field.
ColumnMapping = dict[
    ImportField, Annotated[list[NonNegativeInt], Field(max_length=MAX_COLUMNS_PER_FIELD)]
]


class SkipReason(StrEnum):
    HEADING = auto()
    TOTAL = auto()
    MISSING_NAME = auto()
    TOO_LONG = auto()
    ROUNDED_NUMBER = auto()
    INVALID_VALUE = auto()
    EXTRA_CELLS = auto()
    NOT_ATTENDING = auto()
    DUPLICATE = auto()


class SkippedRow(Schema):
    row_number: int
    reason: SkipReason
    field: ImportField | None
    excerpt: str


class ImportColumn(Schema):
    index: int
    header: str
    samples: list[str]


class AttendeeRow(Schema):
    name: str
    contact: str


class ItemRow(Schema):
    name: str
    category: ItemCategory
    make_model: str
    serial: str


class ItemRowDetails(Schema):
    notes: str
    quantity: int
    label_code: str | None
    is_retired: bool


class ImportPreview(Schema):
    row_numbers: list[int] = Field(description="The one-based position in the file of each row")
    skipped: list[SkippedRow]
    columns: list[ImportColumn]
    mapping: ColumnMapping
    has_header: bool
    worksheets: list[str] = Field(description="Empty for a text file")
    worksheet: str | None


class AttendeeImportPreview(ImportPreview):
    rows: list[AttendeeRow]


class ItemImportPreview(ImportPreview):
    rows: list[ItemRow]
    details: list[ItemRowDetails] = Field(description="One entry for each row")
