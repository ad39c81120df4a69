from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from kitroll import limits, models
from kitroll.errors import ErrorCode, RequestError
from kitroll.schemas.attendees import Attendee, AttendeeCreate, AttendeeUpdate
from kitroll.schemas.changes import Changes
from kitroll.services import records
from kitroll.services.event_queries import get_event
from kitroll.services.event_write import EventWrite, check_event_limit


def select_attendees(event_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        records.select_fields(models.Attendee, Attendee)
        .where(models.Attendee.event_id == event_id)
        .order_by(models.Attendee.created_at, models.Attendee.name)
    )


def list_attendees(session: Session, owner_id: UUID, event_id: UUID) -> list[Attendee]:
    event = get_event(session, owner_id, event_id)
    statement = select_attendees(event.id).where(models.Attendee.deleted_at.is_(None))
    return records.parse_rows(Attendee, session.execute(statement))


def create_attendees(
    session: Session, owner_id: UUID, event_id: UUID, requests: list[AttendeeCreate]
) -> Changes:
    """Attendee ids are random, so a stored id, even a tombstone's, always means a resend."""
    write = EventWrite(session, owner_id, event_id)
    attendee_ids = [request.id for request in requests]
    attendees = records.find_stored_rows(session, models.Attendee, event_id, attendee_ids)
    attendee_count = get_event(session, owner_id, event_id).attendee_count
    for request in requests:
        if request.id in attendees:
            continue
        write.begin_change(request.id)
        attendee_count += 1
        check_event_limit(attendee_count, limits.MAX_ATTENDEES_PER_EVENT, "attendees", request.id)
        attendees[request.id] = models.Attendee(
            **request.model_dump(),
            event_id=event_id,
            owner_id=owner_id,
            created_at=write.timestamp,
            revision=write.revision,
        )
        session.add(attendees[request.id])
    return write.finish(attendees=attendees.values())


def update_attendee(
    session: Session,
    owner_id: UUID,
    event_id: UUID,
    attendee_id: UUID,
    request: AttendeeUpdate,
    idempotency_key: UUID | None = None,
) -> Changes:
    write = EventWrite(session, owner_id, event_id, idempotency_key)
    attendee = records.get_row(
        session, models.Attendee, event_id, attendee_id, include_deleted=write.is_resend
    )
    values = records.get_changed_values(attendee, request.model_dump())
    if values and not write.is_resend:
        write.begin_change(attendee_id)
        records.assign_values(attendee, values | {"revision": write.revision})
    return write.finish(attendees=[attendee])


def delete_attendee(
    session: Session,
    owner_id: UUID,
    event_id: UUID,
    attendee_id: UUID,
    idempotency_key: UUID | None = None,
) -> Changes:
    write = EventWrite(session, owner_id, event_id, idempotency_key)
    attendee = records.get_row(
        session, models.Attendee, event_id, attendee_id, include_deleted=True
    )
    if attendee.deleted_at is None and not write.is_resend:
        write.begin_change(attendee_id)
        check_holds_no_items(session, attendee_id)
        attendee.deleted_at = write.timestamp
        attendee.contact = ""
        attendee.revision = write.revision
    return write.finish(attendees=[attendee])


def check_holds_no_items(session: Session, attendee_id: UUID) -> None:
    item_count = session.scalar(select(func.count()).where(models.Item.holder_id == attendee_id))
    if item_count:
        raise RequestError(
            ErrorCode.ATTENDEE_HOLDS_ITEMS,
            f"Attendee {attendee_id} holds {item_count} item(s)",
            record_id=attendee_id,
        )
