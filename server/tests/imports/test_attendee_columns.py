import pytest

from tests.imports.support import get_names, get_skip_reasons, get_values, import_attendees

EXPORTS = {
    "eventbrite": (
        "Order #,Order Date,First Name,Surname,Email,Event Name,Attendee #,Attendee Status\n"
        "7100200300,2027-03-01,Ana,Lima,ana@example.com,Night Sky,8100200300,Attending"
    ),
    "eventbrite_with_buyer": (
        "Order ID,Buyer first name,Buyer last name,Buyer email,"
        "Attendee first name,Attendee last name,Attendee email\n"
        "71,Bo,Chen,bo@example.com,Ana,Lima,ana@example.com"
    ),
    "google_forms": (
        "Timestamp,Emergency contact name,Emergency contact phone,"
        "What's your full name?,Where should we send the joining notes?\n"
        "3/1/2027 9:15:00,Bo Chen,0161 496 0000,Ana Lima,ana@example.com"
    ),
    "microsoft_forms": (
        "ID,Start time,Email,Name,Your name,Email address\n"
        "1,2027-03-01 09:15:00,anonymous,,Ana Lima,ana@example.com"
    ),
    "calendly": (
        "User Name,Invitee Name,Invitee Email,Event Type Name,Canceled\n"
        "Bo Chen,Ana Lima,ana@example.com,Night Sky,false"
    ),
    "mail_recipients": "Ana Lima <ana@example.com>",
    "luma": (
        "api_id,name,first_name,last_name,email,phone_number,approval_status,ticket_name\n"
        "gst-a1,Ana Lima,Ana,Lima,ana@example.com,,approved,Standard"
    ),
    "ticket_tailor": (
        "Order ID,Event name,Buyer name,Name,Ticket code,Email address,Order cancelled\n"
        "5501,Night Sky,Bo Chen,Ana Lima,Xy7Kp2,ana@example.com,0"
    ),
    "german": "Name;Vorname;E-Mail-Adresse\nLima;Ana;ana@example.com",
    "name_and_surname": "Name,Surname,E-mail\nAna,Lima,ana@example.com",
    "camel_case": "emailAddress,lastName,firstName\nana@example.com,Lima,Ana",
    "parenthesized": "Name (First),Name (Last),Email (work)\nAna,Lima,ana@example.com",
}


@pytest.mark.parametrize("source", EXPORTS)
def test_detects_the_column_mapping_of_an_export(source):
    assert get_values(import_attendees(EXPORTS[source])) == [("Ana Lima", "ana@example.com")]


def test_joins_email_and_phone():
    preview = import_attendees("Name,Mobile,Email\nAna,07700 900001,ana@example.com")

    assert get_values(preview) == [("Ana", "ana@example.com, 07700 900001")]


@pytest.mark.parametrize(
    ("header", "status"),
    [
        ("Attendee Status", "Not Attending"),
        ("Order status", "Refunded"),
        ("approval_status", "declined"),
        ("Order cancelled", "1"),
        ("Approval Status", "denied"),
        ("RSVP", "Waiting List"),
        ("RSVP", "No"),
        ("Attending?", "no"),
    ],
)
def test_skips_a_person_who_is_not_attending(header, status):
    preview = import_attendees(f"Name,{header}\nAna,{status}\nBo,")

    assert get_skip_reasons(preview) == {2: "not_attending"}


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",bo@example.com", "missing_name"),
        ("ANA,ana@example.com", "duplicate"),
        ("Name,Email", "heading"),
        ("Total: 1,", "total"),
        ("Bo,4.47701E+11", "rounded_number"),
        ("#REF!,bo@example.com", "invalid_value"),
    ],
)
def test_reports_a_row_that_cannot_be_imported(row, expected_reason):
    preview = import_attendees(f"Name,Email\nAna,ana@example.com\n{row}")

    assert get_skip_reasons(preview) == {3: expected_reason}


@pytest.mark.parametrize(
    ("header", "status"),
    [
        ("Cancelled", "No"),
        ("Attending?", "Yes"),
        ("Cancelled", "Not cancelled"),
        ("Refunded", "not_refunded"),
        ("Status", "Partially refunded"),
    ],
)
def test_keeps_a_person_who_is_attending(header, status):
    assert get_names(import_attendees(f"Name,{header}\nAna,{status}")) == ["Ana"]


def test_keeps_equal_names_with_different_contacts():
    preview = import_attendees("Name,Email\nAna,a@example.com\nAna,b@example.com")

    assert get_names(preview) == ["Ana", "Ana"]


def test_reports_an_over_long_value_instead_of_truncating_it():
    preview = import_attendees(f"Name,Email\n{'𠮷' * 80},\n{'a' * 81},\nBo,{'b' * 121}")

    assert get_names(preview) == ["𠮷" * 80]
    assert [(row.reason, row.field) for row in preview.skipped] == [
        ("too_long", "name"),
        ("too_long", "contact"),
    ]


@pytest.mark.parametrize("separator", ["; ", ", ", ",\r\n"])
def test_reads_each_recipient_of_a_mail(separator):
    recipients = ["Ana Lima <ana@example.com>", '"Chen, Bo" <bo@example.com>']

    preview = import_attendees(separator.join(recipients))

    assert get_values(preview) == [("Ana Lima", "ana@example.com"), ("Chen, Bo", "bo@example.com")]


def test_overrides_only_the_fields_of_the_given_mapping():
    preview = import_attendees("Name,Badge,Email\nAnabela,Ana,a@example.com", mapping={"name": [1]})

    assert get_values(preview) == [("Ana", "a@example.com")]


def test_reads_the_first_row_as_a_header_on_request():
    assert get_names(import_attendees("Osoba\nAna", has_header=True)) == ["Ana"]


def test_reads_a_detected_header_as_a_record_on_request():
    assert get_names(import_attendees("Guest\nAna", has_header=False)) == ["Guest", "Ana"]
