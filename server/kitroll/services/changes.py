from uuid import UUID

from sqlalchemy.orm import Session

from kitroll import models
from kitroll.schemas.attendees import Attendee
from kitroll.schemas.changes import Changes
from kitroll.schemas.items import Item
from kitroll.schemas.loans import LoanEntry
from kitroll.services.attendees import select_attendees
from kitroll.services.event_queries import get_event
from kitroll.services.items import select_items
from kitroll.services.loans import select_entries
from kitroll.services.records import parse_rows


def get_changes(session: Session, owner_id: UUID, event_id: UUID, since: int) -> Changes:
    """Return the records, tombstones included, whose revision is greater than `since`."""
    # One snapshot for all four queries, so that the records match the event's revision.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    items = select_items(event_id).where(models.Item.revision > since)
    attendees = select_attendees(event_id).where(models.Attendee.revision > since)
    entries = select_entries(event_id).where(models.LoanEntry.revision > since)
    return Changes(
        event=get_event(session, owner_id, event_id),
        items=parse_rows(Item, session.execute(items)),
        attendees=parse_rows(Attendee, session.execute(attendees)),
        loans=parse_rows(LoanEntry, session.execute(entries)),
    )
