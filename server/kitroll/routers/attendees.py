from uuid import UUID

from fastapi import APIRouter

from kitroll.dependencies import Database, OwnerId
from kitroll.schemas.attendees import Attendee, AttendeeCreate, AttendeeUpdate
from kitroll.schemas.base import Batch
from kitroll.schemas.changes import Changes
from kitroll.services import attendees

router = APIRouter(prefix="/events/{event_id}/attendees", tags=["attendees"])


@router.get("")
def list_attendees(event_id: UUID, owner_id: OwnerId, database: Database) -> list[Attendee]:
    with database.begin() as session:
        return attendees.list_attendees(session, owner_id, event_id)


@router.post("")
def create_attendees(
    event_id: UUID, body: Batch[AttendeeCreate], owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return attendees.create_attendees(session, owner_id, event_id, body)


@router.patch("/{attendee_id}")
def update_attendee(
    event_id: UUID, attendee_id: UUID, body: AttendeeUpdate, owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return attendees.update_attendee(session, owner_id, event_id, attendee_id, body)


@router.delete("/{attendee_id}")
def delete_attendee(
    event_id: UUID, attendee_id: UUID, owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return attendees.delete_attendee(session, owner_id, event_id, attendee_id)
