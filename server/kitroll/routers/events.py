from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from kitroll.dependencies import Database, OwnerId
from kitroll.schemas.changes import Changes
from kitroll.schemas.events import Event, EventCreate, EventUpdate
from kitroll.services import changes, events

MAX_REVISION = 2**31 - 1

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
def list_events(owner_id: OwnerId, database: Database) -> list[Event]:
    with database.begin() as session:
        return events.list_events(session, owner_id)


@router.post("")
def create_event(body: EventCreate, owner_id: OwnerId, database: Database) -> Changes:
    with database.begin() as session:
        return events.create_event(session, owner_id, body)


@router.patch("/{event_id}")
def update_event(
    event_id: UUID, body: EventUpdate, owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return events.update_event(session, owner_id, event_id, body)


@router.delete("/{event_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_event(event_id: UUID, owner_id: OwnerId, database: Database) -> None:
    with database.begin() as session:
        events.delete_event(session, owner_id, event_id)


@router.get("/{event_id}/changes")
def get_changes(
    event_id: UUID,
    owner_id: OwnerId,
    database: Database,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
) -> Changes:
    with database.begin() as session:
        return changes.get_changes(session, owner_id, event_id, since)
