import pytest
from hypothesis import given
from hypothesis import strategies as st

from kitroll.errors import RequestError
from tests.imports.support import get_names, get_skip_reasons, get_values, import_attendees

CLEAN_FILE = "Name,Email\nInês Araújo,ines@example.com\nSøren Bæk,soren@example.com\n"
EXPECTED_VALUES = [("Inês Araújo", "ines@example.com"), ("Søren Bæk", "soren@example.com")]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|", ", "])
def test_detects_the_delimiter(delimiter):
    assert get_values(import_attendees(CLEAN_FILE.replace(",", delimiter))) == EXPECTED_VALUES


def test_uses_a_declared_delimiter():
    preview = import_attendees("sep=^\r\n" + CLEAN_FILE.replace(",", "^"))

    assert get_values(preview) == EXPECTED_VALUES


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
def test_detects_the_encoding(encoding):
    assert get_values(import_attendees(CLEAN_FILE.encode(encoding))) == EXPECTED_VALUES


@pytest.mark.parametrize("name", ["李娜", "Ольга", "نور", "Mia 📷 ✅", "№ 5, 3 ℃, 6 µm, 2 ㎡", "Ö"])
def test_reads_a_short_utf8_file_in_any_script(name):
    assert get_names(import_attendees(name)) == [name]


def test_detects_the_encoding_from_the_end_of_a_large_file():
    content = "Name,Remarks\n" + f"Ana,{'x' * 1_000}\n" * 300 + "René,"

    assert get_names(import_attendees(content.encode("cp1252"))) == ["Ana", "René"]


@pytest.mark.parametrize("line_ending", ["\r\n", "\r", "\n\n", ",\n", "\n , \n"])
def test_ignores_line_endings_and_empty_cells(line_ending):
    assert get_values(import_attendees(CLEAN_FILE.replace("\n", line_ending))) == EXPECTED_VALUES


def test_reports_the_rows_above_the_header():
    preview = import_attendees("Autumn tour\nName:,Lofoten\n\n" + CLEAN_FILE)

    assert get_values(preview) == EXPECTED_VALUES
    assert get_skip_reasons(preview) == {1: "heading", 2: "heading"}


def test_numbers_rows_as_a_spreadsheet_does():
    assert import_attendees('Name\n\n"Ana\nLima"\nBo Chen').row_numbers == [3, 4]


@pytest.mark.parametrize(
    "content",
    [
        "Ana Lima,ana@example.com\nBo Chen,0161 496 0000",
        "ana@example.com;Ana Lima\n0161 496 0000;Bo Chen",
        "1,Ana,Lima,2027-03-01,ana@example.com\n2,Bo,Chen,2027-03-02,0161 496 0000",
        "Ana Lima,ana@example.com,Student\nBo Chen,0161 496 0000,Guest",
        "Attendees\nAna Lima,ana@example.com\nBo Chen,0161 496 0000",
        "Osoba,Spojení\nAna Lima,ana@example.com\nBo Chen,0161 496 0000",
    ],
)
def test_maps_columns_by_content_without_a_known_header(content):
    expected_values = [("Ana Lima", "ana@example.com"), ("Bo Chen", "0161 496 0000")]

    assert get_values(import_attendees(content)) == expected_values


@pytest.mark.parametrize(
    "prefix", ["", "Name\n", "Guest list\n\n", "Participants\nName\n", "# Exported today\n"]
)
def test_keeps_the_commas_of_a_one_column_list(prefix):
    preview = import_attendees(prefix + 'Lima, Ana\n"Chen, Bo"\nCy Ford, Jr.\nDee')

    assert get_names(preview) == ["Lima, Ana", "Chen, Bo", "Cy Ford, Jr.", "Dee"]


@pytest.mark.parametrize("marker", ["1. ", "12) ", "- ", "• "])
def test_removes_the_markers_of_a_one_column_list(marker):
    assert get_names(import_attendees(f"{marker}Ana Lima")) == ["Ana Lima"]


def test_keeps_a_first_row_that_precedes_an_empty_row():
    assert get_names(import_attendees("Ana Lima\n\nBo Chen")) == ["Ana Lima", "Bo Chen"]


def test_header_detection_ignores_a_repeated_value():
    preview = import_attendees("Ana Lima,Student\nBo Chen,Student")

    assert get_names(preview) == ["Ana Lima", "Bo Chen"]


def test_header_detection_ignores_a_single_match_after_the_first_rows():
    names = ["Ana Lima", "Bo Chen", "Cy Ford", "Dee Shah", "Guest", "Eli Roth"]

    assert get_names(import_attendees("\n".join(names))) == names


@pytest.mark.parametrize(
    "name", [" Zoe\u0308 Ray ", "Zoë\u00a0Ray", "Zoë Ray\0", "\u200bZoë  Ray", '"Zoë\nRay"']
)
def test_normalizes_invisible_differences(name):
    assert get_names(import_attendees(f"Name,Email\n{name},")) == ["Zoë Ray"]


def test_reports_a_row_with_more_cells_than_the_header():
    preview = import_attendees("Name,Email\nLima, Ana,ana@example.com")

    assert get_skip_reasons(preview) == {2: "extra_cells"}


def test_names_the_row_of_an_unclosed_quote():
    with pytest.raises(RequestError) as error:
        import_attendees('Name\nAna\n"Bo\nCy\n')

    assert error.value.fields == {"file": "unclosed_quote", "rowNumber": "3"}


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "empty"),
        (b" ,\r\n,\r\n", "empty"),
        (b"%PDF-1.7", "unsupported_format"),
        ("<html><table>".encode("utf-8-sig"), "unsupported_format"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_format"),
        (b"PK\x03\x04 truncated", "unsupported_format"),
        ("Ana Lima".encode("utf-16")[:-1], "unsupported_format"),
        (bytes(range(256)), "unsupported_format"),
    ],
)
def test_names_the_cause_of_an_unreadable_file(content, expected_cause):
    with pytest.raises(RequestError) as error:
        import_attendees(content)

    assert error.value.fields == {"file": expected_cause}


FRAGMENTS = st.sampled_from(["Name", "Email", "sep=", ",", ";", '"', "\n", "\r", " ", "a@b", '=""'])


@given(st.binary() | st.lists(FRAGMENTS | st.text(max_size=3)).map("".join))
def test_gives_valid_names_or_a_refusal_for_any_content(content):
    try:
        names = get_names(import_attendees(content))
    except RequestError:
        names = []

    assert all(0 < len(name) <= 80 and "\0" not in name for name in names)
