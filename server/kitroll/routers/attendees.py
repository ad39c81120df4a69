from uuid import UUID

from fastapi import APIRouter

from kitroll.dependencies import IdempotencyKey, Runner
from kitroll.schemas.attendees import Attendee, AttendeeCreate, AttendeeUpdate
from kitroll.schemas.base import Batch
from kitroll.schemas.changes import Changes
from kitroll.services import attendees

router = APIRouter(prefix="/events/{event_id}/attendees", tags=["attendees"])


@router.get("")
async def list_attendees(event_id: UUID, runner: Runner) -> list[Attendee]:
    return await runner.run_service(attendees.list_attendees, event_id)


@router.post("")
async def create_attendees(event_id: UUID, body: Batch[AttendeeCreate], runner: Runner) -> Changes:
    return await runner.run_service(attendees.create_attendees, event_id, body)


@router.patch("/{attendee_id}")
async def update_attendee(
    event_id: UUID,
    attendee_id: UUID,
    body: AttendeeUpdate,
    runner: Runner,
    idempotency_key: IdempotencyKey = None,
) -> Changes:
    return await runner.run_service(
        attendees.update_attendee, event_id, attendee_id, body, idempotency_key
    )


@router.delete("/{attendee_id}")
async def delete_attendee(
    event_id: UUID, attendee_id: UUID, runner: Runner, idempotency_key: IdempotencyKey = None
) -> Changes:
    return await runner.run_service(
        attendees.delete_attendee, event_id, attendee_id, idempotency_key
    )
