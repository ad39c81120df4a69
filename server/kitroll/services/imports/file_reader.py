"""Chooses a reader by the file's signature, since names and media types are often wrong."""

from codecs import BOM_UTF8

from kitroll.services.imports.csv_reader import read_csv
from kitroll.services.imports.errors import UnreadableFileError
from kitroll.services.imports.headers import Vocabulary
from kitroll.services.imports.rows import FileContent
from kitroll.services.imports.workbook_reader import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
# Documents that would otherwise decode as text. The first is XLS or a password-protected XLSX.
UNSUPPORTED_SIGNATURES = (
    b"\xd0\xcf\x11\xe0",
    b"%pdf-",
    b"{\\rtf",
    b"<?xml",
    b"<!doctype",
    b"<html",
    b"begin:vcard",
)
SIGNATURE_LENGTH = max(map(len, UNSUPPORTED_SIGNATURES))


def read_file(content: bytes, worksheet: str | None, vocabulary: Vocabulary) -> FileContent:
    signature = content.removeprefix(BOM_UTF8)[:SIGNATURE_LENGTH]
    if signature.lower().startswith(UNSUPPORTED_SIGNATURES):
        message = "file is neither CSV nor an XLSX workbook without a password"
        raise UnreadableFileError("unsupported_format", message)
    if content.startswith(ZIP_SIGNATURE):
        file = read_workbook(content, worksheet, vocabulary)
    else:
        file = FileContent(read_csv(content, vocabulary), worksheet=None, worksheets=[])
    # An empty worksheet that the user chose is not an error, so that another can be chosen.
    if not file.rows and worksheet is None:
        raise UnreadableFileError("empty", "file has no rows")
    return file
