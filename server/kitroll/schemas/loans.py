from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from kitroll import limits
from kitroll.enums import LoanAction
from kitroll.schemas.base import WITHOUT_NUL, RequestSchema, Schema, Timestamp, constrain_text

DeviceId = Annotated[str, constrain_text(limits.MAX_DEVICE_ID_LENGTH, min_length=1), WITHOUT_NUL]
LoanNote = Annotated[str, constrain_text(limits.MAX_LOAN_NOTE_LENGTH), WITHOUT_NUL]


class LoanEntry(Schema):
    id: UUID
    event_id: UUID
    item_id: UUID
    action: LoanAction
    attendee_id: UUID | None
    from_attendee_id: UUID | None
    at: datetime
    device_id: str
    reverts_id: UUID | None
    note: str
    recorded_at: datetime
    revision: int


class LoanEntryCreate(RequestSchema):
    id: UUID
    item_id: UUID
    action: LoanAction
    attendee_id: UUID | None
    from_attendee_id: UUID | None
    at: Timestamp
    device_id: DeviceId
    reverts_id: UUID | None = None
    note: LoanNote = ""

    @model_validator(mode="after")
    def check_attendees_match_action(self) -> Self:
        if (self.attendee_id is None) != (self.action is LoanAction.IN):
            raise ValueError("attendeeId must be null exactly when action is 'in'")
        if (self.from_attendee_id is None) != (self.action is LoanAction.OUT):
            raise ValueError("fromAttendeeId must be null exactly when action is 'out'")
        return self
