import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from kitroll.errors import RequestError
from tests.imports.support import (
    build_workbook,
    build_xlsx,
    get_names,
    get_skip_reasons,
    get_values,
    import_attendees,
    import_items,
    serialize_workbook,
)

PLANNING_XLSX = build_xlsx(
    Intro=[["Read this first"]],
    People=[["Name", "Email"], ["Ana", "ana@example.com"]],
    Gear=[["Name", "Serial"], ["Z8", "301"]],
)


def add_member(xlsx, name, content):
    output = BytesIO(xlsx)
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return output.getvalue()


def transform_worksheets(xlsx, transform_xml, encoding="utf-8"):
    output = BytesIO()
    with ZipFile(BytesIO(xlsx)) as source, ZipFile(output, "w") as archive:
        for name in source.namelist():
            content = source.read(name)
            if name.startswith("xl/worksheets/"):
                content = transform_xml(content.decode()).encode(encoding)
            archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("value", "number_format", "expected_serial"),
    [
        ("00417", "General", "00417"),
        (417, "000000", "000417"),
        (123456789012345, "General", "123456789012345"),
        (417.0, "0.00", "417"),
    ],
)
def test_keeps_every_digit_of_a_serial(value, number_format, expected_serial):
    workbook = build_workbook(Gear=[["Name", "Serial"], ["Z8", value]])
    workbook["Gear"]["B2"].number_format = number_format

    assert import_items(serialize_workbook(workbook)).rows[0].serial == expected_serial


def test_reports_a_serial_that_the_spreadsheet_rounded():
    preview = import_items(build_xlsx(Gear=[["Name", "Serial"], ["Z8", 1234567890123450000]]))

    assert get_skip_reasons(preview) == {2: "rounded_number"}


def test_accepts_a_cell_outside_the_header_columns():
    assert get_names(import_items(build_xlsx(Gear=[["Name"], ["Z8", None, "new"]]))) == ["Z8"]


def test_selects_the_worksheet_that_fits_the_kind_of_import():
    assert import_attendees(PLANNING_XLSX).worksheet == "People"
    assert import_items(PLANNING_XLSX).worksheet == "Gear"


def test_reads_the_requested_worksheet():
    assert get_names(import_items(PLANNING_XLSX, worksheet="People")) == ["Ana"]


def test_omits_a_hidden_worksheet():
    workbook = build_workbook(Archive=[["Name", "Serial"], ["D90", "17"]], Gear=[["Name"], ["Z8"]])
    workbook["Archive"].sheet_state = "hidden"

    assert import_items(serialize_workbook(workbook)).worksheets == ["Gear"]


def test_reads_past_the_declared_dimensions():
    xlsx = transform_worksheets(
        PLANNING_XLSX, lambda xml: re.sub(r'<dimension ref="[^"]*"', '<dimension ref="A1"', xml)
    )

    assert get_values(import_attendees(xlsx)) == [("Ana", "ana@example.com")]


def test_refuses_an_unknown_worksheet():
    with pytest.raises(RequestError, match="'Missing' is not in the file"):
        import_items(PLANNING_XLSX, worksheet="Missing")


@pytest.mark.parametrize(
    ("coordinate", "expected_limit"), [("XFD1048576", "10000 rows"), ("XFD2", "200 columns")]
)
def test_refuses_a_cell_outside_the_supported_range(coordinate, expected_limit):
    workbook = build_workbook(Gear=[["Name"], ["Z8"]])
    workbook["Gear"][coordinate] = "stray"

    with pytest.raises(RequestError, match=expected_limit):
        import_items(serialize_workbook(workbook))


@pytest.mark.parametrize(
    ("fragment", "repeat_count", "expected_limit"),
    [(b" ", 30_000_000, "20 MB expanded"), (b"<x/>", 600_000, "500000 XML elements")],
)
def test_refuses_an_archive_that_expands_past_a_limit(fragment, repeat_count, expected_limit):
    xlsx = add_member(PLANNING_XLSX, "xl/padding.xml", fragment * repeat_count)

    with pytest.raises(RequestError, match=expected_limit):
        import_items(xlsx)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_refuses_a_workbook_that_declares_an_xml_entity(encoding):
    declaration = '<!DOCTYPE x [<!ENTITY name "Ana">]>'
    xlsx = transform_worksheets(PLANNING_XLSX, lambda xml: declaration + xml, encoding)

    with pytest.raises(RequestError, match="not a valid XLSX workbook"):
        import_items(xlsx)
