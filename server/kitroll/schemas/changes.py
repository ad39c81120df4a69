from kitroll.schemas.attendees import Attendee
from kitroll.schemas.base import Schema
from kitroll.schemas.events import Event
from kitroll.schemas.items import Item
from kitroll.schemas.loans import LoanEntry


class Changes(Schema):
    event: Event
    items: list[Item]
    attendees: list[Attendee]
    loans: list[LoanEntry]
