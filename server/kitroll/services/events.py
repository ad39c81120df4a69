from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.clock import get_current_time
from kitroll.enums import EventStatus
from kitroll.errors import ErrorCode, NotFoundError, RequestError
from kitroll.schemas.changes import Changes
from kitroll.schemas.events import Event, EventCreate, EventUpdate
from kitroll.schemas.live import EventChanged
from kitroll.services import records
from kitroll.services.event_queries import EVENT_COLUMNS, IS_OWNED_EVENT
from kitroll.services.event_write import EventWrite
from kitroll.services.notifications import publish_notification
from kitroll.services.users import lock_user


def list_events(session: Session, owner_id: UUID) -> list[Event]:
    statement = (
        select(*EVENT_COLUMNS)
        .where(models.Event.owner_id == owner_id)
        .order_by(models.Event.created_at.desc())
    )
    return records.parse_rows(Event, session.execute(statement))


def create_event(session: Session, owner_id: UUID, request: EventCreate) -> Changes:
    check_date_order(request.id, request.start_date, request.end_date)
    lock_user(session, owner_id)
    if session.get(models.DeletedEvent, (owner_id, request.id)):
        raise NotFoundError("id", request.id, request.id)
    now = get_current_time()
    inserted_id = session.scalar(
        insert(models.Event)
        .values(**request.model_dump(), owner_id=owner_id, created_at=now, updated_at=now)
        .on_conflict_do_nothing()
        .returning(models.Event.id)
    )
    write = EventWrite(session, owner_id, request.id)
    if inserted_id:
        write.begin_change(request.id)
    return write.finish()


def update_event(
    session: Session,
    owner_id: UUID,
    event_id: UUID,
    request: EventUpdate,
    idempotency_key: UUID | None = None,
) -> Changes:
    write = EventWrite(session, owner_id, event_id, idempotency_key)
    event = session.get_one(models.Event, event_id)
    values = records.get_changed_values(event, request.model_dump())
    if values and not write.is_resend:
        if request.status is EventStatus.ACTIVE:
            write.is_closed = False
        write.begin_change(event_id)
        records.assign_values(event, values | {"updated_at": write.timestamp})
        check_date_order(event_id, event.start_date, event.end_date)
    return write.finish()


def delete_event(session: Session, owner_id: UUID, event_id: UUID) -> None:
    lock_user(session, owner_id)
    statement = delete(models.Event).where(IS_OWNED_EVENT).returning(models.Event.id)
    if not session.connection().scalar(statement, {"owner_id": owner_id, "event_id": event_id}):
        raise NotFoundError("eventId", event_id)
    session.add(models.DeletedEvent(owner_id=owner_id, id=event_id))
    publish_notification(session, EventChanged(owner_id=owner_id, event_id=event_id, revision=None))


def check_date_order(event_id: UUID, start_date: date | None, end_date: date | None) -> None:
    if start_date and end_date and end_date < start_date:
        message = f"endDate {end_date} is before startDate {start_date}"
        raise RequestError(
            ErrorCode.VALIDATION_ERROR, message, record_id=event_id, fields={"endDate": message}
        )
