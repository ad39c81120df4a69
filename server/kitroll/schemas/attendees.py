from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from kitroll import limits
from kitroll.schemas.base import WITHOUT_NUL, Name, RequestSchema, Schema, constrain_text

Contact = Annotated[str, constrain_text(limits.MAX_CONTACT_LENGTH), WITHOUT_NUL]


class Attendee(Schema):
    id: UUID
    event_id: UUID
    owner_id: UUID
    name: str
    contact: str
    created_at: datetime
    revision: int
    deleted_at: datetime | None


class AttendeeCreate(RequestSchema):
    id: UUID
    name: Name
    contact: Contact = ""


class AttendeeUpdate(RequestSchema):
    name: Name | MISSING = MISSING
    contact: Contact | MISSING = MISSING
