"""Every access to an event passes IS_OWNED_EVENT, so another owner's event is not found."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.errors import NotFoundError
from kitroll.schemas.events import Event
from kitroll.services.records import parse_rows


def count_records(
    model: type[models.Item | models.Attendee], condition: ColumnElement[bool]
) -> ScalarSelect[int]:
    statement = select(func.count()).where(model.event_id == models.Event.id, condition)
    return statement.correlate(models.Event).scalar_subquery()


EVENT_COLUMNS = (
    *(column for column in models.Event.__table__.c if column.name in Event.model_fields),
    count_records(models.Item, models.Item.holder_id.is_not(None)).label("on_loan_count"),
    count_records(models.Item, models.Item.deleted_at.is_(None)).label("item_count"),
    count_records(models.Attendee, models.Attendee.deleted_at.is_(None)).label("attendee_count"),
)
IS_OWNED_EVENT = (models.Event.owner_id == bindparam("owner_id")) & (
    models.Event.id == bindparam("event_id")
)
SELECT_EVENT = select(*EVENT_COLUMNS).where(IS_OWNED_EVENT)


def get_event(session: Session, owner_id: UUID, event_id: UUID) -> Event:
    result = session.execute(SELECT_EVENT, {"owner_id": owner_id, "event_id": event_id})
    events = parse_rows(Event, result)
    if not events:
        raise NotFoundError("eventId", event_id)
    return events[0]
