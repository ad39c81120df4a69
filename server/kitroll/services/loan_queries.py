"""The SQL of a loan request, the most frequent write.

Records are passed as JSON, in one read and one write, to avoid the per-row cost of the ORM.
"""

from collections.abc import Iterable
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text, update
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.schemas.attendees import Attendee
from kitroll.schemas.base import Schema
from kitroll.schemas.items import Item
from kitroll.schemas.loans import LoanEntry, LoanEntryCreate

# Entries are not filtered by event, so that the caller can refuse an id of another event.
SELECT_RECORDS = text("""
    SELECT json_build_object(
        'entries', (
            SELECT coalesce(json_object_agg(id, loan_entries), '{}') FROM loan_entries
            WHERE id = ANY(:entry_ids)
        ),
        'items', (
            SELECT coalesce(json_object_agg(id, items) FILTER (WHERE event_id = :event_id), '{}')
            FROM items WHERE id = ANY(:item_ids)
        ),
        'attendees', (
            SELECT coalesce(json_object_agg(id, a) FILTER (WHERE event_id = :event_id), '{}')
            FROM attendees AS a WHERE id = ANY(:attendee_ids)
        )
    )::text
""")

SAVE_RECORDS = text("""
    WITH inserted_entries AS (
        INSERT INTO loan_entries SELECT * FROM json_populate_recordset(NULL::loan_entries, :entries)
    )
    UPDATE items
    SET state = changed.state,
        holder_id = changed.holder_id,
        deleted_at = changed.deleted_at,
        updated_at = changed.updated_at,
        revision = changed.revision
    FROM json_populate_recordset(NULL::items, :items) AS changed
    -- The second condition keeps the planner from scanning the table.
    WHERE items.id = changed.id AND items.id = ANY(:item_ids)
""")


class LoanRecords(Schema):
    entries: dict[UUID, LoanEntry]
    items: dict[UUID, Item]
    attendees: dict[UUID, Attendee]


def load_records(session: Session, event_id: UUID, requests: list[LoanEntryCreate]) -> LoanRecords:
    """Return the stored records, tombstones included, that `requests` name."""
    parameters = {
        "event_id": event_id,
        "entry_ids": collect_ids(requests, "id", "reverts_id"),
        "item_ids": collect_ids(requests, "item_id"),
        "attendee_ids": collect_ids(requests, "attendee_id", "from_attendee_id"),
    }
    result = session.connection().execute(SELECT_RECORDS, parameters)
    return LoanRecords.model_validate_json(result.scalar_one(), by_alias=False, by_name=True)


def save_records(session: Session, new_entries: list[LoanEntry], items: list[Item]) -> None:
    parameters = {
        "entries": to_json(new_entries, by_alias=False).decode(),
        "items": to_json(items, by_alias=False).decode(),
        "item_ids": collect_ids(items, "id"),
    }
    session.connection().execute(SAVE_RECORDS, parameters)


def restore_attendees(session: Session, attendees: list[Attendee], revision: int) -> None:
    statement = update(models.Attendee).where(models.Attendee.id.in_(collect_ids(attendees, "id")))
    session.execute(statement.values(deleted_at=None, revision=revision))


def collect_ids(records: Iterable[Schema], *field_names: str) -> list[UUID]:
    return list({getattr(record, name) for record in records for name in field_names} - {None})
