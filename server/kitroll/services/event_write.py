from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from kitroll import models
from kitroll.clock import get_current_time
from kitroll.enums import EventStatus
from kitroll.errors import ErrorCode, RequestError
from kitroll.schemas.attendees import Attendee
from kitroll.schemas.changes import Changes
from kitroll.schemas.items import Item
from kitroll.schemas.live import EventChanged
from kitroll.schemas.loans import LoanEntry
from kitroll.services.event_queries import get_event, lock_event
from kitroll.services.notifications import publish_notification
from kitroll.services.records import parse_row


class EventWrite:
    """One write to an event. It holds the event's row lock, so revisions commit in order."""

    def __init__(self, session: Session, owner_id: UUID, event_id: UUID) -> None:
        self.session = session
        self.event = lock_event(session, owner_id, event_id)
        # Read under the lock, so that timestamps increase with revisions.
        self.timestamp = get_current_time()
        self.revision = self.event.revision + 1

    def begin_change(self, record_id: UUID) -> None:
        """Call before each real change. A resent write has none, so a closed event accepts it."""
        if self.event.status is EventStatus.CLOSED:
            raise RequestError(
                ErrorCode.EVENT_CLOSED, f"Event {self.event.id} is closed", record_id=record_id
            )
        self.event.revision = self.revision

    def finish(
        self,
        *,
        items: Iterable[models.Item] = (),
        attendees: Iterable[models.Attendee] = (),
        loans: Iterable[LoanEntry] = (),
    ) -> Changes:
        """Publish the new revision if anything changed, and build the response."""
        event = self.event
        if event.revision == self.revision:
            publish_notification(
                self.session,
                EventChanged(owner_id=event.owner_id, event_id=event.id, revision=event.revision),
            )
        return Changes(
            event=get_event(self.session, event.owner_id, event.id),
            items=[parse_row(Item, row) for row in items],
            attendees=[parse_row(Attendee, row) for row in attendees],
            loans=list(loans),
        )


def check_event_limit(record_count: int, limit: int, record_type: str, record_id: UUID) -> None:
    if record_count > limit:
        raise RequestError(
            ErrorCode.LIMIT_EXCEEDED,
            f"An event holds at most {limit} {record_type}",
            record_id=record_id,
        )
