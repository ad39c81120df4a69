"""Every operation of the OpenAPI document, each with a valid request."""

from dev.request_bodies import build_attendee, build_entry, build_event, build_item, generate_id
from kitroll.api import create_api
from tests.factories import EMAIL, PASSWORD, encode_image

OPERATIONS = {
    operation["operationId"]: operation | {"method": method, "path": path}
    for path, operations_by_method in create_api().openapi()["paths"].items()
    for method, operation in operations_by_method.items()
}


def build_json_bodies(item, attendee, photo_id):
    """Each body has all of its optional fields, so that fuzzing reaches them."""
    credentials = {"email": EMAIL, "password": PASSWORD}
    event_fields = {"name": "Tour", "startDate": "2027-03-12", "endDate": None, "notes": ""}
    item_fields = {"name": "85mm", "category": "lens", "makeModel": "", "serial": "", "notes": ""}
    item_fields["photoId"] = photo_id
    return {
        "signUp": credentials | {"email": f"{generate_id()}@example.com"},
        "logIn": credentials,
        "signInWithApple": {"identityToken": "a.b.c", "nonce": "n", "authorizationCode": "c"},
        "requestPasswordReset": {"email": "unknown@example.com"},
        "confirmPasswordReset": credentials | {"code": "123456"},
        "updateEntitlement": {"active": True, "plan": "annual", "expiresAt": None},
        "createEvent": build_event(**event_fields),
        "updateEvent": event_fields | {"status": "active"},
        "createItems": [build_item(**item_fields, reusesLabel=False, creationId=generate_id())],
        "updateItem": item_fields | {"isRetired": False},
        "createAttendees": [build_attendee(contact="")],
        "updateAttendee": {"name": "Lee", "contact": ""},
        "createLoanEntries": [build_entry(item, None, attendee, revertsId=None, note="")],
    }


def build_request(operation_id, item, attendee, photo_id):
    """Return the keyword arguments of `client.request`."""
    operation = OPERATIONS[operation_id]
    url = operation["path"].format(
        event_id=item["eventId"], item_id=item["id"], attendee_id=attendee["id"], photo_id=photo_id
    )
    request = {"method": operation["method"], "url": url}
    content_types = operation.get("requestBody", {}).get("content", {})
    if "application/json" in content_types:
        request["json"] = build_json_bodies(item, attendee, photo_id)[operation_id]
    if "multipart/form-data" in content_types:
        content = encode_image() if operation_id == "uploadPhoto" else b"Name\nDana\n"
        request["files"] = {"file": content}
    return request
