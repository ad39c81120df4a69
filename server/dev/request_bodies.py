"""Builders of valid request bodies, for tests and benchmarks."""

import secrets
from typing import Any
from uuid import uuid4

from kitroll.clock import get_current_time
from kitroll.enums import LoanAction
from kitroll.limits import LABEL_CODE_ALPHABET, LABEL_CODE_LENGTH

Json = dict[str, Any]


def generate_id() -> str:
    return str(uuid4())


def get_loan_action(from_attendee_id: object, attendee_id: object) -> LoanAction:
    if attendee_id is None:
        return LoanAction.IN
    return LoanAction.SWAP if from_attendee_id else LoanAction.OUT


def build_event(**fields: Any) -> Json:
    return {"id": generate_id(), "name": "Spring Coast Workshop"} | fields


def build_item(**fields: Any) -> Json:
    code = "".join(secrets.choice(LABEL_CODE_ALPHABET) for _ in range(LABEL_CODE_LENGTH))
    return {"id": generate_id(), "name": "50mm", "category": "lens", "labelCode": code} | fields


def build_attendee(**fields: Any) -> Json:
    return {"id": generate_id(), "name": "Dana Reyes"} | fields


def build_entry(
    item: Json, from_attendee: Json | None, attendee: Json | None, **fields: Any
) -> Json:
    """Build the entry that passes `item` between two holders, where None is the organiser."""
    from_attendee_id = from_attendee and from_attendee["id"]
    attendee_id = attendee and attendee["id"]
    return {
        "id": generate_id(),
        "itemId": item["id"],
        "action": get_loan_action(from_attendee_id, attendee_id),
        "attendeeId": attendee_id,
        "fromAttendeeId": from_attendee_id,
        "at": get_current_time().isoformat(),
        "deviceId": "phone",
    } | fields
