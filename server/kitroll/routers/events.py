from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from kitroll.dependencies import Database, IdempotencyKey, OwnerId, Runner
from kitroll.schemas.changes import Changes
from kitroll.schemas.events import Event, EventCreate, EventUpdate
from kitroll.services import changes, events

MAX_REVISION = 2**31 - 1

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(runner: Runner) -> list[Event]:
    return await runner.run_service(events.list_events)


@router.post("")
async def create_event(body: EventCreate, runner: Runner) -> Changes:
    return await runner.run_service(events.create_event, body)


@router.patch("/{event_id}")
async def update_event(
    event_id: UUID, body: EventUpdate, runner: Runner, idempotency_key: IdempotencyKey = None
) -> Changes:
    return await runner.run_service(events.update_event, event_id, body, idempotency_key)


@router.delete("/{event_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_event(event_id: UUID, runner: Runner) -> None:
    await runner.run_service(events.delete_event, event_id)


# Without Runner, because the service sets its isolation level before the first statement.
@router.get("/{event_id}/changes")
def get_changes(
    event_id: UUID,
    owner_id: OwnerId,
    database: Database,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
) -> Changes:
    with database.begin() as session:
        return changes.get_changes(session, owner_id, event_id, since)
