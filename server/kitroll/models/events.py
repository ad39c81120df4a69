"""An event and its records. Composite foreign keys keep every reference inside one event."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    String,
    UniqueConstraint,
    Uuid,
)
from sqlalchemy.orm import Mapped, mapped_column

from kitroll import limits
from kitroll.enums import EventStatus, ItemCategory, ItemState, LoanAction
from kitroll.models.base import Base


def reference_owned_event() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["owner_id", "event_id"], ["events.owner_id", "events.id"], ondelete="CASCADE"
    )


def reference_within_event(column_name: str, table_name: str) -> ForeignKeyConstraint:
    # Deferred, because deleting an event cascades to its tables in no particular order.
    return ForeignKeyConstraint(
        [column_name, "event_id"],
        [f"{table_name}.id", f"{table_name}.event_id"],
        deferrable=True,
        initially="DEFERRED",
    )


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        UniqueConstraint("owner_id", "id"),
        CheckConstraint("end_date >= start_date", name="date_order"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(String(limits.MAX_NOTES_LENGTH))
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.ACTIVE)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(default=0)
    # Stored, so that checking the limit costs the same at any size.
    entry_count: Mapped[int] = mapped_column(default=0)


class DeletedEvent(Base):
    """The id of a deleted event, which stops a resent create from restoring the event."""

    __tablename__ = "deleted_events"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)


class IdempotencyKey(Base):
    """The key of an accepted edit or deletion, which stops a resend from being applied again."""

    __tablename__ = "idempotency_keys"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)


class Attendee(Base):
    __tablename__ = "attendees"
    __table_args__ = (
        reference_owned_event(),
        UniqueConstraint("id", "event_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(index=True)
    owner_id: Mapped[UUID]
    name: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    contact: Mapped[str] = mapped_column(String(limits.MAX_CONTACT_LENGTH))
    created_at: Mapped[datetime]
    revision: Mapped[int]
    deleted_at: Mapped[datetime | None]


class Item(Base):
    __tablename__ = "items"
    __table_args__ = (
        reference_owned_event(),
        reference_within_event("holder_id", "attendees"),
        UniqueConstraint("id", "event_id"),
        UniqueConstraint("event_id", "label_code"),
        Index(None, "owner_id", "label_code"),
        CheckConstraint("(state = 'on_loan') = (holder_id IS NOT NULL)", name="holder_if_on_loan"),
        CheckConstraint("deleted_at IS NULL OR holder_id IS NULL", name="no_holder_if_deleted"),
        CheckConstraint(f"label_code ~ '{limits.LABEL_CODE_PATTERN}'", name="label_code_format"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID]
    owner_id: Mapped[UUID]
    name: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    category: Mapped[ItemCategory]
    make_model: Mapped[str] = mapped_column(String(limits.MAX_MAKE_MODEL_LENGTH))
    serial: Mapped[str] = mapped_column(String(limits.MAX_SERIAL_LENGTH))
    notes: Mapped[str] = mapped_column(String(limits.MAX_NOTES_LENGTH))
    label_code: Mapped[str] = mapped_column(String(limits.LABEL_CODE_LENGTH))
    state: Mapped[ItemState]
    holder_id: Mapped[UUID | None] = mapped_column(index=True)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    revision: Mapped[int]
    deleted_at: Mapped[datetime | None]
    creation_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class LoanEntry(Base):
    __tablename__ = "loan_entries"
    __table_args__ = (
        reference_within_event("item_id", "items"),
        reference_within_event("attendee_id", "attendees"),
        reference_within_event("from_attendee_id", "attendees"),
        Index(None, "event_id", "revision"),
        CheckConstraint("(action = 'in') = (attendee_id IS NULL)", name="attendee"),
        CheckConstraint("(action = 'out') = (from_attendee_id IS NULL)", name="from_attendee"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    item_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[LoanAction]
    attendee_id: Mapped[UUID | None] = mapped_column(index=True)
    from_attendee_id: Mapped[UUID | None] = mapped_column(index=True)
    at: Mapped[datetime]
    device_id: Mapped[str] = mapped_column(String(limits.MAX_DEVICE_ID_LENGTH))
    reverts_id: Mapped[UUID | None]
    note: Mapped[str] = mapped_column(String(limits.MAX_LOAN_NOTE_LENGTH))
    recorded_at: Mapped[datetime]
    revision: Mapped[int]
