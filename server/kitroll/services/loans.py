from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from kitroll import limits, models
from kitroll.enums import ItemState, LoanAction
from kitroll.errors import ErrorCode, NotFoundError, RequestError
from kitroll.schemas.attendees import Attendee
from kitroll.schemas.changes import Changes
from kitroll.schemas.loans import LoanEntry, LoanEntryCreate
from kitroll.services import loan_queries
from kitroll.services.event_queries import get_event
from kitroll.services.event_write import EventWrite, check_event_limit
from kitroll.services.records import parse_rows, select_fields


def select_entries(event_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select_fields(models.LoanEntry, LoanEntry)
        .where(models.LoanEntry.event_id == event_id)
        .order_by(models.LoanEntry.revision, models.LoanEntry.recorded_at)
    )


def list_entries(session: Session, owner_id: UUID, event_id: UUID) -> list[LoanEntry]:
    event = get_event(session, owner_id, event_id)
    return parse_rows(LoanEntry, session.execute(select_entries(event.id)))


def create_entries(
    session: Session, owner_id: UUID, event_id: UUID, requests: list[LoanEntryCreate]
) -> Changes:
    batch = LoanBatch(EventWrite(session, owner_id, event_id), requests)
    for request in requests:
        batch.add_entry(request)
    return batch.save_entries()


class LoanBatch:
    """Applies a list of entries in memory, so that the query count does not grow with the list."""

    def __init__(self, write: EventWrite, requests: list[LoanEntryCreate]) -> None:
        self._write = write
        self._requests = requests
        records = loan_queries.load_records(write.session, write.event_id, requests)
        self._entries = records.entries
        self._items = records.items
        self._attendees = records.attendees
        self._new_entries: list[LoanEntry] = []
        self._restored_attendees: list[Attendee] = []

    def add_entry(self, request: LoanEntryCreate) -> None:
        if stored_entry := self._entries.get(request.id):
            if stored_entry.event_id != self._write.event_id:
                raise NotFoundError("id", request.id, request.id)
            return
        self._write.begin_change(request.id)
        self._check_references(request)
        self._update_item(request)
        if request.attendee_id:
            self._restore_attendee(self._attendees[request.attendee_id])
        self._append_entry(request)

    def save_entries(self) -> Changes:
        session, revision = self._write.session, self._write.revision
        if self._new_entries:
            changed_items = [item for item in self._items.values() if item.revision == revision]
            loan_queries.save_records(session, self._new_entries, changed_items)
        if self._restored_attendees:
            loan_queries.restore_attendees(session, self._restored_attendees, revision)
        entries = {request.id: self._entries[request.id] for request in self._requests}
        return self._write.finish(
            items=self._items.values(), attendees=self._restored_attendees, loans=entries.values()
        )

    def _check_references(self, request: LoanEntryCreate) -> None:
        if request.item_id not in self._items:
            raise NotFoundError("itemId", request.item_id, request.id)
        if request.attendee_id and request.attendee_id not in self._attendees:
            raise NotFoundError("attendeeId", request.attendee_id, request.id)
        if request.from_attendee_id and request.from_attendee_id not in self._attendees:
            raise NotFoundError("fromAttendeeId", request.from_attendee_id, request.id)
        if request.reverts_id:
            reverted_entry = self._entries.get(request.reverts_id)
            if reverted_entry is None or reverted_entry.item_id != request.item_id:
                raise NotFoundError("revertsId", request.reverts_id, request.id)

    def _update_item(self, request: LoanEntryCreate) -> None:
        """The last entry to arrive sets the holder, whatever holder its device saw."""
        item = self._items[request.item_id]
        state = ItemState.ON_LOAN if request.attendee_id else ItemState.AVAILABLE
        if item.state is ItemState.RETIRED:
            if request.action is not LoanAction.IN:
                raise RequestError(
                    ErrorCode.ITEM_RETIRED, f"Item {item.id} is retired", record_id=request.id
                )
            state = ItemState.RETIRED
        item.state = state
        item.holder_id = request.attendee_id
        item.deleted_at = None
        item.updated_at = self._write.timestamp
        item.revision = self._write.revision

    def _restore_attendee(self, attendee: Attendee) -> None:
        if attendee.deleted_at:
            attendee.deleted_at = None
            attendee.revision = self._write.revision
            self._restored_attendees.append(attendee)

    def _append_entry(self, request: LoanEntryCreate) -> None:
        write = self._write
        write.entry_count += 1
        check_event_limit(write.entry_count, limits.MAX_ENTRIES_PER_EVENT, "entries", request.id)
        entry = LoanEntry(
            **request.model_dump(),
            event_id=write.event_id,
            # The entries of one list share a revision, so recorded_at keeps their order.
            recorded_at=write.timestamp + timedelta(microseconds=len(self._new_entries)),
            revision=write.revision,
        )
        self._entries[entry.id] = entry
        self._new_entries.append(entry)
