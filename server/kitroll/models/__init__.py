from kitroll.models.accounts import AttemptCounter, ResetCode, User, UserSession
from kitroll.models.base import Base
from kitroll.models.events import Attendee, DeletedEvent, Event, IdempotencyKey, Item, LoanEntry
from kitroll.models.photos import Photo

__all__ = [
    "AttemptCounter",
    "Attendee",
    "Base",
    "DeletedEvent",
    "Event",
    "IdempotencyKey",
    "Item",
    "LoanEntry",
    "Photo",
    "ResetCode",
    "User",
    "UserSession",
]
