from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.clock import get_current_time
from kitroll.enums import EventStatus
from kitroll.errors import ErrorCode, NotFoundError, RequestError
from kitroll.schemas.attendees import Attendee
from kitroll.schemas.changes import Changes
from kitroll.schemas.events import Event
from kitroll.schemas.items import Item
from kitroll.schemas.live import EventChanged
from kitroll.schemas.loans import LoanEntry
from kitroll.services.event_queries import EVENT_COLUMNS, IS_OWNED_EVENT, get_event
from kitroll.services.notifications import NOTIFY
from kitroll.services.records import parse_row, parse_rows

# Built once, because constructing a statement costs more than running it.
LOCK_EVENT = (
    select(models.Event.status, models.Event.revision, models.Event.entry_count)
    .where(IS_OWNED_EVENT)
    .with_for_update(key_share=True)
)
PUBLISH_REVISION = (
    update(models.Event)
    .where(models.Event.id == bindparam("event_id"))
    .values(revision=bindparam("revision"), entry_count=bindparam("entry_count"))
    .returning(*EVENT_COLUMNS, NOTIFY)
)


class EventWrite:
    """One write to an event. It holds the event's row lock, so revisions commit in order."""

    def __init__(
        self, session: Session, owner_id: UUID, event_id: UUID, idempotency_key: UUID | None = None
    ) -> None:
        parameters = {"owner_id": owner_id, "event_id": event_id}
        row = session.connection().execute(LOCK_EVENT, parameters).one_or_none()
        if row is None:
            raise NotFoundError("eventId", event_id)
        status, stored_revision, entry_count = row
        self.session = session
        self.owner_id = owner_id
        self.event_id = event_id
        self.is_closed = status is EventStatus.CLOSED
        self.entry_count = entry_count
        self.revision = stored_revision + 1
        # Read under the lock, so that timestamps increase with revisions.
        self.timestamp = get_current_time()
        self._has_changes = False
        self.is_resend = idempotency_key is not None and not self._insert_key(idempotency_key)

    def begin_change(self, record_id: UUID) -> None:
        """Call before each real change. A resent write has none, so a closed event accepts it."""
        if self.is_closed:
            raise RequestError(
                ErrorCode.EVENT_CLOSED, f"Event {self.event_id} is closed", record_id=record_id
            )
        self._has_changes = True

    def finish(
        self,
        *,
        items: Iterable[models.Item | Item] = (),
        attendees: Iterable[models.Attendee | Attendee] = (),
        loans: Iterable[LoanEntry] = (),
    ) -> Changes:
        """Publish the new revision if anything changed, and build the response."""
        if self._has_changes:
            event = self._publish_revision()
        else:
            event = get_event(self.session, self.owner_id, self.event_id)
        return Changes(
            event=event,
            items=[parse_row(Item, row) for row in items],
            attendees=[parse_row(Attendee, row) for row in attendees],
            loans=list(loans),
        )

    def _insert_key(self, idempotency_key: UUID) -> bool:
        """Return whether the key is new. A refusal rolls the insert back."""
        statement = (
            insert(models.IdempotencyKey)
            .values(event_id=self.event_id, key=idempotency_key)
            .on_conflict_do_nothing()
            .returning(models.IdempotencyKey.key)
        )
        return self.session.scalar(statement) is not None

    def _publish_revision(self) -> Event:
        self.session.flush()
        notification = EventChanged(
            owner_id=self.owner_id, event_id=self.event_id, revision=self.revision
        )
        parameters = {
            "event_id": self.event_id,
            "revision": self.revision,
            "entry_count": self.entry_count,
            "payload": notification.model_dump_json(),
        }
        [event] = parse_rows(Event, self.session.connection().execute(PUBLISH_REVISION, parameters))
        return event


def check_event_limit(record_count: int, limit: int, record_type: str, record_id: UUID) -> None:
    if record_count > limit:
        raise RequestError(
            ErrorCode.LIMIT_EXCEEDED,
            f"An event holds at most {limit} {record_type}",
            record_id=record_id,
        )
