from datetime import date, datetime
from uuid import UUID

from pydantic import MISSING

from kitroll.enums import EventStatus
from kitroll.schemas.base import CalendarDate, Name, Notes, RequestSchema, Schema


class Event(Schema):
    id: UUID
    owner_id: UUID
    name: str
    start_date: date | None
    end_date: date | None
    notes: str
    status: EventStatus
    created_at: datetime
    updated_at: datetime
    revision: int
    on_loan_count: int
    item_count: int
    attendee_count: int


class EventCreate(RequestSchema):
    id: UUID
    name: Name
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    notes: Notes = ""


class EventUpdate(RequestSchema):
    name: Name | MISSING = MISSING
    start_date: CalendarDate | MISSING | None = MISSING
    end_date: CalendarDate | MISSING | None = MISSING
    notes: Notes | MISSING = MISSING
    status: EventStatus | MISSING = MISSING
